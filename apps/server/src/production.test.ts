import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getEntitlements, verifyPurchase } from '@fmp/contract/entitlements';
import { getRewardOffer, takeRewardTicket, verifyReward } from '@fmp/contract/rewards';
import { createAppleSigner, createKeyPair } from '@fmp/dev/stand-ins/apple-signer';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { createClient } from '@fmp/dev/testing/client';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { Config } from './config.ts';
import { REQUEST_TIMEOUT_MS } from './db/connection.ts';
import { readEnvironment } from './environment.ts';
import { productionServices } from './production.ts';
import { startServer } from './server.ts';

const api = await backendForFile();
const folder = mkdtempSync(join(tmpdir(), 'keys-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const REQUIRED = {
  DATABASE_URL: api.databaseUrl,
  TOKEN_SECRET: api.services.tokenSecret,
  GOOGLE_CLIENT_IDS: 'web-client,ios-client',
};
const OPTIONAL = {
  ADMOB_AD_UNIT_IDS: 'ca-app-pub-1/2,ca-app-pub-1/3',
  GOOGLE_PLAY_PACKAGE_NAME: 'example.app',
  GOOGLE_PLAY_KEY_FILE: file(
    'play.json',
    JSON.stringify({ client_email: 'a@example.com', private_key: api.google.privateKey }),
  ),
  GOOGLE_PLAY_PUSH_AUDIENCE: 'https://api.example',
  GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
  APP_STORE_BUNDLE_ID: 'example.app',
  APP_STORE_APP_ID: '1234',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'KEY',
  APP_STORE_KEY_FILE: file('key.p8', createKeyPair().privateKey),
  APP_STORE_ROOT_FILE: file('root.cer', createAppleSigner().rootCertificate),
  OPERATOR_NAME: 'Example Ltd',
  OPERATOR_EMAIL: 'hello@example.com',
};

/** Nothing here makes the real adapters call their services. */
async function deploy(settings) {
  const config = readEnvironment(Config.entries, { ...REQUIRED, ...settings });
  const services = await productionServices(config, REQUEST_TIMEOUT_MS);
  const { clock, log } = api.services;
  const server = await startServer({ ...services, clock, log }, { port: 0, host: '127.0.0.1' });
  onTestFinished(() => server.stop().then(services.close));
  const url = `http://127.0.0.1:${server.port}`;
  const { tokens } = await api.signIn();
  return { url, ...createClient(url, async () => tokens.accessToken) };
}

test('without the optional settings, nothing is granted and each refusal says why', async () => {
  const { url, call } = await deploy({});
  const notSetUp = { detail: expect.stringContaining('not set up') };

  expect((await call(getRewardOffer)).hasVideos).toBe(false);
  expect((await call(getEntitlements)).stores).toEqual([]);
  await expect(call(takeRewardTicket)).rejects.toMatchObject({ code: 'videos_not_offered' });
  await expect(call(verifyReward)).rejects.toMatchObject(notSetUp);
  await expect(
    call(verifyPurchase, { body: { store: 'google', token: '1' } }),
  ).rejects.toMatchObject(notSetUp);
  expect(await (await fetch(`${url}/privacy`)).json()).toMatchObject({ error: notSetUp });
});

test('with them, videos, both stores and the pages are on', async () => {
  const { url, call } = await deploy(OPTIONAL);

  expect((await call(getRewardOffer)).hasVideos).toBe(true);
  expect((await call(getEntitlements)).stores).toEqual(['google', 'apple']);
  expect(await (await fetch(`${url}/delete-account`)).text()).toMatch(/"web-client".*Example Ltd/s);
});

test.each([
  [
    { APP_STORE_KEY_ID: '', APP_STORE_APP_ID: '' },
    'APP_STORE_APP_ID, APP_STORE_KEY_ID must be set',
  ],
  [{ TRUSTED_PROXIES: '10.0.0.1,10.0.0.0/33' }, 'TRUSTED_PROXIES must list'],
  [{ RATE_LIMIT_PER_USER: '0' }, 'RATE_LIMIT_PER_USER must be an integer from 1'],
  [{ OPERATOR_EMAIL: '' }, 'OPERATOR_EMAIL must be set'],
  [{ GOOGLE_PLAY_KEY_FILE: join(folder, 'absent') }, 'GOOGLE_PLAY_KEY_FILE must be the path of'],
  [{ APP_STORE_ROOT_FILE: OPTIONAL.APP_STORE_KEY_FILE }, 'APP_STORE_ROOT_FILE must be the path of'],
  [{ ADMOB_AD_UNIT_IDS: 'ca-app-pub-1~2' }, 'ADMOB_AD_UNIT_IDS must list'],
])('faulty settings are refused by name (%#)', async (fault, message) => {
  await expect(deploy({ ...OPTIONAL, ...fault })).rejects.toThrow(message);
});
