import type { LeagueRecord } from '../match-record.ts';

/** Football-Data's division codes, by country. */
const DIVISIONS: Record<string, Record<string, string>> = {
  'GB-ENG': {
    E0: 'Premier League',
    E1: 'Championship',
    E2: 'League One',
    E3: 'League Two',
    EC: 'National League',
  },
  'GB-SCT': { SC0: 'Premiership', SC1: 'Championship', SC2: 'League One', SC3: 'League Two' },
  DE: { D1: 'Bundesliga', D2: '2. Bundesliga' },
  ES: { SP1: 'La Liga', SP2: 'Segunda División' },
  IT: { I1: 'Serie A', I2: 'Serie B' },
  FR: { F1: 'Ligue 1', F2: 'Ligue 2' },
  NL: { N1: 'Eredivisie' },
  BE: { B1: 'Pro League' },
  PT: { P1: 'Primeira Liga' },
  TR: { T1: 'Süper Lig' },
  GR: { G1: 'Super League' },
};

function lettersOf(code: string): string {
  return code.replace(/(?<=\D)\d+$/, '');
}

/** An unknown division is named by its code, and its letters stand for its country. */
export function leagueOfDivision(division: string): LeagueRecord {
  const key = division.toUpperCase();
  const letters = lettersOf(key);
  const [country = letters, names] =
    Object.entries(DIVISIONS).find(([, known]) =>
      Object.keys(known).some((code) => lettersOf(code) === letters),
    ) ?? [];
  return { key, name: names?.[key] ?? division, country };
}
