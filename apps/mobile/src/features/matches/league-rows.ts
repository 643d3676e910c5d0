import type { League, Match } from '@fmp/contract/matches';

export type ListRow =
  | { kind: 'league'; id: string; league: League; isStarred: boolean }
  | { kind: 'match'; id: string; match: Match; isLast: boolean };

interface Ordering {
  starred: string[];
  countryName: (code: string) => string;
  compare: (a: string, b: string) => number;
}

/** Matches under their leagues: starred ones first, then real before sample, by country and name. */
export function leagueRows(
  leagues: League[],
  matches: Match[],
  { starred, countryName, compare }: Ordering,
): ListRow[] {
  const groups = new Map(
    leagues.map((league) => [
      league.id,
      {
        league,
        isStarred: starred.includes(league.id),
        country: countryName(league.country),
        matches: [] as Match[],
      },
    ]),
  );
  for (const match of matches) groups.get(match.league)?.matches.push(match);

  return [...groups.values()]
    .filter((group) => group.matches.length > 0)
    .sort(
      (a, b) =>
        +b.isStarred - +a.isStarred ||
        +a.league.sample - +b.league.sample ||
        compare(a.country, b.country) ||
        compare(a.league.name, b.league.name),
    )
    .flatMap(({ league, isStarred, matches: own }): ListRow[] => [
      { kind: 'league', id: league.id, league, isStarred },
      ...own.map(
        (match): ListRow => ({ kind: 'match', id: match.id, match, isLast: match === own.at(-1) }),
      ),
    ]);
}
