import { getAccount } from '@fmp/contract/account';
import { refreshSession } from '@fmp/contract/auth';
import { getHealth } from '@fmp/contract/health';
import { runSql } from '@fmp/dev/postgres';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { startTestBackend } from '@fmp/dev/testing/test-backend';
import { Validator } from '@seriousme/openapi-schema-validator';
import { pino } from 'pino';
import { expect, inject, onTestFinished, test } from 'vitest';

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

test('a failure is logged without the tokens of its request', async () => {
  const lines = [];
  const broken = await startTestBackend(
    inject('templateUrl'),
    pino({}, { write: (line) => lines.push(line) }),
  );
  onTestFinished(() => broken.stop());
  const user = await broken.signIn();
  const { accessToken, refreshToken } = user.tokens;
  await runSql(broken.databaseUrl, 'drop table "Session"');

  await expect(user.call(getAccount)).rejects.toMatchObject({ code: 'internal' });
  await expect(user.call(refreshSession, { body: { refreshToken } })).rejects.toMatchObject({
    code: 'internal',
  });

  expect(lines.join()).toContain('/auth/refresh');
  for (const token of [accessToken, refreshToken])
    expect(lines.join()).not.toContain(token.split('.')[2]);
});
