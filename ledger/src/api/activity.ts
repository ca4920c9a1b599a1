import * as z from 'zod';
import {roles} from '../roles';
import {datedPageQuery, defineEndpoints, pageOf} from './endpoint';
import * as field from './fields';
import {recordKinds} from './records';
import {stallSettings} from './stalls';

const ofRecords = [
  'void',
  'discount',
  'write_off',
  'count_difference',
  'backdated',
  'commission',
] as const;

export type NoticeKind = (typeof ofRecords)[number];

export const activityKinds = [...ofRecords, 'roles', 'settings'] as const;
export type ActivityKind = (typeof activityKinds)[number];

const entry = z.object({
  id: z.string(),
  /** When the server took it, whatever date its record bears. */
  day: z.string(),
  at: z.string(),
  userId: z.string(),
  displayName: z.string(),
});

export const activity = z.discriminatedUnion('kind', [
  entry.extend({
    kind: z.enum(ofRecords),
    /** For a void, the record that was voided. */
    recordId: z.string(),
    detail: z.object({
      recordKind: z.enum(recordKinds),
      cents: z.int(),
      reason: z.string().nullish(),
      number: z.int().nullish(),
      day: z.string(),
    }),
  }),
  entry.extend({
    kind: z.literal('roles'),
    /** An invite has no roles before, and a removal none after. */
    detail: z.object({
      email: z.string(),
      before: z.array(z.enum(roles)),
      after: z.array(z.enum(roles)),
    }),
  }),
  entry.extend({
    kind: z.literal('settings'),
    detail: z.object({before: stallSettings, after: stallSettings}),
  }),
]);
export type Activity = z.infer<typeof activity>;

export const activityEndpoints = defineEndpoints({
  listActivity: {
    method: 'GET',
    path: '/stalls/:stallId/activity',
    summary: 'List what an Owner should look over, newest first',
    access: 'books.oversee',
    query: datedPageQuery.extend({
      userId: field.id.optional(),
      kind: z.enum(activityKinds).optional(),
    }),
    reply: pageOf(activity),
  },
});
