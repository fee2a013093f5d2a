import type { z } from 'zod';
import type { Permission } from './permissions';

/**
 * Who may make a call: anyone, any signed-in user, the holder of a feed key, the holder of a user's
 * inbox token, or a member of the request's network who has the named permission.
 */
export type Access = 'public' | 'user' | 'feedKey' | 'inboxToken' | Permission;

/** One call of the API. The server's validation, the app's types and the OpenAPI page all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: `/${string}`;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the call answers with no content, or with a file. */
  response?: z.ZodType;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type RequestOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** What the server's handler gets, after validation. */
export type ParsedRequestOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type ResponseOf<E extends Endpoint> = E extends { response: infer Schema } ? z.output<Schema> : void;
