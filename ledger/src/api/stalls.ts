import * as z from 'zod';
import {isTimeZone} from '../days';
import {limits} from '../limits';
import {roles} from '../roles';
import {defineEndpoints, pageOf, pageQuery} from './endpoint';
import * as field from './fields';
import {unit, units} from './products';

export const stall = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  city: z.string(),
  timeZone: z.string(),
  dayStartsAt: z.string(),
  commissionBps: z.int(),
  roundOffCents: z.int(),
  staffAddContacts: z.boolean(),
  /** The units that the stall offers; the first is its default. */
  units: z.array(unit),
  /** The last closed day. */
  closedThrough: z.string().nullable(),
  createdAt: z.string(),
  /** The caller's. */
  roles: z.array(z.enum(roles)),
});
export type Stall = z.infer<typeof stall>;

export const stallRequest = z.object({
  id: field.id,
  name: field.filledText(limits.stallNameChars),
  city: field.text(limits.nameChars),
  timeZone: field.filledText(limits.nameChars).refine(isTimeZone, 'malformed'),
});

export const stallSettings = stallRequest
  .omit({id: true})
  .extend({
    dayStartsAt: z.iso.time({precision: -1, error: 'malformed'}),
    commissionBps: field.bps,
    roundOffCents: field.cents,
    staffAddContacts: z.boolean(),
    units: field.list(unit, units.length).overwrite(all => [...new Set(all)]),
  })
  .partial();
export type StallSettings = z.infer<typeof stallSettings>;

export const stallEndpoints = defineEndpoints({
  listStalls: {
    method: 'GET',
    path: '/stalls',
    summary: 'List the stalls that the caller is a member of',
    access: 'user',
    query: pageQuery,
    reply: pageOf(stall),
  },
  createStall: {
    method: 'POST',
    path: '/stalls',
    summary: 'Create a stall and become its Owner',
    access: 'user',
    status: 201,
    body: stallRequest,
    reply: stall,
  },
  readStall: {
    method: 'GET',
    path: '/stalls/:stallId',
    summary: 'Read a stall',
    access: 'member',
    reply: stall,
  },
  updateStall: {
    method: 'PATCH',
    path: '/stalls/:stallId',
    summary: 'Change the settings of a stall',
    access: 'stall.manage',
    body: stallSettings,
    reply: stall,
  },
});
