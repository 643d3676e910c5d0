import { listMatches, type Match, type MatchList } from '@fmp/contract/matches';
import { apiFootball } from '@fmp/server/adapters/api-football/feed';
import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import type { Row } from '@fmp/server/db/database';
import { feedJobs } from '@fmp/server/features/feed/jobs';
import { followLeagues } from '@fmp/server/features/feed/leagues';
import { readListings } from '@fmp/server/features/matches/listings';
import { found } from '@fmp/server/http/api-error';
import type { Clock } from '@fmp/server/ports/clock';
import type { Feed } from '@fmp/server/ports/feed';
import { type Logger, pino } from 'pino';
import { inject, onTestFinished } from 'vitest';
import { type FixtureSketch, fixtureRow, leagueRow } from './api-football-rows.ts';
import { type ApiFootballServer, startApiFootball } from './api-football-server.ts';
import { startTestBackend, type TestBackend } from './test-backend.ts';
import { testClock } from './test-clock.ts';

interface TestAdapter {
  provider: ApiFootballServer;
  feed: Feed;
  log: Logger;
  warnings: string[];
  /** Makes these the matches that the provider knows. */
  show(...matches: FixtureSketch[]): void;
}

/** The real adapter on a local API-Football, for the length of one test. */
export async function adapterForTest(clock: Clock = testClock()): Promise<TestAdapter> {
  const provider = await startApiFootball(clock);
  onTestFinished(() => provider.stop());
  const warnings: string[] = [];
  const log = pino({ level: 'warn' }, { write: (line) => warnings.push(JSON.parse(line).msg) });
  return {
    provider,
    feed: apiFootball({ ...provider, log }),
    log,
    warnings,
    show(...matches) {
      provider.fixtures = () => matches.map(fixtureRow);
    },
  };
}

interface TestFeed extends TestAdapter, TestBackend {
  follow(...leagues: Parameters<typeof leagueRow>[0][]): Promise<void>;
  /** Runs the named jobs, or all of the feed's, and gives the requests that they made. */
  run(...names: string[]): Promise<string[]>;
  match(id?: number): Promise<Match>;
  facts(id?: number): Promise<Partial<Row<'MatchFacts'>> & { events: Row<'MatchEvent'>[] }>;
  /** Today's list, as the API serves it. */
  today(): Promise<MatchList>;
}

/** The same with the feed's jobs and the API, on a database of the test's own. */
export async function feedForTest(): Promise<TestFeed> {
  const backend = await startTestBackend(inject('templateUrl'));
  onTestFinished(() => backend.stop());
  const { db, clock } = backend;
  const adapter = await adapterForTest(clock);
  const { provider, feed, log } = adapter;
  const worker = await connect(backend.databaseUrl, BATCH_TIMEOUT_MS);
  onTestFinished(() => worker.close());
  const services = { db: worker.db, clock, log };

  return {
    ...backend,
    ...adapter,
    db: worker.db,
    async follow(...leagues) {
      provider.answers.leagues = () => leagues.map(leagueRow);
      await followLeagues(
        services,
        feed,
        leagues.map((league) => String(league?.id ?? 39)),
      );
    },
    async run(...names) {
      const before = provider.requests.length;
      for (const job of feedJobs(services, feed)) {
        if (names.length === 0 || names.includes(job.name)) await job.run();
      }
      return provider.requests.slice(before);
    },
    match: async (id = 1) => found((await readListings(db, [`m_${id}`])).get(`m_${id}`)).match,
    facts: async (id = 1) => ({
      ...(await db.orm.public.MatchFacts.first({ matchId: `m_${id}` })),
      events: await db.orm.public.MatchEvent.where({ matchId: `m_${id}` })
        .orderBy((event) => event.position.asc())
        .all(),
    }),
    async today() {
      await backend.services.changes.caughtUp();
      const date = clock.now().toISOString().slice(0, 10);
      return (await backend.signIn()).call(listMatches, { query: { date } });
    },
  };
}
