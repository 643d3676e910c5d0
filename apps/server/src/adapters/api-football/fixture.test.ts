import { MatchEvent, Statistics } from '@fmp/contract/match-facts';
import { Score } from '@fmp/contract/matches';
import { eventRow, fixtureRow, lineupRow } from '@fmp/dev/testing/api-football-rows';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test, vi } from 'vitest';
import { readFixture } from './fixture.ts';
import { readRows } from './values.ts';

const read = (sketch, warn = () => {}) => readFixture(fixtureRow(sketch), warn);

describe('status and score', () => {
  test.each([
    ['scheduled', 'NS TBD'],
    ['live', '1H 2H ET BT P LIVE INT SUSP'],
    ['ht', 'HT'],
    ['ft', 'FT AET PEN'],
    ['postponed', 'PST'],
    ['cancelled', 'CANC Canc ABD AWD WO'],
  ])('%s stands for %s', (expected, codes) => {
    for (const status of codes.split(' ')) expect(read({ status }).status).toBe(expected);
  });

  test('an unknown code is reported and gives no status', () => {
    const warn = vi.fn();
    expect(read({ status: 'NEW' }, warn).status).toBeUndefined();
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('Unknown code NEW'));
  });

  test('an unconfirmed kick-off has no time', () => {
    expect(read({ status: 'TBD' }).timeKnown).toBe(false);
  });

  test.each([
    [
      'the running "half-time" score',
      { status: '1H', goals: [1, 0], halftime: [1, 0] },
      { now: [1, 0] },
    ],
    ['the break', { status: 'HT', goals: [1, 0], halftime: [1, 0] }, { now: [1, 0], ht: [1, 0] }],
    [
      'a result with no half-time score',
      { status: 'FT', fulltime: [2, 1] },
      { now: [2, 1], ft: [2, 1] },
    ],
    [
      'a result that contradicts itself',
      { status: 'FT', goals: [0, 2], fulltime: [0, 1] },
      { now: [0, 2] },
    ],
    ['an awarded result', { status: 'AWD', fulltime: [3, 0] }, {}],
    [
      'extra time in play',
      { status: 'ET', goals: [3, 2], fulltime: [2, 2] },
      { now: [3, 2], ft: [2, 2] },
    ],
    [
      'a shoot-out after extra time',
      { status: 'PEN', goals: [3, 3], fulltime: [2, 2], extratime: [1, 1], penalty: [4, 2] },
      { now: [3, 3], ft: [2, 2], et: [3, 3], shootOut: [4, 2] },
    ],
    [
      'a shoot-out straight away',
      { status: 'PEN', fulltime: [1, 1], penalty: [4, 2] },
      { now: [1, 1], ft: [1, 1], shootOut: [4, 2] },
    ],
  ])('reads %s', (_case, sketch, score) => {
    expect(read(sketch).score).toEqual(score);
  });

  test('added time ends with its half', () => {
    expect(read({ status: '1H', elapsed: 45, extra: 3 })).toMatchObject({ minute: 45, added: 3 });
    expect(read({ status: 'HT', elapsed: 45, extra: 3 }).added).toBeUndefined();
    expect(read({ status: '2H', elapsed: 46, extra: 3 }).added).toBeUndefined();
  });
});

