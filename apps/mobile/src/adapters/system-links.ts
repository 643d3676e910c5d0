import { Linking } from 'react-native';
import type { Links } from '../ports/links';

/** Make one for each mount of the app: Android can launch it anew in a JavaScript that lives on. */
export function systemLinks(): Links {
  let isFollowed = false;
  return {
    async initial() {
      // The system keeps giving the same link, which must not open again for the next account.
      if (isFollowed) return null;
      isFollowed = true;
      return (await Linking.getInitialURL()) ?? null;
    },
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
