/**
 * What the `fit` command found, in log goals and days. One set serves every kind of data. All are
 * positive, so that they can be fitted on a log scale.
 */
export const RATING_CONSTANTS = {
  // A team's strength and tempo: the variance gained in a day, and what a long break does.
  strengthDrift: 1.15e-5,
  strengthBreak: 0.0026,
  tempoDrift: 3.69e-6,
  tempoKeptOverBreak: 0.798,
  /** Matches between strong sides have more goals. */
  tempoPerStrength: 0.0871,

  // Form, of teams and of a league's goal level: its variance, and the days in which it fades by e.
  strengthForm: 0.00494,
  strengthFormDays: 81.3,
  tempoForm: 0.00247,
  tempoFormDays: 252,
  levelForm: 0.000537,
  levelFormDays: 28.3,

  // A league: the variance that its goal level and home edge gain in a day.
  levelDrift: 9.14e-7,
  homeEdgeDrift: 1.35e-6,

  // A team seen for the first time: with its league, or joining one that is already known.
  founderVariance: 0.0283,
  newcomerVariance: 0.0122,
  newTempoVariance: 0.00418,
  /** How far below a league's average its newcomers start, until the league has learned its own. */
  newcomerGap: 0.0632,
  newcomerGapVariance: 0.00156,

  // Promotion and relegation.
  keptOnMove: 0.805,
  reversedOnBlindMove: 0.552,

  // What a match says, beside each goal's weight of 1.
  winWeight: 0.243,
  firstHalfWeight: 0.21,
  chancesLeadWeight: 1.82,
  chancesPaceWeight: 0.733,
  /** How many times more a match tells when its chances were counted. */
  chancesLeadInformation: 1.95,
  chancesPaceInformation: 1.6,
  /** Shots on target, beside the weight of 1 that all shots have. */
  onTargetWeight: 0.193,
  /** A side expected to score 1% more is expected to shoot this much more. */
  shotElasticity: 0.475,
  /** How fast a side's habit of shooting more or less than its strength implies is learned. */
  shootingHabitGain: 0.0115,
  redCardLead: 0.0784,
  redCardNoise: 1.13,

  // The variance of what odds say, and the weight of a performance that they had not yet seen.
  oddsLeadVariance: 0.003,
  oddsPaceVariance: 0.00199,
  oddsPaceVarianceWithoutTotal: 0.0141,
  /** How far the price of the draw corrects the total that over and under give. */
  drawPriceWeight: 0.141,
  newsToStrength: 0.0035,
  newsToForm: 0.00285,
  newsToTempo: 0.00315,

  // The last rounds of a season.
  nothingAtStake: 0.21,
  nothingAtStakeRounds: 5.99,
  /** Squared points per round left, within which a place in the table is still in reach. */
  reach: 8.3,
  placeWeight: 0.786,
  finalRoundTempo: 0.0631,
  finalRoundTempoRounds: 1.91,

  /** Beside the shots' weight of 1. It is fitted apart, on the matches that have xG. */
  xgWeight: 0.91,

  // Set and not fitted, since league matches alone say little about them.
  leagueVariance: 0.05,
  leagueDrift: 1e-6,
};

export type RatingConstants = typeof RATING_CONSTANTS;
