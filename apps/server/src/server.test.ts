import { getAccount } from '@fmp/contract/account';
import { refreshSession } from '@fmp/contract/auth';
import { getHealth } from '@fmp/contract/health';
import { runSql } from '@fmp/dev/postgres';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { startTestBackend } from '@fmp/dev/testing/test-backend';
import { Validator } from '@seriousme/openapi-schema-validator';
import { pino } from 'pino';
import { describe, expect, inject, onTestFinished, test } from 'vitest';

const api = await backendForFile();

test('the health check needs no token', async () => {
  expect(await api.anonymous.call(getHealth)).toEqual({ status: 'ok' });
});

test('the OpenAPI document is valid, and describes parameters and refusals', async () => {
  const document = await (await fetch(`${api.url}/openapi.json`)).json();

  expect(await new Validator().validate(document)).toEqual({ valid: true });
  expect(document.paths['/matches'].get.parameters[0]).toMatchObject({
    name: 'date',
    in: 'query',
    required: true,
  });
  expect(document.paths['/auth/google'].post.responses[401].description).toBe('sign_in_rejected');
});

test.each([
  ['/nowhere', '{}', 404, 'not_found'],
  ['/auth/refresh', '{"refreshToken":', 400, 'invalid_request'],
  ['/auth/refresh', JSON.stringify({ refreshToken: 'x'.repeat(70_000) }), 413, 'too_large'],
])('a bad request to %s gets a code (%#)', async (path, body, status, code) => {
  const response = await fetch(api.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test.each(['/healthz', '/me', '/nowhere', '/privacy'])(
  '%s has the security headers',
  async (path) => {
    const { headers } = await fetch(api.url + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /default-src 'none'.*frame-ancestors 'none'/,
      ),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
    expect(headers.has('x-powered-by')).toBe(false);
  },
);

describe('X-Request-Id', () => {
  const fetchRequestId = async (headers) =>
    (await api.anonymous.send(getHealth, { headers })).headers.get('x-request-id');

  test('is unique to each request', async () => {
    expect(await fetchRequestId()).not.toBe(await fetchRequestId());
  });

  test("keeps a proxy's value", async () => {
    expect(await fetchRequestId({ 'x-request-id': 'from-proxy-1' })).toBe('from-proxy-1');
  });

  test('replaces a malformed value', async () => {
    expect(await fetchRequestId({ 'x-request-id': '"} <script>' })).toMatch(/^[\da-f-]{36}$/);
  });
});

test('requests are logged by id, failures with their cause, and none with its tokens', async () => {
  const lines = [];
  const broken = await startTestBackend(
    inject('templateUrl'),
    pino({ level: 'debug' }, { write: (line) => lines.push(line) }),
  );
  onTestFinished(() => broken.stop());
  const user = await broken.signIn();
  const { accessToken, refreshToken } = user.tokens;
  await user.send(getHealth, { query: { refreshToken }, headers: { 'x-request-id': 'mine' } });
  await user.send(refreshSession, { body: { refreshToken: `${refreshToken}!` } });
  await runSql(broken.databaseUrl, 'drop table "Session"');

  await expect(user.call(getAccount)).rejects.toMatchObject({ code: 'internal' });
  await expect(user.call(refreshSession, { body: { refreshToken } })).rejects.toMatchObject({
    code: 'internal',
  });

  await expect
    .poll(() => lines.map((line) => JSON.parse(line)))
    .toMatchObject([
      { route: '/auth/google', status: 200 },
      { route: '/healthz', status: 200, id: 'mine' },
      { route: '/auth/refresh', status: 400, error: { code: 'invalid_request' } },
      { route: '/me', status: 500 },
      { route: '/auth/refresh', status: 500 },
    ]);
  expect(lines.at(-1)).toContain('does not exist');
  for (const token of [accessToken, refreshToken])
    expect(lines.join()).not.toContain(token.split('.')[2]);
});
