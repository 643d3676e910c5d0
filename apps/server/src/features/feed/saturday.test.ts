import { eventRow, fixtureRow } from '@fmp/dev/testing/api-football-rows';
import { feedForTest } from '@fmp/dev/testing/feed-for-test';
import { expect, test } from 'vitest';
import { feedJobs } from './jobs.ts';
import { DAY, HOUR, MINUTE, SECOND } from './timing.ts';

const SATURDAY = Date.parse('2027-01-09T00:00:00Z');
const KICKOFF_HOURS = [11, 12.5, 14, 15, 15, 15, 15, 16.5, 18, 20];
const STEP = 15 * SECOND;

/** Twenty leagues play a whole round each. Nothing happens on a poll's own second. */
const MATCHES = Array.from({ length: 200 }, (_, index) => {
  const kickoff = SATURDAY + KICKOFF_HOURS[index % 10] * HOUR;
  const after = (minutes) => kickoff + minutes * MINUTE + (index % 59) * SECOND + 1;
  return {
    fixture: {
      id: index + 1,
      league: Math.floor(index / 10) + 1,
      teams: [2 * index + 1, 2 * index + 2],
      kickoff,
    },
    stages: [
      { from: 0, status: 'NS', shown: 'scheduled null-null' },
      { from: after(0), status: '1H', goals: [0, 0], shown: 'live 0-0' },
      { from: after(1 + (index % 43)), status: '1H', goals: [1, 0], shown: 'live 1-0' },
      { from: after(45), status: 'HT', goals: [1, 0], shown: 'ht 1-0' },
      { from: after(60), status: '2H', goals: [1, 0], shown: 'live 1-0' },
      { from: after(61 + (index % 41)), status: '2H', goals: [1, 1], shown: 'live 1-1' },
      { from: after(106 + (index % 7)), status: 'FT', fulltime: [1, 1], shown: 'ft 1-1' },
    ],
  };
});

function rowAt({ fixture, stages }, now) {
  const stage = stages.findLast(({ from }) => from <= now);
  if (stage.status === 'NS') return fixtureRow(fixture);
  const minutes = Math.ceil((now - stages[1].from) / MINUTE);
  const elapsed = minutes <= 60 ? Math.min(minutes, 45) : Math.min(minutes - 15, 90);
  const statistics = {
    'Total Shots': [elapsed >> 3, elapsed >> 4],
    'Total passes': [5 * elapsed, 4 * elapsed],
  };
  return fixtureRow({
    ...fixture,
    ...stage,
    elapsed,
    statistics,
    events: [eventRow(1, 'Card', 'Yellow Card')],
  });
}

/** For how long the feed has been ahead of a stored match. */
function lagOf({ id, status, nowHome, nowAway }, now) {
  const passed = MATCHES[id.slice(2) - 1].stages.filter(({ from }) => from <= now);
  const stored = passed.findLastIndex(({ shown }) => shown === `${status} ${nowHome}-${nowAway}`);
  return now - (passed[stored + 1]?.from ?? now);
}

// Takes about 15 minutes, so it runs only when SLOW_TESTS is set.
test.runIf(process.env.SLOW_TESTS)(
  'a Saturday of twenty leagues, from an empty database, fits 7,500 requests and stays within 30 seconds',
  { timeout: 60 * MINUTE },
  async ({ annotate }) => {
    const { follow, provider, clock, db, log, feed, run } = await feedForTest();
    clock.set(new Date(SATURDAY));
    await follow(
      ...Array.from({ length: 20 }, (_, index) => ({
        id: index + 1,
        seasons: [2023, 2024, 2025, 2026],
      })),
    );
    provider.fixtures = () => MATCHES.map((match) => rowAt(match, clock.now().getTime()));
    provider.answers.players = () =>
      Array.from({ length: 35 }, () => ({ player: { name: 'A' }, statistics: [] }));
    const jobs = feedJobs({ db, clock, log }, feed);

    let worstLag = 0;
    for (let now = SATURDAY; now < SATURDAY + DAY; now += STEP) {
      clock.set(new Date(now));
      const stored = await db.orm.public.Match.select('id', 'status', 'nowHome', 'nowAway')
        .where((match) => match.kickoffAt.lte(clock.now()))
        .where((match) => match.status.neq('ft'))
        .all();
      worstLag = Math.max(worstLag, ...stored.map((match) => lagOf(match, now)));
      await run(
        ...jobs.filter((job) => now % (job.everySeconds * SECOND) === 0).map(({ name }) => name),
      );
    }

    await annotate(
      `${provider.requests.length} requests; at most ${Math.round(worstLag / SECOND)} s behind`,
    );
    expect(provider.requests.length).toBeLessThanOrEqual(7500);
    expect(provider.overLimit).toBe(0);
    expect(worstLag).toBeLessThanOrEqual(30 * SECOND);
    expect(
      await db.orm.public.Match.where({ status: 'ft', ftHome: 1, ftAway: 1 }).all(),
    ).toHaveLength(200);
    const charts = await db.orm.public.MatchFacts.select('pressure').all();
    expect(charts.filter(({ pressure }) => pressure.length === 90)).toHaveLength(200);
    expect(
      provider.requests.filter((request) => request.startsWith('players/squads')),
    ).toHaveLength(400);
  },
);
