import type { Links } from '@fmp/mobile/src/ports/links';

const listeners = new Set<(url: string) => void>();

/** Plays the system handing a link to the running app. */
export function openLink(url: string): void {
  for (const listener of listeners) listener(url);
}

export const linksStandIn: Links = {
  initial: async () => null,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
