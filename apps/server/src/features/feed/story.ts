import type { Absence, Lineups, MatchEvent, Pressure, Statistics } from '@fmp/contract/match-facts';
import type { Side } from '@fmp/contract/primitives';
import type { FeedMatch } from '../../ports/feed.ts';

/** All that is stored of a match beside its score. */
export interface Story {
  events: MatchEvent[];
  lineups: Lineups | null;
  statistics: Statistics | null;
  pressure: Pressure | null;
  absences: Absence[] | null;
}

export const NO_STORY: Story = {
  events: [],
  lineups: null,
  statistics: null,
  pressure: null,
  absences: null,
};

function onOtherSide<Fact extends { side: Side }>(fact: Fact): Fact {
  return { ...fact, side: fact.side === 'home' ? 'away' : 'home' };
}

/** The same story once the feed has swapped home and away. */
export function turned({ events, lineups, statistics, pressure, absences }: Story): Story {
  return {
    events: events.map(onOtherSide),
    lineups: lineups && { home: lineups.away, away: lineups.home },
    statistics:
      statistics &&
      Object.fromEntries(
        Object.entries(statistics).map(([name, pair]) => [name, pair.toReversed()]),
      ),
    pressure: pressure?.map(({ minute, value }) => ({ minute, value: -value })) ?? null,
    absences: absences?.map(onOtherSide) ?? null,
  };
}

function reversed(event: MatchEvent): MatchEvent {
  return event.type === 'sub'
    ? { ...event, player: event.otherPlayer, otherPlayer: event.player }
    : event;
}

/** Events have no ids and get edited, so a list replaces the last one whole. */
function eventsAfter(story: Story, { events, lineups, score }: FeedMatch): MatchEvent[] {
  if (!events?.length) {
    const isGoalless = score.now?.every((goals) => goals === 0);
    return story.events.filter(({ type }) => type !== 'goal' || !isGoalless);
  }
  if (lineups || !story.lineups) return events;
  // Only line-ups tell which way round substitutions are, so a reply without them follows suit.
  const wentOff = new Set(story.events.map((event) => event.type === 'sub' && event.otherPlayer));
  const [first] = events.filter(({ type, player }) => type === 'sub' && player);
  const cameOn = story.events.some(
    ({ type, player }) => type === 'sub' && player === first?.player,
  );
  return first && wentOff.has(first.player) && !cameOn ? events.map(reversed) : events;
}

/** A story brought up to date. Whatever the reading leaves out stays as it was. */
export function storyAfter(story: Story, reading: FeedMatch, observed: Pressure): Story {
  const { lineups, statistics } = reading;
  const known = story.pressure ?? [];
  // At the break the clock no longer says how long the last minute ran.
  const points = reading.status === 'ht' ? [...observed, ...known] : [...known, ...observed];
  const pressure = [...new Map(points.map((point) => [point.minute, point])).values()];
  return {
    events: eventsAfter(story, reading),
    lineups: lineups
      ? {
          home: lineups.home ?? story.lineups?.home ?? null,
          away: lineups.away ?? story.lineups?.away ?? null,
        }
      : story.lineups,
    statistics: statistics ? { ...story.statistics, ...statistics } : story.statistics,
    pressure: pressure.length > 0 ? pressure.sort((a, b) => a.minute - b.minute) : null,
    absences: story.absences,
  };
}
