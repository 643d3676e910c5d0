import { hasSharedData, sharedData } from '@fmp/dev/testing/shared-data';
import { describe, expect, test } from 'vitest';
import { forecastFrom, scoreForecasts, WITHOUT_LEAGUE_STRENGTH } from './backtest.ts';
import { goalsOnly, readHistory } from './history.ts';

describe.skipIf(!hasSharedData)('on real matches', () => {
  test('cup ties between leagues beat outcome shares, and a model without league strength', async () => {
    const history = await readHistory([sharedData('europe')]);
    const ties = (constants) =>
      scoreForecasts(forecastFrom('2021-07-01', history, constants)).groups.get(
        'Cup ties between leagues',
      ).ours;
    const ours = ties();

    expect(ours.accuracy().count).toBeGreaterThan(100);
    expect(ours.accuracy().rps).toBeLessThan(ours.baseline().rps);
    expect(ours.accuracy().rps).toBeLessThan(ties(WITHOUT_LEAGUE_STRENGTH).accuracy().rps);
  });

  test('from goals alone, the forecasts stay close to the closing odds', async () => {
    const history = (await readHistory([sharedData('football-data')])).map(goalsOnly);
    const { markets } = scoreForecasts(forecastFrom('2021-07-01', history));
    const { oursWithOdds, odds } = markets.get('result');

    expect(oursWithOdds.accuracy().rps - odds.accuracy().rps).toBeLessThan(0.0056);
  });

  test('in-play chances are sharp, and well calibrated late in a match', async () => {
    const timelines = sharedData('timelines.csv');
    const history = await readHistory([sharedData('football-data')], { timelines });
    const forecasts = forecastFrom('2020-07-01', history).filter(({ match }) => match.timeline);
    const { inPlay } = scoreForecasts(forecasts);

    expect(inPlay.get('All minutes').ours.accuracy().rps).toBeLessThan(0.1287);
    expect(inPlay.get('Minute 85').ours.accuracy().calibrationError).toBeLessThan(0.012);
  });
});
