/**
 * What the `fit` command found, in log goals and days. One set serves every kind of data. All are
 * positive, so that they can be fitted on a log scale.
 */
export const RATING_CONSTANTS = {
  // A team's strength and tempo: the variance that each gains in a day and over a break.
  strengthDrift: 1.17e-5,
  strengthBreak: 0.00241,
  tempoDrift: 3.35e-6,
  tempoKeptOverBreak: 0.798,
  /** Matches between strong sides have more goals. */
  tempoPerStrength: 0.0861,

  // Form, of teams and of a league's goal level: its variance, and the days in which it fades by e.
  strengthForm: 0.00505,
  strengthFormDays: 89.9,
  tempoForm: 0.0025,
  tempoFormDays: 263,
  levelForm: 0.000523,
  levelFormDays: 29.4,

  // A league: the variance that its goal level and home edge gain in a day.
  levelDrift: 9.85e-7,
  homeEdgeDrift: 1.36e-6,

  // A team seen for the first time: with its league, or joining one that is already known.
  founderVariance: 0.0289,
  newcomerVariance: 0.0122,
  newTempoVariance: 0.00418,
  /** How far below a league's average its newcomers start, until the league has learned its own. */
  newcomerGap: 0.0608,
  newcomerGapVariance: 0.00179,

  // Promotion and relegation.
  keptOnMove: 0.789,
  reversedOnBlindMove: 0.5,

  // What a match says, beside each goal's weight of 1.
  winWeight: 0.238,
  firstHalfWeight: 0.208,
  chancesLeadWeight: 1.77,
  chancesPaceWeight: 0.736,
  /** How many times more a match tells when its chances were counted. */
  chancesLeadInformation: 1.96,
  chancesPaceInformation: 1.59,
  /** Shots on target, beside the weight of 1 that all shots have. */
  onTargetWeight: 0.203,
  /** A side expected to score 1% more is expected to shoot this much more. */
  shotElasticity: 0.5,
  /** How fast a side's habit of shooting more or less than its strength implies is learned. */
  shootingHabitGain: 0.00928,
  redCardLead: 0.0731,
  redCardNoise: 1.12,

  // The variance of what odds say, and the weight of a performance that they had not yet seen.
  oddsLeadVariance: 0.00304,
  oddsPaceVariance: 0.00191,
  oddsPaceVarianceWithoutTotal: 0.0132,
  /** How far the price of the draw corrects the total that over and under give. */
  drawPriceWeight: 0.154,
  newsToStrength: 0.00343,
  newsToForm: 0.0029,
  newsToTempo: 0.00319,

  // The last rounds of a season.
  nothingAtStake: 0.211,
  nothingAtStakeRounds: 6,
  /** Squared points per round left, within which a place in the table is still in reach. */
  reach: 8.34,
  placeWeight: 0.778,
  finalRoundTempo: 0.0626,
  finalRoundTempoRounds: 1.9,

  // Expected goals, which are fitted apart on the matches that have them.
  xgWeight: 1,
  xgElasticity: 0.85,

  // Set and not fitted, since league matches alone say little about them.
  leagueVariance: 0.05,
  leagueDrift: 1e-6,
};

export type RatingConstants = typeof RATING_CONSTANTS;
