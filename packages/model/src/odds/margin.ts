import { completeOdds, type Odds } from '@fmp/contract/odds';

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

const NEWTON_STEPS = 3;

/**
 * Raises the inverses to the power at which they add up to 1. That takes more of the margin from
 * long shots, where bookmakers put more of it, so the ratings learn from these.
 */
export function powerChances<Prices extends number[]>(prices: Prices): Prices {
  const logs = prices.map(Math.log);
  let power = 1;
  for (let step = 0; step < NEWTON_STEPS; step++) {
    let sum = 0;
    let slope = 0;
    for (const log of logs) {
      const chance = Math.exp(-power * log);
      sum += chance;
      slope += chance * log;
    }
    power += (sum - 1) / slope;
  }
  return proportionalChances(logs.map((log) => Math.exp(power * log)) as Prices);
}
