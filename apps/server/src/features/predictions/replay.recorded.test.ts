import { getHistory } from '@fmp/contract/record';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { rateAndPublish } from '@fmp/dev/testing/played-fixtures';
import { hasSharedData, sharedData } from '@fmp/dev/testing/shared-data';
import { describe, expect, test } from 'vitest';
import { forecastFrom, scoreForecasts } from '../backtest/backtest.ts';
import { readHistory } from '../backtest/history.ts';
import { saveMatches } from '../ingest/store/save-matches.ts';

// A skipped file runs no hooks, so nothing would drop its database.
const api = hasSharedData ? await backendForFile() : {};

const SOURCE = { name: 'replay', kind: 'file', sample: false };
const SEASON = { from: '2023-07-01', to: '2024-06-30' };

const save = (records) => saveMatches(api.db, SOURCE, records);

function asFixture({ league, season, home, away, kickoffAt, timeKnown, date }) {
  return { league, season, home, away, kickoffAt, timeKnown, date, status: 'scheduled', score: {} };
}

describe.skipIf(!hasSharedData)('a real season, replayed day by day through the jobs', () => {
  test("gives the backtest's hit rates and baselines", { timeout: 600_000 }, async () => {
    const history = await readHistory(
      ['E0-2223.csv', 'E0-2324.csv'].map((file) => sharedData('football-data', file)),
    );
    const records = history.map(({ record }) => record);
    const season = records.filter(({ date }) => date >= SEASON.from);
    await save([...records.filter(({ date }) => date < SEASON.from), ...season.map(asFixture)]);

    for (const day of new Set(season.map(({ date }) => date))) {
      api.clock.set(`${day}T06:00Z`);
      await rateAndPublish(api);
      await save(season.filter(({ date }) => date === day));
    }
    api.clock.set(`${SEASON.to}T06:00Z`);
    await rateAndPublish(api);

    const lines = new Map();
    const { markets } = scoreForecasts(forecastFrom(SEASON.from, history), (_match, estimates) => {
      for (const { market, line } of estimates) lines.set(market, line);
    });
    // The backtest scores one fixed Asian line, where the jobs publish each match's most even one.
    lines.delete('asianHandicap');
    expect(lines.size).toBe(15);

    const user = await api.signIn();
    for (const [market, line] of lines) {
      const query = { ...SEASON, market, ...(line !== null && { line: String(line) }) };
      const { days, baseline } = await user.call(getHistory, { query });
      const sum = (field) => days.reduce((total, day) => total + day[field], 0);
      const { ours } = markets.get(market);

      expect([market, sum('count'), sum('hits') / 380, baseline.hits / 380]).toEqual([
        market,
        380,
        ours.accuracy().hitRate,
        ours.baseline().hitRate,
      ]);
    }
  });
});
