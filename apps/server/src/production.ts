import { pino } from 'pino';
import { googleIdentity, googleKeys } from './adapters/google-identity.ts';
import type { Config } from './config.ts';
import { type Connection, connect } from './db/connection.ts';
import { claimDatabase } from './db/purpose.ts';
import { systemClock } from './ports/clock.ts';
import type { Services } from './services.ts';

/** The real adapters, shared by the API and the worker. */
export async function productionServices(
  config: Config,
  timeoutMs: number,
): Promise<Services & Connection> {
  const connection = await connect(config.DATABASE_URL, timeoutMs);
  await claimDatabase(connection.db, 'production');
  return {
    ...connection,
    clock: systemClock,
    log: pino(),
    tokenSecret: config.TOKEN_SECRET,
    identity: googleIdentity(googleKeys(), config.GOOGLE_CLIENT_IDS),
  };
}
