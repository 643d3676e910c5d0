import type { Pressure } from '@fmp/contract/match-facts';

export interface Spell {
  from: number;
  to: number;
}

/** The unbroken runs of minutes that have a reading. */
export function coveredSpells(pressure: Pressure): Spell[] {
  const spells: Spell[] = [];
  for (const { minute } of pressure) {
    const last = spells.at(-1);
    if (last?.to === minute - 1) last.to = minute;
    else spells.push({ from: minute, to: minute });
  }
  return spells;
}

/** The runs of minutes that were played and have none. */
export function gapsBetween(covered: Spell[], minutesPlayed: number): Spell[] {
  return [...covered, { from: minutesPlayed + 1 }]
    .map(({ from }, index) => ({ from: (covered[index - 1]?.to ?? 0) + 1, to: from - 1 }))
    .filter(({ from, to }) => from <= to);
}
