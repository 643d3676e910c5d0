import { feedForTest } from '@fmp/dev/testing/feed-for-test';
import { expect, test } from 'vitest';

const playing = { status: '1H', elapsed: 10, goals: [0, 0] };
const tomorrow = Array.from({ length: 60 }, (_, index) => ({
  id: index + 2,
  teams: [2 * index + 3, 2 * index + 4],
  kickoff: '2027-01-10T15:00:00Z',
}));

const isReference = (request) => /^(players|transfers)/.test(request);

async function withPlan(plan, ...matches) {
  const t = await feedForTest();
  t.provider.plan = plan;
  await t.follow({});
  t.show(playing, ...matches);
  return t;
}

test("other work leaves part of each minute's requests to live scores, and goes on in the next", async () => {
  const { run, clock, provider } = await withPlan({ day: 7500, minute: 30 }, ...tomorrow);
  const first = await run();

  clock.advance({ seconds: 15 });
  expect(await run()).toEqual(['fixtures?live=all']);

  clock.advance({ minutes: 1 });
  const odds = [...first, ...(await run())].filter((request) => request.startsWith('odds'));
  expect(new Set(odds).size).toBe(odds.length);
  expect(odds.length).toBeGreaterThan(30);
  expect(provider.overLimit).toBe(0);
});

test('reference data gives way first as the day runs out, and resumes the next day', async () => {
  const { run, clock } = await withPlan({ day: 950, minute: 900 }, ...tomorrow);

  const first = await run();
  expect(first.filter((request) => request.startsWith('odds'))).toHaveLength(60);
  expect(first.filter(isReference).length).toBeLessThan(100);

  clock.advance({ minutes: 1 });
  expect((await run()).slice(0, 2)).toEqual(['fixtures?live=all', 'fixtures?id=1']);

  clock.set('2027-01-11T00:01:00Z');
  expect((await run()).filter(isReference).length).toBeGreaterThan(200);
});

test("reference data leaves enough requests for today's in-play statistics", async () => {
  // 823 requests remain after urgent work: 97 above the live reserve and margin, but statistics need 110.
  const { run } = await withPlan({ day: 950, minute: 900 }, ...tomorrow);

  expect((await run()).filter(isReference)).toEqual([]);
});

test('a small plan slows live scores down so that they last to the final whistle', async () => {
  const { run, show, clock, provider, match, today } = await withPlan({ day: 40, minute: 10 });
  await run();

  for (let minute = 11; minute <= 116; minute++) {
    clock.advance({ minutes: 1 });
    show(
      minute < 110
        ? { ...playing, elapsed: Math.min(minute, 90) }
        : { status: 'FT', fulltime: [0, 0] },
    );
    await run('feed-live', 'feed-details');
    if (minute % 15 === 0) {
      expect((await match()).minute).toBeGreaterThan(Math.min(minute, 90) - 5);
      expect((await today()).staleSince).toBeNull();
    }
  }

  expect((await match()).status).toBe('ft');
  expect(provider.overLimit).toBe(0);
});

test('once the day is spent it stops asking, and notices a raised plan', async () => {
  const { run, clock, provider } = await withPlan({ day: 7500, minute: 300 });
  await run();
  provider.plan.day = 1;

  clock.advance({ minutes: 1 });
  expect(await run()).toEqual(['fixtures?live=all']);
  clock.advance({ minutes: 1 });
  expect(await run()).toEqual([]);

  provider.plan.day = 75_000;
  clock.advance({ minutes: 15 });
  expect(await run()).toEqual(['fixtures?live=all', 'fixtures?id=1']);
});
