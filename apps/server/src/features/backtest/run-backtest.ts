import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { ExplainedError } from '../../explained-error.ts';
import { findMatchFiles } from '../ingest/files/read-files.ts';
import { forecastFrom, scoreForecasts, WITHOUT_LEAGUE_STRENGTH } from './backtest.ts';
import { calibrationPlot } from './calibration-plot.ts';
import { type ForecastRow, forecastRow, forecastsCsv } from './forecasts-csv.ts';
import { goalsOnly, type HistoryOptions, readHistory, withoutOdds } from './history.ts';
import { report } from './report.ts';

interface BacktestOptions extends HistoryOptions {
  from: string;
  out?: string;
  plot?: string;
  goalsOnly?: boolean;
  odds: boolean;
  leagueStrength: boolean;
}

function refuseToOverwriteInput(paths: string[], { out, plot, timelines }: BacktestOptions): void {
  const inputs = findMatchFiles(paths).concat(timelines ?? []);
  const clash = [out, plot].find(
    (output) => output && inputs.some((input) => resolve(input) === resolve(output)),
  );
  if (clash) throw new ExplainedError(`${clash} is among the files to read. Write somewhere else.`);
}

function write(path: string, text: string): void {
  try {
    writeFileSync(path, text);
  } catch (error) {
    throw new ExplainedError(`Cannot write ${path} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

export async function runBacktest(paths: string[], options: BacktestOptions): Promise<void> {
  const { from, out, plot } = options;
  refuseToOverwriteInput(paths, options);
  let history = await readHistory(paths, options);
  if (options.goalsOnly) history = history.map(goalsOnly);
  if (!options.odds) history = history.map(withoutOdds);
  const constants = options.leagueStrength ? undefined : WITHOUT_LEAGUE_STRENGTH;

  const forecasts = forecastFrom(from, history, constants);
  const [first, last] = [forecasts[0]?.match.date, history.at(-1)?.date];
  if (!first) {
    throw new ExplainedError(`The last finished match is on ${last}. Give an earlier --from.`);
  }
  const rows: ForecastRow[] = [];
  const backtest = scoreForecasts(forecasts, (match, estimates) => {
    if (out) rows.push(forecastRow(match, estimates));
  });

  const earlier = history.length - forecasts.length;
  console.log(
    `Matches forecast: ${forecasts.length}, from ${first} to ${last}. Earlier: ${earlier}.\n`,
  );
  console.log(report(backtest));
  if (out) write(out, forecastsCsv(rows));
  if (plot) write(plot, calibrationPlot(backtest));
}
