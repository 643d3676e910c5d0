import type { Match } from '@fmp/contract/matches';

/** Replies can overtake each other. Of two copies of a match, the later revision is the true one. */
export function newest(arrived: Match, known: Match | undefined): Match {
  return known && known.revision > arrived.revision ? known : arrived;
}
