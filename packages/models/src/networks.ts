import { z } from 'zod';
import { cnpjSchema } from './cnpj';
import { endpoint } from './endpoint';
import { idSchema, lineSchema } from './fields';
import { roleSchema } from './permissions';

export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

/** From when, in milliseconds since 1970, the clocks are how many minutes ahead of UTC: -180 for São Paulo. */
export const utcOffsetsSchema = z.array(z.object({ from: z.number(), minutes: z.number() }));
export type UtcOffsets = z.infer<typeof utcOffsetsSchema>;

/** A network as one of its members sees it. */
export const networkSchema = z.object({
  id: idSchema,
  name: z.string(),
  holdingCnpj: z.string().nullable(),
  role: roleSchema,
  allCompanies: z.boolean(),
  timeZone: z.string(),
  /** The zone's offsets from 2000 to the end of next year, oldest first. A phone's own zone rules may be out of date. */
  utcOffsets: utcOffsetsSchema,
});
export type Network = z.infer<typeof networkSchema>;

export const networkFieldsSchema = z.object({
  name: lineSchema(120),
  holdingCnpj: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(cnpjSchema.nullable())
    .nullish(),
  timeZone: z.string().max(64, 'too_long').default(DEFAULT_TIME_ZONE).describe('An IANA name. It cannot change later.'),
});
export type NetworkFields = z.input<typeof networkFieldsSchema>;

export const networkEndpoints = {
  create: endpoint({
    method: 'POST',
    path: '/networks',
    summary: 'Create a network, with the caller as its administrator',
    access: 'user',
    body: networkFieldsSchema,
    response: networkSchema,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/networks/leave',
    summary: "Leave the request's network. Its last administrator cannot",
    access: 'read',
  }),
};
