import type { Endpoint, ParsedRequestOf, ResponseOf } from '@ffm/models';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import type { CallerWith } from './callers';

/** All that a handler gets. In a GET, `db` is one snapshot, so the figures of an answer agree with each other. */
export type Call<E extends Endpoint> = Services &
  ParsedRequestOf<E> &
  CallerWith<E['access']> & { request: FastifyRequest; reply: FastifyReply };

/** An answer that the client saves instead of reading. */
export class Download {
  constructor(
    readonly fileName: string,
    readonly contentType: string,
    readonly bytes: Uint8Array,
  ) {}
}

type AnswerOf<E extends Endpoint> = E extends { response: unknown } ? ResponseOf<E> : Download | void;

export interface Route {
  endpoint: Endpoint;
  handle(call: never): Promise<unknown>;
  /** In bytes, where the default is too small. */
  bodyLimit?: number;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<AnswerOf<E>>,
  options?: Pick<Route, 'bodyLimit'>,
): Route {
  return { endpoint, handle, ...options };
}
