import { trialOffer } from '@fmp/server/features/entitlements/trial-offer';
import { type Html, html } from '@fmp/server/features/pages/html';
import {
  addHappyHour,
  happyHourAt,
  readHappyHours,
  removeHappyHour,
} from '@fmp/server/features/rewards/happy-hours';
import type { Services } from '@fmp/server/services';
import { type Request, type RequestHandler, Router } from 'express';
import * as v from 'valibot';
import type { StoreStandIn } from './store.ts';
import type { Sale, SaleEvent } from './store-ledger.ts';

const EVENT_LABELS: Record<SaleEvent, string> = {
  renew: 'Pay or renew',
  cancel: 'Cancel renewal',
  grace: 'Fail a payment, with grace',
  hold: 'Put on hold',
  lapse: 'Let it lapse',
  refund: 'Refund',
};
const EventParams = v.object({
  id: v.string(),
  event: v.picklist(Object.keys(EVENT_LABELS) as SaleEvent[]),
});

function button(action: string, label: string): Html {
  return html`<button formaction="/dev/${action}">${label}</button>`;
}

function saleControls({ id, tier, status, endsAt, isTrial, userId = 'nobody' }: Sale): Html {
  return html`<fieldset>
  <legend>${tier}${isTrial ? ' trial' : ''}: ${status}</legend>
  <p>Bought by ${userId}. Its period ends ${new Date(endsAt).toUTCString()}.</p>
  ${Object.entries(EVENT_LABELS).map(([event, label]) => button(`sales/${id}/${event}`, label))}
</fieldset>`;
}

function thenBack(act: (request: Request) => Promise<unknown>): RequestHandler {
  return async (request, response) => {
    await act(request);
    response.redirect(303, '/dev/');
  };
}

/** A plain page for what the operator, the store or the passing of a month would do. */
export function controlPage(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  play: StoreStandIn,
): Router {
  const happyHourNow = async () => happyHourAt(await readHappyHours(db, clock.now()), clock.now());

  async function page(): Promise<Html> {
    const sales = (await play.all()).filter(({ status }) => status !== 'replaced');
    const isHappyHour = (await happyHourNow()) !== undefined;
    return html`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development controls</title>
<form method="post" style="font-family: system-ui; line-height: 2">
  <h1>Development controls</h1>
  <p>The app shows a change when you return to its tab or reload it.</p>
  <h2>Offers</h2>
  ${isHappyHour ? button('happy-hour/end', 'End the Happy Hour') : button('happy-hour/start', 'Start a Happy Hour')}
  ${(await trialOffer.read(db)) ? button('trial/off', 'Stop offering the trial') : button('trial/on', 'Offer the trial')}
  <h2>Subscriptions in the stand-in store</h2>
  ${sales.length > 0 ? sales.map(saleControls) : 'None yet. Buy a plan in the app.'}
</form>`;
  }

  async function befall({ params, socket }: Request): Promise<void> {
    const { id, event } = v.parse(EventParams, params);
    await play.apply(id, event);
    const reply = await fetch(
      await play.notification(`http://127.0.0.1:${socket.localPort}/api`, id),
    );
    if (!reply.ok) throw new Error(`The API answered the notification with ${await reply.text()}`);
  }

  function startHappyHour(): Promise<unknown> {
    const startsAt = clock.now();
    return addHappyHour(db, {
      startsAt,
      endsAt: new Date(+startsAt + 3_600_000),
      creditsPerVideo: 3,
    });
  }

  async function endHappyHour(): Promise<void> {
    const window = await happyHourNow();
    if (window) await removeHappyHour(db, window.id);
  }

  return Router()
    .get('/', async (_request, response) => void response.send((await page()).markup))
    .post('/sales/:id/:event', thenBack(befall))
    .post('/happy-hour/start', thenBack(startHappyHour))
    .post('/happy-hour/end', thenBack(endHappyHour))
    .post(
      '/trial/:switch',
      thenBack(({ params }) => trialOffer.write(db, params.switch === 'on')),
    );
}
