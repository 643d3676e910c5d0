import type { Match } from '@fmp/contract/matches';

export function TrackButton(_props: { match: Match }): null {
  return null;
}
