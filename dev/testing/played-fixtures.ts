import type { Score } from '@fmp/contract/matches';
import type { MatchRecord } from '@fmp/server/features/ingest/match-record';
import { saveMatches } from '@fmp/server/features/ingest/store/save-matches';
import { updatePredictions } from '@fmp/server/features/predictions/update-predictions';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import type { TestBackend } from './test-backend.ts';

type News = Partial<Omit<MatchRecord, 'kickoffAt'>> & { kickoffAt?: string };

interface Fixture {
  id: string;
  record: MatchRecord;
  /** The feed says something new of the match, and the jobs run. */
  report(news: News): Promise<void>;
  /** Moves the clock past the final whistle, unless it is there already, and reports the result. */
  finish(score: Score): Promise<void>;
}

const MATCH_MS = 2 * 3_600_000;

/** Does what the worker does once matches have been stored. */
export async function rateAndPublish({ services }: Pick<TestBackend, 'services'>): Promise<void> {
  await updateRatings(services.db);
  await updatePredictions(services);
  await services.changes.caughtUp();
}

function timeOf(kickoffAt: string): Pick<MatchRecord, 'kickoffAt' | 'date'> {
  return { kickoffAt: new Date(kickoffAt), date: kickoffAt.slice(0, 10) };
}

/** A match that a feed announces, to be followed through the real jobs. */
export async function announceFixture(
  api: TestBackend,
  { home, kickoffAt, sample = false }: { home: string; kickoffAt: string; sample?: boolean },
): Promise<Fixture> {
  const source = { name: sample ? 'invented' : 'real', kind: 'feed', sample } as const;
  const record: MatchRecord = {
    key: `${home} ${kickoffAt}`,
    league: { key: '1', name: `The ${source.name} league`, country: 'PT' },
    season: 2026,
    home: { key: home, name: home },
    away: { key: `${home}'s guests`, name: `${home}'s guests` },
    ...timeOf(kickoffAt),
    timeKnown: true,
    status: 'scheduled',
    score: {},
  };

  async function save(news: News): Promise<string> {
    Object.assign(record, news, news.kickoffAt && timeOf(news.kickoffAt));
    const [saved] = await saveMatches(api.db, source, [record]);
    await rateAndPublish(api);
    return saved?.id as string;
  }

  return {
    id: await save({}),
    record,
    async report(news) {
      await save(news);
    },
    async finish(score) {
      api.clock.set(new Date(Math.max(+api.clock.now(), +record.kickoffAt + MATCH_MS)));
      await save({ status: 'ft', score });
    },
  };
}
