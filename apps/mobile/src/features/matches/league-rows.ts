import type { League, Match } from '@fmp/contract/matches';

type ListRow =
  | { kind: 'league'; id: string; league: League; isStarred: boolean }
  | { kind: 'match'; id: string; match: Match; isLast: boolean };

/** Groups `matches` under their leagues: starred ones first, otherwise in the order of `leagues`. */
export function buildLeagueRows(
  leagues: League[],
  matches: Match[],
  starredIds: string[],
): ListRow[] {
  const matchesByLeagueId = new Map<string, Match[]>(leagues.map(({ id }) => [id, []]));
  for (const match of matches) matchesByLeagueId.get(match.league)?.push(match);

  const starredRows: ListRow[] = [];
  const otherRows: ListRow[] = [];
  for (const league of leagues) {
    const leagueMatches = matchesByLeagueId.get(league.id);
    if (!leagueMatches?.length) continue;
    const isStarred = starredIds.includes(league.id);
    const rows = isStarred ? starredRows : otherRows;
    rows.push({ kind: 'league', id: league.id, league, isStarred });
    for (const match of leagueMatches)
      rows.push({ kind: 'match', id: match.id, match, isLast: match === leagueMatches.at(-1) });
  }
  return [...starredRows, ...otherRows];
}
