import { getAccount } from '@fmp/contract/account';
import { refreshSession } from '@fmp/contract/auth';
import { getReadiness } from '@fmp/contract/health';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { createClient } from '@fmp/dev/testing/client';
import { startTestServer } from '@fmp/dev/testing/test-server';
import { sendCallback, watchVideo } from '@fmp/dev/testing/videos';
import { beforeEach, describe, expect, test } from 'vitest';

const api = await backendForFile();
const rateLimits = { perUser: 3, perAddress: 2 };
let server;

beforeEach(async () => {
  server = await startTestServer(api, { rateLimits });
});

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

function sendAsUser({ tokens }) {
  return createClient(server.url, async () => tokens.accessToken).send(getAccount);
}

function sendRefresh(refreshToken, headers) {
  return createClient(server.url).send(refreshSession, { body: { refreshToken }, headers });
}

function sendForwardedFor(addresses) {
  return sendRefresh('invalid', { 'x-forwarded-for': addresses });
}

describe('the limit per user', () => {
  test('is shared by all devices of the user', async () => {
    const devices = [
      await api.signIn({ googleSub: 'one' }),
      await api.signIn({ googleSub: 'one' }),
    ];

    const statuses = await collectStatuses(4, (index) => sendAsUser(devices[index % 2]));

    expect(statuses).toEqual([200, 200, 200, 429]);
  });

  test('rejects with rate_limited and Retry-After', async () => {
    const user = await api.signIn();
    await collectStatuses(rateLimits.perUser, () => sendAsUser(user));

    const response = await sendAsUser(user);

    expect(await response.json()).toEqual({ error: { code: 'rate_limited' } });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('is not shared by users of one address', async () => {
    const statuses = await collectStatuses(5, async () => sendAsUser(await api.signIn()));

    expect(statuses).toEqual([200, 200, 200, 200, 200]);
  });
});

describe('an address at its limit', () => {
  beforeEach(async () => {
    await collectStatuses(rateLimits.perAddress, () => sendRefresh('invalid'));
  });

  test('has its anonymous requests rejected', async () => {
    expect((await sendRefresh('invalid')).status).toBe(429);
  });

  test('can still refresh an expired access token', async () => {
    const user = await api.signIn();
    api.clock.advance({ minutes: 20 });

    expect((await sendAsUser(user)).status).toBe(401);
    expect((await sendRefresh(user.tokens.refreshToken)).status).toBe(200);
  });

  test('can still probe readiness', async () => {
    expect((await createClient(server.url).send(getReadiness)).status).toBe(200);
  });

  test('can still deliver a reward callback', async () => {
    const callback = await watchVideo(api, await api.signIn());

    expect(await (await sendCallback(server, callback)).json()).toEqual({ granted: 1 });
  });
});

describe('X-Forwarded-For', () => {
  test('separates the clients of a trusted proxy', async () => {
    const statuses = await collectStatuses(3, (index) => sendForwardedFor(`203.0.113.${index}`));

    expect(statuses).toEqual([401, 401, 401]);
  });

  test('is read only up to the address that the trusted proxy appended', async () => {
    const statuses = await collectStatuses(3, (index) =>
      sendForwardedFor(`198.51.100.${index}, 203.0.113.1`),
    );

    expect(statuses).toEqual([401, 401, 429]);
  });

  test('is ignored from an untrusted sender', async () => {
    server = await startTestServer(api, { rateLimits, trustedProxies: ['192.0.2.0/24'] });

    const statuses = await collectStatuses(3, (index) => sendForwardedFor(`203.0.113.${index}`));

    expect(statuses).toEqual([401, 401, 429]);
  });
});
