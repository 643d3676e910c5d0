import type { FeedContext } from '@fmp/server/features/feed/context';
import { feedJobs } from '@fmp/server/features/feed/jobs';
import { followLeagues } from '@fmp/server/features/feed/leagues';
import { askAgain } from '@fmp/server/features/feed/syncs';
import { fixtureRow, leagueRow } from '../api-football-rows.ts';
import type { ApiFootballServer } from '../api-football-server.ts';
import { waitUntil } from '../wait-until.ts';

const LEAGUE_KEY = 39;
const MATCH_KEY = 1;
const ELAPSED_MINUTES = 20;

/** A match in play at the feed's stand-in. Only a worker copies its score to the database. */
export interface LiveMatch {
  id: string;
  /** The UTC date of its kick-off. */
  date: string;
  /** Adds a home goal at the feed, and returns the home side's new total. */
  scoreGoal(): number;
  /** Makes the `feed-live` job due now, instead of at the end of its 15 s period. */
  requestPoll(): Promise<void>;
  /** Resolves once a worker has stored the feed's current score. */
  waitUntilStored(): Promise<void>;
}

export async function createLiveMatch(
  context: FeedContext,
  provider: ApiFootballServer,
): Promise<LiveMatch> {
  const { db, clock, feed } = context;
  const id = `m_${MATCH_KEY}`;
  const kickoff = clock.now().getTime() - ELAPSED_MINUTES * 60_000;
  let homeGoals = 0;

  provider.plan = { day: 1_000_000, minute: 100_000 };
  provider.answers.leagues = () => [leagueRow({ id: LEAGUE_KEY })];
  provider.fixtures = () => [
    fixtureRow({
      id: MATCH_KEY,
      league: LEAGUE_KEY,
      kickoff,
      status: '1H',
      elapsed: ELAPSED_MINUTES,
      goals: [homeGoals, 0],
    }),
  ];
  await followLeagues(context, feed, [String(LEAGUE_KEY)]);
  for (const job of feedJobs(context, feed)) await job.run();

  async function requestPoll(): Promise<void> {
    await askAgain(context, ['live']);
    await db.execute(
      db.raw.sql`
        select graphile_worker.reschedule_jobs(array[id], run_at => now())
        from graphile_worker.jobs where key = 'feed-live'`
        .affectedCount()
        .build(),
    );
  }

  return {
    id,
    date: new Date(kickoff).toISOString().slice(0, 10),
    requestPoll,
    scoreGoal() {
      homeGoals += 1;
      return homeGoals;
    },
    async waitUntilStored() {
      await waitUntil(async () => {
        const match = await db.orm.public.Match.select('nowHome').first({ id });
        if (match?.nowHome === homeGoals) return true;
        await requestPoll();
        return false;
      });
    },
  };
}
