/** What the `fit` command found on matches with a timeline. */
export const LIVE_CONSTANTS = {
  /** How much faster goals come in the 90th minute than in the first. */
  rise: 0.266,
  /** Each half's added time, in minutes' worth of goals at the opening rate. */
  firstHalfAdded: 1.41,
  secondHalfAdded: 6.66,
  /** Factors on a side's goal rate. */
  manDown: 0.551,
  manUp: 1.62,
  behind: 1.12,
  ahead: 0.929,
};

export type LiveConstants = typeof LIVE_CONSTANTS;
