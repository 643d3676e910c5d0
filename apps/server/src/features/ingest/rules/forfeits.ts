import type { KeyedMatch } from '../match-record.ts';

function hasDetails({ score, shots, shotsOnTarget, xg }: KeyedMatch): boolean {
  return Boolean(score.ht ?? shots ?? shotsOnTarget ?? xg);
}

function isThreeNil({ score: { ft } }: KeyedMatch): boolean {
  return ft !== undefined && ft[0] + ft[1] === 3 && ft[0] * ft[1] === 0;
}

/**
 * The results that nobody played for: a 3-0 with no half-time score and no statistics, in a
 * league's season that has them.
 */
export function forfeitsAmong<Match extends KeyedMatch>(matches: Match[]): Set<Match> {
  const detailedSeasons = new Map<string, Set<number>>();
  const suspects: Match[] = [];
  for (const match of matches) {
    if (match.status !== 'ft') continue;
    if (hasDetails(match)) {
      const seasons = detailedSeasons.get(match.league.key) ?? new Set();
      detailedSeasons.set(match.league.key, seasons.add(match.season));
    } else if (isThreeNil(match)) suspects.push(match);
  }
  return new Set(
    suspects.filter(({ league, season }) => detailedSeasons.get(league.key)?.has(season)),
  );
}
