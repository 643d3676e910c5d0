import { isDeepStrictEqual } from 'node:util';
import type { Insights, Note } from '@fmp/contract/insights';
import { SIDES, type Side } from '@fmp/contract/primitives';
import { tally } from '../leagues/tally.ts';
import { distinctByRarity } from './finding.ts';
import type { Played } from './history.ts';
import { type TimedGoal, timingsOf } from './timing.ts';
import { type Sample, TRAIT_RULES, trendsIn } from './trends.ts';

/** A note stands out if an ordinary club would do as much at most this often. */
const UNUSUAL = 0.1;
/** Goal minutes are worth a mention even when they only lean one way. */
const A_TENDENCY = 0.33;
const MOST_STANDOUTS = 8;
const RECORD_LENGTH = 5;

interface History {
  neutral: boolean;
  lastYear: Record<Side, Played[]>;
  meetings: Record<Side, Played[]>;
  timedGoals: TimedGoal[];
}

function samplesOf({ neutral, lastYear, meetings }: History): Sample[] {
  const atVenue = (side: Side): Sample => ({
    side,
    scope: side,
    matches: lastYear[side].filter((match) => match.side === side && !match.neutral),
  });
  // Meetings are told once, from the side of the club that has won more of them.
  const { won, lost } = tally(meetings.home.slice(0, RECORD_LENGTH));
  const stronger = lost > won ? 'away' : 'home';
  return [
    ...SIDES.map((side): Sample => ({ side, scope: 'all', matches: lastYear[side] })),
    ...(neutral ? [] : SIDES.map(atVenue)),
    { side: stronger, scope: 'meetings', matches: meetings[stronger] },
  ];
}

/** Each sample's latest results, unless a standout or another record tells of the same matches. */
function recordsOf(samples: Sample[], standouts: Note[]): Note[] {
  const isTold = ({ side, scope }: Sample): boolean =>
    standouts.some(
      (note) =>
        note.kind === 'trend' &&
        note.side === side &&
        note.scope === scope &&
        TRAIT_RULES[note.trait].topics.includes('results'),
    );
  const latest = samples.map((sample) => ({
    ...sample,
    matches: sample.matches.slice(0, RECORD_LENGTH),
  }));
  return latest.flatMap((sample): Note[] => {
    const { side, scope, matches } = sample;
    const alike = latest.filter((other) => isDeepStrictEqual(other.matches, matches));
    if (matches.length < 2 || alike[0] !== sample || alike.some(isTold)) return [];
    return [{ kind: 'record', side, scope, ...tally(matches) }];
  });
}

function lastMeetingOf({ meetings }: History): Note[] {
  for (const side of SIDES) {
    const [last] = meetings[side];
    if (!last || last.scored < last.conceded) continue;
    const { date, scored, conceded } = last;
    return [{ kind: 'lastMeeting', side, date, scored, conceded }];
  }
  return [];
}

export function notesFrom(history: History): Pick<Insights, 'standouts' | 'background'> {
  const samples = samplesOf(history);
  const findings = distinctByRarity([
    ...samples.flatMap(trendsIn),
    ...SIDES.flatMap((side) => timingsOf(side, history.lastYear[side], history.timedGoals)),
  ]);
  const standouts = findings
    .filter(({ chance }) => chance <= UNUSUAL)
    .slice(0, MOST_STANDOUTS)
    .map(({ note }) => note);
  const tendencies = findings
    .slice(standouts.length)
    .filter(({ note, chance }) => note.kind === 'timing' && chance <= A_TENDENCY)
    .map(({ note }) => note);
  return {
    standouts,
    background: [...recordsOf(samples, standouts), ...lastMeetingOf(history), ...tendencies],
  };
}
