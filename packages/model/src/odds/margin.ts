import { completeOdds, type Odds } from '@fmp/contract/odds';
import { zeros } from '../scores/grid.ts';

/** Leaves out a set of prices that cannot have been real, such as one with a misplaced point. */
export function believable({ result, total }: Odds): Odds | undefined {
  const [home, draw, away] = result;
  const checked = completeOdds({ home, draw, away, over: total?.[0], under: total?.[1] });
  if (!('code' in checked)) return checked;
  return checked.set === 'total' ? { result } : undefined;
}

/** Chances in proportion to the prices' inverses: what the Odds engine shows. */
export function proportionalChances<Prices extends number[]>(prices: Prices): Prices {
  const sum = prices.reduce((total, price) => total + 1 / price, 0);
  return prices.map((price) => 1 / price / sum) as Prices;
}

const NEWTON_STEPS = 2;

/**
 * Raises the inverses to the power at which they add up to 1. That takes more of the margin from
 * long shots, where bookmakers put more of it, so the ratings learn from these.
 */
export function powerChances<Prices extends number[]>(prices: Prices): Prices {
  const logs = zeros(prices.length);
  const chances = zeros(prices.length);
  for (let index = 0; index < prices.length; index++) logs[index] = Math.log(prices[index] ?? 1);
  for (let step = 0, power = 1; step <= NEWTON_STEPS; step++) {
    let sum = 0;
    let slope = 0;
    for (let index = 0; index < logs.length; index++) {
      const log = logs[index] ?? 0;
      const chance = (chances[index] = Math.exp(-power * log));
      sum += chance;
      slope += chance * log;
    }
    power += (sum * Math.log(sum)) / slope;
    for (let index = 0; index < logs.length; index++) chances[index] = (chances[index] ?? 0) / sum;
  }
  return chances as Prices;
}
