import {cpSync, mkdirSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {backUpIfDue, upgrade} from '../../src/backup/automatic';
import {inspect} from '../../src/backup/format';
import {appliedMigration, latestMigration} from '../../src/db/migrate';
import {migrationsDir} from '../../src/paths';
import {describeOnEmbedded, testFolder, testServer} from '../support';

describeOnEmbedded('the backups that the server takes by itself', () => {
  const server = testServer();
  const inFolder = testFolder();
  const kept = () => readdirSync(inFolder('backups')).sort();
  const january = (day, hour = 0) => new Date(Date.UTC(2027, 0, day, hour));
  let database;

  beforeEach(() => {
    const backupsDir = inFolder('backups');
    rmSync(backupsDir, {recursive: true, force: true});
    mkdirSync(backupsDir);
    database = {pool: server.db, embedded: true, backupsDir};
  });

  test('the first comes once there are books, and the next when it is a day old', async () => {
    await backUpIfDue(database, january(1));
    await server.signIn();
    for (const hour of [0, 1, 23, 24, 25]) {
      await backUpIfDue(database, january(7, hour));
    }
    expect(kept()).toEqual([
      'daily-2027-01-07T000000Z.jsonl.gz',
      'daily-2027-01-08T000000Z.jsonl.gz',
    ]);
  });

  test("the newest 14 are kept, and the owner's own files are left alone", async () => {
    await server.signIn();
    writeFileSync(inFolder('backups', 'year-end.jsonl.gz'), '');
    writeFileSync(
      inFolder('backups', 'daily-2026-12-01T000000Z.jsonl.gz.partial'),
      '',
    );
    for (let day = 1; day <= 16; day++) {
      await backUpIfDue(database, january(day));
    }
    expect(kept()).toHaveLength(15);
    expect(kept()[0]).toContain('2027-01-03');
    expect(kept()).toContain('year-end.jsonl.gz');
  });

  test('a clock that was once set years ahead does not stop them', async () => {
    await server.signIn();
    await backUpIfDue(database, new Date('2037-01-01'));
    await backUpIfDue(database, january(7));
    expect(kept()).toHaveLength(2);
  });

  test('one comes before each migration, and a migration that fails changes nothing', async () => {
    await upgrade(database, january(1));
    expect(kept()).toEqual([]);

    const release = inFolder('migrations');
    const next = inFolder('migrations', '9000_crates.sql');
    cpSync(migrationsDir, release, {recursive: true});
    writeFileSync(next, 'CREATE TABLE crates (); SELECT 1 / 0;');
    for (let day = 1; day <= 4; day++) {
      await expect(upgrade(database, january(day), release)).rejects.toThrow(
        'division by zero',
      );
    }
    writeFileSync(next, 'CREATE TABLE crates ();');
    await upgrade(database, january(5), release);

    expect(await appliedMigration(server.db)).toBe(9000);
    expect(kept()).toHaveLength(3);
    expect(await inspect(inFolder('backups', kept()[2]))).toMatchObject({
      migration: latestMigration(),
      takenAt: january(5).toISOString(),
    });
  });
});
