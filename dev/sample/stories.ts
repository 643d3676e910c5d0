import { isSendingOff } from '@fmp/contract/match-detail';
import type { MatchEvent } from '@fmp/contract/match-facts';
import type { Pair, Side } from '@fmp/contract/primitives';
import { DAY, MINUTE } from '@fmp/server/features/feed/timing';
import { eventsAt } from './report.ts';
import { matchesBetween, type SampleMatch } from './season.ts';
import { scoreOf } from './statistics.ts';

interface Moment {
  /** A goal that is later taken back is first a `goal` like any other. */
  kind: 'kickoff' | 'goal' | 'goalTakenBack' | 'redCard' | 'halfTime' | 'secondHalf' | 'fullTime';
  /** The first instant at which the feed reports it. No two moments of a story share one. */
  at: Date;
  /** The score from then on. */
  score: Pair;
  side?: Side;
  player?: string | null;
}

export interface Story {
  /** The feed's key, which is not the stored id. */
  key: string;
  league: string;
  home: string;
  away: string;
  kickoffAt: Date;
  /** In order, from kick-off to full time. */
  moments: Moment[];
}

/** The least that must happen. */
type Wanted = Partial<Record<'goal' | 'goalTakenBack' | 'redCard', number>>;

function kindOf(event: MatchEvent): Moment['kind'] | undefined {
  if (event.type === 'goal') return 'goal';
  if (event.detail === 'goalCancelled') return 'goalTakenBack';
  return isSendingOff(event) ? 'redCard' : undefined;
}

function storyOf({ key, league, home, away, kickoff, play }: SampleMatch): Story {
  const moment = (kind: Moment['kind'], at: number, event?: MatchEvent): Moment => ({
    kind,
    at: new Date(kickoff + at * MINUTE),
    score: scoreOf(eventsAt(play, at)),
    side: event?.side,
    player: event?.player,
  });
  const moments = [
    moment('kickoff', 0),
    moment('halfTime', play.halfTime),
    moment('secondHalf', play.secondHalf),
    moment('fullTime', play.fullTime),
    ...play.incidents.flatMap(({ at, event }) => {
      const kind = kindOf(event);
      return kind ? moment(kind, at, event) : [];
    }),
  ].sort((a, b) => +a.at - +b.at);
  return {
    key,
    league: league.name,
    home: home.name,
    away: away.name,
    kickoffAt: new Date(kickoff),
    moments,
  };
}

/** The next fully covered sample match in which all that is wanted happens. */
export function findStory(after: Date | string, wanted: Wanted = {}): Story {
  const time = new Date(after).getTime();
  const story = matchesBetween(time, time + 30 * DAY)
    .filter(({ league, postponedFrom }) => !league.scoresOnly && postponedFrom === undefined)
    .map(storyOf)
    .find(
      ({ moments }) =>
        new Set(moments.map(({ at }) => +at)).size === moments.length &&
        Object.entries(wanted).every(
          ([kind, least]) => moments.filter((moment) => moment.kind === kind).length >= least,
        ),
    );
  if (!story) throw new Error(`No coming sample match has ${JSON.stringify(wanted)}`);
  return story;
}
