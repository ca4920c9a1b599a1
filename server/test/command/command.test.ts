import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {
  Client,
  mustRun,
  openStall,
  runCommand,
  scratchDatabase,
  serveCommand,
  serveWithOwner,
} from '@steelyard/dev';
import {version} from '../../../package.json';
import {openDatabase} from '../../src';
import {readSettings} from '../../src/settings';
import {
  describeOnEmbedded,
  describeOnPostgres,
  ok,
  postgresUrl,
  testFolder,
} from '../support';
import {quiet} from '../support/databases';

// These run the built command, which `npm test` brings up to date.

const scratches = [];
let env, server, owner, stall;

afterAll(async () => {
  await server?.stop();
  await Promise.all(scratches.map(({drop}) => drop()));
});
const inFolder = testFolder();

async function newPostgres() {
  scratches.push(await scratchDatabase(postgresUrl));
  return {DATABASE_URL: scratches.at(-1).url};
}

async function serve(settings) {
  await server.stop();
  server = await serveCommand({env: settings});
  owner = new Client(server.url, owner.token);
}

async function expectOneLine(args, options, text) {
  const {status, stderr} = await runCommand(args, options);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(text)]);
  expect(status).toBe(1);
}

beforeAll(async () => {
  env = postgresUrl ? await newPostgres() : {DATA_DIR: inFolder('books')};
  ({owner, ...server} = await serveWithOwner({env}));
  stall = await openStall(owner);
  await stall.sell(3);
});
beforeEach(() => (server.child.killed ? serve(env) : undefined));

test('it gives its version and lists its commands', async () => {
  expect(await mustRun(['--version'], {env})).toBe(`${version}\n`);
  expect(await mustRun(['--help'], {env})).toMatch(
    /set-password.*verify.*backup.*restore/s,
  );
});

test('a database out of reach, a folder it cannot write and missing books get one line each', async () => {
  const nowhere = `postgres:///books?host=${encodeURIComponent(inFolder())}`;
  await expectOneLine(
    [],
    {env: {DATABASE_URL: nowhere}},
    "Can't reach the database",
  );
  writeFileSync(inFolder('file'), '');
  await expectOneLine(
    [],
    {env: {DATA_DIR: inFolder('file', 'books')}},
    "Can't write to",
  );
  await expectOneLine(
    ['verify'],
    {env: {DATA_DIR: inFolder('mistyped')}},
    'There are no books',
  );
});

test('a port in use gets one line', async () => {
  const other = postgresUrl ? env : {DATA_DIR: inFolder('copy')};
  await expectOneLine(
    [],
    {env: {...other, PORT: new URL(server.url).port}},
    'is in use',
  );
});

test('on SIGTERM it answers the sale that it has, and then stops', async () => {
  const sale = request(`${server.url}/api/v1${stall.path}/tickets`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(sale, 'continue');
  const stopped = server.stop('SIGTERM');
  while (await owner.get('/health').catch(() => null)) {
    // It is stopping once it takes no new call.
  }
  sale.end(JSON.stringify(stall.ticket()));
  const [reply] = await once(sale, 'response');
  expect(reply.resume().statusCode).toBe(201);
  expect(await stopped).toEqual({
    status: 0,
    stdout: expect.stringContaining('by password alone'),
    stderr: '',
  });
});

test('a backup restores into either database with the same journal, and overwrites no file', async () => {
  const journal = () => ok(owner.get(`${stall.path}/export/journal`));
  const before = await journal();
  const places = [
    {DATA_DIR: inFolder('copy')},
    ...(postgresUrl ? [await newPostgres()] : []),
  ];
  for (const [step, place] of places.entries()) {
    await server.stop();
    await mustRun(['backup', inFolder(`${step}.gz`)], {
      env: places[step - 1] ?? env,
    });
    expect(
      await mustRun(['restore', inFolder(`${step}.gz`)], {env: place}),
    ).toContain('The books add up.');
    await serve(place);
    expect(await journal()).toBe(before);
  }
  await server.stop();

  writeFileSync(inFolder('notes.txt'), 'Mine');
  await expectOneLine(
    ['backup', inFolder('notes.txt')],
    {env},
    'already exists',
  );
  expect(readFileSync(inFolder('notes.txt'), 'utf8')).toBe('Mine');
}, 300_000);

describeOnEmbedded('with the embedded database', () => {
  test.each(['serve', 'backup'])(
    '%s says to stop the running server first',
    name => expectOneLine([name], {env}, 'Stop the server first.'),
  );
});

describeOnPostgres('with PostgreSQL', () => {
  test('servers that start together on a new database all come up', async () => {
    const shared = await newPostgres();
    const servers = await Promise.all(
      [1, 2, 3].map(() => serveCommand({env: shared})),
    );
    for (const each of servers) {
      expect(await each.stop()).toMatchObject({status: 0, stderr: ''});
    }
  });
});

test('verify names a balance that was tampered with, and fails', async () => {
  await server.stop();
  const database = await openDatabase(
    readSettings(env, inFolder('none')).database,
    quiet,
  );
  await database.pool.query('UPDATE contacts SET balance_cents = 1');
  await database.close();
  expect(await runCommand(['verify'], {env})).toEqual({
    status: 1,
    stdout: expect.stringContaining('老王'),
    stderr: expect.stringContaining("The books don't add up."),
  });
});
