import {randomUUID} from 'node:crypto';
import {
  invalid,
  limits,
  type Stall,
  type stallRequest,
} from '@steelyard/ledger';
import type * as z from 'zod';
import {readAccount} from '../auth/users';
import {inTransaction, statement} from '../db/sql';
import type {Resources} from '../services';
import {idReused} from '../writer/group';
import {requestHash} from '../writer/requestHash';
import {readStall} from './rows';

const cashName = {en: 'Cash', zh: '现金'};

const lockOwner = statement(
  'SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE',
);

const insertStall = statement(`
  INSERT INTO stalls (id, owner_id, request_hash, name, city, time_zone, created_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7)
  ON CONFLICT (id) DO NOTHING RETURNING id`);

const findSameRequest = statement(
  'SELECT id FROM stalls WHERE id = $1 AND owner_id = $2 AND request_hash = $3',
);

const countOwned = statement<{count: number}>(
  'SELECT count(*) FROM stalls WHERE owner_id = $1',
);

const insertCreator = statement(`
  INSERT INTO members (stall_id, id, user_id, invite_email, roles, status,
    request_hash, created_by, created_at, changed_seq)
  VALUES ($1, $2, $3, $4, '{owner}', 'active', '', $3, $5, 1)`);

const insertCashAccount = statement(`
  INSERT INTO fund_accounts (stall_id, id, name, kind, created_seq)
  VALUES ($1, $2, $3, 'cash', 1)`);

export function createStall(
  {db, now}: Resources,
  userId: string,
  request: z.infer<typeof stallRequest>,
): Promise<{status: 200 | 201; body: Stall}> {
  const {id, name, city, timeZone} = request;
  const hash = requestHash(request);
  return inTransaction(db, async tx => {
    await lockOwner(tx, userId);
    const [inserted] = await insertStall(
      tx,
      id,
      userId,
      hash,
      name,
      city,
      timeZone,
      now(),
    );
    if (inserted) {
      const [owned] = await countOwned(tx, userId);
      if (owned!.count > limits.stallsPerOwner) {
        throw invalid('id', 'too_many_stalls');
      }
      const {email, language} = await readAccount(tx, userId);
      await insertCreator(tx, id, randomUUID(), userId, email, now());
      await insertCashAccount(tx, id, randomUUID(), cashName[language]);
    } else if ((await findSameRequest(tx, id, userId, hash)).length === 0) {
      throw idReused();
    }
    return {
      status: inserted ? 201 : 200,
      body: await readStall(tx, id, ['owner']),
    };
  });
}
