import fs from 'node:fs';
import {openStall} from '@steelyard/dev';
import {checkpointIfDue, vacuumIfDue} from '../../src/db/embedded/upkeep';
import {verify} from '../../src/verify/verify';
import {describeOnEmbedded, ok, startTestServer, testFolder} from '../support';
import {quiet} from '../support/databases';

describeOnEmbedded('the embedded database in a folder', () => {
  let server, owner, stall;
  afterAll(() => server.stop());
  const inFolder = testFolder();
  const sell = ticket => owner.post(`${stall.path}/tickets`, ticket);

  beforeAll(async () => {
    fs.mkdirSync(inFolder('books'), {mode: 0o755});
    const database = {kind: 'embedded', dataDir: inFolder('books')};
    server = await startTestServer({database, log: quiet});
    owner = await server.signIn();
  });
  beforeEach(async () => {
    stall = await openStall(owner);
  });
  afterEach(() => jest.restoreAllMocks());

  test('every sale is synced to disk before it is answered', async () => {
    const fsync = jest.spyOn(fs, 'fsyncSync');
    for (let sale = 0; sale < 10; sale++) {
      fsync.mockClear();
      await ok(sell(stall.ticket()));
      expect(fsync).toHaveBeenCalled();
    }
    fsync.mockClear();
    await ok(owner.get(`${stall.path}/tickets`));
    expect(fsync).not.toHaveBeenCalled();
  });

  if (process.platform !== 'win32') {
    test('only its user can read its folder', () => {
      expect(fs.statSync(inFolder('books')).mode.toString(8)).toBe('40700');
    });
  }

  test('a sale that meets a full disk fails, and posts once there is room', async () => {
    await ok(sell(stall.ticket()));
    const ticket = stall.ticket();
    const write = jest.spyOn(fs, 'writeSync').mockImplementation(() => {
      throw Object.assign(new Error('No space left'), {code: 'ENOSPC'});
    });
    const failed = await sell(ticket);
    write.mockRestore();
    expect(failed).toMatchObject({status: 503, body: {code: 'unavailable'}});

    expect(await sell(ticket)).toMatchObject({status: 201, body: {number: 2}});
    expect(await verify(server.db)).toEqual([]);
  });

  test('its upkeep vacuums busy tables and keeps the log short', async () => {
    await stall.sell(1_000);
    await server.db.query(
      `SELECT pg_stat_force_next_flush(), pg_logical_emit_message(true, 'filler', repeat('x', 20000000))`,
    );
    await vacuumIfDue(server.db);
    await checkpointIfDue(server.db);
    const {rows} = await server.db.query(
      `SELECT vacuum_count, pg_current_wal_insert_lsn() - redo_lsn AS log_bytes
       FROM pg_stat_user_tables, pg_control_checkpoint() WHERE relname = 'records'`,
    );
    expect(rows[0].vacuum_count).toBeGreaterThan(0);
    expect(rows[0].log_bytes).toBeLessThan(1_000_000);
  });
});
