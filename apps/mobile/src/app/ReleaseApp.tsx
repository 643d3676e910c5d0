import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { apiUrl, applicationId, googleClientIds, rewardedAdUnits } from '../../app.json';
import { adMob } from '../adapters/admob';
import { googleSignIn } from '../adapters/google-sign-in';
import { homeWidget } from '../adapters/home-widget';
import { keychain } from '../adapters/keychain';
import { storeBilling } from '../adapters/store-billing';
import { systemLinks } from '../adapters/system-links';
import { systemReminders } from '../adapters/system-reminders';
import type { Services } from '../ports/services';
import { App } from './App';

function realServices(): Services {
  return {
    apiUrl,
    billing: storeBilling(applicationId),
    links: systemLinks(),
    reminders: systemReminders,
    rewardedAds: adMob(Platform.OS === 'ios' ? rewardedAdUnits.ios : rewardedAdUnits.android),
    signIn: googleSignIn(googleClientIds),
    tokenStore: keychain,
    widget: homeWidget,
  };
}

export function ReleaseApp(): ReactElement {
  const [services] = useState(realServices);
  return <App services={services} />;
}
