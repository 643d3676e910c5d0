import { randomUUID } from 'node:crypto';
import { PLAN_IDS } from '@fmp/contract/plans';
import { googleIdentity } from '@fmp/server/adapters/google-identity';
import { findOrCreateUser } from '@fmp/server/features/auth/sign-in';
import type { Services } from '@fmp/server/services';
import { Router } from 'express';
import { createLocalJWKSet } from 'jose';
import * as v from 'valibot';
import { CLIENT_ID, createGoogleStandIn, type GoogleStandIn } from './google.ts';
import { grantPlan } from './ready-accounts.ts';

/** The services outside our own, played locally. The server still checks them with its real adapters. */
export interface OutsideWorld {
  services: Services;
  google: GoogleStandIn;
  /** What the app's stand-ins call, under /dev of the app's address. */
  controls: Router;
}

export async function createOutsideWorld(
  own: Pick<Services, 'db' | 'changes' | 'clock' | 'log'>,
): Promise<OutsideWorld> {
  const google = await createGoogleStandIn(own.clock);
  const services: Services = {
    ...own,
    tokenSecret: 'development only: signs sessions of stand-in accounts',
    identity: googleIdentity(createLocalJWKSet(google.publicKeys), [CLIENT_ID]),
  };

  const controls = Router().post('/id-token/:account', async (request, response) => {
    const account = v.parse(v.picklist(['new', ...PLAN_IDS]), request.params.account);
    const googleSub = account === 'new' ? randomUUID() : `ready-${account}`;
    if (account !== 'new' && account !== 'free') {
      const userId = await findOrCreateUser(
        own.db,
        { googleSub, locale: 'en', timeZone: 'UTC' },
        own.clock.now(),
      );
      await grantPlan(services, userId, account);
    }
    response.send(await google.sign({ sub: googleSub }));
  });

  return { services, google, controls };
}
