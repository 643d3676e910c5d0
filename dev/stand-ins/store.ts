import type { Receipt } from '@fmp/contract/entitlements';
import type { Store } from '@fmp/server/ports/store';
import type { Express, RequestHandler } from 'express';
import type { Ledger } from './store-ledger.ts';

/** Plays a store: a local server that speaks its protocol, behind the server's real adapter. */
export interface StoreStandIn extends Ledger {
  /** Serves the store's `https://host/path` as `/host/path`. */
  app: Express;
  adapter: Store;
  /** What a phone would hold for this sale. */
  receipt(id: string): Promise<Receipt>;
  /** The request by which the store tells the API of a change. Clone it to send it again. */
  notification(apiUrl: string, id: string): Promise<Request>;
  /** Set it to meet each request first, and so to fail or delay it. */
  trouble?: RequestHandler;
}
