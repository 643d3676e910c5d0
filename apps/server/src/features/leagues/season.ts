import type { Scorer, Table } from '@fmp/contract/league-facts';
import type { Standings } from '@fmp/contract/leagues';
import type { Queries } from '../../db/database.ts';
import { computeTable } from './computed-table.ts';
import { RESULT_COLUMNS } from './tally.ts';

interface SeasonKey {
  leagueId: string;
  season: number;
}

async function tablesFromResults(q: Queries, key: SeasonKey): Promise<Table[]> {
  const fixtures = await q.orm.public.Match.where(key)
    .where((match) => match.status.neq('cancelled'))
    .select('homeTeamId', 'awayTeamId', 'status', ...RESULT_COLUMNS)
    .orderBy((match) => match.kickoffAt.desc())
    .all();
  const ids = new Set(fixtures.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
  const teams = await q.orm.public.Team.select('id', 'name')
    .where((team) => team.id.in([...ids]))
    .all();
  const rows = computeTable(teams, fixtures);
  return rows.length > 0 ? [{ group: null, rows }] : [];
}

async function lastYearOf(q: Queries, { leagueId, season }: SeasonKey): Promise<number> {
  // Asked for the plain max(date), PostgreSQL may walk every league's matches by date.
  const [row] = await q.query(
    q.raw.sql`
      select greatest(max(extract(year from date))::int, ${season}::int) as year
      from "Match" where "leagueId" = ${leagueId} and season = ${season}::int`
      .returnsRow({ year: 'pg/int4@1' })
      .build(),
  );
  return row?.year ?? season;
}

/** A season's tables and scorers as the feed gave them, or else a table from its results. */
export async function readSeason(
  q: Queries,
  key: SeasonKey,
): Promise<{ standings: Standings; scorers: Scorer[] }> {
  const [facts, lastYear] = await Promise.all([
    q.orm.public.LeagueFacts.first(key),
    lastYearOf(q, key),
  ]);
  const given = facts?.tables as Table[] | null | undefined;
  return {
    standings: {
      season: { from: key.season, to: lastYear },
      computed: !given,
      tables: given ?? (await tablesFromResults(q, key)),
    },
    scorers: (facts?.scorers ?? []) as Scorer[],
  };
}
