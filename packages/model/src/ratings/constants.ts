/**
 * What the `fit` command found, in log goals and days. One set serves every kind of data. All are
 * positive, so that they can be fitted on a log scale.
 */
export const RATING_CONSTANTS = {
  // A team's strength and tempo: the variance that each gains in a day and over a break.
  strengthDrift: 7e-6,
  strengthBreak: 0.0024,
  tempoDrift: 5.4e-6,
  tempoBreak: 0.0007,
  tempoKeptOverBreak: 0.79,
  /** Matches between strong sides have more goals. */
  tempoPerStrength: 0.079,

  // Form, of teams and of a league's goal level: its variance, and the days in which it fades by e.
  strengthForm: 0.0049,
  strengthFormDays: 85,
  tempoForm: 0.0025,
  tempoFormDays: 168,
  levelForm: 0.00054,
  levelFormDays: 33,

  // A league: the variance that its goal level and home edge gain in a day.
  levelDrift: 1.6e-6,
  homeEdgeDrift: 1.5e-6,

  // A team seen for the first time: with its league, or joining one that is already known.
  founderVariance: 0.0275,
  newcomerVariance: 0.0155,
  newTempoVariance: 0.0038,
  /** How far below a league's average its newcomers start, until the league has learned its own. */
  newcomerGap: 0.052,
  newcomerGapVariance: 0.0045,
  /** The share of its old strength that a team brings back from a season or more out of sight. */
  keptOnReturn: 0.34,

  // Promotion and relegation.
  keptOnMove: 0.61,
  keptOnMoveToUnknown: 0.35,
  moveVariance: 0.0032,

  // What a match says, beside each goal's weight of 1.
  winWeight: 0.3,
  firstHalfWeight: 0.2,
  chancesLeadWeight: 1.9,
  chancesPaceWeight: 1,
  /** How many times more a match tells when its chances were counted. */
  chancesLeadInformation: 1.85,
  chancesPaceInformation: 2,
  /** Shots on target, beside the weight of 1 that all shots have. */
  onTargetWeight: 0.3,
  /** A side expected to score 1% more is expected to shoot this much more. */
  shotElasticity: 0.52,
  /** How fast a side's habit of shooting more or less than its strength implies is learned. */
  shootingHabitGain: 0.01,
  redCardLead: 0.031,
  redCardNoise: 1.21,

  // The variance of what odds say, and the weight of a performance that they had not yet seen.
  oddsLeadVariance: 0.0033,
  oddsPaceVariance: 0.0024,
  oddsPaceVarianceWithoutTotal: 0.027,
  /** How far the price of the draw corrects the total that over and under give. */
  drawPriceWeight: 0.15,
  newsToStrength: 0.0032,
  newsToForm: 0.0026,
  newsToTempo: 0.003,

  // The last rounds of a season.
  nothingAtStake: 0.21,
  nothingAtStakeRounds: 6.5,
  /** Squared points per round left, within which a place in the table is still in reach. */
  reach: 10,
  placeWeight: 0.75,
  finalRoundTempo: 0.059,
  finalRoundTempoRounds: 1.9,

  // Expected goals, which are fitted apart on the matches that have them.
  xgWeight: 1,
  xgElasticity: 0.85,

  // Set and not fitted, since league matches alone say little about them.
  leagueVariance: 0.05,
  leagueDrift: 1e-6,
};

export type RatingConstants = typeof RATING_CONSTANTS;
