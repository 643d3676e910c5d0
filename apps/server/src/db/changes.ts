import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Queries } from './database.ts';

export type Topic =
  'user' | 'match' | 'matchFacts' | 'league' | 'ratings' | 'predictions' | 'setting';

/** Without ids, anything of the topic may have changed. */
type Listener = (ids?: string[]) => void;

/** What every process hears of committed writes, so that it may keep their results in memory. */
export interface Changes {
  on(topic: Topic, listener: Listener): void;
  /** Resolves once every change committed more than `maxAgeMs` ago has reached the listeners. */
  caughtUp(maxAgeMs?: number): Promise<void>;
  close(): Promise<void>;
}

/** Keeps a payload under PostgreSQL's 8,000 bytes. */
const IDS_PER_MESSAGE = 200;

/** Tells every process of a change, if and when the surrounding transaction commits. */
export async function announce(q: Queries, topic: Topic, ids?: string[]): Promise<void> {
  for (let start = 0; start < (ids?.length ?? 1); start += IDS_PER_MESSAGE) {
    const payload = [topic, ...(ids?.slice(start, start + IDS_PER_MESSAGE) ?? [])].join(' ');
    await q.execute(q.raw.sql`select pg_notify('changes', ${payload})`.affectedCount().build());
  }
}

export function listenForChanges(config: pg.ClientConfig, onConnectionLost: () => void): Changes {
  const listeners = new EventEmitter().setMaxListeners(0);
  let client: pg.Client | undefined;
  let heardUpTo = Number.NEGATIVE_INFINITY;
  let pendingTrip: Promise<void> | undefined;

  async function open(): Promise<pg.Client> {
    const opening = new pg.Client(config);
    client = opening;
    opening.on('error', () => {
      if (client === opening) void close();
    });
    opening.on('notification', ({ payload = '' }) => {
      const [topic = '', ...ids] = payload.split(' ');
      listeners.emit(topic, ids.length > 0 ? ids : undefined);
    });
    await opening.connect();
    await opening.query('listen changes');
    // Whatever was announced while nobody listened is lost.
    for (const topic of listeners.eventNames()) listeners.emit(topic);
    return opening;
  }

  async function close(): Promise<void> {
    const closing = client;
    client = undefined;
    await closing?.end();
  }

  // PostgreSQL delivers what is waiting for a connection before it finishes that connection's query.
  async function roundTrip(): Promise<void> {
    const startedAt = performance.now();
    try {
      await (client ?? (await open())).query('select 1');
      heardUpTo = startedAt;
    } catch (error) {
      void close();
      onConnectionLost();
      throw error;
    } finally {
      pendingTrip = undefined;
    }
  }

  return {
    on: (topic, listener) => void listeners.on(topic, listener),
    async caughtUp(maxAgeMs = 0) {
      const needed = performance.now() - maxAgeMs;
      while (heardUpTo < needed) {
        pendingTrip ??= roundTrip();
        await pendingTrip;
      }
    },
    close,
  };
}
