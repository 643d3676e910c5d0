import { App } from '@fmp/mobile/src/app/App';
import type { Services } from '@fmp/mobile/src/ports/services';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { type ReactElement, useState } from 'react';
import { billingStandIn } from './billing';
import { linksStandIn, openLink } from './links';
import { remindersStandIn } from './reminders';
import { rewardedAdsStandIn } from './rewarded-ads';
import { StandInDialogs } from './StandInDialogs';
import { signInStandIn } from './sign-in';

function standIns(origin: string): Services {
  const apiUrl = `${origin}/api`;
  const controlsUrl = `${origin}/dev`;
  const keyStore = createAsyncStorage('key-store');
  return {
    apiUrl,
    billing: billingStandIn(controlsUrl),
    rewardedAds: rewardedAdsStandIn(controlsUrl, apiUrl),
    links: linksStandIn,
    reminders: remindersStandIn(openLink),
    signIn: signInStandIn(controlsUrl),
    tokenStore: {
      read: () => keyStore.getItem('session'),
      write: (secret) => keyStore.setItem('session', secret),
      clear: () => keyStore.removeItem('session'),
    },
  };
}

/** The real app with a stand-in for each native service. `origin` is the address of `npm run dev`. */
export function DevApp({ origin }: { origin: string }): ReactElement {
  const [services] = useState(() => standIns(origin));
  return (
    <>
      <App services={services} />
      <StandInDialogs />
    </>
  );
}
