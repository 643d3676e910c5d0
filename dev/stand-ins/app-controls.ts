import { randomUUID } from 'node:crypto';
import { PLAN_IDS } from '@fmp/contract/plans';
import type { Services } from '@fmp/server/services';
import { json, Router } from 'express';
import * as v from 'valibot';
import type { AdMobStandIn } from './admob.ts';
import type { GoogleStandIn } from './google.ts';
import { prepareAccount } from './ready-accounts.ts';
import { type Ledger, Order } from './store-ledger.ts';

const Account = v.picklist(['new', ...PLAN_IDS]);
const Viewer = v.object({ userId: v.string(), ticketId: v.string() });

/** Plays Google's sign-in button on the web deletion page. */
const WEB_SIGN_IN = `
window.google = { accounts: { id: {
  initialize({ callback }) {
    this.callback = callback;
  },
  renderButton(parent) {
    parent.innerHTML = '<input type="button" value="Sign in as the returning Free account">';
    parent.firstChild.onclick = async () => {
      const reply = await fetch('/dev/id-token/free', { method: 'POST' });
      this.callback({ credential: await reply.text() });
    };
  },
} } };`;

interface StandIns {
  services: Services;
  google: GoogleStandIn;
  ads: AdMobStandIn;
  play: Ledger;
}

/** What the stand-ins in dev/app call, for the parts that need a key or the store's records. */
export function appControls({ services, google, ads, play }: StandIns): Router {
  return Router()
    .post('/id-token/:account', async (request, response) => {
      const plan = v.parse(Account, request.params.account);
      const googleSub = plan === 'new' ? randomUUID() : `ready-${plan}`;
      if (plan !== 'new' && plan !== 'free')
        await prepareAccount(services, play, { googleSub, plan });
      response.send(await google.sign({ sub: googleSub }));
    })
    .get('/web-sign-in.js', (_request, response) => {
      response.type('js').send(WEB_SIGN_IN);
    })
    .post('/ad-callbacks', json(), (request, response) => {
      response.type('text').send(ads.callback(v.parse(Viewer, request.body)));
    })
    .post('/purchases', json(), async (request, response) => {
      response.send(await play.sell(v.parse(Order, request.body)));
    });
}
