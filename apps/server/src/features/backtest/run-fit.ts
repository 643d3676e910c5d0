import { FIRST_HALF_SHARE } from '@fmp/model/scores/halves';
import { leastSquares, type Problem } from '@fmp/model/scoring/least-squares';
import { SingleBar } from 'cli-progress';
import { ExplainedError } from '../../explained-error.ts';
import { inPlayProblem, ratingsProblem, xgProblem } from './fit-problems.ts';
import { type FinishedMatch, type HistoryOptions, readHistory } from './history.ts';
import { textTable } from './text-table.ts';

interface FitOptions extends HistoryOptions {
  before: string;
  rounds: number;
}

const row = (name: string, ...values: number[]) => [
  name,
  ...values.map((value) => String(Number(value.toPrecision(3)))),
];

function solve<Constants extends Record<keyof Constants, number>>(
  problem: Problem<Constants> | undefined,
  rounds: number,
): string[][] {
  if (!problem) return [];
  const { start, free, predict } = problem;
  const bar = new SingleBar({ format: 'Fitting [{bar}] {percentage}%', clearOnComplete: true });
  bar.start(rounds * (free.length + 2) + 1, 0);
  const withProgress = (constants: Constants) => {
    bar.increment();
    return predict(constants);
  };
  const fitted = leastSquares({ ...problem, predict: withProgress }, rounds);
  bar.stop();
  return free.map((name) => row(String(name), start[name], fitted[name]));
}

function firstHalfShare(history: FinishedMatch[]): string[][] {
  let [early, all] = [0, 0];
  for (const { ht, ft } of history.map(({ score }) => score)) {
    if (!ht) continue;
    early += ht[0] + ht[1];
    all += ft[0] + ft[1];
  }
  return all > 0 ? [row('firstHalfShare', FIRST_HALF_SHARE, early / all)] : [];
}

export async function runFit(paths: string[], options: FitOptions): Promise<void> {
  const { before, rounds, timelines } = options;
  const history = (await readHistory(paths, options)).filter(({ date }) => date < before);
  if (history.length === 0) throw new ExplainedError(`No match was finished before ${before}.`);
  if (timelines && !history.some(({ timeline }) => timeline)) {
    throw new ExplainedError(`${timelines} has none of the matches before ${before}.`);
  }
  const rows = timelines
    ? [...solve(xgProblem(history), rounds), ...solve(inPlayProblem(history), rounds)]
    : [...solve(ratingsProblem(history), rounds), ...firstHalfShare(history)];
  console.log(textTable([['Constant', 'In use', 'Fitted'], ...rows]));
}
