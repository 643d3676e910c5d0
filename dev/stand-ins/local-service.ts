import type { RequestListener } from 'node:http';
import { listen } from '@fmp/server/http/listen';

/** A `fetch` that never leaves this machine: `https://host/path` is served by `app` as `/host/path`. */
export function fetchFrom(app: RequestListener): typeof fetch {
  return async (input, init) => {
    const { host, pathname, search } = new URL(new Request(input).url);
    // A server for each request leaves nothing for anybody to stop.
    const server = await listen(
      (request, response) => app(request, response.setHeader('Connection', 'close')),
      { port: 0, host: '127.0.0.1' },
    );
    try {
      return await fetch(`http://127.0.0.1:${server.port}/${host}${pathname}${search}`, init);
    } finally {
      void server.stop();
    }
  };
}
