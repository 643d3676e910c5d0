import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { LOOPBACK } from '../../loopback.ts';

/** A TCP proxy in front of PostgreSQL that injects network faults. */
export interface DatabaseProxy {
  /** The database's URL through the proxy. */
  url: string;
  /** Closes every connection, and each new one at once. */
  cut(): void;
  /** Stops forwarding. Buffered data is delivered after `restore`. */
  stall(): void;
  /** Drops all data without closing the client's socket. `restore` fixes only new connections. */
  blackhole(): void;
  restore(): void;
  stop(): Promise<void>;
}

type Mode = 'forward' | 'cut' | 'stall' | 'blackhole';

interface Link {
  client: Socket;
  upstream: Socket;
  isBlackholed: boolean;
}

function connectUpstream(databaseUrl: string): Socket {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

function createLink(client: Socket, upstream: Socket): Link {
  const link = { client, upstream, isBlackholed: false };
  client.on('data', (data) => upstream.write(data));
  upstream.on('data', (data) => client.write(data));
  client.on('close', () => upstream.destroy());
  upstream.on('close', () => {
    if (!link.isBlackholed) client.end();
  });
  // A socket emits `close` after `error`, and that closes its peer.
  client.on('error', () => {});
  upstream.on('error', () => {});
  return link;
}

function applyMode(link: Link, mode: Mode): void {
  const { client, upstream } = link;
  switch (mode) {
    case 'forward':
      client.resume();
      upstream.resume();
      break;
    case 'stall':
      client.pause();
      upstream.pause();
      break;
    case 'cut':
      client.destroy();
      break;
    case 'blackhole':
      link.isBlackholed = true;
      upstream.destroy();
      break;
  }
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const links = new Set<Link>();
  let currentMode: Mode = 'forward';

  function setMode(mode: Mode): void {
    currentMode = mode;
    for (const link of links) applyMode(link, mode);
  }

  const server = createServer({ noDelay: true }, (client) => {
    const link = createLink(client, connectUpstream(databaseUrl));
    links.add(link);
    client.on('close', () => links.delete(link));
    applyMode(link, currentMode);
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    cut: () => setMode('cut'),
    stall: () => setMode('stall'),
    blackhole: () => setMode('blackhole'),
    restore: () => setMode('forward'),
    async stop() {
      setMode('cut');
      await once(server.close(), 'close');
    },
  };
}