describe('events', () => {
  const eventsOf = (events, sketch) =>
    read({ status: 'FT', fulltime: [1, 1], events, ...sketch }).events;

  test('come in the order of play, and a missed penalty is no goal', () => {
    const events = eventsOf([
      eventRow(46, 'GOAL', 'Own Goal', { club: 2 }),
      eventRow(45, 'Goal', 'Missed Penalty', { extra: 2 }),
      eventRow(45, 'Var', 'Goal Disallowed - offside'),
      eventRow(-5, 'Card', 'Yellow Card'),
    ]);

    expect(events).toMatchObject([
      { minute: 0, type: 'card', detail: 'yellow' },
      { minute: 45, type: 'var', detail: 'goalCancelled' },
      { minute: 45, added: 2, type: 'missedPenalty' },
      { minute: 46, type: 'goal', detail: 'own', side: 'away' },
    ]);
  });

  test.each([['Penalty Shootout'], [undefined]])(
    'leave out a shoot-out with the comment %s',
    (comments) => {
      const kick = (extra, club, detail) =>
        eventRow(120, 'Goal', detail, { extra, club, comments });
      const events = eventsOf(
        [
          kick(3, 1, 'Penalty'),
          kick(2, 2, 'Missed Penalty'),
          eventRow(120, 'Goal', 'Penalty', { extra: 1 }),
          eventRow(100, 'Goal', 'Normal Goal', { club: 2 }),
        ],
        { status: 'PEN', goals: [1, 1], fulltime: [0, 0], extratime: [1, 1], penalty: [1, 0] },
      );

      expect(events).toMatchObject([{ minute: 100 }, { minute: 120, added: 1, detail: 'penalty' }]);
    },
  );

  test('a second booking is one card and one sending-off', () => {
    const cards = [
      eventRow(20, 'Card', 'Yellow Card'),
      eventRow(70, 'Card', 'Red Card'),
      eventRow(70, 'Card', 'Yellow Card'),
    ];

    expect(read({ status: '2H', elapsed: 71, events: cards })).toMatchObject({
      events: [{ detail: 'yellow' }, { detail: 'secondYellow' }],
      redCards: [1, 0],
    });
  });

  test.each([[{ player: 9, assist: 12 }], [{ player: 12, assist: 9 }]])(
    'the starter goes off in %o',
    (players) => {
      const events = eventsOf([eventRow(60, 'subst', 'Substitution 1', players)], {
        lineups: [lineupRow(1, [9])],
      });

      expect(events).toMatchObject([{ type: 'sub', player: 'Player 12', otherPlayer: 'Player 9' }]);
    },
  );

  test('a side is told by its id however it is spelled, and a stranger is reported', () => {
    const warn = vi.fn();
    const goalOf = (team) => ({ ...eventRow(5, 'Goal', 'Normal Goal'), team });
    const events = [goalOf({ id: 1, name: 'Club One Utd' }), goalOf({ id: 7, name: 'Club 2' })];

    expect(read({ events }, warn).events).toMatchObject([{ side: 'home' }]);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('team 7'));
  });
});

test('a missing count is zero, but missing xG is unknown', () => {
  const match = read({
    statistics: {
      'Total Shots': [7, null],
      'Ball Possession': ['55%', '45%'],
      Fouls: [null, null],
      expected_goals: ['0.45', null],
    },
  });

  expect(match.statistics).toEqual({ shots: [7, 0], possession: [55, 45] });
  expect(match).toMatchObject({ shots: [7, 0], xg: undefined });
});

test('a fixture damaged anywhere is either skipped or read into valid shapes', () => {
  const whole = fixtureRow({
    status: '2H',
    elapsed: 50,
    goals: [1, 0],
    events: [
      eventRow(5, 'Goal', 'Penalty'),
      eventRow(46, 'subst', 'Substitution 1', { assist: 12 }),
    ],
    lineups: [lineupRow(1, [9])],
    statistics: { 'Total Shots': [7, 3] },
  });
  const pathsIn = (value) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => [
          [key],
          ...pathsIn(value[key]).map((rest) => [key, ...rest]),
        ])
      : [];
  const Shapes = v.object({
    score: Score,
    events: v.optional(v.array(MatchEvent)),
    statistics: v.optional(Statistics),
  });
  const damage = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom('a\0b', '&#0;', 'constructor', 1e12),
  );

  fc.assert(
    fc.property(fc.constantFrom(...pathsIn(whole)), damage, (path, value) => {
      const row = structuredClone(whole);
      path.slice(0, -1).reduce((part, key) => part[key], row)[path.at(-1)] = value;
      const ignore = () => {};
      for (const match of readRows([row], (each) => readFixture(each, ignore), ignore)) {
        expect(v.is(Shapes, match)).toBe(true);
        expect(JSON.stringify(match)).not.toContain('\\u0000');
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});
