import { refreshSession, signInWithGoogle, signOut, Tokens } from '@fmp/contract/auth';
import type { Endpoint, RequestOf, ResponseOf } from '@fmp/contract/endpoint';
import * as v from 'valibot';
import type { TokenStore } from '../ports/token-store';
import { problemOf } from './problem';
import type { Send } from './transport';

export type Call = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
) => Promise<ResponseOf<E>>;

export interface Session {
  /** Undefined until the key store has been read, and null while signed out. */
  userId: () => string | null | undefined;
  subscribe: (listener: () => void) => () => void;
  restore: () => Promise<void>;
  signIn: (body: RequestOf<typeof signInWithGoogle>['body']) => Promise<void>;
  signOut: () => Promise<void>;
  /** Calls as the signed-in user, renewing an expired token on the way. */
  call: Call;
}

const StoredTokens = v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), Tokens)), null);

export function createSession(send: Send, store: TokenStore): Session {
  const listeners = new Set<() => void>();
  let tokens: Tokens | null | undefined;
  let renewal: Promise<void> | undefined;

  function adopt(next: Tokens | null): void {
    tokens = next;
    for (const listener of listeners) listener();
  }

  async function keep(next: Tokens | null): Promise<void> {
    adopt(next);
    await (next ? store.write(JSON.stringify(next)) : store.clear());
  }

  async function renew(expired: Tokens): Promise<void> {
    const body = { refreshToken: expired.refreshToken };
    const next = await send(refreshSession, { body }).catch((error: unknown) => {
      // Only the server's own refusal signs the user out, never an outage.
      if (problemOf(error) === 'session_ended') return null;
      throw error;
    });
    if (tokens === expired) await keep(next);
  }

  return {
    userId: () => tokens && tokens.userId,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restore() {
      adopt(v.parse(StoredTokens, await store.read().catch(() => null)));
    },
    async signIn(body) {
      await keep(await send(signInWithGoogle, { body }));
    },
    async signOut() {
      // Leaving must work offline too. A token that nobody holds lapses by itself.
      if (tokens) send(signOut, { body: { refreshToken: tokens.refreshToken } }).catch(() => {});
      await keep(null);
    },
    async call(endpoint, request) {
      const used = tokens;
      try {
        return await send(endpoint, request, used?.accessToken);
      } catch (error) {
        if (!used || problemOf(error) !== 'unauthorized') throw error;
        if (tokens === used) {
          renewal ??= renew(used).finally(() => {
            renewal = undefined;
          });
          await renewal;
        }
        if (tokens?.userId !== used.userId) throw error;
        return send(endpoint, request, tokens.accessToken);
      }
    },
  };
}
