import type { Pair } from '@fmp/contract/primitives';
import type { Fixture, MatchResult } from '@fmp/model/ratings/fixture';
import { poisson, scoreDistribution } from '@fmp/model/scores/distribution';
import { resultChances } from '@fmp/model/scores/grid';
import { cyclic, Random } from '../sample/random.ts';

/** A made-up club whose true strength, in log goals, is known. */
interface Club {
  name: string;
  strength: number;
}

type Played = Fixture & { result: MatchResult };

/** Clubs from the strongest, `<prefix>0`, to the weakest, spread evenly around `mean`. */
export function clubs(prefix: string, count: number, mean = 0): Club[] {
  return Array.from({ length: count }, (_, rank) => ({
    name: `${prefix}${rank}`,
    strength: mean + 0.3 - (0.6 * rank) / (count - 1),
  }));
}

export function daysAfter(date: string, days: number): string {
  return new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
}

/** A match with every signal, which always turns out the same. */
export function simulateMatch(league: string, date: string, home: Club, away: Club): Played {
  const random = new Random('simulated', date, home.name, away.name);
  const lead = 0.13 + home.strength - away.strength;
  const rates: Pair = [Math.exp(0.26 + lead), Math.exp(0.26 - lead)];
  const count = (rate: number) =>
    random.pickWeighted([...poisson(rate).entries()], ([, chance]) => chance)[0];
  const more = (base: Pair, times: number): Pair => [
    base[0] + count(times * Math.sqrt(rates[0])),
    base[1] + count(times * Math.sqrt(rates[1])),
  ];
  const halfTime: Pair = [count(0.45 * rates[0]), count(0.45 * rates[1])];
  const goals: Pair = [halfTime[0] + count(0.55 * rates[0]), halfTime[1] + count(0.55 * rates[1])];
  const shotsOnTarget = more(goals, 2.5);
  const price = (chance: number) => Math.round(96 / chance) / 100;
  const chances = resultChances(scoreDistribution(rates));
  const result: MatchResult = {
    goals,
    halfTime,
    shotsOnTarget,
    shots: more(shotsOnTarget, 7),
    xg: [count(4 * rates[0]) / 4, count(4 * rates[1]) / 4],
    redCards: [count(0.08), count(0.1)],
    odds: { result: [price(chances[0]), price(chances[1]), price(chances[2])] },
  };
  return { league, date, home: home.name, away: away.name, neutral: false, result };
}

/** An even number of clubs meet at home and away, a round each week. */
export function simulateSeason(league: string, start: string, entrants: Club[]): Played[] {
  const circle = entrants.slice(1);
  return Array.from({ length: 2 * circle.length }, (_, round) =>
    Array.from({ length: entrants.length / 2 }, (_, pairing) => {
      const first = pairing === 0 ? cyclic(entrants, 0) : cyclic(circle, round + pairing);
      const second = cyclic(circle, round - pairing);
      const date = daysAfter(start, 7 * round);
      return round % 2 === 0
        ? simulateMatch(league, date, first, second)
        : simulateMatch(league, date, second, first);
    }),
  ).flat();
}
