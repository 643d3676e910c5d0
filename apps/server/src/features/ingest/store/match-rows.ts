import { isDeepStrictEqual } from 'node:util';
import type { Odds } from '@fmp/contract/odds';
import { and, or } from '@prisma/orm-postgres/orm-client';
import { announce } from '../../../db/changes.ts';
import type { Queries, Row } from '../../../db/database.ts';
import { selectMatches } from '../../../db/select-matches.ts';
import { pair } from '../../matches/match-view.ts';
import type { KeyedMatch } from '../match-record.ts';
import type { Account } from '../rules/combine.ts';
import { dateSpan } from '../rules/same-match.ts';
import { inBatches } from './writing.ts';

export type MatchRow = Row<'Match'>;

export function loadMatches(q: Queries, ids: Iterable<string>): Promise<MatchRow[]> {
  return inBatches(new Set(ids), (batch) => {
    const isInBatch = q.raw
      .sql`id in (select json_array_elements_text(${JSON.stringify(batch)}::json))`;
    return selectMatches(q, isInBatch.returns('pg/bool@1'));
  });
}

/** The stored matches that records with no known id could turn out to be. */
export async function loadCandidates(q: Queries, records: KeyedMatch[]): Promise<MatchRow[]> {
  if (records.length === 0) return [];
  const leagues = [...new Set(records.map(({ league }) => league.key))];
  const seasons = [...new Set(records.map(({ season }) => season))];
  const [first, last] = dateSpan(records, 1);
  const pairs = JSON.stringify(
    records.flatMap(({ home, away }) => [`${home.key} ${away.key}`, `${away.key} ${home.key}`]),
  );
  const candidates = await q.orm.public.Match.select('id')
    .where((row) => row.leagueId.in(leagues))
    .where((row) => or(row.season.in(seasons), and(row.date.gte(first), row.date.lte(last))))
    // `is true` makes PostgreSQL hash the list. A join would be a nested loop until the first ANALYZE.
    .where((row, { fns }) =>
      fns.raw`(${row.homeTeamId} || ' ' || ${row.awayTeamId}
        in (select json_array_elements_text(${pairs}::json))) is true`.returns('pg/bool@1'),
    )
    .all();
  return loadMatches(
    q,
    candidates.map(({ id }) => id),
  );
}

/** A stored match in the shape of a record, with stored ids for keys. */
export function accountOf(row: MatchRow): Account {
  return {
    authority: row.authority,
    match: {
      league: { key: row.leagueId },
      season: row.season,
      home: { key: row.homeTeamId },
      away: { key: row.awayTeamId },
      kickoffAt: row.kickoffAt,
      timeKnown: row.timeKnown,
      date: row.date,
      neutral: row.neutral,
      status: row.status,
      minute: row.minute ?? undefined,
      added: row.added ?? undefined,
      score: {
        now: pair(row.nowHome, row.nowAway),
        ht: pair(row.htHome, row.htAway),
        ft: pair(row.ftHome, row.ftAway),
        et: pair(row.etHome, row.etAway),
        shootOut: pair(row.shootOutHome, row.shootOutAway),
      },
      xg: pair(row.xgHome, row.xgAway),
      shots: pair(row.shotsHome, row.shotsAway),
      shotsOnTarget: pair(row.onTargetHome, row.onTargetAway),
      redCards: pair(row.redCardsHome, row.redCardsAway),
      odds: (row.odds as Odds | null) ?? undefined,
    },
  };
}

