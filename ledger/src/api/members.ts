import * as z from 'zod';
import {roles} from '../roles';
import {email} from './accounts';
import {defineEndpoints, pageOf, pageQuery} from './endpoint';
import * as field from './fields';

export const member = z.object({
  id: z.string(),
  stallId: z.string(),
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
  inviteEmail: z.string(),
  roles: z.array(z.enum(roles)),
  status: z.enum(['invited', 'active', 'removed']),
  /** Whether the invite's mail went out. The invite holds either way. */
  mailed: z.boolean(),
  createdAt: z.string(),
});
export type Member = z.infer<typeof member>;

export const heldRoles = field
  .list(z.enum(roles), roles.length)
  .overwrite(held => [...new Set(held)]);

export const memberRequest = z.object({
  id: field.id,
  inviteEmail: email,
  roles: heldRoles,
});
export type MemberRequest = z.infer<typeof memberRequest>;

export const memberChange = z
  .object({roles: heldRoles, status: z.literal('removed')})
  .partial();
export type MemberChange = z.infer<typeof memberChange>;

const path = '/stalls/:stallId/members';

export const memberEndpoints = defineEndpoints({
  createMember: {
    method: 'POST',
    path,
    summary: 'Invite someone by email, as an Owner',
    access: 'member',
    status: 201,
    body: memberRequest,
    reply: member,
  },
  listMembers: {
    method: 'GET',
    path,
    summary: 'List the staff',
    access: 'stall.manage',
    query: pageQuery,
    reply: pageOf(member),
  },
  readMember: {
    method: 'GET',
    path: `${path}/:id`,
    summary: 'Read a member',
    access: 'stall.manage',
    reply: member,
  },
  updateMember: {
    method: 'PATCH',
    path: `${path}/:id`,
    summary: 'Change the roles of a member, or remove them',
    access: 'stall.manage',
    body: memberChange,
    reply: member,
  },
});
