import type { ResultChances } from '@fmp/contract/estimates';
import type { Pair } from '@fmp/contract/primitives';
import { expectedGoals, type PreMatch } from '../ratings/pre-match.ts';
import { type ScoreDistribution, scoreDistribution } from '../scores/distribution.ts';
import { resultChances } from '../scores/grid.ts';
import { type Edits, withEdits } from './rows.ts';

/** The result chances as each cause is added to those before it. `edits` is the forecast itself. */
interface Explanation {
  average: ResultChances;
  homeAdvantage: ResultChances;
  homeTeam: ResultChances;
  awayTeam: ResultChances;
  edits: ResultChances;
}

export interface Forecast {
  expectedGoals: Pair;
  distribution: ScoreDistribution;
  explanation: Explanation;
}

const chancesOf = (preMatch: PreMatch) => resultChances(scoreDistribution(expectedGoals(preMatch)));

/** The Statistical engine's forecast. Rows that the user left alone change nothing. */
export function forecast(preMatch: PreMatch, edits?: Edits): Forecast {
  const goals = expectedGoals(edits ? withEdits(preMatch, edits) : preMatch);
  const distribution = scoreDistribution(goals);
  return {
    expectedGoals: goals,
    distribution,
    // Worked out on demand: publishing and backtests never ask.
    get explanation() {
      const homeTeam = { ...preMatch, awayAttack: 0, awayLeak: 0 };
      const homeAdvantage = { ...homeTeam, homeAttack: 0, homeLeak: 0 };
      return {
        average: chancesOf({ ...homeAdvantage, homeEdge: 0 }),
        homeAdvantage: chancesOf(homeAdvantage),
        homeTeam: chancesOf(homeTeam),
        awayTeam: chancesOf(preMatch),
        edits: resultChances(distribution),
      };
    },
  };
}
