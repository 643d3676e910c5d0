import { formatFor } from '../../i18n/format';
import { createTranslator } from '../../i18n/translator';
import { matchWords } from '../matches/use-match-words';
import { createSnapshot } from './snapshot';

/** Parses `time` in the system's time zone, which is the one that the widget displays. */
const parseTime = (time) => new Date(`2027-01-09T${time}`).getTime();
const toIsoString = (time) => new Date(parseTime(time)).toISOString();

function createMatch(id, status, kickoffTime, overrides) {
  const teams = { home: { name: 'Göztepe' }, away: { name: 'Nîmes' } };
  return { id, status, kickoffAt: toIsoString(kickoffTime), score: {}, ...teams, ...overrides };
}

const finishedMatch = createMatch('1', 'ft', '12:00', { score: { now: [1, 1], shootOut: [4, 3] } });
const liveMatch = createMatch('2', 'live', '15:00', {
  minute: 45,
  added: 2,
  score: { now: [2, 0] },
});
const upcomingMatch = createMatch('3', 'scheduled', '20:00');

function buildSnapshot(overrides, locale = 'en') {
  const translator = createTranslator(locale);
  const format = formatFor(locale);
  const words = matchWords(translator.getFixedT(null, 'matches'), format);
  return createSnapshot(
    {
      plan: 'premium',
      planEndsAt: null,
      matches: [liveMatch],
      updatedAt: parseTime('15:47'),
      ...overrides,
    },
    { t: translator.getFixedT(null, 'widget'), format, words },
  );
}

test('sorts rows as live, upcoming, finished', () => {
  const { timeline } = buildSnapshot({ matches: [finishedMatch, liveMatch, upcomingMatch] });

  expect(timeline[0].rows).toMatchObject([
    { clock: '45+2′', score: '2–0', scoreColor: 'live', url: 'matchprobability://match/2' },
    { clock: '09/01', score: '20:00', scoreColor: 'text' },
    { clock: 'Pens', score: '1–1 (4–3)', scoreColor: 'text' },
  ]);
});

test('sorts upcoming matches by kick-off time', () => {
  const { timeline } = buildSnapshot({
    matches: [upcomingMatch, createMatch('4', 'scheduled', '17:30')],
  });

  expect(timeline[0].rows.map((row) => row.score)).toEqual(['17:30', '20:00']);
});

test('states when the scores were updated', () => {
  expect(buildSnapshot().timeline[0].caption).toBe('As of 9 Jan, 15:47');
});

test('limits an entry to 10 rows', () => {
  expect(buildSnapshot({ matches: Array(11).fill(liveMatch) }).timeline[0].rows).toHaveLength(10);
});

test('marks a live score as stale after 5 minutes', () => {
  expect(buildSnapshot().timeline[1]).toMatchObject({
    startsAt: parseTime('15:52'),
    caption: 'Not updated since 9 Jan, 15:47',
    rows: [{ score: '2–0', scoreColor: 'muted' }],
  });
});

test('marks an upcoming match as stale at kick-off', () => {
  const { timeline } = buildSnapshot({ matches: [finishedMatch, upcomingMatch] });

  expect(timeline[1].startsAt).toBe(parseTime('20:00'));
});

test('has no stale entry when all matches are finished', () => {
  expect(buildSnapshot({ matches: [finishedMatch] }).timeline).toHaveLength(1);
});

test.each([
  ['trial', '15:50'],
  ['premium', '15:52'],
  ['vip', '23:00'],
])('shows matches only until the %s plan ends at %s', (plan, endTime) => {
  const { timeline } = buildSnapshot({ plan, planEndsAt: toIsoString(endTime) });
  const entriesAfterEnd = timeline.filter(({ startsAt }) => startsAt >= parseTime(endTime));

  expect(timeline[0].rows).toHaveLength(1);
  expect(entriesAfterEnd).toMatchObject([{ startsAt: parseTime(endTime), rows: [] }]);
});

test('replaces the matches with a link to the plans on the Free plan', () => {
  expect(buildSnapshot({ plan: 'free' }).timeline).toMatchObject([
    { rows: [], url: 'matchprobability://plans' },
  ]);
});

test("translates the empty state into the app's language", () => {
  expect(buildSnapshot({ matches: [] }, 'tr').timeline).toMatchObject([
    { title: 'Takip', caption: '', emptyMessage: expect.stringContaining('takip et') },
  ]);
});

test.each(['light', 'dark'])(
  'writes the %s palette as #RRGGBB, which native code parses',
  (scheme) => {
    for (const color of Object.values(buildSnapshot().palettes[scheme])) {
      expect(color).toMatch(/^#[0-9A-F]{6}$/i);
    }
  },
);
