import { RATING_CONSTANTS } from './constants.ts';
import type { Fixture } from './fixture.ts';
import { learn } from './learn.ts';
import { type Meeting, meet } from './meeting.ts';
import { competitionOn, type Morning } from './morning.ts';
import type { PreMatch } from './pre-match.ts';
import type { Competition, RatingState } from './state.ts';

const DAY_MS = 86_400_000;

function* byDate<F extends Fixture>(fixtures: Iterable<F>): Generator<[date: string, F[]]> {
  let date = '';
  let sameDay: F[] = [];
  for (const fixture of fixtures) {
    if (fixture.date !== date) {
      if (fixture.date < date) throw new RangeError(`${fixture.date} was given after ${date}`);
      if (sameDay.length > 0) yield [date, sameDay];
      date = fixture.date;
      sameDay = [];
    }
    sameDay.push(fixture);
  }
  if (sameDay.length > 0) yield [date, sameDay];
}

/** The state's key for an id. Its mark keeps an id such as `constructor` from meaning anything. */
function keyOf(keys: Map<string, string>, id: string): string {
  let key = keys.get(id);
  if (!key) keys.set(id, (key = `#${id}`));
  return key;
}

/**
 * Yields each fixture with what was known before its date, and teaches `state`, in place, each
 * date's results. Fixtures come in date order, and one call must hold the whole of a date.
 */
export function* walkForward<F extends Fixture>(
  state: RatingState,
  fixtures: Iterable<F>,
  constants = RATING_CONSTANTS,
): Generator<[F, PreMatch]> {
  const keys = new Map<string, string>();
  for (const [date, sameDay] of byDate(fixtures)) {
    const morning: Morning = { state, day: Date.parse(date) / DAY_MS, constants };
    const competitions = new Map<string, Competition>();
    const meetings: Meeting[] = [];
    for (const fixture of sameDay) {
      const { neutral, result } = fixture;
      const league = keyOf(keys, fixture.league);
      const home = keyOf(keys, fixture.home);
      const away = keyOf(keys, fixture.away);
      const competition = competitions.get(league) ?? competitionOn(morning, league);
      competitions.set(league, competition);
      const meeting = meet(morning, competition, { league, home, away, date, neutral, result });
      meetings.push(meeting);
      yield [fixture, meeting.preMatch];
    }
    learn(morning, meetings);
  }
}
