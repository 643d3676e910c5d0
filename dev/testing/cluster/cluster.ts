import { apiFootball } from '@fmp/server/adapters/api-football/feed';
import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import type { UserServices } from '@fmp/server/features/account/locked-user';
import { systemClock } from '@fmp/server/ports/clock';
import { pino } from 'pino';
import { LOOPBACK } from '../../loopback.ts';
import { throwawayDatabase } from '../throwaway-database.ts';
import { type DatabaseProxy, startDatabaseProxy } from './database-proxy.ts';
import { type ExternalServices, startExternalServices } from './external-services.ts';
import { createLiveMatch, type LiveMatch } from './live-match.ts';
import { createServerProcess, type ServerProcess } from './server-process.ts';

/** How long an API process may serve cached data after another process has changed it. */
export const MAX_PROPAGATION_MS = 2000;

/** Keeps the cluster near 35 connections, since other test files share PostgreSQL's default 100. */
const POOL_SIZE = 4;

/** Two API processes and two workers on one database, which they reach through `proxy`. */
export interface Cluster {
  apis: ServerProcess[];
  workers: ServerProcess[];
  proxy: DatabaseProxy;
  external: ExternalServices;
  liveMatch: LiveMatch;
  /** Bypasses the proxy, as does `services`. */
  databaseUrl: string;
  services: UserServices;
  stop(): Promise<void>;
}

export async function startCluster(templateUrl: string): Promise<Cluster> {
  const database = await throwawayDatabase(templateUrl);
  const connection = await connect(database.url, BATCH_TIMEOUT_MS, POOL_SIZE);
  const services = { ...connection, clock: systemClock, log: pino({ level: 'silent' }) };
  const proxy = await startDatabaseProxy(database.url);
  const external = await startExternalServices(services);
  const feed = apiFootball({ ...external.feed, log: services.log });
  const liveMatch = await createLiveMatch({ ...services, feed }, external.feed);

  const env = {
    ...external.env,
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: String(POOL_SIZE),
    TOKEN_SECRET: 'signs the sessions of a test cluster',
    HOST: LOOPBACK,
    PORT: '0',
  };
  const apis = [0, 1].map((index) => createServerProcess('api', index, env));
  const workers = [0, 1].map((index) => createServerProcess('worker', index, env));
  const processes = [...apis, ...workers];
  await Promise.all(processes.map((server) => server.start()));

  return {
    apis,
    workers,
    proxy,
    external,
    liveMatch,
    services,
    databaseUrl: database.url,
    async stop() {
      const running = processes.filter((server) => server.isRunning());
      await Promise.all(running.map((server) => server.stop('SIGKILL')));
      await Promise.all([proxy.stop(), external.stop()]);
      await connection.close();
      await database.drop();
    },
  };
}
