import { FeedError, MATCH_BATCH } from '../../ports/feed.ts';
import { createAllowance, spend } from './budget.ts';
import type { FeedContext } from './context.ts';
import { KINDS, type Kind } from './kinds.ts';
import { readMatches } from './readings.ts';
import { readSyncs, writeSyncs } from './syncs.ts';

/** A refusal, such as of a season outside the plan, lasts longer than an outage. */
const REFUSAL_PATIENCE = 12;

/** A piece of data that is due unless it has been fetched since a moment. With 0, once is enough. */
export interface Want {
  key: string;
  since: number;
}

async function dueAmong<W extends Want>(
  { db, clock, feed }: FeedContext,
  kind: Kind,
  wants: W[],
): Promise<W[]> {
  const syncs = await readSyncs(db, {
    source: feed.source,
    kind,
    keys: wants.map(({ key }) => key),
  });
  const syncedAt = ({ key }: Want) => syncs.get(key)?.syncedAt?.getTime() ?? -1;
  return wants
    .filter((want) => {
      const dueAt = syncs.get(want.key)?.dueAt;
      return dueAt ? dueAt <= clock.now() : syncedAt(want) < want.since;
    })
    .sort((a, b) => syncedAt(a) - syncedAt(b));
}

interface Request {
  keys: string[];
  fetch(): Promise<unknown>;
}

/** Sends requests in turn while the budget allows. What is left stays due for the next run. */
async function send(context: FeedContext, kind: Kind, requests: Request[]): Promise<void> {
  if (requests.length === 0) return;
  const { db, clock, feed, log } = context;
  const isAllowed = await createAllowance(context, KINDS[kind]);
  for (const [sent, request] of requests.entries()) {
    const waiting = `${kind}: the plan's limits leave ${requests.length - sent} requests for later`;
    if (!(await isAllowed())) return log.info(waiting);
    const pieces = { source: feed.source, kind, keys: request.keys };
    const askedAt = clock.now();
    try {
      await spend(context, () => request.fetch());
      await writeSyncs(db, pieces, { syncedAt: askedAt });
    } catch (error) {
      const failure = error instanceof FeedError && error.failure;
      if (failure === 'limit') return log.warn(waiting);
      const wait = KINDS[kind].retryAfter * (failure === 'refused' ? REFUSAL_PATIENCE : 1);
      const { message } = error as Error;
      await writeSyncs(db, pieces, { dueAt: new Date(askedAt.getTime() + wait), error: message });
      if (failure !== 'refused') throw error;
      log.warn({ keys: request.keys }, `${kind}: ${message}`);
    }
  }
}

/** Fetches each piece that is due, the stalest first. */
export async function refresh<W extends Want>(
  context: FeedContext,
  kind: Kind,
  wants: W[],
  fetch: (want: W) => Promise<unknown>,
): Promise<void> {
  const due = await dueAmong(context, kind, wants);
  await send(
    context,
    kind,
    due.map((want) => ({ keys: [want.key], fetch: () => fetch(want) })),
  );
}

/** Reads the matches that are due in full, as many to a request as the feed takes. */
export async function refreshMatches(
  context: FeedContext,
  kind: Kind,
  wants: Want[],
): Promise<void> {
  const due = (await dueAmong(context, kind, wants)).map(({ key }) => key);
  const requests: Request[] = [];
  while (due.length > 0) {
    const keys = due.splice(0, MATCH_BATCH);
    requests.push({ keys, fetch: () => readMatches(context, () => context.feed.matches(keys)) });
  }
  await send(context, kind, requests);
}
