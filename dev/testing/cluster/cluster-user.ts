import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { signInWithGoogle, type Tokens } from '@fmp/contract/auth';
import type { Endpoint, RequestOf, ResponseOf } from '@fmp/contract/endpoint';
import { type Client, createClient } from '../client.ts';
import type { Cluster } from './cluster.ts';
import type { ServerProcess } from './server-process.ts';

const RETRY_DELAY_MS = 200;

export interface ClusterUser {
  id: string;
  tokens: Tokens;
  /** Calls any API process, and retries after a 503 or a lost connection. */
  call: Client['call'];
  /** Returns a client of one API process, without retries. */
  connectTo(api: ServerProcess): Client;
  callEachApi<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): Promise<ResponseOf<E>[]>;
  /** Returns the HTTP status from each API process. */
  fetchStatuses(endpoint: Endpoint): Promise<number[]>;
}

function isRetryable(error: unknown): boolean {
  // fetch reports a failed connection as a TypeError with a cause.
  if (error instanceof TypeError) return error.cause !== undefined;
  return (error as { status?: number }).status === 503;
}

/** Acts as a load balancer and a retrying client: sends to random API processes until one answers. */
export async function sendWithRetries<Result>(
  { apis }: Cluster,
  sendRequest: (apiUrl: string) => Promise<Result>,
): Promise<Result> {
  while (true) {
    const running = apis.filter((api) => api.isRunning());
    const api = running.length > 0 ? running[randomInt(running.length)] : undefined;
    if (!api) throw new Error('No API process is running');
    try {
      return await sendRequest(api.getUrl());
    } catch (error) {
      if (!isRetryable(error)) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** Creates a Free account through the API. */
export async function signUp(cluster: Cluster): Promise<ClusterUser> {
  const idToken = await cluster.external.google.sign({ sub: randomUUID() });
  const body = { idToken, adult: true, locale: 'en', timeZone: 'UTC' } as const;
  const tokens = await sendWithRetries(cluster, (url) =>
    createClient(url).call(signInWithGoogle, { body }),
  );
  const createUserClient = (url: string): Client =>
    createClient(url, async () => tokens.accessToken);
  const connectTo = (api: ServerProcess): Client => createUserClient(api.getUrl());
  return {
    id: tokens.userId,
    tokens,
    call: (endpoint, request) =>
      sendWithRetries(cluster, (url) => createUserClient(url).call(endpoint, request)),
    connectTo,
    callEachApi: (endpoint, request) =>
      Promise.all(cluster.apis.map((api) => connectTo(api).call(endpoint, request))),
    async fetchStatuses(endpoint) {
      const responses = await Promise.all(cluster.apis.map((api) => connectTo(api).send(endpoint)));
      return responses.map(({ status }) => status);
    },
  };
}
