import {verify} from '../../src/verify/verify';
import {readCases} from './support';
import {tradeTwoDays} from './twoDays';

const stallCase = readCases();

const tamperings = {
  "UPDATE contacts SET balance_cents = 1 WHERE name = 'B'":
    'the balance of customer "B" is stored as 0.01, but the books give 76.50',
  "UPDATE fund_accounts SET balance_cents = 0 WHERE name = 'Bank'":
    'the balance of fund account "Bank" is stored as 0.00, but the books give 20.00',
  'UPDATE truckloads SET commission_cents = 0':
    'the commission of truckload "T"',
  "UPDATE truckloads SET status = 'settled'":
    'truckload "T" is stored as settled',
  'UPDATE lots SET qty_milli = 1500':
    'the quantity of "Cabbage" from truckload "T" is stored as 1.5',
  'UPDATE lots SET value_cents = 0': 'the value of "Cabbage" is stored as 0.00',
  "DELETE FROM day_totals WHERE book = 'supplier'":
    'the day total of supplier "A" (purchase) on 2027-01-06',
  'UPDATE sales_days SET own_cents = 0': 'the own sales total of 2027-01-06',
  'UPDATE sales_days SET last_number = 9':
    'the last ticket number of 2027-01-07',
  'UPDATE product_days SET qty_milli = 0':
    'the quantity sold of "Cabbage" on 2027-01-06',
  'UPDATE product_days SET own_cents = 0':
    'the change in value of "Cabbage" on 2027-01-06',
  "DELETE FROM month_totals WHERE book = 'fund'":
    'the month total of fund "Cash" (receipt) in 2027-01',
  'UPDATE product_months SET net_cents = 0':
    'the sales total of "Cabbage" in 2027-01',
  'UPDATE items SET open_cents = 0':
    'the settled part of ticket 1 of 2027-01-07',
  'UPDATE items SET standing_cents = standing_cents + 1, open_cents = open_cents + 1':
    'the amount of ticket 1 of 2027-01-06',
  'UPDATE items SET customer_id = NULL': 'the open debt of customer "B"',
  'UPDATE stalls SET closed_through = NULL':
    'the last closed day is stored as none',
  "ALTER TABLE postings DISABLE TRIGGER insert_only; DELETE FROM postings WHERE book = 'commission'":
    'the postings of ticket 1 of 2027-01-07 sum to 5.00',
  [`ALTER TABLE records DISABLE TRIGGER insert_only; UPDATE records SET body = body || '{"number": 2}' WHERE kind = 'ticket' AND day = '2027-01-07'`]:
    'ticket 2 of 2027-01-07 is number 1 in posting order',
};

stallCase(
  'verify passes honest books, and names the stall and each figure that was tampered with',
  async (s, server) => {
    await tradeTwoDays(s);
    const onProgress = jest.fn();
    expect(await verify(server.db, onProgress)).toEqual([]);
    const steps = onProgress.mock.calls.length;
    expect(onProgress).toHaveBeenLastCalledWith(steps, steps);

    const tx = await server.db.connect();
    try {
      for (const [sql, fault] of Object.entries(tamperings)) {
        await tx.query(`BEGIN; ${sql}`);
        const faults = await verify(tx);
        await tx.query('ROLLBACK');
        expect(faults.join('\n')).toContain(
          `In stall "North Stall" (${s.id}), ${fault}`,
        );
      }
    } finally {
      tx.release();
    }
  },
);
