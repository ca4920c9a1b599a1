import {isVoided} from '../books/records';
import {rule, type Check} from './check';
import {recordName, truckloadName} from './names';

/** What must hold of the records themselves, and the states that follow from them. */
export const recordChecks: Check[] = [
  rule(`
    SELECT format('the postings of %s sum to %s, not to zero',
      ${recordName('p.record_id')}, round(sum(cents) / 100, 2)) AS fault
    FROM postings p
    WHERE stall_id = $1
    GROUP BY seq, record_id HAVING sum(cents) <> 0`),
  rule(`
    SELECT format('ticket %s of %s is number %s in posting order', number, day, turn) AS fault
    FROM (
      SELECT day, number, row_number() OVER (PARTITION BY day ORDER BY seq) AS turn
      FROM (
        SELECT day, seq, (body->'number')::int AS number FROM records
        WHERE stall_id = $1 AND kind = 'ticket' OFFSET 0) numbers
    ) tickets
    WHERE number IS DISTINCT FROM turn`),
  rule(`
    SELECT format('truckload %s is stored as %s, but its dues say otherwise', ${truckloadName('t.id')}, status) AS fault
    FROM truckloads t
    WHERE stall_id = $1 AND consignor_id IS NOT NULL AND (status = 'settled') <> (
      (paid_cents <> 0 OR written_off_cents <> 0)
      AND opening_cents + sales_cents - expenses_cents - commission_cents = paid_cents + written_off_cents)`),
  rule(`
    SELECT format('the last closed day is stored as %s, but the settlements give %s',
      coalesce(closed_through::text, 'none'), coalesce(closed.day::text, 'none')) AS fault
    FROM stalls, (
      SELECT max(day) AS day FROM records r
      WHERE stall_id = $1 AND kind = 'settlement' AND body->'closesDay' = 'true' AND NOT ${isVoided('r.id')}
    ) closed
    WHERE id = $1 AND closed_through IS DISTINCT FROM closed.day`),
];
