/** Results are corrected for a couple of days, so this many recent dates keep a checkpoint. */
export const RECENT_CHECKPOINTS = 3;

/** Consecutive dates that are replayed in one piece. */
export interface Stretch {
  first: string;
  last: string;
  /** Whether, and for how long, to keep the ratings as they stand before it. */
  checkpoint?: 'permanent' | 'recent';
}

function quarterOf(date: string): string {
  return `${date.slice(0, 4)} ${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
}

/** Cuts a replay at each new quarter, and at each of the latest dates that have results. */
export function stretchesOf(days: { date: string; hasResults: boolean }[]): Stretch[] {
  const recent = days
    .filter((day) => day.hasResults)
    .slice(-RECENT_CHECKPOINTS)
    .map((day) => day.date);
  const lastPlayed = recent.at(-1) ?? '';
  const stretches: Stretch[] = [];

  for (const { date } of days) {
    const open = stretches.at(-1);
    const stretch = { first: date, last: date };
    if (open && quarterOf(open.last) !== quarterOf(date)) {
      stretches.push(date <= lastPlayed ? { ...stretch, checkpoint: 'permanent' } : stretch);
    } else if (recent.includes(date)) stretches.push({ ...stretch, checkpoint: 'recent' });
    else if (open) open.last = date;
    else stretches.push(stretch);
  }
  return stretches;
}
