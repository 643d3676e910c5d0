const HALF = 45;
const INTERVAL = 15;

/** Like every `at` in a match, these count whole minutes since kick-off, the interval included. */
export interface Whistles {
  halfTime: number;
  secondHalf: number;
  fullTime: number;
}

export function whistles(addedToFirst: number, addedToSecond: number): Whistles {
  const halfTime = HALF + addedToFirst;
  const secondHalf = halfTime + INTERVAL;
  return { halfTime, secondHalf, fullTime: secondHalf + HALF + addedToSecond };
}

/** What the scoreboard shows. It stops at 45 and at 90, where added time takes over. */
export function matchMinute(
  { secondHalf }: Whistles,
  at: number,
): { minute: number; added: number | null } {
  const [running, limit] =
    at < secondHalf ? [at + 1, HALF] : [HALF + at - secondHalf + 1, 2 * HALF];
  return { minute: Math.min(running, limit), added: running > limit ? running - limit : null };
}
