import { getHistory, getScorecard } from '@fmp/contract/record';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { announceFixture } from '@fmp/dev/testing/played-fixtures';
import { updateMatch } from '@fmp/dev/testing/update-match';
import { all } from '@prisma/orm-postgres/orm-client';
import { beforeEach, describe, expect, test } from 'vitest';

const api = await backendForFile();

/** Predicts all of the matches, and then reports what became of each. New clubs lean to home. */
async function play(...matches) {
  const fixtures = [];
  for (const match of matches) {
    fixtures.push(await announceFixture(api, { kickoffAt: '2027-01-10T15:00Z', ...match }));
  }
  for (const [index, { ft, status }] of matches.entries()) {
    if (ft) await fixtures[index].finish({ ht: [0, 0], ft });
    if (status) await fixtures[index].report({ status });
  }
  return fixtures;
}

async function ask(endpoint, query, timeZone) {
  const user = await api.signIn({ timeZone });
  return user.call(endpoint, { query: { market: 'result', ...query } });
}

beforeEach(async () => {
  await api.db.orm.public.Match.where(all()).deleteAndCount();
});

describe('the scorecard', () => {
  const scorecard = (query, timeZone) =>
    ask(getScorecard, { date: '2027-01-10', ...query }, timeZone);
  const verdicts = ({ entries }) =>
    Object.fromEntries(entries.map(({ match, settled }) => [match.home.name, settled]));

  test('shows misses beside hits, each with what was said and the score', async () => {
    await play(
      { home: 'Won', ft: [2, 0] },
      { home: 'Lost', ft: [0, 1], kickoffAt: '2027-01-10T16:00Z' },
    );

    const said = { outcome: 'home', line: null, probability: expect.any(Number) };
    expect(await scorecard()).toMatchObject({
      sample: false,
      entries: [
        { ...said, settled: 'hit', match: { score: { ft: [2, 0] } } },
        { ...said, settled: 'miss', winners: ['away'], match: { score: { ft: [0, 1] } } },
      ],
    });
  });

  test('shows a goal before the predictions job has run again', async () => {
    await play({ home: 'In play' });
    const [{ match }] = (await scorecard()).entries;

    await updateMatch(api.services, match.id, { status: 'live', nowHome: 1, nowAway: 0 });

    expect((await scorecard()).entries[0].match.score.now).toEqual([1, 0]);
  });

  test('gives away nothing about a match that may yet be played', async () => {
    await play({ home: 'Upcoming' }, { home: 'Called off', status: 'postponed' });
    const card = await scorecard();

    expect(verdicts(card)).toEqual({ Upcoming: 'pending', 'Called off': 'void' });
    const user = await api.signIn();
    const reply = await user.send(getScorecard, {
      query: { market: 'result', date: '2027-01-10' },
    });
    expect(await reply.text()).not.toMatch(/outcome|probability|chances|line/);
  });

  test('opens paid markets to everybody once they are settled, line by line', async () => {
    await play({ home: 'Scored three', ft: [3, 0] });
    const entry = async (query) => (await scorecard(query)).entries[0];

    expect(await entry({ market: 'homeGoals', line: '0.5' })).toMatchObject({
      outcome: 'over',
      settled: 'hit',
    });
    expect(await entry({ market: 'homeGoals', line: '2.5' })).toMatchObject({
      outcome: 'under',
      settled: 'miss',
    });
    expect(await entry({ market: 'asianHandicap' })).toMatchObject({ line: -0.5 });
  });

  test("runs between the user's own midnights", async () => {
    await play(
      { home: 'Evening', kickoffAt: '2027-01-10T18:29Z', ft: [1, 0] },
      { home: 'Night', kickoffAt: '2027-01-10T18:30Z', ft: [1, 0] },
    );

    expect(verdicts(await scorecard({}, 'Asia/Kolkata'))).toEqual({ Evening: 'hit' });
    expect(verdicts(await scorecard({ date: '2027-01-11', timeZone: 'Asia/Kolkata' }))).toEqual({
      Night: 'hit',
    });
  });

  test('leaves out a match that began before it was predicted', async () => {
    const [early] = await play({ home: 'Early', kickoffAt: '2027-01-09T20:00Z' });
    await early.report({ kickoffAt: '2027-01-09T14:00Z' });

    expect((await scorecard({ date: '2027-01-09' })).entries).toEqual([]);
  });

  test('refuses a line that the market does not have', async () => {
    for (const query of [
      { line: '2.5' },
      { market: 'totalGoals' },
      { market: 'totalGoals', line: 'x' },
    ]) {
      await expect(scorecard(query)).rejects.toMatchObject({ status: 400, field: 'query.line' });
    }
  });
});

describe('the history', () => {
  const history = (query, timeZone) =>
    ask(getHistory, { from: '2027-01-10', to: '2027-01-12', ...query }, timeZone);

  test('counts hits by local day, leaves gaps, and counts nothing that is void', async () => {
    await play(
      { home: 'A', ft: [1, 0] },
      { home: 'B', ft: [1, 1] },
      { home: 'C', ft: [2, 2], kickoffAt: '2027-01-10T21:00Z' },
      { home: 'D', status: 'cancelled' },
    );

    expect(await history({}, 'Europe/Istanbul')).toMatchObject({
      days: [
        { date: '2027-01-10', count: 2, hits: 1 },
        { date: '2027-01-11', count: 1, hits: 0 },
        { date: '2027-01-12', count: 0, hits: 0 },
      ],
      baseline: { outcome: 'draw', hits: 2 },
    });
    expect((await history({ market: 'doubleChance' })).baseline).toEqual({
      outcome: 'homeOrDraw',
      hits: 3,
    });
  });

  test('sets what was said of every outcome against what happened', async () => {
    await play(...[0, 1, 2, 5].map((goals) => ({ home: `Scored ${goals}`, ft: [goals, 0] })));
    const query = { market: 'totalGoals', line: '3.5' };
    const { entries } = await ask(getScorecard, { ...query, date: '2027-01-10' });
    const under = entries[0].probability;

    expect((await history(query)).bands).toEqual([
      { said: expect.closeTo(1 - under, 4), happened: 0.25, count: 4 },
      { said: under, happened: 0.75, count: 4 },
    ]);
  });

  test('is empty, with no baseline, where nothing was settled', async () => {
    expect(await history({ from: '2020-01-01', to: '2020-01-01' })).toEqual({
      sample: false,
      days: [{ date: '2020-01-01', count: 0, hits: 0 }],
      baseline: null,
      bands: [],
    });
  });

  test.each(['2027-01-09', '2028-01-11'])('refuses a range that ends on %s', async (to) => {
    await expect(history({ to })).rejects.toMatchObject({ status: 400, field: 'query.to' });
  });
});

test('samples are shown, and labelled, only until a real match has been settled', async () => {
  const [, real] = await play({ home: 'Invented', sample: true, ft: [1, 0] }, { home: 'Real' });
  const date = '2027-01-10';
  const read = () =>
    Promise.all([ask(getScorecard, { date }), ask(getHistory, { from: date, to: date })]);

  expect(await read()).toMatchObject([
    { sample: true, entries: [{ settled: 'hit' }] },
    { sample: true, days: [{ count: 1, hits: 1 }] },
  ]);
  await real.finish({ ht: [0, 0], ft: [0, 1] });
  expect(await read()).toMatchObject([
    { sample: false, entries: [{ settled: 'miss' }] },
    { sample: false, days: [{ count: 1, hits: 0 }] },
  ]);
});
