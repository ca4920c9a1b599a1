/**
 * Joins the line's record as `own`, and as `shown` the one to open for it: for a
 * void, what it voided. LIMIT keeps each a look-up by key, whatever the statistics.
 */
export const joinRecords = `
  CROSS JOIN LATERAL (
    SELECT * FROM records WHERE stall_id = l.stall_id AND id = l.record_id LIMIT 1) own
  CROSS JOIN LATERAL (
    SELECT own.* WHERE own.voids_id IS NULL
    UNION ALL SELECT * FROM records WHERE stall_id = l.stall_id AND id = own.voids_id LIMIT 1) shown`;

/** SQL for "this record of stall $1 has a void". EXISTS may be planned as a scan of every void. */
export const isVoided = (recordId: string): string =>
  `((SELECT true FROM records WHERE stall_id = $1 AND voids_id = ${recordId}) IS NOT NULL)`;
