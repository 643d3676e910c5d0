import { EventEmitter, once } from 'node:events';
import { getHealth } from '@fmp/contract/health';
import express from 'express';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { handleError } from './error-handler.ts';
import { listen } from './listen.ts';
import { mount } from './mount.ts';
import { route } from './route.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

async function startHangingRequest() {
  const requests = new EventEmitter();
  const hangingRoute = route(getHealth, ({ deadline }) => {
    requests.emit('request', deadline);
    return new Promise(() => {});
  });
  const app = express();
  mount(app, hangingRoute, async () => undefined);
  const server = await listen(app.use(handleError), { host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.stop());

  const response = fetch(`http://127.0.0.1:${server.port}${getHealth.path}`);
  const [deadline] = await once(requests, 'request');
  return { response, deadline };
}

test('a handler that is still pending after 5 s gives 503', async () => {
  const { response } = await startHangingRequest();

  vi.advanceTimersByTime(5000);

  expect((await response).status).toBe(503);
});

test("the handler's deadline aborts at 5 s and no earlier", async () => {
  const { response, deadline } = await startHangingRequest();

  vi.advanceTimersByTime(4999);
  expect(() => deadline.throwIfAborted()).not.toThrow();
  vi.advanceTimersByTime(1);
  expect(() => deadline.throwIfAborted()).toThrow('unavailable');

  await response;
});
