import type { StoreId } from '@fmp/contract/entitlements';
import type { Logger } from 'pino';
import type { Changes } from './db/changes.ts';
import type { Database } from './db/database.ts';
import type { Site } from './features/pages/site.ts';
import type { AdNetwork } from './ports/ad-network.ts';
import type { Clock } from './ports/clock.ts';
import type { Identity } from './ports/identity.ts';
import type { Store } from './ports/store.ts';

/** All that an entry point hands to the server. A feature picks the members that it uses. */
export interface Services {
  db: Database;
  changes: Changes;
  clock: Clock;
  log: Logger;
  tokenSecret: string;
  identity: Identity;
  ads?: AdNetwork;
  stores: Partial<Record<StoreId, Store>>;
  site?: Site;
}
