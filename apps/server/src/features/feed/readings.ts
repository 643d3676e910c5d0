import { isInPlay } from '@fmp/contract/matches';
import type { Queries, Transaction } from '../../db/database.ts';
import type { FeedMatch } from '../../ports/feed.ts';
import type { KeyedMatch, Source } from '../ingest/match-record.ts';
import { progress } from '../ingest/rules/combine.ts';
import { idsOfKeys } from '../ingest/store/keys.ts';
import { accountOf, loadMatches, type MatchRow } from '../ingest/store/match-rows.ts';
import { saveMatches } from '../ingest/store/save-matches.ts';
import { asSoleWriter, type Writable } from '../ingest/store/writing.ts';
import type { FeedContext } from './context.ts';
import { storeFacts } from './match-facts.ts';
import { readSyncs, seasonKey, writeSyncs } from './syncs.ts';
import { HOUR, SECOND } from './timing.ts';

/** After this long, a match that is halted or no longer reported stops showing as live. */
export const LONGEST_MATCH = 4 * HOUR;
/** After this long, even the feed's word that a match is in play is a record that got stuck. */
export const LONGEST_DELAYED_MATCH = 6 * HOUR;
/** Longer than one live poll and shorter than two. */
const STALE_READING_WINDOW = 20 * SECOND;

/** How a match stands while nobody knows how it ended. */
export const AWAITING_RESULT = {
  status: 'scheduled',
  minute: undefined,
  added: undefined,
  score: {},
} as const;

function unlessStuck(reading: FeedMatch, now: number): FeedMatch {
  const { status, halted, kickoffAt } = reading;
  if (!status || !isInPlay({ status })) return reading;
  const elapsed = now - kickoffAt.getTime();
  if (halted && elapsed >= LONGEST_MATCH)
    return { ...reading, ...AWAITING_RESULT, status: 'postponed' };
  return elapsed >= LONGEST_DELAYED_MATCH ? { ...reading, ...AWAITING_RESULT } : reading;
}

/**
 * Whether `reading` moves the match backwards (clock or score) within one poll of the last accepted
 * reading. Such a response may be a stale cached one, so it is accepted only if the next repeats it.
 */
function isStaleReading(reading: FeedMatch, storedRow: MatchRow, msSinceSync: number): boolean {
  if (msSinceSync >= STALE_READING_WINDOW) return false;
  const { match } = accountOf(storedRow);
  const countGoals = ({ score: { now = [0, 0] } }: KeyedMatch) => now[0] + now[1];
  return progress(reading) === progress(match)
    ? countGoals(reading) < countGoals(match)
    : progress(reading) < progress(match);
}

interface MatchUpdate {
  reading: FeedMatch;
  storedRow?: MatchRow;
}

/** Pairs each reading with its stored row, dropping duplicate and stale readings. */
async function buildUpdates(
  q: Queries,
  source: Source,
  readings: FeedMatch[],
  requestedAt: Date,
): Promise<MatchUpdate[]> {
  const readingsByKey = new Map(readings.map((reading) => [reading.key, reading]));
  const keys = [...readingsByKey.keys()];
  const idsByKey = await idsOfKeys(q, source, 'match', keys);
  const rowsById = new Map((await loadMatches(q, idsByKey.values())).map((row) => [row.id, row]));
  const syncsByKey = await readSyncs(q, { source, kind: 'state', keys });
  return [...readingsByKey].flatMap(([key, reading]) => {
    const storedRow = rowsById.get(idsByKey.get(key) ?? '');
    const msSinceSync = requestedAt.getTime() - (syncsByKey.get(key)?.syncedAt?.getTime() ?? 0);
    const isStale = storedRow && isStaleReading(reading, storedRow, msSinceSync);
    return isStale ? [] : [{ reading, storedRow }];
  });
}

async function saveUpdates(
  tx: Transaction,
  source: Source,
  updates: MatchUpdate[],
  requestedAt: Date,
): Promise<void> {
  const readings = updates.map(({ reading }) => reading);
  const savedMatches = await saveMatches(tx, source, readings);
  const homeTeamKeys = readings.map(({ home }) => home.key);
  const homeTeamIds = await idsOfKeys(tx, source, 'team', homeTeamKeys);
  const facts = updates.flatMap(({ reading, storedRow }, index) => {
    const id = savedMatches[index]?.id;
    const swapped = storedRow?.awayTeamId === homeTeamIds.get(reading.home.key);
    return id ? [{ id, reading, swapped }] : [];
  });
  await storeFacts(tx, requestedAt, facts);
}

/** Stores the sync time of matches near kick-off, and marks tables due after a new result. */
async function recordSyncs(
  q: Queries,
  source: Source,
  updates: MatchUpdate[],
  requestedAt: Date,
): Promise<void> {
  const matchKeys: string[] = [];
  const tableKeys: string[] = [];
  for (const { reading, storedRow } of updates) {
    const { key, status, kickoffAt, league, season } = reading;
    const msFromKickoff = Math.abs(requestedAt.getTime() - kickoffAt.getTime());
    if (status && msFromKickoff < LONGEST_DELAYED_MATCH) matchKeys.push(key);
    const isNewResult = status === 'ft' && storedRow && storedRow.status !== 'ft';
    if (isNewResult) tableKeys.push(seasonKey(league.key, season));
  }
  await writeSyncs(q, { source, kind: 'state', keys: matchKeys }, { syncedAt: requestedAt });
  await writeSyncs(q, { source, kind: 'tables', keys: tableKeys }, { dueAt: requestedAt });
}

/** Calls `fetchMatches` and stores the returned matches and their facts in one transaction. */
export async function readMatches(
  { db, clock, feed: { source } }: Pick<FeedContext, 'clock' | 'feed'> & { db: Writable },
  fetchMatches: () => Promise<FeedMatch[]>,
): Promise<FeedMatch[]> {
  const requestedAt = clock.now();
  const readings = (await fetchMatches()).map((match) => unlessStuck(match, requestedAt.getTime()));
  if (readings.length === 0) return [];
  await asSoleWriter(db, async (tx) => {
    const updates = await buildUpdates(tx, source, readings, requestedAt);
    await saveUpdates(tx, source, updates, requestedAt);
    await recordSyncs(tx, source, updates, requestedAt);
  });
  return readings;
}
