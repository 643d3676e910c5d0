import { eventRow, fixtureRow, lineupRow } from '@fmp/dev/testing/api-football-rows';
import { feedForTest } from '@fmp/dev/testing/feed-for-test';
import { expect, test } from 'vitest';

const goal = (minute, options, detail = 'Normal Goal') => eventRow(minute, 'Goal', detail, options);

/** Match 1 kicked off at 15:00, and it is ten minutes later. */
async function matchInPlay() {
  const t = await feedForTest();
  await t.follow({});
  t.show({ status: '1H', elapsed: 10, goals: [0, 0] });
  await t.run();
  return {
    ...t,
    /** The next live poll, with the match standing as given. */
    async poll(state) {
      t.clock.advance({ seconds: 15 });
      t.show({ status: '1H', elapsed: 10, ...state });
      await t.run('feed-live');
      return t.match();
    },
    /** The details job some minutes later. */
    async readDetails(minutes, state) {
      t.clock.advance({ minutes });
      t.show({ status: '1H', goals: [0, 0], ...state });
      await t.run('feed-details');
      return t.facts();
    },
  };
}

test('a goal reaches the API and its listeners with the next poll', async () => {
  const { poll, today, services } = await matchInPlay();
  await today();
  const heard = [];
  services.changes.on('matchFacts', (ids) => heard.push(ids));

  await poll({ elapsed: 11, goals: [1, 0], halftime: [1, 0], events: [goal(11)] });

  const [match] = (await today()).matches;
  expect(match).toMatchObject({ status: 'live', minute: 11 });
  expect(match.score).toEqual({ now: [1, 0] });
  expect(heard).toEqual([['m_1']]);
});

test('a poll that changes nothing writes no match, event or fact', async () => {
  const { poll, run, clock, db } = await matchInPlay();
  const versions = () =>
    db.query(
      db.raw.sql`
        select xmin::text from "Match" union all
        select xmin::text from "MatchEvent" union all select xmin::text from "MatchFacts"`
        .returnsRow({ xmin: 'pg/text@1' })
        .build(),
    );
  const state = {
    goals: [1, 0],
    events: [goal(9)],
    lineups: [lineupRow(1, [9])],
    statistics: { 'Total Shots': [1, 0] },
  };
  clock.advance({ minutes: 1 });
  await poll(state);
  await run();
  const before = await versions();

  clock.advance({ hours: 3 });
  expect(await run()).toEqual(
    expect.arrayContaining([
      'fixtures?league=39&season=2026',
      'fixtures?live=all',
      'fixtures?id=1',
    ]),
  );

  expect(before).toHaveLength(3);
  expect(await versions()).toEqual(before);
});

test('an older reply does not flip the score back', async () => {
  const { poll } = await matchInPlay();
  await poll({ elapsed: 30, goals: [2, 0] });
  const newest = await poll({ elapsed: 31, goals: [2, 1] });

  expect(await poll({ elapsed: 30, goals: [2, 0] })).toEqual(newest);
  expect(await poll({ elapsed: 31, goals: [2, 1] })).toEqual(newest);
  expect(await poll({ elapsed: 31, goals: [2, 0] })).toEqual(newest);
  expect(await poll({ elapsed: 31, goals: [2, 1] })).toEqual(newest);
});

test('a goal that is taken back without an event leaves the score and the story', async () => {
  const { poll, facts } = await matchInPlay();
  const scored = await poll({ elapsed: 11, goals: [1, 0], events: [goal(11)] });

  expect(await poll({ elapsed: 13, goals: [0, 0] })).toMatchObject({
    score: { now: [0, 0] },
    revision: scored.revision + 1,
  });
  expect((await facts()).events).toEqual([]);

  await poll({ elapsed: 20, goals: [1, 0], events: [goal(20)] });
  expect((await facts()).events).toMatchObject([{ minute: 20 }]);
});

test('a fall within one minute is believed once the next poll agrees', async () => {
  const { poll } = await matchInPlay();
  await poll({ goals: [1, 0] });
  await poll({ goals: [0, 0] });

  expect((await poll({ goals: [0, 0] })).score.now).toEqual([0, 0]);
});

