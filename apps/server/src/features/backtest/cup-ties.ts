import type { MatchRecord } from '../ingest/match-record.ts';

/** The competition in which each club played most of these matches. */
function mainLeagues(matches: MatchRecord[]): Map<string, string> {
  const played = new Map<string, Map<string, number>>();
  for (const { league, home, away } of matches) {
    for (const club of [home.key, away.key]) {
      const counts = played.get(club) ?? new Map<string, number>();
      played.set(club, counts.set(league.key, (counts.get(league.key) ?? 0) + 1));
    }
  }
  return new Map(
    [...played].map(([club, counts]) => {
      const [league] = [...counts].reduce((most, next) => (next[1] > most[1] ? next : most));
      return [club, league];
    }),
  );
}

/**
 * The cup ties between clubs of two different leagues. A club's league is where it played most in
 * that season. This is hindsight, used only to choose which matches to score.
 */
export function tiesBetweenLeagues(matches: MatchRecord[]): Set<MatchRecord> {
  const seasons = new Set(matches.map(({ season }) => season));
  return new Set(
    [...seasons].flatMap((year) => {
      const ofSeason = matches.filter(({ season }) => season === year);
      const leagues = mainLeagues(ofSeason);
      return ofSeason.filter(({ league, home, away }) => {
        const [first, second] = [leagues.get(home.key), leagues.get(away.key)];
        return first !== second && first !== league.key && second !== league.key;
      });
    }),
  );
}
