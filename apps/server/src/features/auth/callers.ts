import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { createBatchCache, MAX_CACHED_USERS } from '../../db/cache.ts';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery, UUID_LIST } from '../../db/prepared-query.ts';
import type { Caller } from '../../http/route.ts';
import type { UserServices } from '../account/locked-user.ts';
import { currentPlan, type Grant } from '../account/plan.ts';
import { type Claims, decodeClaims, type TokenSigner } from './tokens.ts';

interface UserAccess {
  timeZone: string;
  sessionIds: string[];
  entitlements: Grant[];
}

const queryUserAccess = definePreparedQuery((q) =>
  q.prepare({ userIds: UUID_LIST }, ({ userIds }) =>
    q.orm.public.User.select('id', 'timeZone')
      .include('sessions', (sessions) => sessions.select('id'))
      .include('entitlements', (entitlements) => entitlements.select('tier', 'source', 'expiresAt'))
      .where((user) => user.id.in(userIds))
      .prepared.all(),
  ),
);

/** Each user's `UserAccess` as JSON, which takes under half the memory of the objects. */
async function readAccessJson(db: Database, userIds: string[]): Promise<Map<string, string>> {
  const rows = await queryUserAccess(db, { userIds });
  return new Map(
    rows.map(({ id, timeZone, sessions, entitlements }) => {
      const sessionIds = sessions.map((session) => session.id);
      return [id, JSON.stringify({ timeZone, sessionIds, entitlements } satisfies UserAccess)];
    }),
  );
}

function parseAccess(json: string): UserAccess {
  const access: UserAccess = JSON.parse(json);
  access.entitlements = access.entitlements.map((grant) => ({
    ...grant,
    expiresAt: new Date(grant.expiresAt),
  }));
  return access;
}

/**
 * Resolves an Authorization header to its user, or to null if the token or its session is invalid.
 * A repeated header costs neither a signature check nor a query.
 */
export function createCallerResolver(
  { db, changes, clock }: UserServices,
  signer: TokenSigner,
): (authorization?: string) => Promise<Caller | null> {
  // Digests take a fraction of the memory of the tokens or their claims.
  const verifiedDigests = new LRUCache<string, true>({ max: MAX_CACHED_USERS });
  const getAccessJson = createBatchCache(
    changes,
    { max: MAX_CACHED_USERS, keyedBy: 'user' },
    (userIds) => readAccessJson(db, userIds),
  );

  async function verifyHeader(authorization: string): Promise<Claims | null> {
    const token = /^Bearer (.+)$/i.exec(authorization)?.[1];
    if (!token) return null;
    const digest = hash('sha256', token, 'binary');
    if (verifiedDigests.get(digest)) return decodeClaims(token);
    const claims = await signer.verify(token, 'access');
    if (claims) verifiedDigests.set(digest, true);
    return claims;
  }

  return async (authorization = '') => {
    const claims = await verifyHeader(authorization);
    const now = clock.now();
    // A cached digest can outlive its token.
    if (!claims || claims.expiresAt <= now.getTime()) return null;

    const { userId, sessionId } = claims;
    const accessJson = await getAccessJson(userId);
    if (!accessJson) return null;
    const { timeZone, sessionIds, entitlements } = parseAccess(accessJson);
    if (!sessionIds.includes(sessionId)) return null;
    return { userId, timeZone, plan: currentPlan(entitlements, now).id };
  };
}
