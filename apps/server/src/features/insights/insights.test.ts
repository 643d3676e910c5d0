import { openInsights } from '@fmp/contract/insights';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from 'vitest';

const api = await backendForFile();
const user = await api.signIn({ plan: 'premium' });

const KICKOFF = Date.parse('2027-01-02T15:00Z');
const weeksBefore = (weeks) => new Date(KICKOFF - weeks * 7 * 86_400_000);
const times = (count, match) => Array.from({ length: count }, () => match);
let stories = 0;

/** Stores Us v Them after these weekly matches, newest first. Every story has clubs of its own. */
async function notesAfter(earlier, match = {}) {
  const story = ++stories;
  const [id, ...earlierIds] = await storeMatches(
    api.services,
    [{ away: 'Them', ...match }, ...earlier].map(
      (
        { home = 'Us', away = home === 'Us' ? 'Others' : 'Us', events: _events, ...rest },
        weeks,
      ) => ({
        home: `${home} ${story}`,
        away: `${away} ${story}`,
        kickoffAt: weeksBefore(weeks),
        ...rest,
      }),
    ),
  );
  for (const [index, { events = [] }] of earlier.entries()) {
    for (const [position, event] of events.entries()) {
      await api.db.orm.public.MatchEvent.create({
        matchId: earlierIds[index],
        position,
        type: 'goal',
        side: 'home',
        ...event,
      });
    }
  }
  const { standouts, background } = await user.call(openInsights, { params: { id } });
  return { standouts, background, all: [...standouts, ...background] };
}

test('a winning run is told once, not again as unbeaten, as home form or as a record', async () => {
  const { all } = await notesAfter([...times(6, { ft: [2, 1] }), ...times(4, { ft: [0, 1] })]);

  expect(all.filter(({ trait }) => ['won', 'unbeaten'].includes(trait))).toEqual([
    { kind: 'trend', side: 'home', scope: 'all', trait: 'won', count: 6, total: 6 },
  ]);
  expect(all.filter(({ kind }) => kind === 'record')).toEqual([]);
});

test('the rarest note comes first', async () => {
  const { standouts } = await notesAfter(times(4, { ft: [1, 0] }));

  expect(standouts.map(({ trait }) => trait)).toEqual(['cleanSheet', 'won', 'lowScoring']);
});

test('a strong home record shows through poor away form, with its sample', async () => {
  const homeResults = [[1, 0], [0, 0], ...times(6, [2, 1])];
  const { standouts } = await notesAfter(
    homeResults.flatMap((ft) => [{ ft }, { home: 'Others', ft: [1, 0] }]),
  );

  expect(standouts).toContainEqual({
    kind: 'trend',
    side: 'home',
    scope: 'home',
    trait: 'won',
    count: 7,
    total: 8,
  });
});

test('only matches played out in the year before kick-off count', async () => {
  const { all } = await notesAfter(
    [
      { ft: [3, 0], forfeit: true },
      { ft: [5, 0], status: 'cancelled' },
      { ft: [6, 0], kickoffAt: weeksBefore(-1) },
      { ft: [7, 0], kickoffAt: weeksBefore(53) },
      { ft: [1, 2] },
      { home: 'Others', ft: [1, 1] },
    ],
    { ft: [9, 0] },
  );

  expect(all).toEqual([
    {
      kind: 'record',
      side: 'home',
      scope: 'all',
      played: 2,
      won: 0,
      drawn: 1,
      lost: 1,
      scored: 2,
      conceded: 3,
    },
  ]);
});

test('extra time counts, a shoot-out is a draw, and neutral ground is not home', async () => {
  const { all } = await notesAfter([
    { ft: [1, 1], etHome: 2, etAway: 1, neutral: true },
    { ft: [2, 2], etHome: 3, etAway: 3, shootOutHome: 4, shootOutAway: 2 },
  ]);

  expect(all).toMatchObject([{ scope: 'all', won: 1, drawn: 1, scored: 5, conceded: 4 }]);
});

test('meetings at either ground are told once, from the side that has won them', async () => {
  const { standouts, background } = await notesAfter([
    { away: 'Them', ft: [1, 2], kickoffAt: '2025-03-08T15:00Z' },
    { home: 'Them', ft: [1, 0], kickoffAt: '2023-09-02T15:00Z' },
    { away: 'Them', ft: [0, 1], kickoffAt: '2019-02-02T15:00Z' },
  ]);

  expect(standouts).toEqual([
    { kind: 'trend', side: 'away', scope: 'meetings', trait: 'won', count: 3, total: 3 },
  ]);
  expect(background).toEqual([
    { kind: 'lastMeeting', side: 'away', date: '2025-03-08', scored: 2, conceded: 1 },
  ]);
});

test('goal minutes leave out missed penalties, and stop at a match whose goals are not all timed', async () => {
  const lateShow = {
    ft: [3, 1],
    events: [
      { minute: 75 },
      { minute: 76 },
      { minute: 80, type: 'missedPenalty' },
      { minute: 85, side: 'away' },
      { minute: 90, added: 4 },
    ],
  };
  const { all } = await notesAfter([
    ...times(3, lateShow),
    { ft: [2, 0], events: [{ minute: 88 }] },
    lateShow,
  ]);

  expect(all.filter(({ kind }) => kind === 'timing')).toEqual([
    { kind: 'timing', side: 'home', goals: 'scored', period: 'late', count: 6, total: 9 },
  ]);
});

test('half-time scores time the goals where there are no events, and a missing one is not 0-0', async () => {
  const { all } = await notesAfter([...times(4, { ht: [0, 0], ft: [0, 2] }), { ft: [0, 5] }]);

  expect(all.filter(({ kind }) => kind === 'timing')).toEqual([
    { kind: 'timing', side: 'home', goals: 'conceded', period: 'afterBreak', count: 8, total: 8 },
  ]);
});

test('clubs without a past have no notes', async () => {
  expect((await notesAfter([])).all).toEqual([]);
});
