import { createContext } from 'react';
import { useProvided } from '../ui/use-provided';
import type { Billing } from './billing';
import type { Links } from './links';
import type { Reminders } from './reminders';
import type { RewardedAds } from './rewarded-ads';
import type { SignIn } from './sign-in';
import type { TokenStore } from './token-store';
import type { Widget } from './widget';

/** All that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  links: Links;
  reminders: Reminders;
  billing: Billing;
  rewardedAds: RewardedAds;
  signIn: SignIn;
  tokenStore: TokenStore;
  widget: Widget;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
