import { LRUCache } from 'lru-cache';
import { createCache } from '../../db/cache.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Authenticate } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { currentPlan, type Grant } from '../account/plan.ts';
import { type Claims, createTokenSigner } from './tokens.ts';

const USERS_KEPT = 100_000;

interface Standing {
  timeZone: string;
  sessions: { id: string }[];
  entitlements: Grant[];
}

function readStanding(db: Database, id: string): Promise<Standing | null> {
  return db.orm.public.User.select('timeZone')
    .include('sessions', (sessions) => sessions.select('id'))
    .include('entitlements', (entitlements) => entitlements.select('tier', 'source', 'expiresAt'))
    .first({ id });
}

/** Checks a bearer token and that its session still stands, without a query for a known caller. */
export function createAuthenticator(
  services: Pick<Services, 'db' | 'changes' | 'clock' | 'tokenSecret'>,
): Authenticate {
  const { db, changes, clock } = services;
  const signer = createTokenSigner(services);
  const verified = new LRUCache<string, Claims>({ max: USERS_KEPT });
  const standings = createCache<Standing | null>(changes, { max: USERS_KEPT, keyedBy: 'user' });

  async function verify(authorization: string): Promise<Claims | null> {
    const token = /^Bearer (.+)$/i.exec(authorization)?.[1];
    const claims = token ? await signer.verify(token, 'access') : null;
    if (claims) verified.set(authorization, claims);
    return claims;
  }

  return async (authorization = '') => {
    const now = clock.now();
    const claims = verified.get(authorization) ?? (await verify(authorization));
    if (!claims || claims.expiresAt <= now.getTime()) throw new ApiError('unauthorized');

    const { userId, sessionId } = claims;
    const standing = await standings(userId, () => readStanding(db, userId));
    if (!standing?.sessions.some(({ id }) => id === sessionId)) throw new ApiError('unauthorized');
    return {
      userId,
      timeZone: standing.timeZone,
      plan: currentPlan(standing.entitlements, now).id,
    };
  };
}
