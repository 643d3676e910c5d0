import type { Transfer } from '@fmp/contract/club-facts';
import { CalendarDate } from '@fmp/contract/primitives';
import * as v from 'valibot';
import { codeOf, Key, maybe, Text } from './values.ts';

/** The provider sends a club's whole history. */
const NEWEST_KEPT = 60;

const Club = v.object({ id: maybe(Key), name: maybe(Text) });

export const PlayerTransfers = v.object({
  player: v.object({ name: Text }),
  transfers: v.array(
    // A few dates have six digits in no known order. Those moves are left out.
    v.object({
      date: maybe(CalendarDate),
      type: maybe(Text),
      teams: v.object({ in: Club, out: Club }),
    }),
  ),
});

const KINDS: [RegExp, Transfer['kind']][] = [
  [/(return|back|end).* loan/i, 'loanReturn'],
  [/loan/i, 'loan'],
  [/free/i, 'free'],
  [/transfer|swap|\d/i, 'transfer'],
];
const CURRENCIES: [RegExp, NonNullable<Transfer['fee']>['currency']][] = [
  [/€/, 'EUR'],
  [/£/, 'GBP'],
  [/\$/, 'USD'],
];
const MULTIPLES: [RegExp, number][] = [
  [/\d ?M/i, 1e6],
  [/\d ?K/i, 1e3],
];

/** From free text such as "€ 500K" or "1.8M €". */
function toFee(label: string | null): Transfer['fee'] {
  const currency = codeOf(label, CURRENCIES);
  const figure = label?.match(/^\D*(\d+(?:\.\d+)?)\D*$/)?.[1];
  if (!currency || !figure) return null;
  return { amount: Math.round(Number(figure) * (codeOf(label, MULTIPLES) ?? 1)), currency };
}

/** A club's latest arrivals and departures, newest first. */
export function toTransfers(
  players: v.InferOutput<typeof PlayerTransfers>[],
  teamKey: string,
): Transfer[] {
  const moves = new Map<string, Transfer>();
  for (const { player, transfers } of players) {
    for (const { date, type, teams } of transfers) {
      const direction = (['in', 'out'] as const).find((end) => teams[end].id === teamKey);
      if (!date || !direction) continue;
      moves.set(`${date} ${direction} ${player.name}`, {
        date,
        player: player.name,
        direction,
        otherClub: teams[direction === 'in' ? 'out' : 'in'].name,
        kind: codeOf(type, KINDS) ?? 'unknown',
        fee: toFee(type),
      });
    }
  }
  return [...moves.values()].sort((a, b) => b.date.localeCompare(a.date)).slice(0, NEWEST_KEPT);
}
