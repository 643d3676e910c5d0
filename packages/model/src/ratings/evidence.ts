import type { Pair } from '@fmp/contract/primitives';
import { expectedResult, marketRates } from '../odds/implied-rates.ts';
import { believable } from '../odds/margin.ts';
import { FIRST_HALF_SHARE } from '../scores/halves.ts';
import type { RatingConstants } from './constants.ts';
import type { MatchResult } from './fixture.ts';
import type { Meeting } from './meeting.ts';
import { goalRates } from './pre-match.ts';
import { CHANCE_COUNTS } from './state.ts';

/** What a match says about a sum of ratings. */
export interface Reading {
  /** How much higher the sum seems to be than was forecast. */
  miss: number;
  noise: number;
  /** The surprise that the match's odds, if it had any, could not yet include. */
  news: number;
}

/** A side's log goal rate is the pace plus the lead at home, and the pace minus the lead away. */
export interface Evidence {
  lead: Reading;
  pace: Reading;
  /** The home side's chances less the away side's, beyond what was expected, in goals. */
  extraChances: number;
}

const MATCHES_FOR_USUAL = 5;

/** Each side's chances beyond those that go with these goal rates, turned into goals. */
function chanceSurprise(
  { competition, preMatch }: Meeting,
  result: MatchResult,
  [homeRate, awayRate]: Pair,
  constants: RatingConstants,
): Pair | undefined {
  const homeAboveUsual = Math.log(homeRate) - preMatch.level - preMatch.homeEdge;
  const awayAboveUsual = Math.log(awayRate) - preMatch.level + preMatch.homeEdge;
  const weights = { shots: 1, shotsOnTarget: constants.onTargetWeight, xg: constants.xgWeight };
  let home = 0;
  let away = 0;
  let weight = 0;
  for (const kind of CHANCE_COUNTS) {
    const counted = result[kind];
    const usual = competition.chances[kind];
    // Sources write 0 and 0 for a match that nobody counted.
    if (!counted || counted[0] + counted[1] === 0 || usual.matches < MATCHES_FOR_USUAL) continue;
    const elasticity = kind === 'xg' ? 1 : constants.shotElasticity;
    const scale = (2 * weights[kind]) / (usual.home + usual.away);
    home += scale * (counted[0] * usual.matches - usual.home * (1 + elasticity * homeAboveUsual));
    away += scale * (counted[1] * usual.matches - usual.away * (1 + elasticity * awayAboveUsual));
    weight += weights[kind];
  }
  if (weight === 0) return undefined;
  const inGoals = Math.exp(preMatch.level) / weight;
  return [home * inGoals, away * inGoals];
}

/** The home side's margin beyond the expected one. Winning and early goals count a little extra. */
function marginSurprise(
  { goals, halfTime }: MatchResult,
  rates: Pair,
  { winWeight, firstHalfWeight }: RatingConstants,
): number {
  const margin = goals[0] - goals[1];
  const early = halfTime ? halfTime[0] - halfTime[1] - FIRST_HALF_SHARE * margin : 0;
  const won = Math.sign(margin) - expectedResult(rates);
  return margin - (rates[0] - rates[1]) + winWeight * won + firstHalfWeight * early;
}

/** Joins a performance's surprise and information, as a Poisson count has them, with the odds. */
function reading(
  surprise: number,
  information: number,
  oddsVariance: number,
  oddsMiss?: number,
): Reading {
  if (oddsMiss === undefined)
    return { miss: surprise / information, noise: 1 / information, news: 0 };
  const noise = 1 / (information + 1 / oddsVariance);
  return { miss: oddsMiss + surprise * noise, noise, news: surprise };
}

export function weighEvidence(
  meeting: Meeting,
  result: MatchResult,
  constants: RatingConstants,
): Evidence {
  const { goals, redCards } = result;
  const odds = result.odds && believable(result.odds);
  const forecast = goalRates(meeting.preMatch);
  const atKickOff = odds ? marketRates(odds, constants.drawPriceWeight) : forecast;
  const homeMiss = Math.log(atKickOff[0] / forecast[0]);
  const awayMiss = Math.log(atKickOff[1] / forecast[1]);

  // The performance is held against the best opinion at kick-off, allowing for red cards.
  const menUp = redCards ? redCards[1] - redCards[0] : 0;
  const tilt = Math.exp(constants.redCardLead * menUp);
  const trust = menUp === 0 ? 1 : 1 / constants.redCardNoise;
  const rates: Pair = [atKickOff[0] * tilt, atKickOff[1] / tilt];
  const total = rates[0] + rates[1];

  const chances = chanceSurprise(meeting, result, rates, constants);
  const habit = meeting.home.shootingHabit - meeting.away.shootingHabit;
  const extraChances = chances ? chances[0] - chances[1] - habit : 0;
  const allChances = chances ? chances[0] + chances[1] : 0;
  const margin = marginSurprise(result, rates, constants);
  return {
    lead: reading(
      trust * (margin + constants.chancesLeadWeight * extraChances),
      trust * total * (chances ? constants.chancesLeadInformation : 1),
      constants.oddsLeadVariance,
      odds && (homeMiss - awayMiss) / 2,
    ),
    pace: reading(
      trust * (goals[0] + goals[1] - total + constants.chancesPaceWeight * allChances),
      trust * total * (chances ? constants.chancesPaceInformation : 1),
      odds?.total ? constants.oddsPaceVariance : constants.oddsPaceVarianceWithoutTotal,
      odds && (homeMiss + awayMiss) / 2,
    ),
    extraChances,
  };
}
