import { forecast } from '@fmp/model/forecast/forecast';
import { typedPreMatch } from '@fmp/model/forecast/rows';
import { FIRST_HALF_SHARE } from '@fmp/model/scores/halves';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { predictionsOf } from './publish.ts';
import { verdictOn } from './verdict.ts';

const goals = fc.nat({ max: 5 });
const form = fc.array(fc.record({ scored: goals, conceded: goals }), { minLength: 3 });
const preMatches = fc.record({ home: form, away: form }).map((rows) => typedPreMatch(rows));

/** The chance that 0, 1, 2 and so on of a side's goals came before the break. */
function firstHalfChances(total) {
  if (total === 0) return [1];
  const fewer = firstHalfChances(total - 1);
  return [...fewer, 0].map(
    (chance, early) => chance * (1 - FIRST_HALF_SHARE) + (fewer[early - 1] ?? 0) * FIRST_HALF_SHARE,
  );
}

function* everyEnding({ cells, columns }) {
  for (const [cell, chance] of cells.entries()) {
    const [ftHome, ftAway] = [Math.floor(cell / columns), cell % columns];
    for (const [htHome, ofHome] of firstHalfChances(ftHome).entries()) {
      for (const [htAway, ofAway] of firstHalfChances(ftAway).entries()) {
        const match = { status: 'ft', kickoffAt: new Date(1), ftHome, ftAway, htHome, htAway };
        yield {
          publication: { publishedAt: new Date(0), match },
          chance: chance * ofHome * ofAway,
        };
      }
    }
  }
}

test('the scores that settle a prediction as a hit add up to its published probability', () => {
  fc.assert(
    fc.property(preMatches, (preMatch) => {
      const endings = [...everyEnding(forecast(preMatch).distribution)];
      for (const prediction of predictionsOf({ preMatch })) {
        const chanceOfHit = endings
          .filter(({ publication }) => verdictOn(prediction, publication).settled === 'hit')
          .reduce((sum, { chance }) => sum + chance, 0);
        expect(prediction.probability).toBeCloseTo(chanceOfHit, 5);
        expect(prediction.probability).toBe(Math.max(...prediction.chances));
      }
    }),
    { seed: 6, numRuns: 6 },
  );
});
