import {writeFileSync} from 'node:fs';
import {readSettings} from '../../src/settings';
import {testFolder} from '../support';

const inFolder = testFolder();
const read = env => readSettings(env, inFolder('none'));

test('with no settings, it serves this machine alone from the user’s data folder', () => {
  const settings = read({PORT: '', SMTP_URL: ' '});
  expect(settings).toEqual({
    port: 4870,
    host: '127.0.0.1',
    database: {kind: 'embedded', dataDir: expect.stringContaining('steelyard')},
    trustProxy: 0,
  });
  expect(settings.database.dataDir).not.toContain(process.cwd());
});

test('a .env file counts as Notepad saves it, and the environment wins', () => {
  const lines = [
    '\uFEFFPORT=5000',
    'HOST=0.0.0.0',
    'DATABASE_URL="postgres:///books?host=/run/postgresql"',
    'SMTP_URL=smtp://127.0.0.1:2525',
    'MAIL_FROM=秤心 <books@example.com>',
    'TRUST_PROXY=1',
  ];
  writeFileSync(inFolder('.env'), lines.join('\r\n'));
  expect(readSettings({HOST: '::1'}, inFolder('.env'))).toEqual({
    port: 5000,
    host: '::1',
    database: {kind: 'postgres', url: 'postgres:///books?host=/run/postgresql'},
    smtp: {url: 'smtp://127.0.0.1:2525', from: '秤心 <books@example.com>'},
    trustProxy: 1,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'localhost:4870'],
  ['DATABASE_URL', 'mysql://stall:secret@localhost/books'],
  ['SMTP_URL', 'localhost:2525'],
  ['MAIL_FROM', 'North Stall'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name, without repeating it', (name, value) => {
  expect(() => read({[name]: value})).toThrow(`${name} must be`);
  expect(() => read({[name]: value})).not.toThrow(value);
});
