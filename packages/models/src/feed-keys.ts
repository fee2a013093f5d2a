import { z } from 'zod';
import { endpoint } from './endpoint';
import { idParamsSchema, idSchema, instantSchema, lineSchema, listOf } from './fields';

export const newFeedKeySchema = z.object({ companyId: idSchema, label: lineSchema(60) });
export type NewFeedKey = z.infer<typeof newFeedKeySchema>;

export const feedKeySchema = z.object({
  id: idSchema,
  companyId: idSchema,
  label: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type FeedKey = z.infer<typeof feedKeySchema>;

export const feedKeyEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/feed-keys',
    summary: 'List the feed keys, without their secrets',
    access: 'administer',
    response: listOf(feedKeySchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/feed-keys',
    summary: "Create a key for one company's tills. Only this answer holds it",
    access: 'administer',
    body: newFeedKeySchema,
    response: feedKeySchema.extend({ key: z.string() }),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/feed-keys/:id',
    summary: 'Revoke a feed key',
    access: 'administer',
    params: idParamsSchema,
  }),
};
