import { filterMatches } from '@fmp/contract/filter';
import { MARKET_IDS } from '@fmp/contract/markets';
import * as v from 'valibot';
import { lineQuery } from '../scorecard/queries';
import { possibleOutcomes, withLine, withMarket } from './question';

const under = { market: 'totalGoals', line: 2.5, outcome: 'under' };

test.each([
  [-1, ['win', 'push', 'loss']],
  [-0.75, ['win', 'halfWin', 'loss']],
  [-0.5, ['win', 'loss']],
  [-0.25, ['win', 'halfLoss', 'loss']],
  [0.25, ['win', 'halfWin', 'loss']],
])('an Asian line of %d offers only what can happen', (line, outcomes) => {
  expect(possibleOutcomes({ market: 'asianHandicap', line })).toEqual(outcomes);
});

test('the outcome survives a change only where it is still possible', () => {
  expect(withMarket(under, 'homeGoals')).toEqual({
    market: 'homeGoals',
    line: 1.5,
    outcome: 'under',
  });
  expect(withLine({ market: 'asianHandicap', line: 0, outcome: 'push' }, 0.5).outcome).toBe('win');
});

test.each(MARKET_IDS)('%s opens on a question that the server accepts', (market) => {
  const question = withMarket(under, market);

  expect(v.is(filterMatches.query, { ...question, ...lineQuery(question) })).toBe(true);
});
