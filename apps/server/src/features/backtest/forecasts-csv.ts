import type { MarketEstimate } from '@fmp/contract/estimates';
import type { MarketId } from '@fmp/contract/markets';
import Papa from 'papaparse';
import type { FinishedMatch } from './history.ts';

/** Each market's columns, which take its outcomes' chances in order. */
const CHANCE_COLUMNS: [MarketId, string[]][] = [
  ['result', ['p_home', 'p_draw', 'p_away']],
  ['totalGoals', ['p_over25']],
  ['bothScore', ['p_btts']],
  ['firstHalfResult', ['p_ht_home', 'p_ht_draw', 'p_ht_away']],
];

export type ForecastRow = (string | number)[];

export function forecastRow({ record }: FinishedMatch, estimates: MarketEstimate[]): ForecastRow {
  const row: ForecastRow = [record.date, record.home.name, record.away.name];
  for (const [id, columns] of CHANCE_COLUMNS) {
    const chances = estimates.find(({ market }) => market === id)?.chances ?? [];
    for (const chance of chances.slice(0, columns.length)) row.push(Math.round(chance * 1e6) / 1e6);
  }
  return row;
}

export function forecastsCsv(data: ForecastRow[]): string {
  const fields = ['date', 'home', 'away', ...CHANCE_COLUMNS.flatMap(([, columns]) => columns)];
  return `${Papa.unparse({ fields, data }, { escapeFormulae: true, newline: '\n' })}\n`;
}
