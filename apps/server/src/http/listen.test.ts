import { EventEmitter, once } from 'node:events';
import { expect, test } from 'vitest';
import { listen } from './listen.ts';

const address = { host: '127.0.0.1', port: 0 };

test('stop closes the port and lets an in-flight request finish', async () => {
  const requests = new EventEmitter();
  const server = await listen((_request, response) => requests.emit('request', response), address);
  const url = `http://127.0.0.1:${server.port}`;
  const inFlight = fetch(url);
  const [response] = await once(requests, 'request');

  const stopped = server.stop();
  await expect(fetch(url)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  response.end('finished');

  expect(await (await inFlight).text()).toBe('finished');
  await stopped;
});

test('a draining server responds with Connection: close', async () => {
  const server = await listen((_request, response) => response.end(), address);
  const getConnectionHeader = async () =>
    (await fetch(`http://127.0.0.1:${server.port}`)).headers.get('connection');
  expect(await getConnectionHeader()).toBe('keep-alive');

  const stopped = server.stop(3000);

  expect(await getConnectionHeader()).toBe('close');
  await stopped;
});
