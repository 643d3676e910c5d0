export const LIVE_CONSTANTS = {
  /** How much faster goals come in the 90th minute than in the first. */
  rise: 0.3,
  /** Each half's added time, in minutes' worth of goals at the opening rate. */
  firstHalfAdded: 3,
  secondHalfAdded: 7.5,
  /** Factors on a side's goal rate. */
  manDown: 0.52,
  manUp: 1.67,
  behind: 1.1,
  ahead: 0.94,
};

export type LiveConstants = typeof LIVE_CONSTANTS;
