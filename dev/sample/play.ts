import type { MatchEvent } from '@fmp/contract/match-facts';
import { SIDES, type Side } from '@fmp/contract/primitives';
import { matchMinute, type Whistles, whistles } from './match-clock.ts';
import type { Random } from './random.ts';
import type { Selection } from './selection.ts';
import { teamInPlay } from './team-in-play.ts';

/** The mean worth of `drawShot`, with the own goals that come on top. */
const GOALS_PER_SHOT = 0.113;
const PENALTY_XG = 0.76;
const REVIEW_MINUTES = 2;

export interface Shot {
  xg: number;
  penalty: boolean;
  outcome: 'goal' | 'saved' | 'wide' | 'blocked';
}

/** One minute of play, told of the side that was on top. */
export interface Spell {
  at: number;
  side: Side;
  /** The home side's share of the ball, which swings slowly. */
  possession: number;
  ending?: Shot | 'corner' | 'offside' | 'fouled';
}

interface Incident {
  at: number;
  /** When a goal stops counting. */
  takenBackAt?: number;
  event: MatchEvent;
}

/** A whole match, which the feed then reveals as the clock moves. */
export interface Play extends Whistles {
  spells: Spell[];
  incidents: Incident[];
}

export const opponentOf = (side: Side): Side => (side === 'home' ? 'away' : 'home');

function drawShot(random: Random): Shot {
  const penalty = random.chance(0.012);
  const xg = penalty ? PENALTY_XG : 0.025 + 0.46 * random.between(0, 1) ** 5;
  if (random.chance(xg)) return { xg, penalty, outcome: 'goal' };
  const outcome = penalty ? 'saved' : random.pick(['saved', 'wide', 'wide', 'blocked'] as const);
  return { xg, penalty, outcome };
}

export function playMatch(
  rates: Record<Side, number>,
  lineups: Record<Side, Selection>,
  random: Random,
): Play {
  const times = whistles(random.integer(1, 3), random.integer(3, 6));
  const { halfTime, secondHalf, fullTime } = times;
  const minutesPlayed = fullTime - (secondHalf - halfTime);
  const teams = { home: teamInPlay(lineups.home, random), away: teamInPlay(lineups.away, random) };
  const homeShare = 0.25 + (0.5 * rates.home) / (rates.home + rates.away);
  const share = { home: homeShare, away: 1 - homeShare };
  const changes = SIDES.flatMap((side) =>
    Array.from({ length: random.integer(3, 5) }, () => ({
      side,
      at: secondHalf + random.integer(10, 42),
    })),
  );
  const spells: Spell[] = [];
  const incidents: Incident[] = [];
  let at = 0;
  // Both tilt the play, towards the home side when above zero.
  let momentum = 0;
  let extraPlayers = 0;

  function moment(side: Side, player: string): Omit<MatchEvent, 'type' | 'detail'> {
    const { minute, added } = matchMinute(times, at);
    return { minute, added, side, player, otherPlayer: null };
  }

  function note(event: MatchEvent, takenBackAt?: number): void {
    incidents.push({ at, takenBackAt, event });
  }

  function shoot(side: Side): Shot {
    const shot = drawShot(random);
    if (shot.outcome === 'goal') {
      const scorer = teams[side].someoneTo('shoot');
      const assisted = !shot.penalty && random.chance(0.75);
      note({
        ...moment(side, scorer),
        type: 'goal',
        detail: shot.penalty ? 'penalty' : 'open',
        otherPlayer: assisted ? teams[side].someoneTo('assist', scorer) : null,
      });
    } else if (shot.penalty) {
      note({
        ...moment(side, teams[side].someoneTo('shoot')),
        type: 'missedPenalty',
        detail: null,
      });
    }
    return shot;
  }

  /** Play stands still during the review. */
  function scoreFromOffside(side: Side): void {
    const decision = at + REVIEW_MINUTES;
    if (decision >= (at < halfTime ? halfTime : fullTime)) return;
    const scorer = teams[side].someoneTo('shoot');
    note({ ...moment(side, scorer), type: 'goal', detail: 'open' }, decision);
    at = decision;
    note({ ...moment(side, scorer), type: 'var', detail: 'goalCancelled' });
  }

  function book(side: Side): void {
    const { player, detail } = teams[side].book();
    note({ ...moment(side, player), type: 'card', detail });
    if (detail !== 'yellow') extraPlayers += side === 'home' ? -1 : 1;
  }

  function attack(side: Side): Spell['ending'] {
    const defenders = opponentOf(side);
    const tempo = at < halfTime ? 0.92 : 1.08;
    const shotsPerMinute = (tempo * rates[side]) / GOALS_PER_SHOT / minutesPlayed;
    if (random.chance(shotsPerMinute / share[side])) return shoot(side);
    if (random.chance(0.14)) return 'corner';
    if (random.chance(0.38)) {
      if (random.chance(0.18)) book(defenders);
      return 'fouled';
    }
    if (random.chance(0.1)) {
      if (random.chance(0.09)) scoreFromOffside(side);
      return 'offside';
    }
    if (random.chance(0.002)) {
      note({ ...moment(side, teams[defenders].someoneTo('defend')), type: 'goal', detail: 'own' });
    }
    return undefined;
  }

  function substitute(side: Side): void {
    const change = teams[side].substitute();
    if (change) note({ ...moment(side, change.player), ...change, type: 'sub', detail: null });
  }

  for (; at < fullTime; at++) {
    if (at === halfTime) at = secondHalf;
    for (const change of changes) if (change.at === at) substitute(change.side);
    momentum = 0.85 * momentum + random.between(-0.2, 0.2);
    const tilt = homeShare + momentum + 0.15 * extraPlayers;
    const side = random.chance(tilt) ? 'home' : 'away';
    const ending = attack(side);
    spells.push({ at, side, possession: Math.min(0.85, Math.max(0.15, tilt)), ending });
  }
  return { ...times, spells, incidents };
}
