import { adMob } from '@fmp/server/adapters/admob';
import { googleIdentity } from '@fmp/server/adapters/google-identity';
import { trialOffer } from '@fmp/server/features/entitlements/trial-offer';
import type { Services } from '@fmp/server/services';
import { Router } from 'express';
import { createLocalJWKSet } from 'jose';
import { AD_UNIT_ID, type AdMobStandIn, createAdMobStandIn } from './admob.ts';
import { appControls } from './app-controls.ts';
import { controlPage } from './control-page.ts';
import { CLIENT_ID, createGoogleStandIn, type GoogleStandIn } from './google.ts';
import { createGooglePlayStandIn } from './google-play.ts';
import type { StoreStandIn } from './store.ts';

/** The services outside our own, played locally. The server still checks them with its real adapters. */
export interface OutsideWorld {
  services: Services;
  google: GoogleStandIn;
  ads: AdMobStandIn;
  play: StoreStandIn;
  /** Served under /dev of the app's address: a page of controls, and what the app's stand-ins call. */
  controls: Router;
}

export async function createOutsideWorld(
  own: Pick<Services, 'db' | 'changes' | 'clock' | 'log'>,
): Promise<OutsideWorld> {
  const { db, clock } = own;
  const google = await createGoogleStandIn(clock);
  const ads = createAdMobStandIn(clock);
  const play = createGooglePlayStandIn(own, google);
  const services: Services = {
    ...own,
    tokenSecret: 'development only: signs sessions of stand-in accounts',
    identity: googleIdentity(createLocalJWKSet(google.publicKeys), [CLIENT_ID]),
    ads: adMob([AD_UNIT_ID], { fetch: ads.fetch, clock }),
    stores: { google: play.adapter },
    site: {
      operator: 'Sample operator',
      email: 'operator@example.com',
      signIn: { clientId: CLIENT_ID, script: '/dev/web-sign-in.js' },
    },
  };
  if ((await trialOffer.read(db)) === undefined) await trialOffer.write(db, true);

  const world = { services, google, ads, play };
  return { ...world, controls: Router().use(appControls(world), controlPage(services, play)) };
}
