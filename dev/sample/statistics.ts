import { countBySide, isGoal, isSendingOff } from '@fmp/contract/match-detail';
import type { MatchEvent, Statistic } from '@fmp/contract/match-facts';
import type { Pair, Side } from '@fmp/contract/primitives';
import { opponentOf, type Shot, type Spell } from './play.ts';

const PASSES_PER_MINUTE = 9;
/** By each side, so the one with less of the ball is the less accurate. */
const STRAY_PASSES_PER_MINUTE = 0.85;
/** A shot worth less than this came from outside the box. */
const BOX_XG = 0.028;

const bySide = (figure: (side: Side) => number): Pair => [figure('home'), figure('away')];
const percent = (part: number, whole: number): number => Math.round((100 * part) / (whole || 1));

export function scoreOf(events: MatchEvent[]): Pair {
  return countBySide(events.filter(isGoal));
}

/** The running totals of the play so far. */
export function statisticsOf(spells: Spell[], events: MatchEvent[]): Record<Statistic, Pair> {
  const endingsOf = (side: Side): Spell['ending'][] =>
    spells.filter((spell) => spell.side === side).map(({ ending }) => ending);
  const endings = { home: endingsOf('home'), away: endingsOf('away') };
  const shots = {
    home: endings.home.filter((ending) => typeof ending === 'object'),
    away: endings.away.filter((ending) => typeof ending === 'object'),
  };
  const ended = (side: Side, how: Spell['ending']): number =>
    endings[side].filter((ending) => ending === how).length;
  const shot = (side: Side, how: Shot['outcome']): number =>
    shots[side].filter(({ outcome }) => outcome === how).length;
  const homeMinutes = spells.reduce((sum, { possession }) => sum + possession, 0);
  const minutesOnBall = { home: homeMinutes, away: spells.length - homeMinutes };
  const passes = (side: Side): number => Math.round(minutesOnBall[side] * PASSES_PER_MINUTE);
  const accurate = (side: Side): number =>
    passes(side) - Math.floor(spells.length * STRAY_PASSES_PER_MINUTE);
  const homePossession = percent(passes('home'), passes('home') + passes('away'));

  return {
    xg: bySide((side) => Math.round(100 * shots[side].reduce((sum, { xg }) => sum + xg, 0)) / 100),
    possession: [homePossession, 100 - homePossession],
    shots: bySide((side) => shots[side].length),
    shotsOnTarget: bySide((side) => shot(side, 'goal') + shot(side, 'saved')),
    shotsOffTarget: bySide((side) => shot(side, 'wide')),
    shotsBlocked: bySide((side) => shot(side, 'blocked')),
    shotsInsideBox: bySide((side) => shots[side].filter(({ xg }) => xg >= BOX_XG).length),
    shotsOutsideBox: bySide((side) => shots[side].filter(({ xg }) => xg < BOX_XG).length),
    corners: bySide((side) => ended(side, 'corner')),
    saves: bySide((side) => shot(opponentOf(side), 'saved')),
    passes: bySide(passes),
    passesAccurate: bySide(accurate),
    passAccuracy: bySide((side) => percent(accurate(side), passes(side))),
    fouls: bySide((side) => ended(opponentOf(side), 'fouled')),
    offsides: bySide((side) => ended(side, 'offside')),
    yellowCards: countBySide(
      events.filter(({ type, detail }) => type === 'card' && detail !== 'red'),
    ),
    redCards: countBySide(events.filter(isSendingOff)),
  };
}
