import type * as v from 'valibot';
import type { ErrorCode } from './errors.ts';

/** One definition gives the server's validation, the app's typed call and the OpenAPI entry. */
export interface Endpoint {
  readonly method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In express's notation: `/matches/:id`. */
  readonly path: string;
  readonly summary: string;
  /** A `user` endpoint needs a bearer access token. */
  readonly access: 'public' | 'user';
  readonly params?: v.GenericSchema;
  readonly query?: v.GenericSchema;
  readonly body?: v.GenericSchema;
  /** Without one, success is 204. */
  readonly response?: v.GenericSchema;
  /** Polled: it answers `If-None-Match` with 304 while nothing has changed. */
  readonly conditional?: boolean;
  /** Refusals beyond those that any request can meet. */
  readonly errors?: readonly ErrorCode[];
}

export const REQUEST_PARTS = ['params', 'query', 'body'] as const;
type Part = (typeof REQUEST_PARTS)[number];

/** A request as the caller writes it. */
export type RequestOf<E extends Endpoint> = {
  [P in keyof E & Part]: E[P] extends v.GenericSchema ? v.InferInput<E[P]> : never;
};

/** A request after validation. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in keyof E & Part]: E[P] extends v.GenericSchema ? v.InferOutput<E[P]> : never;
};

export type ResponseOf<E extends Endpoint> = E extends { response: v.GenericSchema }
  ? v.InferOutput<E['response']>
  : void;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

/** The endpoint's path with its parameters filled in. */
export function pathOf({ path }: Endpoint, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
