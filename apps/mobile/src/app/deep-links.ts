import type { NavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

const MATCH_PREFIX = 'matchprobability://match/';

/** Where a locked widget leads. */
export const PLANS_LINK = 'matchprobability://plans';

export function matchLink(matchId: string): string {
  return MATCH_PREFIX + matchId;
}

/** Any other address just opens the app. */
export function followLink(navigation: NavigationContainerRef<Routes>, url: string | null): void {
  if (url === PLANS_LINK) navigation.navigate('Plans', { reason: 'widget' });
  else if (url?.startsWith(MATCH_PREFIX))
    navigation.navigate('Match', { matchId: url.slice(MATCH_PREFIX.length) });
}
