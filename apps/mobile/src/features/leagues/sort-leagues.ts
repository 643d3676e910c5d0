import type { League } from '@fmp/contract/matches';

/** The most followed competitions, as `country/name`. Alphabetical order alone would bury them. */
const MAJOR_LEAGUES = [
  'world/World Cup',
  'world/Euro Championship',
  'world/Copa America',
  'world/UEFA Champions League',
  'GB-ENG/Premier League',
  'ES/La Liga',
  'IT/Serie A',
  'DE/Bundesliga',
  'FR/Ligue 1',
  'world/UEFA Europa League',
  'world/CONMEBOL Libertadores',
  'TR/Süper Lig',
  'BR/Serie A',
  'PT/Primeira Liga',
];

const MAJOR_LEAGUE_RANKS = new Map(MAJOR_LEAGUES.map((key, index) => [key, index]));

interface Collation {
  getCountryName: (code: string) => string;
  compare: (a: string, b: string) => number;
}

/** Major competitions first, then the rest by country and name, and sample leagues last. */
export function sortLeagues(leagues: League[], { getCountryName, compare }: Collation): League[] {
  // Collation is a native call on Hermes, so each country is ranked once and not once per league.
  const countryRanks = new Map(
    [...new Set(leagues.map((league) => league.country))]
      .sort((a, b) => compare(getCountryName(a), getCountryName(b)))
      .map((code, index) => [code, index]),
  );
  return leagues
    .map((league) => ({
      league,
      majorRank: MAJOR_LEAGUE_RANKS.get(`${league.country}/${league.name}`) ?? MAJOR_LEAGUES.length,
      countryRank: countryRanks.get(league.country) ?? 0,
    }))
    .sort(
      (a, b) =>
        Number(a.league.sample) - Number(b.league.sample) ||
        a.majorRank - b.majorRank ||
        a.countryRank - b.countryRank ||
        compare(a.league.name, b.league.name),
    )
    .map(({ league }) => league);
}
