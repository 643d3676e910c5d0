import { type Scope, TRAITS, type Trait } from '@fmp/contract/insights';
import type { Pair, Side } from '@fmp/contract/primitives';
import type { Goals } from '../leagues/tally.ts';
import { chanceOfAtLeast, type Finding } from './finding.ts';
import type { Played } from './history.ts';

type Topic = 'results' | 'attack' | 'defence' | 'goals';

interface Rule {
  holds: (goals: Goals) => boolean;
  /** How often it holds for a home and for an away side, over 42,000 European league matches. */
  usual: Pair;
  topics: Topic[];
}

function rule(topics: Topic[], usual: Pair, holds: Rule['holds']): Rule {
  return { topics, usual, holds };
}

export const TRAIT_RULES: Record<Trait, Rule> = {
  won: rule(['results'], [0.44, 0.29], (match) => match.scored > match.conceded),
  drawn: rule(['results'], [0.26, 0.26], (match) => match.scored === match.conceded),
  lost: rule(['results'], [0.29, 0.44], (match) => match.scored < match.conceded),
  unbeaten: rule(['results'], [0.71, 0.56], (match) => match.scored >= match.conceded),
  winless: rule(['results'], [0.56, 0.71], (match) => match.scored <= match.conceded),
  scored: rule(['attack'], [0.77, 0.68], (match) => match.scored > 0),
  scoredTwice: rule(['attack'], [0.43, 0.32], (match) => match.scored > 1),
  failedToScore: rule(['attack'], [0.23, 0.32], (match) => match.scored === 0),
  conceded: rule(['defence'], [0.68, 0.77], (match) => match.conceded > 0),
  concededTwice: rule(['defence'], [0.32, 0.43], (match) => match.conceded > 1),
  cleanSheet: rule(['defence'], [0.32, 0.23], (match) => match.conceded === 0),
  bothScored: rule(
    ['attack', 'defence', 'goals'],
    [0.52, 0.52],
    (match) => match.scored > 0 && match.conceded > 0,
  ),
  highScoring: rule(['goals'], [0.5, 0.5], (match) => match.scored + match.conceded > 2),
  lowScoring: rule(['goals'], [0.5, 0.5], (match) => match.scored + match.conceded <= 2),
};

/** Fixed, because a sample cut to suit each club would make any of them look remarkable. */
const SAMPLE_SIZES: Record<Scope, number> = { all: 10, home: 8, away: 8, meetings: 8 };
const FEWEST_MATCHES = 3;

/** Some of one club's matches, newest first. */
export interface Sample {
  side: Side;
  scope: Scope;
  matches: Played[];
}

/** A club's form and its home form tell one story. Its meetings with this opponent tell another. */
function topicOf({ side, scope }: Sample, topic: Topic): string {
  return `${scope === 'meetings' ? scope : side} ${topic}`;
}

function usualChance({ usual: [home, away] }: Rule, { neutral, side }: Played): number {
  if (neutral) return (home + away) / 2;
  return side === 'home' ? home : away;
}

/** For every trait: the run that it is on, and how often it held in the latest matches. */
export function trendsIn(sample: Sample): Finding[] {
  const { side, scope, matches } = sample;
  return TRAITS.flatMap((trait) => {
    const traitRule = TRAIT_RULES[trait];
    const runEnd = matches.findIndex((match) => !traitRule.holds(match));
    const run = runEnd < 0 ? matches : matches.slice(0, runEnd);
    return [run, matches.slice(0, SAMPLE_SIZES[scope])].flatMap((latest): Finding[] => {
      const count = latest.filter(traitRule.holds).length;
      if (count < FEWEST_MATCHES || count < latest.length / 2) return [];
      const chances = latest.map((match) => usualChance(traitRule, match));
      return [
        {
          note: { kind: 'trend', side, scope, trait, count, total: latest.length },
          chance: chanceOfAtLeast(count, chances),
          topics: traitRule.topics.map((topic) => topicOf(sample, topic)),
        },
      ];
    });
  });
}
