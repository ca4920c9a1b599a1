import type {PoolClient} from 'pg';
import {inTransaction, statement} from '../db/sql';
import type {Resources} from '../services';

const takeSeq = statement<{seq: number}>(
  'UPDATE stalls SET seq = seq + 1 WHERE id = $1 RETURNING seq',
);

export class Writer {
  constructor(private readonly resources: Resources) {}

  /** Any write to a stall but a create or void. Stamp the rows that it changes with `seq`. */
  change<Result>(
    stallId: string,
    work: (tx: PoolClient, seq: number) => Promise<Result>,
  ): Promise<Result> {
    return inTransaction(this.resources.db, async tx => {
      const [stall] = await takeSeq(tx, stallId);
      return work(tx, stall!.seq);
    });
  }
}
