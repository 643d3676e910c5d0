import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LEGAL_PAGES } from '@fmp/contract/deletion';
import { getHistory } from '@fmp/contract/record';
import { verifyReward } from '@fmp/contract/rewards';
import { createAppStoreStandIn } from '@fmp/dev/stand-ins/app-store';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import {
  buildRequest,
  encodeValue,
  listFields,
  mutateRequest,
} from '@fmp/dev/testing/request-mutations';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { allRoutes } from './routes.ts';

const api = await backendForFile();
api.services.stores.apple = createAppStoreStandIn(api.services).adapter;
const endpoints = allRoutes(api.services).map(({ endpoint }) => endpoint);
const user = await api.signIn({ plan: 'vip', credits: 10_000 });
const [matchId] = await storeMatches(api.services, [
  { home: 'A', away: 'B', kickoffAt: '2027-01-09T18:00Z' },
]);

function getValidId({ path }) {
  if (path.includes('/leagues')) return idOf('l', 'Test League');
  return path.includes('/tickets') ? randomUUID() : matchId;
}

function buildValidRequest(endpoint) {
  const date = '2027-01-09';
  const createRows = () => [1, 2, 3].map((scored) => ({ scored, conceded: 1 }));
  return buildRequest(endpoint, {
    id: getValidId(endpoint),
    date,
    from: date,
    to: date,
    timeZone: 'Europe/Istanbul',
    after: 'a_1',
    market: 'homeGoals',
    line: '1.5',
    outcome: 'over',
    idToken: 'a.b.c',
    refreshToken: 'a.b.c',
    adult: true,
    locale: 'en',
    cancelDeletion: false,
    confirmed: true,
    starred: true,
    store: 'apple',
    token: 'a.b.c',
    signedPayload: 'a.b.c',
    message: { data: 'e30=' },
    idempotencyKey: randomUUID(),
    engine: 'compare',
    names: { home: 'A', away: 'B' },
    rows: { home: createRows(), away: createRows() },
    odds: { home: 2.2, draw: 3.4, away: 3.6, over: 1.9, under: 1.9 },
  });
}

async function send({ method }, { path, body, headers }) {
  const response = await fetch(api.url + path, {
    method: method.toUpperCase(),
    headers: {
      authorization: `Bearer ${user.tokens.accessToken}`,
      'content-type': 'application/json',
      ...headers,
    },
    body,
    duplex: 'half',
  });
  const text = await response.text();
  return { status: response.status, ...(!response.ok && JSON.parse(text).error) };
}

function sendMutation(endpoint, field, value) {
  return send(endpoint, mutateRequest(endpoint, buildValidRequest(endpoint), { field, value }));
}

const INVALID_VALUES = Object.entries({
  'a list': { json: '["a","b"]', url: 'a,b' },
  'an object': encodeValue({ toString: null }),
  'a NUL': encodeValue('a\0b'),
  'a lone surrogate': { json: '"a\\ud800"', url: 'a%ED%A0%80' },
  'deep nesting': { json: '['.repeat(30_000) + ']'.repeat(30_000), url: '%5B'.repeat(3000) },
  'a very long string': { json: `"${'x'.repeat(61_000)}!"`, url: 'x'.repeat(10_000) },
  'an overflowing number': { json: '1e999', url: '1.0e999' },
});

const BOUNDARY_VALUES = [
  [null, false, 0, -1, 1.01, 20, 100, 2 ** 53],
  ['', ' ', '__proto__', 'constructor', 'google'],
  ['1900-01-01', '2099-12-31', 'Pacific/Kiritimati', 'Mars/Olympus', '+99'],
].flat();
const GENERATED_VALUES = fc.sample(
  fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.array(fc.jsonValue()), fc.object()),
  { seed: 1, numRuns: 12 },
);
const ARBITRARY_VALUES = [...BOUNDARY_VALUES, ...GENERATED_VALUES].map(encodeValue);
const ALL_VALUES = [...ARBITRARY_VALUES, ...INVALID_VALUES.map(([, value]) => value)];

const endpointsWithInput = endpoints.filter(({ params, query, body }) => params || query || body);

