import { generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { stringify } from 'node:querystring';
import type { Clock } from '@fmp/server/ports/clock';
import express from 'express';
import { fetchFrom } from './local-service.ts';

const AD_UNIT = '5550001111';
export const AD_UNIT_ID: string = `ca-app-pub-0000000000000000/${AD_UNIT}`;

/** Plays AdMob's server side: it publishes a key, and really signs callbacks with it. */
export interface AdMobStandIn {
  publicKey: { keyId: number; pem: string };
  fetch: typeof fetch;
  /** The query of a callback about a new transaction on our ad unit, unless the fields differ. */
  callback(viewer: { userId: string; ticketId: string }, fields?: Record<string, string>): string;
}

export function createAdMobStandIn(clock: Clock, keyId: number = 4_000_000_001): AdMobStandIn {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = publicKey.export({ type: 'spki', format: 'pem' }).toString();

  return {
    publicKey: { keyId, pem },
    fetch: fetchFrom(
      express().get('/www.gstatic.com/admob/reward/verifier-keys.json', (_request, response) => {
        response.json({ keys: [{ keyId, pem }] });
      }),
    ),
    callback({ userId, ticketId }, fields) {
      const content = stringify({
        ad_network: '1',
        ad_unit: AD_UNIT,
        custom_data: ticketId,
        reward_amount: '1',
        reward_item: 'analysis credit',
        timestamp: clock.now().getTime(),
        transaction_id: randomBytes(16).toString('hex'),
        user_id: userId,
        ...fields,
      });
      const signature = sign('sha256', Buffer.from(decodeURIComponent(content)), privateKey);
      return `${content}&signature=${signature.toString('base64url')}&key_id=${keyId}`;
    },
  };
}
