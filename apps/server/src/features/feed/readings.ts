import { isInPlay } from '@fmp/contract/matches';
import type { FeedMatch } from '../../ports/feed.ts';
import type { KeyedMatch } from '../ingest/match-record.ts';
import { progress } from '../ingest/rules/combine.ts';
import { idsOfKeys } from '../ingest/store/keys.ts';
import { accountOf, loadMatches } from '../ingest/store/match-rows.ts';
import { saveMatches } from '../ingest/store/save-matches.ts';
import { asSoleWriter } from '../ingest/store/writing.ts';
import type { FeedContext } from './context.ts';
import { storeFacts } from './match-facts.ts';
import { readSyncs, seasonKey, writeSyncs } from './syncs.ts';
import { HOUR, SECOND } from './timing.ts';

/** After this long, a match that is halted or no longer reported stops showing as live. */
export const LONGEST_MATCH = 4 * HOUR;
/** After this long, even the feed's word that a match is in play is a record that got stuck. */
export const LONGEST_DELAYED_MATCH = 6 * HOUR;
/** Longer than one live poll and shorter than two. */
const DOUBT = 20 * SECOND;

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

function goesBack(reading: KeyedMatch, stored: KeyedMatch): boolean {
  const goals = ({ score: { now = [0, 0] } }: KeyedMatch) => now[0] + now[1];
  return progress(reading) === progress(stored)
    ? goals(reading) < goals(stored)
    : progress(reading) < progress(stored);
}

/** Asks the feed for matches, and stores all that it says of them. */
export async function readMatches(
  { db, clock, feed: { source } }: FeedContext,
  ask: () => Promise<FeedMatch[]>,
): Promise<FeedMatch[]> {
  const askedAt = clock.now();
  const now = askedAt.getTime();
  const readings = [
    ...new Map((await ask()).map((match) => [match.key, unlessStuck(match, now)])).values(),
  ];
  if (readings.length === 0) return [];

  await asSoleWriter(db, async (tx) => {
    const keys = readings.map(({ key }) => key);
    const ids = await idsOfKeys(tx, source, 'match', keys);
    const rows = new Map((await loadMatches(tx, ids.values())).map((row) => [row.id, row]));
    const before = ({ key }: FeedMatch) => rows.get(ids.get(key) ?? '');
    const heard = await readSyncs(tx, { source, kind: 'state', keys });

    // A reply that winds a match back may only be late. It is believed once the next agrees.
    const isLate = (reading: FeedMatch) => {
      const [row, heardAt] = [before(reading), heard.get(reading.key)?.syncedAt];
      return (
        row && heardAt && now - heardAt.getTime() < DOUBT && goesBack(reading, accountOf(row).match)
      );
    };
    const believed = readings.filter((reading) => !isLate(reading));
    const saved = await saveMatches(tx, source, believed);

    const homeIds = await idsOfKeys(
      tx,
      source,
      'team',
      believed.map(({ home }) => home.key),
    );
    await storeFacts(
      tx,
      askedAt,
      saved.flatMap(({ id }, index) => {
        const reading = believed[index];
        if (!reading) return [];
        return [
          { id, reading, swapped: before(reading)?.awayTeamId === homeIds.get(reading.home.key) },
        ];
      }),
    );

    const recent = believed.filter(
      ({ status, kickoffAt }) =>
        status && Math.abs(now - kickoffAt.getTime()) < LONGEST_DELAYED_MATCH,
    );
    await writeSyncs(
      tx,
      { source, kind: 'state', keys: recent.map(({ key }) => key) },
      { syncedAt: askedAt },
    );
    const ended = believed.filter(
      (reading) => reading.status === 'ft' && (before(reading)?.status ?? 'ft') !== 'ft',
    );
    const tables = ended.map(({ league, season }) => seasonKey(league.key, season));
    await writeSyncs(tx, { source, kind: 'tables', keys: tables }, { dueAt: askedAt });
  });
  return readings;
}
