import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { clubs, simulateSeason } from '@fmp/dev/testing/simulated-seasons';
import { forecast } from '@fmp/model/forecast/forecast';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { findMatchFiles } from '../ingest/files/read-files.ts';
import { importFiles } from '../ingest/import-files.ts';
import { readPreMatches } from '../ratings/stored-ratings.ts';
import { updateRatings } from '../ratings/update-ratings.ts';
import { forecastFrom } from './backtest.ts';
import { readHistory } from './history.ts';

const { db } = await backendForFile();
const folder = mkdtempSync(join(tmpdir(), 'backtest-'));
afterAll(() => rmSync(folder, { recursive: true }));

const [upper, lower] = [clubs('=Upper, ', 8), clubs('Lower ', 8, -0.4)];
const past = [
  ...simulateSeason('X1', '2021-08-14', upper),
  ...simulateSeason('X2', '2021-08-14', lower),
];
const latest = simulateSeason('X1', '2022-08-13', upper.with(7, lower[0]));
const forfeit = { ...latest[9], result: { goals: [3, 0] } };

const named = (names, values = []) =>
  Object.fromEntries(names.split(' ').map((name, index) => [name, values[index]]));
const fixtureCells = ({ league, date, home, away }) =>
  named('Div Date HomeTeam AwayTeam', [league, date, home, away]);
const matchCells = ({ result = {}, ...fixture }) => ({
  ...fixtureCells(fixture),
  ...named('FTHG FTAG', result.goals),
  ...named('HTHG HTAG', result.halfTime),
  ...named('HS AS', result.shots),
  ...named('HST AST', result.shotsOnTarget),
  ...named('HR AR', result.redCards),
  ...named('PSCH PSCD PSCA', result.odds?.result),
});
const timelineCells = ({ result, ...fixture }) => ({
  ...fixtureCells(fixture),
  ...named('HomeXG AwayXG', result.xg),
  ...named(
    'HomeGoalMinutes AwayGoalMinutes',
    result.goals.map((goals) => '45+2 '.repeat(goals)),
  ),
  ...named(
    'HomeRedMinutes AwayRedMinutes',
    result.redCards.map((cards) => '70 '.repeat(cards)),
  ),
});
const write = (name, rows) => writeFileSync(join(folder, name), Papa.unparse(rows));
const read = (name) => readFileSync(join(folder, name), 'utf8');

mkdirSync(join(folder, 'data'));
write('data/a-latest.csv', latest.with(9, forfeit).reverse().map(matchCells));
write('data/b-past.csv', past.map(matchCells));
write('data/c-overlap.csv', latest.slice(20, 30).map(matchCells));
write('data/d-fixtures.csv', [matchCells({ ...latest[0], date: '2023-08-19', result: undefined })]);
write('timelines.csv', latest.map(timelineCells));
write('bad-timelines.csv', [{ ...timelineCells(latest[0]), HomeGoalMinutes: 'early' }]);
writeFileSync(join(folder, 'page.csv'), '<html>Not found</html>');

