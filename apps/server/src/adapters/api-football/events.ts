import type { MatchEvent } from '@fmp/contract/match-facts';
import type { Score } from '@fmp/contract/matches';
import { SIDES, type Side } from '@fmp/contract/primitives';
import * as v from 'valibot';
import type { FeedMatch } from '../../ports/feed.ts';
import type { TeamLineup } from './lineups.ts';
import { codeOf, Key, maybe, SmallCount, Text, type Warn } from './values.ts';

const Person = maybe(v.object({ id: maybe(Key), name: maybe(Text) }));
const Label = v.pipe(v.nullish(v.string(), ''), v.toLowerCase());

export const FixtureEvent = v.object({
  time: v.object({
    // A card shown off the clock comes at minute -5.
    elapsed: v.pipe(v.number(), v.toMinValue(0), SmallCount),
    extra: maybe(SmallCount),
  }),
  team: v.object({ id: Key }),
  player: Person,
  assist: Person,
  type: v.pipe(Label, v.picklist(['goal', 'card', 'subst', 'var'])),
  detail: Label,
  comments: Label,
});
type FixtureEvent = v.InferOutput<typeof FixtureEvent>;

type Detail<Type> = Extract<MatchEvent, { type: Type }>['detail'];
type Match = Pick<FeedMatch, 'home' | 'away' | 'score'>;

const GOALS: [RegExp, Detail<'goal'>][] = [
  [/own/, 'own'],
  [/penalty/, 'penalty'],
];
const CARDS: [RegExp, Detail<'card'>][] = [
  [/second/, 'secondYellow'],
  [/red/, 'red'],
];
const REVIEWS: [RegExp, Detail<'var'>][] = [
  [/goal (cancelled|disallowed)/, 'goalCancelled'],
  [/goal confirmed/, 'goalConfirmed'],
  [/penalty (confirmed|awarded)/, 'penaltyAwarded'],
  [/penalty cancelled/, 'penaltyCancelled'],
  [/card upgrade/, 'cardUpgraded'],
  [/card cancelled/, 'cardCancelled'],
];

/** `player` usually goes off, but whole matches come the other way round. Starters cannot come on. */
function areSubsReversed(events: FixtureEvent[], lineups: TeamLineup[]): boolean {
  const starters = new Set(
    lineups.flatMap(({ startXI }) => startXI.map(({ player }) => player.id)),
  );
  const startersAs = (role: 'player' | 'assist') =>
    events.filter((event) => event.type === 'subst' && starters.has(event[role]?.id ?? '')).length;
  return startersAs('assist') > startersAs('player');
}

function toEvent(event: FixtureEvent, side: Side, subsReversed: boolean): MatchEvent {
  const { time, type, detail } = event;
  const [player, assist] = [event.player?.name ?? null, event.assist?.name ?? null];
  const moment = {
    minute: time.elapsed,
    added: time.extra || null,
    side,
    player,
    otherPlayer: null,
  };
  switch (type) {
    case 'goal':
      return detail.includes('missed')
        ? { ...moment, type: 'missedPenalty', detail: null }
        : { ...moment, type, detail: codeOf(detail, GOALS) ?? 'open', otherPlayer: assist };
    case 'card':
      return { ...moment, type, detail: codeOf(detail, CARDS) ?? 'yellow' };
    case 'var':
      return { ...moment, type, detail: codeOf(detail, REVIEWS) ?? 'review' };
    case 'subst': {
      const [on, off] = subsReversed ? [player, assist] : [assist, player];
      return { ...moment, type: 'sub', detail: null, player: on, otherPlayer: off };
    }
  }
}

/** Older replies do not mark a shoot-out: its kicks are the last ones, which the score leaves out. */
function withoutUnmarkedShootOut(events: MatchEvent[], { now = [0, 0], et }: Score): MatchEvent[] {
  const goalsToCome = { home: now[0], away: now[1] };
  return events.filter(({ type, minute, side }) => {
    if (type === 'goal') goalsToCome[side] -= 1;
    const isKick = type === 'missedPenalty' || (type === 'goal' && goalsToCome[side] < 0);
    return !isKick || minute < (et ? 120 : 90);
  });
}

/** A second booking comes as a yellow and a red card in the same minute. */
function joinSecondBookings(events: MatchEvent[]): MatchEvent[] {
  const joined = new Set<MatchEvent>();
  return events
    .map((event): MatchEvent => {
      if (event.detail !== 'red' || !event.player) return event;
      const yellow = events.findLast(
        ({ detail, side, player, minute }) =>
          detail === 'yellow' &&
          side === event.side &&
          player === event.player &&
          minute === event.minute,
      );
      if (!yellow) return event;
      joined.add(yellow);
      return { ...event, detail: 'secondYellow' };
    })
    .filter((event) => !joined.has(event));
}

/** A match's story in the order of play, without any shoot-out. */
export function toEvents(
  { events, lineups }: { events: FixtureEvent[]; lineups: TeamLineup[] },
  match: Match,
  warn: Warn,
): MatchEvent[] {
  const subsReversed = areSubsReversed(events, lineups);
  const played = events.filter(({ comments }) => !comments.includes('shootout'));
  const story = played
    .flatMap((event) => {
      const side = SIDES.find((candidate) => match[candidate].key === event.team.id);
      if (side) return [toEvent(event, side, subsReversed)];
      warn(`Skipped an event of team ${event.team.id}, which is neither side`);
      return [];
    })
    .sort((a, b) => a.minute - b.minute || (a.added ?? 0) - (b.added ?? 0));
  const isUnmarked = match.score.shootOut && played.length === events.length;
  return joinSecondBookings(isUnmarked ? withoutUnmarkedShootOut(story, match.score) : story);
}
