import { DateTime } from 'luxon';
import { API_FOOTBALL } from '../adapters/api-football/source.ts';
import type { Queries } from '../db/database.ts';
import { readQuota } from '../features/feed/budget.ts';
import type { StoreContext } from '../features/feed/context.ts';
import { followedLeagues } from '../features/feed/followed.ts';
import { KIND_NAMES } from '../features/feed/kinds.ts';
import { healthOf } from '../features/feed/syncs.ts';
import { systemClock } from '../ports/clock.ts';
import { troubledJobs } from '../worker/troubled-jobs.ts';
import { columns } from './columns.ts';
import { withDatabase } from './with-database.ts';

function ago(moment: Date | null): string {
  return (moment && DateTime.fromJSDate(moment).toRelative({ locale: 'en' })) ?? 'never';
}

export async function describeFeed(context: StoreContext): Promise<string> {
  const leagues = await followedLeagues(context);
  if (leagues.length === 0) return 'No league of the feed is followed. See "feed --help".';

  const ages: string[][] = [];
  for (const kind of KIND_NAMES) {
    const { syncedAt, errors } = await healthOf(context, kind);
    ages.push([
      kind,
      ago(syncedAt),
      errors.length > 0 ? `${errors.length} failing: ${errors[0]}` : '',
    ]);
  }
  const quota = await readQuota(context);
  return [
    'Followed leagues:',
    columns(
      leagues.map(({ key, name, country, current }) => [key, name, country, String(current.year)]),
    ),
    'Last fetched:',
    columns(ages),
    `Requests left today: ${quota ? `${quota.dayLeft} of ${quota.dayLimit}` : 'not known yet'}`,
  ].join('\n');
}

async function describeJobs(q: Queries): Promise<string> {
  const jobs = await troubledJobs(q);
  if (!jobs) return 'No worker has run yet. Start one with "npm run worker".';
  if (jobs.length === 0) return 'No job is failing or overdue.';
  const rows = jobs.map(({ name, attempts, error, overdue }) => [
    name,
    overdue ? 'overdue: is a worker running?' : `attempt ${attempts}`,
    error,
  ]);
  return `Failing jobs:\n${columns(rows)}`;
}

export function runStatus(): Promise<void> {
  return withDatabase(async ({ db }) => {
    console.log(await describeFeed({ db, clock: systemClock, feed: { source: API_FOOTBALL } }));
    console.log(await describeJobs(db));
  });
}
