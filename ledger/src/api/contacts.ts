import * as z from 'zod';
import {limits} from '../limits';
import {defineEndpoints, pageOf, pageQuery, searchText} from './endpoint';
import * as field from './fields';

export const contactKinds = ['customer', 'consignor', 'supplier'] as const;
export const contactKind = z.enum(contactKinds);
export type ContactKind = z.infer<typeof contactKind>;

const phone = field.text(limits.phoneChars);

export const contactRequest = z.object({
  id: field.id,
  kind: contactKind,
  name: field.name,
  phone: field.maybe(phone),
  note: field.note,
});

/** The optional fields are absent for a role that may not see them. */
export const contact = z.object({
  id: z.string(),
  stallId: z.string(),
  kind: contactKind,
  name: z.string(),
  archived: z.boolean(),
  phone: z.string().nullable().optional(),
  note: z.string().nullable().optional(),
  /** What a customer owes the stall, or the stall a supplier or consignor. */
  balanceCents: z.int().optional(),
  /**
   * The day of a customer's oldest unpaid debt; for others, when the balance last left zero.
   * An opening balance has no known day, and gives `beginning.day`.
   */
  owingSince: z.string().nullable().optional(),
  /** The moment of the latest record that moved the balance. */
  lastTradedAt: z.string().nullable().optional(),
});
export type Contact = z.infer<typeof contact>;

const path = '/stalls/:stallId/contacts';

export const contactEndpoints = defineEndpoints({
  createContact: {
    method: 'POST',
    path,
    summary: 'Add a contact',
    access: 'member',
    status: 201,
    body: contactRequest,
    reply: contact,
  },
  listContacts: {
    method: 'GET',
    path,
    summary: 'List contacts by name, archived ones too',
    access: 'member',
    query: pageQuery.extend({kind: contactKind.optional(), q: searchText}),
    reply: pageOf(contact),
  },
  readContact: {
    method: 'GET',
    path: `${path}/:id`,
    summary: 'Read a contact',
    access: 'member',
    reply: contact,
  },
  updateContact: {
    method: 'PATCH',
    path: `${path}/:id`,
    summary: 'Change or archive a contact',
    access: 'contacts.manage',
    body: z
      .object({
        name: field.name,
        phone: phone.nullable(),
        note: field.text(limits.noteChars).nullable(),
        archived: z.boolean(),
      })
      .partial(),
    reply: contact,
  },
});
