import { CLIENT_ID, createGoogleStandIn } from '@fmp/dev/stand-ins/google';
import { testClock } from '@fmp/dev/testing/test-clock';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../http/listen.ts';
import { googleIdentity, googleKeys } from './google-identity.ts';

const clock = testClock();
const google = await createGoogleStandIn(clock);
const impostor = await createGoogleStandIn(clock);

async function withKeyServer(status = 200, body = JSON.stringify(google.publicKeys)) {
  const seen = { fetches: 0 };
  const server = await listen(
    (_request, response) => {
      seen.fetches += 1;
      response.writeHead(status).end(body);
    },
    { port: 0, host: '127.0.0.1' },
  );
  onTestFinished(() => server.stop());
  const identity = googleIdentity(googleKeys(`http://127.0.0.1:${server.port}`), [
    'ios-client',
    CLIENT_ID,
  ]);
  return { seen, subjectOf: (token) => identity.subjectOf(token, clock.now()) };
}

test('accepts both issuers and each of our clients, fetching the keys once', async () => {
  const { seen, subjectOf } = await withKeyServer();
  const sub = '109876543210987654321';

  expect(await subjectOf(await google.sign({ sub }))).toBe(sub);
  expect(
    await subjectOf(await google.sign({ sub, iss: 'accounts.google.com', aud: 'ios-client' })),
  ).toBe(sub);
  expect(seen.fetches).toBe(1);
});

test.each([
  ['another audience', () => google.sign({ sub: '1', aud: 'other' })],
  ['another issuer', () => google.sign({ sub: '1', iss: 'https://accounts.example' })],
  ['a past expiry', () => google.sign({ sub: '1', exp: +clock.now() / 1000 - 120 })],
  ['no expiry', () => google.sign({ sub: '1', exp: undefined })],
  ["someone else's signature", () => impostor.sign({ sub: '1' })],
  ['no structure', async () => 'not-a-token'],
])('rejects a token with %s', async (_, makeToken) => {
  const { subjectOf } = await withKeyServer();

  expect(await subjectOf(await makeToken())).toBeNull();
});

test.each([
  [500, 'down'],
  [200, '<html>'],
])('a key server that answers %i %s is an outage, not a bad token', async (status, body) => {
  const { subjectOf } = await withKeyServer(status, body);

  await expect(subjectOf(await google.sign({ sub: '1' }))).rejects.toThrow('unavailable');
});
