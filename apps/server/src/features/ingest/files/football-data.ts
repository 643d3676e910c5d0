import Papa from 'papaparse';
import { BadInput, quoted } from '../bad-input.ts';
import { countryCode } from '../country-code.ts';
import type { LeagueRecord, MatchRecord, Source, TeamRecord } from '../match-record.ts';
import { type Day, readDay, readSeason, readTime, seasonOn, ukKickoff } from './calendar.ts';
import { type Columns, cell, findColumns, readOdds, readPair } from './columns.ts';
import { leagueOfDivision } from './divisions.ts';
import { MAX_NAME_LENGTH, type MatchFile, type ReadOptions } from './match-file.ts';

const SOURCE: Source = { name: 'football-data', kind: 'file', sample: false };
const DELIMITERS = [',', ';', '\t', '|'];
/** A title or notes may stand above the header. */
const HEADER_WITHIN_LINES = 20;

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

/** Keyed by country and letters, so that a club is itself in any division, case or punctuation. */
function namedIn(country: string, name: string): TeamRecord {
  return { key: `${country}:${name.toLowerCase().replace(/[\p{P}\s|]/gu, '')}`, name };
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

/** Says so if nothing in the file shows whether the day or the month comes first. */
function dateOrderNotes(days: Map<string, Day>): string[] {
  if ([...days.values()].some((day) => day.provesOrder)) return [];
  const [text, day] = [...days].find(([, { ambiguous }]) => ambiguous) ?? [];
  if (!text || !day) return [];
  // Football-Data pads its dates. Without the zeros, a spreadsheet has rewritten them its own way.
  if (!/^\d\d\D\d\d/.test(text)) {
    throw new BadInput(
      `${quoted(text)} could have the day or the month first. Pass --date-order dmy or mdy.`,
    );
  }
  return [`read ${quoted(text)} as ${day.date}. If the month comes first, pass --date-order mdy.`];
}

function parseRows(text: string): { rows: string[][]; fault?: { row: number; cause: string } } {
  // One file may mix line ends. A carriage return before a line feed goes when cells are trimmed.
  const lines = text.replace(/\r(?!\n)/g, '\n');
  const header = lines
    .split('\n', HEADER_WITHIN_LINES)
    .find((line) => /\bdate\b/i.test(line) && /home|away|\bHT\b/i.test(line));
  const delimiter = DELIMITERS.find((candidate) => header?.includes(candidate)) ?? ',';
  const { data: rows, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });

  if (errors[0])
    return { rows, fault: { row: errors[0].row ?? 0, cause: 'a quotation mark is not closed.' } };
  const [previous, last] = rows.slice(-2);
  if (previous && last && last.length < previous.length && last.length > 1) {
    const cause = 'the file stops in the middle of a row. Download it again, or end the line.';
    return { rows, fault: { row: rows.length - 1, cause } };
  }
  return { rows };
}

/** Reads a CSV file in either of Football-Data's layouts. */
export function readFootballData(text: string, { dateOrder }: ReadOptions = {}): MatchFile {
  const days = new Map<string, Day>();
  const dayOf = once((date) => readDay(date, dateOrder), days);
  const records: MatchRecord[] = [];
  const oddsFaults: string[] = [];
  let table: { columns: Columns; read: ReturnType<typeof createRowReader> } | undefined;

  const { rows, fault } = parseRows(text);
  rows.forEach((row, index) => {
    try {
      if (index === fault?.row) throw new BadInput(fault.cause);
      // Files joined end to end bring a header each.
      const mayBeHeader = table
        ? cell(row, 0) === cell(table.columns.header, 0)
        : index < HEADER_WITHIN_LINES;
      const columns = mayBeHeader ? findColumns(row) : undefined;
      if (columns) table = { columns, read: createRowReader(columns, dayOf, oddsFaults) };
      const record = columns ? undefined : table?.read(row);
      if (record) records.push(record);
    } catch (error) {
      if (!(error instanceof BadInput)) throw error;
      const breaksInCells = rows.slice(0, index).join().split('\n').length - 1;
      throw new BadInput(error.message, index + 1 + breaksInCells);
    }
  });
  if (!table) throw new BadInput('no header with Date, HomeTeam and AwayTeam was found.', 1);

  const notes = dateOrder ? [] : dateOrderNotes(days);
  if (oddsFaults[0])
    notes.push(`passed over odds that are no number, such as ${quoted(oddsFaults[0])}.`);
  return { source: SOURCE, records, notes };
}
