import { type Endpoint, pathOf, type RequestOf, type ResponseOf } from '@fmp/contract/endpoint';
import axios from 'axios';
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry';
import * as v from 'valibot';

/** Across all of a call's tries. The server itself gives up after five seconds. */
const TIMEOUT_MS = 8000;

export type Send = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  accessToken?: string,
) => Promise<ResponseOf<E>>;

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Makes the contract's calls and checks their replies. Every endpoint is safe to retry. */
export function createTransport(baseURL: string): Send {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: (status) => status < 300 || status === 304,
  });
  axiosRetry(http, { retries: 2, retryDelay: exponentialDelay, retryCondition: isRetryableError });
  // An ETag is a hash of the body, so it holds whatever the request was.
  const lastPolled = new Map<Endpoint, { etag?: string; reply: unknown }>();

  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E>, accessToken?: string) => {
    const { params, query, body } = request as Parts;
    const last = lastPolled.get(endpoint);
    const { status, data, headers } = await http.request<unknown>({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: body,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'If-None-Match': last?.etag,
      },
    });
    const reply =
      status === 304 ? last?.reply : endpoint.response && v.parse(endpoint.response, data);
    if (endpoint.conditional) lastPolled.set(endpoint, { etag: headers.etag, reply });
    return reply as ResponseOf<E>;
  };
}
