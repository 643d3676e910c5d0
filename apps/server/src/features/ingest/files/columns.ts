import type { Odds } from '@fmp/contract/odds';
import type { Pair } from '@fmp/contract/primitives';
import { BadInput, quoted } from '../bad-input.ts';
import { MAX_COUNT } from './match-file.ts';

/** Each field's headings in the two layouts, and in older seasons. */
const HEADINGS = {
  division: ['Div'],
  country: ['Country'],
  league: ['League'],
  season: ['Season'],
  date: ['Date'],
  time: ['Time'],
  home: ['HomeTeam', 'Home', 'HT'],
  away: ['AwayTeam', 'Away', 'AT'],
};

/** Closing odds come first. Within each kind, the sharpest comes first. */
const BOOKS = [
  'PSC',
  'PC',
  'AvgC',
  'B365C',
  'Avg',
  'BbAv',
  'PS',
  'P',
  'B365',
  'BW',
  'WH',
  'IW',
  'LB',
  'GB',
];

/** How spreadsheets and databases write a missing value. */
const BLANK = /^(?:[-–—?]|#?n\/?a|nan|null|none|\\N|)$/i;

/** Folded headings which show that a file holds results, and not only fixtures. */
const RESULT_HEADING = /^(?:(?:home|away)?(?:goals|score)|ftr|res|result)$/;

/** A column's place in the row, or -1 if the file lacks it. */
type Column = number;
type Sides = [home: Column, away: Column];

export interface Columns extends Record<keyof typeof HEADINGS, Column> {
  header: string[];
  ft: Sides;
  ht: Sides;
  shots: Sides;
  shotsOnTarget: Sides;
  redCards: Sides;
  resultOdds: Column[][];
  totalOdds: Column[][];
}

function folded(heading: string): string {
  return heading.replace(/[\s_]/g, '').toLowerCase();
}

/** Where each field is, if this row is a header. */
export function findColumns(header: string[]): Columns | undefined {
  const headings = header.map(folded);
  const find = (...names: string[]): Column =>
    names.map((name) => headings.indexOf(folded(name))).find((column) => column >= 0) ?? -1;
  const prices = (...outcomes: string[]): Column[][] =>
    BOOKS.map((book) => outcomes.map((outcome) => find(book + outcome))).filter(
      (set) => !set.includes(-1),
    );

  const essentials = [HEADINGS.date, HEADINGS.home, HEADINGS.away];
  if (essentials.filter((names) => find(...names) >= 0).length < 2) return undefined;
  const leagueHeadings = find('Country') >= 0 ? ['League', 'Div'] : ['Div'];
  const missing = [...essentials, leagueHeadings].find((names) => find(...names) < 0);
  if (missing) throw new BadInput(`the header has no ${missing[0]} column.`);

  const resultHeading = header.find((heading) => RESULT_HEADING.test(folded(heading)));
  if (resultHeading && find('FTHG', 'HG') < 0) {
    throw new BadInput(
      `the header has ${quoted(resultHeading.trim())}, but no FTHG and FTAG columns for the goals.`,
    );
  }

  return {
    header,
    division: find(...HEADINGS.division),
    country: find(...HEADINGS.country),
    league: find(...HEADINGS.league),
    season: find(...HEADINGS.season),
    date: find(...HEADINGS.date),
    time: find(...HEADINGS.time),
    home: find(...HEADINGS.home),
    away: find(...HEADINGS.away),
    ft: [find('FTHG', 'HG'), find('FTAG', 'AG')],
    ht: [find('HTHG'), find('HTAG')],
    shots: [find('HS'), find('AS')],
    shotsOnTarget: [find('HST'), find('AST')],
    redCards: [find('HR'), find('AR')],
    resultOdds: prices('H', 'D', 'A'),
    totalOdds: prices('>2.5', '<2.5'),
  };
}

export function cell(row: string[], column: Column): string {
  return column < 0 ? '' : (row[column]?.trim() ?? '');
}

function numberIn(text: string): number {
  const number = Number(text);
  return Number.isNaN(number) ? Number(text.normalize('NFKC').replace(',', '.')) : number;
}

function readCount(row: string[], column: Column, { header }: Columns): number | undefined {
  const text = cell(row, column);
  if (text === '') return undefined;
  const count = numberIn(text);
  if (Number.isInteger(count) && count >= 0 && count <= MAX_COUNT) return count;
  if (BLANK.test(text)) return undefined;
  throw new BadInput(
    `${cell(header, column)} is ${quoted(text)}, not a whole number from 0 to ${MAX_COUNT}.`,
  );
}

export function readPair(row: string[], sides: Sides, columns: Columns): Pair | undefined {
  const home = readCount(row, sides[0], columns);
  const away = readCount(row, sides[1], columns);
  if (home !== undefined && away !== undefined) return [home, away];
  if (home !== away && sides === columns.ft) throw new BadInput('only one side has a score.');
  return undefined;
}

/** A price, or 0 where the book offered none. Text that is no number joins the faults. */
function readPrice(row: string[], column: Column, faults: string[]): number {
  const text = cell(row, column);
  const price = numberIn(text);
  if (Number.isFinite(price)) return price > 1 ? price : 0;
  if (!BLANK.test(text)) faults.push(text);
  return 0;
}

function firstWholeSet(row: string[], sets: Column[][], faults: string[]): number[] | undefined {
  for (const set of sets) {
    const prices = set.map((column) => readPrice(row, column, faults));
    if (!prices.includes(0)) return prices;
  }
  return undefined;
}

export function readOdds(row: string[], columns: Columns, faults: string[]): Odds | undefined {
  const result = firstWholeSet(row, columns.resultOdds, faults) as Odds['result'] | undefined;
  return (
    result && { result, total: firstWholeSet(row, columns.totalOdds, faults) as Odds['total'] }
  );
}
