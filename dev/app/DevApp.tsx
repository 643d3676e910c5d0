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
import { widgetStandIn } from './widget';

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
    widget: widgetStandIn,
  };
}

interface Props {
  /** The address of `npm run dev`. */
  origin: string;
  /** Adapters to use in place of their stand-ins. */
  real?: Partial<Services>;
}

/** The real app with a stand-in for each native service. */
export function DevApp({ origin, real }: Props): ReactElement {
  const [services] = useState(() => ({ ...standIns(origin), ...real }));
  return (
    <>
      <App services={services} />
      <StandInDialogs />
    </>
  );
}
