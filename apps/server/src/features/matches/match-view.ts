import type { League, Match, MatchList, Score } from '@fmp/contract/matches';
import type { Pair } from '@fmp/contract/primitives';
import type { Queries, Row } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';

/** The two columns of a figure as one value, which is missing unless both are known. */
export function pair(home: number | null, away: number | null): Pair | undefined {
  return home === null || away === null ? undefined : [home, away];
}

type ScoreColumn = `${keyof Score}${'Home' | 'Away'}`;

function scoreOf(row: Pick<Row<'Match'>, ScoreColumn>): Score {
  return {
    now: pair(row.nowHome, row.nowAway),
    ht: pair(row.htHome, row.htAway),
    ft: pair(row.ftHome, row.ftAway),
    et: pair(row.etHome, row.etAway),
    shootOut: pair(row.shootOutHome, row.shootOutAway),
  };
}

type Matches = Pick<Queries['orm']['public']['Match'], 'select'>;

/** The given stored matches as the app sees them, by kick-off and then by id. */
export async function viewMatches(matches: Matches): Promise<Match[]> {
  const rows = await matches
    .select(
      'id',
      'leagueId',
      'kickoffAt',
      'timeKnown',
      'status',
      'minute',
      'added',
      'revision',
      'nowHome',
      'nowAway',
      'htHome',
      'htAway',
      'ftHome',
      'ftAway',
      'etHome',
      'etAway',
      'shootOutHome',
      'shootOutAway',
    )
    .include('home')
    .include('away')
    .orderBy([(match) => match.kickoffAt.asc(), (match) => match.id.asc()])
    .all();
  return rows.map((row) => ({
    id: row.id,
    league: row.leagueId,
    home: row.home,
    away: row.away,
    kickoffAt: row.kickoffAt.toISOString(),
    timeUnknown: row.timeKnown ? undefined : true,
    status: row.status,
    minute: row.minute ?? undefined,
    added: row.added ?? undefined,
    score: scoreOf(row),
    revision: row.revision,
  }));
}

/** Matches together with the leagues that they are played in. */
export async function withLeagues(
  q: Queries,
  matches: Match[],
): Promise<Omit<MatchList, 'staleSince'>> {
  const ids = [...new Set(matches.map((match) => match.league))];
  const leagues = await q.orm.public.League.select('id', 'name', 'country', 'sample')
    .where((league) => league.id.in(ids))
    .orderBy((league) => league.id.asc())
    .all();
  return { leagues, matches };
}

/** One match and its league, or a 404. */
export async function readMatch(q: Queries, id: string): Promise<{ match: Match; league: League }> {
  const { matches, leagues } = await withLeagues(
    q,
    await viewMatches(q.orm.public.Match.where({ id })),
  );
  return { match: found(matches[0]), league: found(leagues[0]) };
}
