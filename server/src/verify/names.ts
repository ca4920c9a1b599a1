/** SQL for what the stall calls a row, in quotes; for a row that is gone, its id. */
const nameIn = (table: string, column: string) => (id: string) =>
  `coalesce((SELECT to_json(${column})::text FROM ${table} WHERE stall_id = $1 AND id = ${id}), ${id}::text)`;

export const contactName = nameIn('contacts', 'name');
export const accountName = nameIn('fund_accounts', 'name');
export const productName = nameIn('products', 'name');
export const truckloadName = nameIn('truckloads', 'label');
export const subjectName = nameIn(
  '(SELECT stall_id, id, name FROM contacts UNION ALL SELECT stall_id, id, name FROM fund_accounts) subjects',
  'name',
);

export const recordName = (id: string): string =>
  `coalesce((
    SELECT format('ticket %s of %s', body->>'number', day) FROM records
    WHERE stall_id = $1 AND id = ${id} AND kind = 'ticket'), 'record ' || ${id})`;
