import { type Endpoint, pathOf, type RequestOf, type ResponseOf } from '@fmp/contract/endpoint';
import { ErrorBody } from '@fmp/contract/errors';
import * as v from 'valibot';

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Client {
  /** The reply as it came, for tests of statuses and headers. */
  send(endpoint: Endpoint, parts?: Parts): Promise<Response>;
  /** The reply, checked against the contract. A refusal rejects with `{ status, code, field }`. */
  call<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): Promise<ResponseOf<E>>;
}

export function createClient(url: string, accessToken?: () => Promise<string>): Client {
  async function send(
    endpoint: Endpoint,
    { params, query, body, headers }: Parts = {},
  ): Promise<Response> {
    return fetch(`${url}${pathOf(endpoint, params)}?${new URLSearchParams(query).toString()}`, {
      method: endpoint.method.toUpperCase(),
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${await accessToken()}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
  }

  return {
    send,
    async call<E extends Endpoint>(endpoint: E, request?: RequestOf<E>) {
      const response = await send(endpoint, request as Parts);
      if (!response.ok) {
        const { error } = v.parse(ErrorBody, await response.json());
        throw Object.assign(new Error(JSON.stringify(error)), error, { status: response.status });
      }
      return (endpoint.response &&
        v.parse(endpoint.response, await response.json())) as ResponseOf<E>;
    },
  };
}
