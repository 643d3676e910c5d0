import type { Note } from '@fmp/contract/insights';
import { sum } from '../leagues/tally.ts';

/** A note that may be worth telling. */
export interface Finding {
  note: Note;
  /** How often an ordinary club would do as much. The lower, the more unusual. */
  chance: number;
  /** What it is about. Two notes that share a topic would say nearly the same. */
  topics: string[];
}

/** The chance that at least `count` of some independent events happen, given each one's own. */
export function chanceOfAtLeast(count: number, chances: number[]): number {
  let exactly = [1];
  for (const chance of chances) {
    exactly = [...exactly, 0].map(
      (share, hits, before) => share * (1 - chance) + (before[hits - 1] ?? 0) * chance,
    );
  }
  return sum(exactly.slice(count));
}

/** Most unusual first, and only the first on each topic. */
export function distinctByRarity(findings: Finding[]): Finding[] {
  const told = new Set<string>();
  return findings
    .toSorted((a, b) => a.chance - b.chance)
    .filter(({ topics }) => {
      if (topics.some((topic) => told.has(topic))) return false;
      for (const topic of topics) told.add(topic);
      return true;
    });
}
