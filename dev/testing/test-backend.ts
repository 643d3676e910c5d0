import { randomUUID } from 'node:crypto';
import { refreshSession, signInWithGoogle, type Tokens } from '@fmp/contract/auth';
import type { PlanId } from '@fmp/contract/plans';
import type { Database } from '@fmp/server/db/database';
import { type Logger, pino } from 'pino';
import { type Backend, startBackend } from '../backend.ts';
import { grantPlan } from '../stand-ins/ready-accounts.ts';
import { type Client, createClient } from './client.ts';
import { type TestClock, testClock } from './test-clock.ts';
import { throwawayDatabase } from './throwaway-database.ts';

const RENEW_AFTER_MS = 10 * 60_000;
/** The limiter uses the system clock, while a test may simulate weeks in one minute. */
const NO_RATE_LIMITS = { perUser: Number.MAX_SAFE_INTEGER, perAddress: Number.MAX_SAFE_INTEGER };

interface UserOptions {
  plan?: PlanId;
  credits?: number;
  timeZone?: string;
  googleSub?: string;
}

/** A signed-in caller, who renews their tokens as the clock moves on. */
export interface TestUser extends Client {
  id: string;
  /** As first issued. */
  tokens: Tokens;
}

export interface TestBackend extends Backend {
  databaseUrl: string;
  db: Database;
  clock: TestClock;
  anonymous: Client;
  signIn(options?: UserOptions): Promise<TestUser>;
}

/** The API over HTTP, on its own copy of a template database and with a clock that tests move. */
export async function startTestBackend(
  templateUrl: string,
  log: Logger = pino({ level: process.env.TEST_LOG ?? 'silent' }),
): Promise<TestBackend> {
  const database = await throwawayDatabase(templateUrl);
  const clock = testClock();
  const backend = await startBackend({
    databaseUrl: database.url,
    port: 0,
    clock,
    log,
    rateLimits: NO_RATE_LIMITS,
  });
  const { db } = backend.services;
  const anonymous = createClient(backend.url);

  function renewing(first: Tokens): () => Promise<string> {
    let issuedAt = clock.now();
    let current = Promise.resolve(first);
    return async () => {
      if (+clock.now() - +issuedAt > RENEW_AFTER_MS) {
        issuedAt = clock.now();
        current = current.then(({ refreshToken }) =>
          anonymous.call(refreshSession, { body: { refreshToken } }),
        );
      }
      return (await current).accessToken;
    };
  }

  return {
    ...backend,
    databaseUrl: database.url,
    db,
    clock,
    anonymous,
    async signIn({ plan = 'free', credits, timeZone = 'UTC', googleSub = randomUUID() } = {}) {
      const idToken = await backend.google.sign({ sub: googleSub });
      const tokens = await anonymous.call(signInWithGoogle, {
        body: { idToken, adult: true, locale: 'en', timeZone },
      });
      const id = tokens.userId;
      if (plan !== 'free') await grantPlan(backend.services, id, plan);
      if (credits !== undefined) await db.orm.public.User.where({ id }).updateAndCount({ credits });
      return { id, tokens, ...createClient(backend.url, renewing(tokens)) };
    },
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}
