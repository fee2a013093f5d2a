import { z } from 'zod';
import { passwordSchema, userSchema } from './auth';
import { endpoint } from './endpoint';
import { instantSchema, lineSchema, localeSchema } from './fields';
import { networkSchema } from './networks';

/** How long a request that would also delete a network stays open. */
export const DELETION_WAIT_DAYS = 30;

export const deletionRequestSchema = z.object({
  status: z.enum(['open', 'done']),
  requestedAt: instantSchema,
  dueAt: instantSchema,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const meSchema = z.object({
  user: userSchema,
  networks: z.array(networkSchema),
  /** The open request, if there is one. */
  deletionRequest: deletionRequestSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const profileChangeSchema = z
  .object({ displayName: lineSchema(80), locale: localeSchema, biometricEnabled: z.boolean() })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** Networks, by name, that stand in the way of a deletion or would go with it. */
export const deletionEffectSchema = z.object({
  needAnotherAdmin: z.array(z.string()),
  deletedWithUser: z.array(z.string()),
});
export type DeletionEffect = z.infer<typeof deletionEffectSchema>;

export const meEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user and their networks',
    access: 'user',
    response: meSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: "Change the user's name, language or biometric preference",
    access: 'user',
    body: profileChangeSchema,
    response: userSchema,
  }),
  deletionEffect: endpoint({
    method: 'GET',
    path: '/me/deletion-request/effect',
    summary: 'Tell what deleting the account would do to its networks',
    access: 'user',
    response: deletionEffectSchema,
  }),
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion-request',
    summary: "Delete the account: at once, or after 30 days where the user is a network's sole member",
    access: 'user',
    body: z.object({ password: passwordSchema }),
    response: deletionRequestSchema,
  }),
  cancelDeletion: endpoint({
    method: 'DELETE',
    path: '/me/deletion-request',
    summary: 'Cancel an open deletion request',
    access: 'user',
  }),
};
