import { z } from 'zod';
import { emailSchema, secretSchema } from './auth';
import { endpoint } from './endpoint';
import { idParamsSchema, idSchema, instantSchema, listOf } from './fields';
import { roleSchema } from './permissions';

export const INVITE_DAYS = 7;

export const memberSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Null until the invite is accepted. */
  displayName: z.string().nullable(),
  role: roleSchema,
  status: z.enum(['pending', 'active', 'revoked']),
  allCompanies: z.boolean(),
  /** Without `allCompanies`, an empty list means no company at all. */
  companyIds: z.array(idSchema),
  inviteExpiresAt: instantSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberAccessSchema = z.object({
  role: roleSchema,
  companyIds: z.array(idSchema).max(5000).describe('Empty means all companies. An administrator always has them all.'),
});
export type MemberAccess = z.infer<typeof memberAccessSchema>;

export const inviteFieldsSchema = memberAccessSchema.extend({ email: emailSchema });
export type InviteFields = z.infer<typeof inviteFieldsSchema>;

/** The token is stored hashed, so this is the only time it can be read. */
export const inviteSchema = memberSchema.extend({
  inviteToken: z.string(),
  inviteUrl: z.string(),
  mailed: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = z.object({ networkName: z.string(), email: z.string(), role: roleSchema });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const inviteTokenSchema = z.object({ token: secretSchema.describe("The invite's code, or its whole link.") });

export const memberEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'List pending and active members',
    access: 'administer',
    response: listOf(memberSchema),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/members',
    summary: 'Invite an address. Inviting a pending one again replaces its invite',
    access: 'administer',
    body: inviteFieldsSchema,
    response: inviteSchema,
  }),
  renewInvite: endpoint({
    method: 'POST',
    path: '/members/:id/invite',
    summary: 'Give a pending member a new link, which voids the earlier one',
    access: 'administer',
    params: idParamsSchema,
    response: inviteSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's role or companies",
    access: 'administer',
    params: idParamsSchema,
    body: memberAccessSchema.partial(),
    response: memberSchema,
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Revoke a member or an invite',
    access: 'administer',
    params: idParamsSchema,
  }),
};

export const inviteEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/invites/preview',
    summary: 'Tell the holder of an invite what it is for',
    access: 'public',
    body: inviteTokenSchema,
    response: invitePreviewSchema,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join a network, signed in with the invited address',
    access: 'user',
    body: inviteTokenSchema,
    response: z.object({ networkId: idSchema }),
  }),
};
