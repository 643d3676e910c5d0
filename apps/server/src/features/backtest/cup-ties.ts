import type { MatchRecord, TeamRecord } from '../ingest/match-record.ts';

/**
 * The cup ties between clubs of two different leagues. A club's league is where it played most in
 * that season. This is hindsight, used only to choose which matches to score.
 */
export function tiesBetweenLeagues(matches: MatchRecord[]): Set<MatchRecord> {
  const byClub = new Map<string, MatchRecord[]>();
  for (const match of matches) {
    for (const { key } of [match.home, match.away]) {
      if (!byClub.get(key)?.push(match)) byClub.set(key, [match]);
    }
  }

  const seasons = new Map<number, Map<string, string | undefined>>();
  const leagueOf = ({ key }: TeamRecord, season: number): string | undefined => {
    const leagues = seasons.get(season) ?? new Map<string, string | undefined>();
    if (!leagues.has(key)) {
      const played = byClub.get(key)?.filter((match) => match.season === season) ?? [];
      seasons.set(season, leagues.set(key, commonest(played.map(({ league }) => league.key))));
    }
    return leagues.get(key);
  };

  return new Set(
    matches.filter(({ league, season, home, away }) => {
      const first = leagueOf(home, season);
      return first !== league.key && ![first, league.key].includes(leagueOf(away, season));
    }),
  );
}

function commonest(keys: string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
