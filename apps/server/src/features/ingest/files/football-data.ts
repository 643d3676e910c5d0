import { BadInput, quoted } from '../bad-input.ts';
import { countryCode } from '../country-code.ts';
import type { LeagueRecord, MatchRecord, Source, TeamRecord } from '../match-record.ts';
import { type Day, readDay, readSeason, readTime, seasonOn, ukKickoff } from './calendar.ts';
import { type Columns, cell, findColumns, readOdds, readPair } from './columns.ts';
import { eachRow } from './csv.ts';
import { checkDateOrder } from './date-order.ts';
import { leagueOfDivision } from './divisions.ts';
import { MAX_NAME_LENGTH, type MatchFile, type ReadOptions } from './match-file.ts';

const SOURCE: Source = { name: 'football-data', kind: 'file', sample: false };
/** Both layouts' Date heading, and the delimiter beside it. A title or notes may stand above. */
const DATE_HEADING = /^[" ]*date[" ]*([,;\t|])|([,;\t|])[" ]*date[" ]*(?:\2|$)/im;
const NO_HEADER = 'no header with Date, HomeTeam and AwayTeam was found.';

/** A file repeats a few names and dates thousands of times, so each is read once. */
function once<Value>(read: (text: string) => Value, seen = new Map<string, Value>()) {
  return (text: string): Value => {
    const known = seen.get(text);
    if (known !== undefined) return known;
    const value = read(text);
    seen.set(text, value);
    return value;
  };
}

function readName(text: string, what: string): string {
  if (text === '') throw new BadInput(`a ${what} is missing.`);
  const name = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
  if (name.length > MAX_NAME_LENGTH || /[\p{Cc}�]/u.test(name)) {
    throw new BadInput(
      `${quoted(name)} is not a ${what}'s name. If it is garbled, pass --encoding.`,
    );
  }
  return name;
}

/** Keyed by country, so that a club is itself in any division, and whatever its case or typography. */
function namedIn(country: string, name: string): TeamRecord {
  const plain = name
    .toLowerCase()
    .replace(/[.'‘’|]/g, '')
    .replace(/\p{Pd}/gu, '-');
  return { key: `${country}:${plain}`, name };
}

function createRowReader(
  columns: Columns,
  dayOf: (text: string) => Day,
  oddsFaults: string[],
): (row: string[]) => MatchRecord | undefined {
  const timeOf = once(readTime);
  const seasonOf = once(readSeason);
  const divisionOf = once((code) => leagueOfDivision(readName(code, 'division')));
  const clubsOf = once((country) => once((name) => namedIn(country, readName(name, 'club'))));
  const leaguesOf = once((countryName) => {
    const country = countryCode(readName(countryName, 'country'));
    return once(
      (name): LeagueRecord => ({ ...namedIn(country, readName(name, 'league')), country }),
    );
  });

  return (row) => {
    const date = cell(row, columns.date);
    const homeName = cell(row, columns.home);
    const awayName = cell(row, columns.away);
    if (!date && !homeName && !awayName) return undefined;
    if (!date) throw new BadInput('the date is missing.');

    const day = dayOf(date);
    const league =
      columns.division >= 0
        ? divisionOf(cell(row, columns.division))
        : leaguesOf(cell(row, columns.country))(cell(row, columns.league));
    const clubOf = clubsOf(league.country);
    const [home, away] = [clubOf(homeName), clubOf(awayName)];
    if (home.key === away.key) throw new BadInput(`${quoted(home.name)} is on both sides.`);

    const time = cell(row, columns.time);
    const season = cell(row, columns.season);
    const ft = readPair(row, columns.ft, columns);
    const ht = ft && readPair(row, columns.ht, columns);
    if (ft && ht && (ht[0] > ft[0] || ht[1] > ft[1])) {
      throw new BadInput('a side has more goals at half-time than at full time.');
    }
    return {
      league,
      season: season ? seasonOf(season) : seasonOn(day.date, league.country),
      home,
      away,
      kickoffAt: ukKickoff(day, time ? timeOf(time) : undefined),
      timeKnown: time !== '',
      date: day.date,
      status: ft ? 'ft' : 'scheduled',
      score: { now: ft, ht, ft },
      shots: ft && readPair(row, columns.shots, columns),
      shotsOnTarget: ft && readPair(row, columns.shotsOnTarget, columns),
      redCards: ft && readPair(row, columns.redCards, columns),
      odds: readOdds(row, columns, oddsFaults),
    };
  };
}

/** Reads a CSV file in either of Football-Data's layouts. */
export function readFootballData(text: string, { dateOrder }: ReadOptions = {}): MatchFile {
  const [, after, before] = DATE_HEADING.exec(text) ?? [];
  const delimiter = after ?? before;
  if (!delimiter) throw new BadInput(NO_HEADER, 1);

  const days = new Map<string, Day>();
  const dayOf = once((date) => readDay(date, dateOrder), days);
  const records: MatchRecord[] = [];
  const oddsFaults: string[] = [];
  let table: { columns: Columns; read: ReturnType<typeof createRowReader> } | undefined;
  let lacksSeasons = true;

  eachRow(text, delimiter, (row) => {
    // Files joined end to end bring a header each.
    const mayBeHeader = !table || cell(row, 0) === cell(table.columns.header, 0);
    const columns = mayBeHeader ? findColumns(row) : undefined;
    if (columns) table = { columns, read: createRowReader(columns, dayOf, oddsFaults) };
    if (columns && columns.season >= 0) lacksSeasons = false;
    const record = columns ? undefined : table?.read(row);
    if (record) records.push(record);
  });
  if (!table) throw new BadInput(NO_HEADER, 1);

  const notes = dateOrder ? [] : checkDateOrder(days);
  if (oddsFaults[0])
    notes.push(`passed over odds that are no number, such as ${quoted(oddsFaults[0])}.`);
  return { source: SOURCE, records, notes, lacksSeasons };
}
