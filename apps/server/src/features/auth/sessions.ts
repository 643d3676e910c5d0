import { randomUUID } from 'node:crypto';
import { announce } from '../../db/changes.ts';
import type { Queries, Row } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Deadline } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import type { Claims } from './tokens.ts';

const MAX_SESSIONS = 20;
const IDLE_LIFETIME_MS = 90 * 24 * 3_600_000;
/** A refresh whose reply was lost may be repeated for this long without counting as theft. */
const RETRY_GRACE_MS = 2 * 60_000;

function usedAt(now: Date): Pick<Row<'Session'>, 'rotatedAt' | 'expiresAt'> {
  return { rotatedAt: now, expiresAt: new Date(now.getTime() + IDLE_LIFETIME_MS) };
}

/** Call it inside `changeUser`: it deletes the least recently used sessions above `MAX_SESSIONS`. */
export async function startSession(q: Queries, userId: string, now: Date): Promise<Row<'Session'>> {
  const { Session } = q.orm.public;
  const excessSessions = await Session.select('id')
    .where({ userId })
    .orderBy((session) => session.rotatedAt.desc())
    .offset(MAX_SESSIONS - 1)
    .all();
  for (const session of excessSessions) await Session.where(session).deleteAndCount();
  return Session.create({ id: randomUUID(), userId, generation: 1, ...usedAt(now) });
}

export async function endSession(
  { db, changes }: Pick<Services, 'db' | 'changes'>,
  { sessionId, userId }: Claims,
): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.orm.public.Session.where({ id: sessionId }).deleteAndCount();
    await announce(tx, 'user', [userId]);
  });
  await changes.caughtUp();
}

export async function rotateSession(
  services: Pick<Services, 'db' | 'changes' | 'clock'>,
  claims: Claims,
  deadline: Deadline,
): Promise<Row<'Session'>> {
  const now = services.clock.now();
  const { sessionId: id, generation } = claims;
  const next = generation + 1;

  const session = await services.db.transaction(async (tx) => {
    const { Session } = tx.orm.public;
    await Session.where({ id, generation }).updateAndCount({ generation: next, ...usedAt(now) });
    const current = await Session.first({ id });
    deadline.throwIfAborted();
    return current;
  });
  if (
    session?.generation === next &&
    now.getTime() - session.rotatedAt.getTime() <= RETRY_GRACE_MS
  ) {
    return session;
  }
  // An older token has come back, so two parties hold this session and neither may keep it.
  await endSession(services, claims);
  throw new ApiError('session_ended');
}