test('a corrected event replaces the first, and a missed penalty changes no score', async () => {
  const { poll, facts } = await matchInPlay();
  await poll({ goals: [1, 0], events: [goal(8, { player: 9 })] });

  const match = await poll({
    goals: [1, 0],
    events: [goal(8, { player: 4 }, 'Own Goal'), goal(10, {}, 'Missed Penalty')],
  });

  expect(match.score.now).toEqual([1, 0]);
  expect((await facts()).events).toMatchObject([
    { type: 'goal', detail: 'own', player: 'Player 4' },
    { type: 'missedPenalty' },
  ]);
});

test('empty blocks erase nothing', async () => {
  const { readDetails } = await matchInPlay();
  const state = { elapsed: 11, goals: [1, 0] };
  const full = await readDetails(1, {
    ...state,
    events: [goal(9)],
    lineups: [lineupRow(1, [9]), lineupRow(2, [5])],
    statistics: { expected_goals: ['0.4', '0.1'] },
  });

  expect(await readDetails(1, state)).toEqual(full);
  expect(await readDetails(1, { ...state, lineups: [lineupRow(1, [9])] })).toEqual(full);
});

test('reversed substitutions stay the right way round between reads of the line-ups', async () => {
  const { poll, readDetails, facts } = await matchInPlay();
  const sub = (player, assist) => eventRow(11, 'subst', 'Substitution', { player, assist });
  const state = { elapsed: 11, goals: [0, 0], lineups: [lineupRow(1, [8, 9])] };
  await readDetails(1, { ...state, events: [sub(12, 9)] });

  await poll({ ...state, events: [sub(12, 9), sub(13, 8)] });
  expect((await facts()).events).toMatchObject([{ player: 'Player 12' }, { player: 'Player 13' }]);

  await poll({ ...state, events: [sub(9, 12), sub(8, 13), sub(12, 14)] });
  await poll({ ...state, events: [sub(9, 12), sub(8, 13), sub(12, 14)] });
  expect((await facts()).events.map(({ player }) => player)).toEqual([
    'Player 12',
    'Player 13',
    'Player 14',
  ]);
});

test('pressure covers the observed minutes only, and outlives the raw readings', async () => {
  const { readDetails, run, clock, facts, db } = await matchInPlay();
  const totals = (elapsed, home, away) => ({
    elapsed,
    statistics: { 'Total Shots': [home, away], 'Total passes': [elapsed, elapsed] },
  });
  await readDetails(1, totals(11, 1, 1));
  await readDetails(2, totals(13, 3, 1));
  await readDetails(3, { ...totals(13, 3, 1), elapsed: 16 });
  await readDetails(4, totals(20, 4, 1));
  const { pressure } = await readDetails(1, totals(21, 4, 2));

  expect(pressure.map(({ minute, value }) => [minute, Math.sign(value)])).toEqual([
    [12, 1],
    [13, 1],
    [21, -1],
  ]);

  await readDetails(100, { status: 'FT', fulltime: [0, 0], ...totals(90, 9, 9) });
  clock.advance({ days: 1 });
  await run();
  expect(await db.orm.public.LiveReading.all()).toEqual([]);
  expect((await facts()).pressure).toEqual(pressure);
});

test('a match that leaves the live list has its result fetched in the same run', async () => {
  const { poll } = await matchInPlay();

  const match = await poll({
    status: 'PEN',
    goals: [3, 3],
    fulltime: [2, 2],
    extratime: [1, 1],
    penalty: [4, 2],
  });

  expect(match).toMatchObject({ status: 'ft', minute: undefined });
  expect(match.score).toEqual({ now: [3, 3], ft: [2, 2], et: [3, 3], shootOut: [4, 2] });
});

test('a result is read again for two days, so that corrections arrive', async () => {
  const { poll, readDetails, match, run, clock } = await matchInPlay();
  await poll({ status: 'FT', fulltime: [1, 0] });

  await readDetails(130, { status: 'FT', goals: [1, 1], fulltime: [1, 1] });
  expect((await match()).score.ft).toEqual([1, 1]);

  await readDetails(46 * 60, { status: 'FT', goals: [2, 1], fulltime: [1, 1] });
  expect((await match()).score).toEqual({ now: [2, 1] });

  clock.advance({ days: 1 });
  expect(await run('feed-details')).toEqual([]);
});

