import { isInPlay } from '@fmp/contract/matches';
import { amendMatches } from '../ingest/store/save-matches.ts';
import { asSoleWriter } from '../ingest/store/writing.ts';
import { feedFreshness } from '../matches/freshness.ts';
import { affordablePace } from './budget.ts';
import type { FeedContext } from './context.ts';
import {
  type FollowedLeague,
  followedLeagues,
  type KnownMatch,
  knownMatches,
  matchesBetween,
} from './followed.ts';
import { AWAITING_RESULT, LONGEST_DELAYED_MATCH, LONGEST_MATCH, readMatches } from './readings.ts';
import { refresh, refreshMatches } from './refresh.ts';
import { readSyncs } from './syncs.ts';
import { MINUTE, SECOND, startOf } from './timing.ts';

/** With nothing in play, a poll now and then still shows that the feed is up. */
const IDLE_PACE = 30 * MINUTE;
const LATEST_START = 30 * MINUTE;
/** Lets a run that comes a moment early take its turn. */
const SLACK = 5 * SECOND;
/** How long the feed may be silent, about one match or about all, before it matters. */
const GRACE = 2 * MINUTE;

/** How long after one poll the next is due. */
async function paceOf(
  context: FeedContext,
  leagues: FollowedLeague[],
  polledAt: number,
): Promise<number> {
  const now = context.clock.now().getTime();
  const matches = await matchesBetween(context, leagues, [
    now - LONGEST_DELAYED_MATCH,
    now + IDLE_PACE,
  ]);
  const next = matches.find(
    (match) =>
      isInPlay(match) ||
      (match.status === 'scheduled' && match.timeKnown && match.kickoff > now - LATEST_START),
  );
  if (!next) return IDLE_PACE;
  const untilPlay = matches.some(isInPlay) ? 0 : next.kickoff - polledAt;
  return Math.max(Math.min(untilPlay, IDLE_PACE), await affordablePace(context));
}

async function isPollDue(context: FeedContext, leagues: FollowedLeague[]): Promise<boolean> {
  const last = await feedFreshness.read(context.db);
  if (!last) return true;
  const now = context.clock.now().getTime() + SLACK;
  // A poll that was promised is made even if its match is off, or the data would count as stale.
  if (now >= Date.parse(last.staleAfter) - GRACE) return true;
  const answeredAt = Date.parse(last.answeredAt);
  return now >= answeredAt + (await paceOf(context, leagues, answeredAt));
}

async function pollScores(context: FeedContext): Promise<void> {
  const { db, clock, feed } = context;
  const leagues = await followedLeagues(context);
  if (leagues.length === 0) return;

  const since = (await isPollDue(context, leagues)) ? Number.POSITIVE_INFINITY : 0;
  await refresh(context, 'live', [{ key: 'all', since }], async () => {
    const polledAt = clock.now();
    const listed = await readMatches(context, () => feed.live(leagues.map(({ key }) => key)));
    const pace = await paceOf(context, leagues, polledAt.getTime());
    await feedFreshness.write(db, {
      answeredAt: polledAt.toISOString(),
      staleAfter: new Date(polledAt.getTime() + pace + GRACE).toISOString(),
    });
    await fetchResults(context, new Set(listed.map(({ key }) => key)));
  });
}

/** The matches stored as in play, and whether the feed has fallen silent about each. */
async function matchesInPlay(context: FeedContext): Promise<(KnownMatch & { silent: boolean })[]> {
  const { db, clock, feed } = context;
  const now = clock.now().getTime();
  const matches = await knownMatches(
    context,
    db.orm.public.Match.where((match) => match.status.in(['live', 'ht'])),
  );
  const heard = await readSyncs(db, {
    source: feed.source,
    kind: 'state',
    keys: matches.map(({ key }) => key),
  });
  return matches.map((match) => ({
    ...match,
    silent: now - (heard.get(match.key)?.syncedAt?.getTime() ?? 0) > GRACE,
  }));
}

/** A finished match just leaves the live list, so its result has to be asked for. */
async function fetchResults(context: FeedContext, listed: Set<string>): Promise<void> {
  const now = context.clock.now().getTime();
  const left = (await matchesInPlay(context)).filter(({ key }) => !listed.has(key));
  await refreshMatches(
    context,
    'results',
    left.map(({ key, silent }) => ({ key, since: silent ? startOf(5 * MINUTE, now) : now })),
  );
}

/** Nothing shows as live for ever. The details job goes on asking how these ended. */
async function giveUpOnSilent(context: FeedContext): Promise<void> {
  const { db, clock } = context;
  const findLost = async () =>
    (await matchesInPlay(context)).filter(
      ({ silent, kickoff }) => silent && clock.now().getTime() - kickoff >= LONGEST_MATCH,
    );
  if ((await findLost()).length === 0) return;
  await asSoleWriter(db, async (tx) =>
    amendMatches(tx, new Map((await findLost()).map(({ id }) => [id, AWAITING_RESULT]))),
  );
}

export async function refreshLive(context: FeedContext): Promise<void> {
  try {
    await pollScores(context);
  } finally {
    await giveUpOnSilent(context);
  }
}
