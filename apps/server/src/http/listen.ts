import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ExplainedError } from '../explained-error.ts';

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
  /** Stops accepting requests, and waits for those under way. */
  stop(): Promise<void>;
}

export async function listen(
  app: RequestListener,
  { port, host, setting = 'PORT' }: Address,
): Promise<Listening> {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new ExplainedError(
      `Port ${port} is taken. Stop what is using it, or set ${setting} to another.`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