test('a swap of home and away turns the facts round too', async () => {
  const { readDetails, show, run, clock, facts } = await matchInPlay();
  const result = { status: 'FT', goals: undefined, fulltime: [1, 0] };
  await readDetails(1, {
    ...result,
    events: [goal(9)],
    lineups: [lineupRow(1, [9])],
    statistics: { 'Total Shots': [5, 2] },
  });

  show({ ...result, teams: [2, 1], fulltime: [0, 1] });
  clock.advance({ hours: 4 });
  await run('feed-fixtures');

  expect(await facts()).toMatchObject({
    events: [{ side: 'away' }],
    lineups: { home: null },
    statistics: { shots: [2, 5] },
  });
});

test('an unanswered match stops showing as live after four hours, and is asked for again', async () => {
  const { show, run, clock, match } = await matchInPlay();
  show();
  clock.set('2027-01-09T18:59:00Z');
  await run();
  expect((await match()).status).toBe('live');

  clock.set('2027-01-09T19:00:00Z');
  await run();
  expect(await match()).toMatchObject({ status: 'scheduled', minute: undefined });

  show({ status: 'FT', fulltime: [2, 0] });
  clock.advance({ minutes: 10 });
  expect(await run('feed-details')).toEqual(['fixtures?id=1']);
  expect((await match()).score.ft).toEqual([2, 0]);
});

test('a halted match counts as postponed after four hours, and can come back', async () => {
  const { poll, show, run, clock, match } = await matchInPlay();
  expect((await poll({ status: 'SUSP', goals: [0, 0] })).status).toBe('live');

  clock.advance({ hours: 4 });
  expect((await poll({ status: 'SUSP', goals: [0, 0] })).status).toBe('postponed');

  show({ kickoff: '2027-01-20T19:00:00Z' });
  await run();
  expect(await match()).toMatchObject({
    status: 'scheduled',
    kickoffAt: '2027-01-20T19:00:00.000Z',
  });
});

test('a delayed match stays live while it is reported, but not for ever', async () => {
  const { poll, clock } = await matchInPlay();
  clock.advance({ hours: 4 });
  expect((await poll({ status: '2H', elapsed: 80, goals: [0, 0] })).status).toBe('live');

  clock.advance({ hours: 2 });
  expect((await poll({ status: '2H', elapsed: 90, goals: [0, 0] })).status).toBe('scheduled');
});

test('an unknown status leaves the stored one alone', async () => {
  const { poll, clock, warnings } = await matchInPlay();
  clock.advance({ minutes: 1 });

  expect(await poll({ status: 'NEW' })).toMatchObject({ status: 'live', score: { now: [0, 0] } });
  expect(warnings).toEqual([expect.stringContaining('Unknown code NEW')]);
});

test('a match is not live merely because its time has passed', async () => {
  const { follow, show, run, match } = await feedForTest();
  await follow({});
  show({ kickoff: '2027-01-09T14:50:00Z' });

  await run();

  expect(await match()).toMatchObject({ status: 'scheduled', minute: undefined });
});

test('in an outage the API serves what it has and says how old that is', async () => {
  const { provider, run, clock, today } = await matchInPlay();
  const answeredAt = clock.now().toISOString();
  provider.answers.fixtures = () => ({ status: 500, body: '{}' });

  clock.advance({ minutes: 3 });
  await expect(run('feed-live')).rejects.toThrow('HTTP 500');
  expect(await today()).toMatchObject({
    staleSince: answeredAt,
    matches: [{ status: 'live', minute: 10 }],
  });

  clock.advance({ hours: 4 });
  await expect(run('feed-live')).rejects.toThrow('HTTP 500');
  expect(await today()).toMatchObject({
    staleSince: answeredAt,
    matches: [{ status: 'scheduled' }],
  });

  provider.answers.fixtures = ({ live }) =>
    live ? [] : [fixtureRow({ status: 'FT', fulltime: [1, 0] })];
  await run();
  expect(await today()).toMatchObject({ staleSince: null, matches: [{ status: 'ft' }] });
});

test('with nothing in play it polls twice an hour, is never stale, and wakes for kick-off', async () => {
  const { follow, show, run, clock, today } = await feedForTest();
  await follow({});
  show({ kickoff: '2027-01-09T16:20:00Z' });
  await run();

  const polls = [];
  for (let step = 0; step < 14; step++) {
    clock.advance({ minutes: 5 });
    expect((await today()).staleSince).toBeNull();
    if ((await run('feed-live')).length > 0) polls.push(clock.now().toISOString().slice(11, 16));
  }

  expect(polls).toEqual(['15:40', '16:10', '16:20']);
});
