import type { Endpoint, ParsedRequestOf, ResponseOf } from '@fmp/contract/endpoint';
import type { PlanId } from '@fmp/contract/plans';
import type { Request } from 'express';
import type { PreparedReply } from './prepared-reply.ts';

export interface Caller {
  userId: string;
  plan: PlanId;
  timeZone: string;
}

/** Checks the bearer token and the rate limit. Returns the caller of a `user` endpoint. */
export type Authenticate = (endpoint: Endpoint, request: Request) => Promise<Caller | undefined>;

/** Keeps a write from committing after its request has been answered with 503. */
export interface Deadline {
  /** System time, for a single statement to compare with `clock_timestamp()`. */
  expiresAt: Date;
  /** Call it as the last line of a transaction. */
  throwIfAborted(): void;
}

type Context<E extends Endpoint> = ParsedRequestOf<E> & {
  caller: E['access'] extends 'user' ? Caller : undefined;
  deadline: Deadline;
  /** For callbacks whose signature covers the request as it was sent. */
  request: Request;
};

type Reply<E extends Endpoint> = E extends { conditional: true }
  ? PreparedReply<ResponseOf<E>>
  : ResponseOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle(context: object): unknown;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (context: Context<E>) => Reply<E> | Promise<Reply<E>>,
): Route {
  return { endpoint, handle };
}
