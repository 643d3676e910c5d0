import { connect, REQUEST_TIMEOUT_MS } from '@fmp/server/db/connection';
import { type ServerOptions, startServer } from '@fmp/server/server';
import type { Services } from '@fmp/server/services';
import { LOOPBACK } from './loopback.ts';
import { createOutsideWorld, type OutsideWorld } from './stand-ins/outside-world.ts';

export interface Backend extends OutsideWorld {
  url: string;
  stop(): Promise<void>;
}

interface BackendOptions extends Pick<Services, 'clock' | 'log'>, ServerOptions {
  databaseUrl: string;
}

/** The real API on a real database, with stand-ins for everything outside. */
export async function startBackend({
  databaseUrl,
  clock,
  log,
  ...options
}: BackendOptions): Promise<Backend> {
  const connection = await connect(databaseUrl, REQUEST_TIMEOUT_MS);
  const world = await createOutsideWorld({ ...connection, clock, log });
  const server = await startServer(world.services, { ...options, host: LOOPBACK });
  return {
    ...world,
    url: `http://${LOOPBACK}:${server.port}`,
    async stop() {
      await server.stop();
      await connection.close();
    },
  };
}
