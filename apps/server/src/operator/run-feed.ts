import { pino } from 'pino';
import { apiFootball } from '../adapters/api-football/feed.ts';
import { API_FOOTBALL_SETTINGS } from '../adapters/api-football/settings.ts';
import { API_FOOTBALL } from '../adapters/api-football/source.ts';
import { readEnvironment } from '../environment.ts';
import { ExplainedError } from '../explained-error.ts';
import { currentSeason, followedLeagues } from '../features/feed/followed.ts';
import { feedJobs } from '../features/feed/jobs.ts';
import type { Kind } from '../features/feed/kinds.ts';
import { followLeagues, unfollowLeagues } from '../features/feed/leagues.ts';
import { askAgain } from '../features/feed/syncs.ts';
import { systemClock as clock } from '../ports/clock.ts';
import type { Feed, FeedLeague } from '../ports/feed.ts';
import { columns } from './columns.ts';
import { describeFeed } from './run-status.ts';
import { withDatabase } from './with-database.ts';

/** At a terminal, the messages alone are enough. */
const log = pino({}, { write: (line) => console.error(JSON.parse(line).msg) });

function openFeed(): Feed {
  const { API_FOOTBALL_KEY: key, API_FOOTBALL_URL: url } = readEnvironment(API_FOOTBALL_SETTINGS);
  if (!key) throw new ExplainedError('API_FOOTBALL_KEY is not set. See docs/feed.md.');
  return apiFootball({ key, url, log });
}

function describeLeagues(leagues: FeedLeague[]): string {
  const rows = leagues.map((league) => {
    const season = currentSeason(league);
    const covers = ['scores', ...(season?.covers ?? [])].join(', ');
    return [
      league.key,
      league.name,
      league.countryName ?? league.country,
      String(season?.year ?? ''),
      covers,
    ];
  });
  return columns([['Id', 'League', 'Country', 'Season', 'Covers'], ...rows]);
}

export async function runFind(words: string[]): Promise<void> {
  const plain = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  const leagues = (await openFeed().leagues()).filter(({ name, countryName = '' }) =>
    words.every((word) => plain(`${countryName} ${name}`).includes(plain(word))),
  );
  if (leagues.length === 0)
    throw new ExplainedError('No league has all of those words. Try fewer.');
  console.log(describeLeagues(leagues.sort((a, b) => Number(a.key) - Number(b.key))));
}

export async function runFollow(keys: string[]): Promise<void> {
  const feed = openFeed();
  const leagues = await withDatabase(({ db }) => followLeagues({ db, clock, log }, feed, keys));
  console.log(`Now following:\n${describeLeagues(leagues)}`);
  console.log('A running worker starts on them within a minute, and "feed sync" does so now.');
}

export async function runUnfollow(keys: string[]): Promise<void> {
  await withDatabase(({ db }) =>
    unfollowLeagues({ db, clock, feed: { source: API_FOOTBALL } }, keys),
  );
  console.log(`No longer following ${keys.join(', ')}.`);
}

export async function runSync(kinds: Kind[]): Promise<void> {
  const feed = openFeed();
  await withDatabase(async ({ db }) => {
    const context = { db, clock, log, feed };
    if ((await followedLeagues(context)).length === 0) {
      throw new ExplainedError('No league is followed. Choose some with "feed follow".');
    }
    await askAgain(context, kinds);
    for (const job of feedJobs(context, feed)) {
      console.error(`Running ${job.name}`);
      await job.run();
    }
    console.log(await describeFeed(context));
  });
}