/** Runs the real command in the folder, with no database to reach. */
function operator(line) {
  const main = resolve(import.meta.dirname, '../../operator/main.ts');
  const env = { ...process.env, INIT_CWD: folder, DATABASE_URL: '' };
  return new Promise((done) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', main, ...line.split(' ')],
      { env },
      (error, stdout, stderr) => done({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** The count and the RPS on a line of the report. */
const figures = (stdout, label) =>
  stdout
    .match(new RegExp(`^${label} +(\\d+) +([\\d.]+)`, 'm'))
    .slice(1)
    .map(Number);

test("the server's forecast of every match equals the backtest's", async () => {
  const files = findMatchFiles([join(folder, 'data')]);
  await importFiles(db, files);
  await updateRatings(db);
  const teams = await db.orm.public.Team.all();
  const forecasts = forecastFrom('2021-01-01', await readHistory(files));

  expect(forecasts).toHaveLength(past.length + latest.length);
  for (const { match, goals } of forecasts) {
    const homeTeamId = teams.find(({ name }) => name === match.record.home.name).id;
    const stored = await db.orm.public.Match.where({ date: match.date, homeTeamId }).first();
    const preMatches = await readPreMatches(db, [stored.id]);
    const served = forecast(preMatches.get(stored.id)).expectedGoals;
    expect(served).toEqual(goals.map((rate) => expect.closeTo(rate, 9)));
  }
});

test('each finished match is forecast once, and the report scores all but the forfeit', async () => {
  const { status, stdout } = await operator(
    'backtest data --from 2022-07-01 --out out.csv --plot out.svg',
  );
  const { data, meta } = Papa.parse(read('out.csv').trim(), { header: true });

  expect(status).toBe(0);
  expect(meta.fields.join()).toBe(
    'date,home,away,p_home,p_draw,p_away,p_over25,p_btts,p_ht_home,p_ht_draw,p_ht_away',
  );
  expect(data.map(({ home }) => home)).toContain("'=Upper, 0");
  expect(data).toHaveLength(latest.length);
  const isOf = (row, match) => match.date === row.date && row.home.endsWith(match.home);
  const scores = data
    .filter((row) => !isOf(row, forfeit))
    .map((row) => {
      const [home, away] = latest.find((match) => isOf(row, match)).result.goals;
      return ((row.p_home - (home > away)) ** 2 + (row.p_away - (home < away)) ** 2) / 2;
    });
  const expected = [
    latest.length - 1,
    expect.closeTo(scores.reduce((a, b) => a + b) / scores.length, 3),
  ];
  expect(figures(stdout, 'result')).toEqual(expected);
  expect(figures(stdout, 'X X1')).toEqual(expected);
  expect(read('out.svg')).toMatch(/^<svg.*<circle/s);
});

test('each switch takes something away from the model', async () => {
  const reports = new Set();
  for (const option of ['', ' --goals-only', ' --no-odds', ' --no-league-strength']) {
    const { status, stdout } = await operator(`backtest data --from 2022-07-01${option}`);
    expect(status).toBe(0);
    reports.add(stdout);
  }
  expect(reports.size).toBe(4);
});

test('in play, goals in first-half added time are known at half-time and not before', async () => {
  const { stdout } = await operator('backtest data --from 2022-07-01 --timelines timelines.csv');
  expect(figures(stdout, 'Minute 45')[0]).toBe(latest.length - 1);
  expect(figures(stdout, 'Minute 45')[1]).toBeLessThan(figures(stdout, 'Minute 30')[1] / 2);
});

test('a bad file is named and fails the run, while the others are still scored', async () => {
  const { status, stdout, stderr } = await operator('backtest data page.csv --from 2022-07-01');
  expect(status).toBe(1);
  expect(stderr).toMatch(/Refused page.csv.*HTML/);
  expect(figures(stdout, 'result')[0]).toBe(latest.length - 1);
});

test.each([
  ['backtest data --from 2022-02-30', 'No such date'],
  ['backtest data --from 2030-01-01', 'The last finished match is on 2022-11-12'],
  ['backtest nowhere --from 2022-07-01', 'nowhere: no such file or folder'],
  ['backtest data --from 2022-07-01 --out data/b-past.csv', 'is among the files to read'],
  ['backtest data --from 2022-07-01 --out nowhere/out.csv', 'Cannot write nowhere/out.csv'],
  [
    'backtest data --from 2022-07-01 --timelines bad-timelines.csv',
    'row 2: HomeGoalMinutes is not',
  ],
  ['fit data --before 2020-01-01', 'No match was finished before 2020-01-01'],
])('%s says what is wrong', async (line, message) => {
  const { status, stderr } = await operator(line);
  expect(status).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toContain('    at ');
});

test('a fit moves the constants, and sees nothing from its cut-off on', async () => {
  const all = await operator('fit data --before 2022-07-01 --rounds 1');
  const earlier = await operator('fit data/b-past.csv --before 2022-07-01 --rounds 1');
  const [, inUse, fitted] = all.stdout.match(/^founderVariance +(\S+) +(\S+)$/m);
  expect(Number(fitted)).toBeGreaterThan(0);
  expect(fitted).not.toBe(inUse);
  expect(all.stdout).toBe(earlier.stdout);
});

test('with timelines, the xG and in-play constants are fitted and no others', async () => {
  const { stdout } = await operator(
    'fit data --before 2023-07-01 --rounds 1 --timelines timelines.csv',
  );
  expect(stdout).toMatch(/^xgWeight .*^manDown /ms);
  expect(stdout).not.toMatch(/NaN|founderVariance/);
});
