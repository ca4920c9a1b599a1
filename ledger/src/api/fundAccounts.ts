import * as z from 'zod';
import {defineEndpoints, pageOf, pageQuery} from './endpoint';
import * as field from './fields';

export const accountKinds = ['cash', 'bank', 'wallet', 'owner'] as const;
export const accountKind = z.enum(accountKinds);
export type AccountKind = z.infer<typeof accountKind>;

export const fundAccountRequest = z.object({
  id: field.id,
  name: field.name,
  kind: accountKind,
});

export const fundAccount = z.object({
  id: z.string(),
  stallId: z.string(),
  name: z.string(),
  kind: accountKind,
  active: z.boolean(),
  /** The moment of its latest count that isn't void. */
  countedAt: z.string().nullable(),
  /** Absent for a role that may not see it. */
  balanceCents: z.int().optional(),
});
export type FundAccount = z.infer<typeof fundAccount>;

const path = '/stalls/:stallId/fund-accounts';

export const fundAccountEndpoints = defineEndpoints({
  createFundAccount: {
    method: 'POST',
    path,
    summary: 'Add a fund account',
    access: 'member',
    status: 201,
    body: fundAccountRequest,
    reply: fundAccount,
  },
  listFundAccounts: {
    method: 'GET',
    path,
    summary: 'List fund accounts, oldest first, inactive ones too',
    access: 'accounts.names',
    query: pageQuery,
    reply: pageOf(fundAccount),
  },
  readFundAccount: {
    method: 'GET',
    path: `${path}/:id`,
    summary: 'Read a fund account',
    access: 'accounts.names',
    reply: fundAccount,
  },
  updateFundAccount: {
    method: 'PATCH',
    path: `${path}/:id`,
    summary: 'Rename a fund account, or make it inactive or active',
    access: 'accounts.manage',
    body: z.object({name: field.name, active: z.boolean()}).partial(),
    reply: fundAccount,
  },
});
