import type { Position } from '@fmp/contract/match-facts';
import type { Player } from './clubs.ts';
import type { Random } from './random.ts';
import { isOutfield, type Selection } from './selection.ts';

const LIKELIHOOD = {
  shoot: { goalkeeper: 0, defender: 1, midfielder: 3, forward: 8 },
  assist: { goalkeeper: 0, defender: 2, midfielder: 5, forward: 4 },
  defend: { goalkeeper: 0, defender: 5, midfielder: 4, forward: 2 },
} satisfies Record<string, Record<Position, number>>;

/** One side's players as a match goes on, so that only those on the pitch do anything. */
export interface TeamInPlay {
  someoneTo(action: keyof typeof LIKELIHOOD, except?: string): string;
  book(): { player: string; detail: 'yellow' | 'secondYellow' | 'red' };
  substitute(): { player: string; otherPlayer: string } | undefined;
}

export function teamInPlay(selection: Selection, random: Random): TeamInPlay {
  const starters = selection.rows.flat();
  let pitch = starters;
  let bench = selection.bench.filter(isOutfield);
  const booked = new Set<Player>();

  return {
    someoneTo: (action, except) =>
      random.pickWeighted(pitch, ({ name, position }) =>
        name === except ? 0 : LIKELIHOOD[action][position],
      ).name,

    book() {
      const offender = random.pickWeighted(
        pitch,
        (player) => LIKELIHOOD.defend[player.position] * (booked.has(player) ? 0.2 : 1),
      );
      const caution = booked.has(offender) ? 'secondYellow' : 'yellow';
      const detail = random.chance(0.03) ? 'red' : caution;
      booked.add(offender);
      if (detail !== 'yellow') pitch = pitch.filter((player) => player !== offender);
      return { player: offender.name, detail };
    },

    substitute() {
      const tired = starters.filter(
        (player) =>
          pitch.includes(player) && bench.some(({ position }) => position === player.position),
      );
      if (tired.length === 0) return undefined;
      const off = random.pick(tired);
      const on = random.pick(bench.filter(({ position }) => position === off.position));
      pitch = pitch.map((player) => (player === off ? on : player));
      bench = bench.filter((player) => player !== on);
      return { player: on.name, otherPlayer: off.name };
    },
  };
}
