import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {openSession} from '@steelyard/dev';
import {restore} from '../../src/backup/restore';
import {verify} from '../../src/verify/verify';
import {ok, postgresUrl, testServer} from '../support';

const folder = join(__dirname, '../../../dev/releases');
const releases = readdirSync(folder)
  .filter(name => name.endsWith('.json'))
  .map(name => basename(name, '.json'));

describe.each(releases)('a backup made by release %s', release => {
  const server = testServer();

  test('opens with the same books and the same password', async () => {
    const {login, replies} = JSON.parse(
      readFileSync(join(folder, `${release}.json`), 'utf8'),
    );
    const {takenAt} = await restore(
      {pool: server.db, embedded: !postgresUrl},
      join(folder, `${release}.jsonl.gz`),
    );
    server.clock.set(takenAt);
    expect(await verify(server.db)).toEqual([]);
    const owner = await openSession(server.url, login);
    for (const [path, reply] of Object.entries(replies)) {
      expect(await ok(owner.get(path))).toMatchObject(reply);
    }
  });
});
