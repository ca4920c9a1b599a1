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
});
export type Member = z.infer<typeof member>;

const heldRoles = field.list(z.enum(roles), roles.length);

export const memberRequest = z.object({
  id: field.id,
  inviteEmail: email,
  roles: heldRoles,
});

const path = '/stalls/:stallId/members';

export const memberEndpoints = defineEndpoints({
  createMember: {
    method: 'POST',
    path,
    summary: 'Invite someone by email',
    access: 'stall.manage',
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
    body: z.object({roles: heldRoles, status: z.literal('removed')}).partial(),
    reply: member,
  },
});
