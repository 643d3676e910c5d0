/** Rounds by largest remainder, so that the figures add up to what the chances do. */
export function wholePercents(chances: readonly number[]): number[] {
  const exact = chances.map((chance) => chance * 100);
  const spare = Math.round(exact.reduce((sum, percent) => sum + (percent % 1), 0));
  const roundedUp = exact
    .map((percent, index) => ({ index, remainder: percent % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, spare)
    .map(({ index }) => index);
  return exact.map((percent, index) => Math.floor(percent) + Number(roundedUp.includes(index)));
}