export function rowOf(id: string, { match, authority }: Account, before?: MatchRow): MatchRow {
  const { score, odds } = match;
  const now = (match.status === 'ft' ? (score.et ?? score.ft) : undefined) ?? score.now;
  return {
    id,
    leagueId: match.league.key,
    season: match.season,
    homeTeamId: match.home.key,
    awayTeamId: match.away.key,
    kickoffAt: match.kickoffAt,
    timeKnown: match.timeKnown,
    date: match.date,
    neutral: match.neutral ?? false,
    forfeit: before?.forfeit ?? false,
    status: match.status ?? 'scheduled',
    minute: match.minute ?? null,
    added: match.added ?? null,
    revision: before?.revision ?? 0,
    authority,
    nowHome: now?.[0] ?? null,
    nowAway: now?.[1] ?? null,
    htHome: score.ht?.[0] ?? null,
    htAway: score.ht?.[1] ?? null,
    ftHome: score.ft?.[0] ?? null,
    ftAway: score.ft?.[1] ?? null,
    etHome: score.et?.[0] ?? null,
    etAway: score.et?.[1] ?? null,
    shootOutHome: score.shootOut?.[0] ?? null,
    shootOutAway: score.shootOut?.[1] ?? null,
    xgHome: match.xg?.[0] ?? null,
    xgAway: match.xg?.[1] ?? null,
    shotsHome: match.shots?.[0] ?? null,
    shotsAway: match.shots?.[1] ?? null,
    onTargetHome: match.shotsOnTarget?.[0] ?? null,
    onTargetAway: match.shotsOnTarget?.[1] ?? null,
    redCardsHome: match.redCards?.[0] ?? null,
    redCardsAway: match.redCards?.[1] ?? null,
    odds: odds ? { result: odds.result, ...(odds.total && { total: odds.total }) } : null,
  };
}

export interface Edit {
  before?: MatchRow;
  after: MatchRow;
}

/** All that the ratings read of a match. Until it ends, that is only the fixture. */
function rated(row: MatchRow): unknown {
  const { leagueId, season, homeTeamId, awayTeamId, date, neutral, status, forfeit } = row;
  const fixture = [leagueId, season, homeTeamId, awayTeamId, date, neutral];
  if (status === 'postponed' || status === 'cancelled') return [fixture, status];
  if (status !== 'ft') return fixture;
  const { score, xg, shots, shotsOnTarget, redCards, odds } = accountOf(row).match;
  return [fixture, forfeit, score, xg, shots, shotsOnTarget, redCards, odds];
}

export function touchesRatings({ before, after }: Edit): boolean {
  return !before || !isDeepStrictEqual(rated(before), rated(after));
}

/** Writes the edits that change something, tells the caches and the ratings, and returns them. */
export async function writeMatches(q: Queries, edits: Edit[]): Promise<Edit[]> {
  const written = edits.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (written.length === 0) return [];
  const rows = written.map(({ after }) => ({ ...after, revision: after.revision + 1 }));
  // The ORM would take one statement for each changed row.
  await q.execute(
    q.raw.sql`
      insert into "Match"
      select * from json_populate_recordset(null::"Match", ${JSON.stringify(rows)}::json)
      on conflict (id) do update set
        "leagueId" = excluded."leagueId", season = excluded.season,
        "homeTeamId" = excluded."homeTeamId", "awayTeamId" = excluded."awayTeamId",
        "kickoffAt" = excluded."kickoffAt", "timeKnown" = excluded."timeKnown",
        date = excluded.date, neutral = excluded.neutral, forfeit = excluded.forfeit,
        status = excluded.status, minute = excluded.minute, added = excluded.added,
        revision = excluded.revision, authority = excluded.authority, odds = excluded.odds,
        "nowHome" = excluded."nowHome", "nowAway" = excluded."nowAway",
        "htHome" = excluded."htHome", "htAway" = excluded."htAway",
        "ftHome" = excluded."ftHome", "ftAway" = excluded."ftAway",
        "etHome" = excluded."etHome", "etAway" = excluded."etAway",
        "shootOutHome" = excluded."shootOutHome", "shootOutAway" = excluded."shootOutAway",
        "xgHome" = excluded."xgHome", "xgAway" = excluded."xgAway",
        "shotsHome" = excluded."shotsHome", "shotsAway" = excluded."shotsAway",
        "onTargetHome" = excluded."onTargetHome", "onTargetAway" = excluded."onTargetAway",
        "redCardsHome" = excluded."redCardsHome", "redCardsAway" = excluded."redCardsAway"`
      .affectedCount()
      .build(),
  );
  await announce(
    q,
    'match',
    rows.map(({ id }) => id),
  );

  const [date] = written
    .filter(touchesRatings)
    .map(({ before, after }) => (before && before.date < after.date ? before.date : after.date))
    .sort();
  if (date) await q.orm.public.RatingChange.create({ date });
  return written;
}