describe.each(endpointsWithInput)('$method $path', (endpoint) => {
  const validRequest = buildValidRequest(endpoint);
  const fields = listFields(validRequest);

  test('has a valid request to mutate', () => {
    expect(fields).not.toEqual([]);
    for (const [part, value] of Object.entries(validRequest)) {
      expect(v.safeParse(endpoint[part], value).issues).toBeUndefined();
    }
  });

  test.each(INVALID_VALUES)('names the field that holds %s', async (_, value) => {
    for (const field of fields) {
      const result = await sendMutation(endpoint, field, value);

      expect(result, field).toMatchObject({ status: 400, code: 'invalid_request' });
      // express rejects an undecodable path before it assigns the parameter's name.
      expect([field, 'params']).toContain(result.field);
    }
  });

  test('gives no 5xx for an arbitrary value in any field', async () => {
    for (const field of fields) {
      for (const value of ARBITRARY_VALUES) {
        const { status } = await sendMutation(endpoint, field, value);

        expect(status, `${field} = ${value.json}`).toBeLessThan(500);
      }
    }
  });
});

const HUGE_BODY = JSON.stringify({ padding: 'x'.repeat(1_000_000) });
const GZIP = { 'content-encoding': 'gzip' };

test.each([
  ['a truncated', 400, () => ({ body: '{"a":' })],
  ['a null', 400, () => ({ body: 'null' })],
  ['a binary', 400, () => ({ body: Buffer.from([0xff, 0xfe, 0x00]) })],
  ['a text/plain', 400, () => ({ body: '{}', headers: { 'content-type': 'text/plain' } })],
  ['a falsely gzipped', 400, () => ({ body: '{}', headers: GZIP })],
  ['a huge', 413, () => ({ body: HUGE_BODY })],
  ['a huge chunked', 413, () => ({ body: new Blob([HUGE_BODY]).stream() })],
  ['a huge gzipped', 413, () => ({ body: gzipSync(HUGE_BODY), headers: GZIP })],
])('%s body gets %i from every endpoint that takes one', async (_, status, createRequest) => {
  for (const endpoint of endpoints.filter(({ body }) => body)) {
    const path = endpoint.path.replace(':id', getValidId(endpoint));

    const result = await send(endpoint, { path, ...createRequest() });

    expect(result, path).toMatchObject({ status, field: expect.stringMatching(/^body/) });
  }
});

test.each([
  ['0000-01-01', '2027-01-09', 'query.from'],
  ['2027-02-30', '2027-03-01', 'query.from'],
  ['2027-01-09', '275760-09-13', 'query.to'],
  ['2027-01-09', '2027-01-08', 'query.to'],
  ['1900-01-01', '2099-12-31', 'query.to'],
])('the range from %s to %s is rejected at %s', async (from, to, field) => {
  const query = { market: 'homeGoals', line: '1.5', from, to };

  await expect(user.call(getHistory, { query })).rejects.toMatchObject({ status: 400, field });
});

test('the reward callback rejects any altered parameter', async () => {
  const query = api.ads.callback({ userId: user.id, ticketId: randomUUID() });
  for (const parameter of query.split('&')) {
    const [name] = parameter.split('=');
    for (const { url } of ALL_VALUES) {
      const path = `${verifyReward.path}?${query.replace(parameter, () => `${name}=${url}`)}`;

      const result = await send(verifyReward, { path });

      expect(result, path).toMatchObject({ status: 400, field: 'query.signature' });
    }
  }
});

test.each(LEGAL_PAGES)('/%s falls back to English for any invalid language', async (page) => {
  for (const { url } of ALL_VALUES) {
    const headers = { 'accept-language': url.slice(0, 1000) };

    const response = await fetch(`${api.url}/${page}?lang=${url}`, { headers });

    expect(await response.text()).toContain('<html lang="en"');
  }
});

test('an endpoint without input gives no 5xx for an unexpected query', async () => {
  for (const endpoint of endpoints.filter((other) => !endpointsWithInput.includes(other))) {
    for (const [name, { url }] of INVALID_VALUES) {
      const { status } = await send(endpoint, { path: `${endpoint.path}?id=${url}` });

      expect(status, `${endpoint.path} with ${name}`).toBeLessThan(500);
    }
  }
});
