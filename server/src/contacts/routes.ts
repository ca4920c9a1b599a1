import {
  can,
  contactFor,
  endpoints,
  forbidden,
  type Contact,
} from '@steelyard/ledger';
import {statement} from '../db/sql';
import {afterName, pageByName} from '../http/byName';
import {found} from '../http/problem';
import {route, type Route} from '../http/route';
import {createRoute} from '../writer/routes';
import {readContacts, selectContacts} from './rows';

const listContacts = statement<Contact>(`${selectContacts}
  WHERE stall_id = $1 AND (name, id) > ($2, $3) AND ($4::text IS NULL OR kind = $4)
    AND ($5 OR kind <> 'customer')
    AND (strpos(lower(name), lower($6)) > 0 OR $7 AND strpos(phone, $6) > 0)
  ORDER BY name, id LIMIT $8`);

const updateContact = statement(`
  UPDATE contacts c SET changed_seq = $3, (name, phone, note, archived) =
    (SELECT name, phone, note, archived FROM jsonb_populate_record(c, $4))
  WHERE stall_id = $1 AND id = $2`);

export const contactRoutes: Route[] = [
  createRoute(endpoints.createContact, 'contact'),

  route(
    endpoints.listContacts,
    async ({db, caller: {roles}, params, query}) => {
      const rows = await listContacts(
        db,
        params.stallId,
        ...afterName(query.cursor),
        query.kind,
        can(roles, 'customers.names'),
        query.q ?? '',
        can(roles, 'contacts.details'),
        query.limit + 1,
      );
      return pageByName(
        rows.flatMap(row => contactFor(roles, row) ?? []),
        query.limit,
      );
    },
  ),

  route(endpoints.readContact, async ({db, caller, params: {stallId, id}}) => {
    const [contact] = await readContacts(db, stallId, [id]);
    return (
      contactFor(caller.roles, found(contact)) ?? Promise.reject(forbidden())
    );
  }),

  route(endpoints.updateContact, ({writer, params: {stallId, id}, body}) =>
    writer.change(stallId, async (tx, seq) => {
      await updateContact(tx, stallId, id, seq, body);
      return found((await readContacts(tx, stallId, [id]))[0]);
    }),
  ),
];
