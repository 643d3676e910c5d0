import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { ExplainedError } from '../explained-error.ts';

const TIMEOUTS = {
  // Above a load balancer's usual 60 s idle timeout, so that it never reuses a closing connection.
  keepAliveTimeout: 75_000,
  requestTimeout: 15_000,
  connectionsCheckingInterval: 5000,
};
/** Above the request timeout, so that only stalled clients are disconnected. */
const CLOSE_TIMEOUT_MS = 10_000;

export interface Address {
  /** 0 takes any free port. */
  port: number;
  /** Every interface unless given. */
  host?: string;
  /** The setting that moves the port, for the message when it is taken. */
  setting?: string;
}

export interface Listening {
  port: number;
  /** Keeps serving for `drainMs`, then closes the port and waits for in-flight requests. */
  stop(drainMs?: number): Promise<void>;
}

async function stopServer(server: Server, drainMs: number): Promise<void> {
  // Otherwise a keep-alive client could keep the server open with back-to-back requests.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  if (drainMs > 0) await sleep(drainMs);
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const closeTimer = setTimeout(() => server.closeAllConnections(), CLOSE_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(closeTimer);
}

export async function listen(
  app: RequestListener,
  { port, host, setting = 'PORT' }: Address,
): Promise<Listening> {
  const server = createServer(TIMEOUTS, app).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') {
      throw new ExplainedError(
        `Cannot listen (${error.message}). Check ${setting} and its host setting.`,
      );
    }
    throw new ExplainedError(
      `Port ${port} is taken. Stop what is using it, or set ${setting} to another.`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    stop: (drainMs = 0) => stopServer(server, drainMs),
  };
}
