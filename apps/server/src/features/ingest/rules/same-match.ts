import type { KeyedMatch } from '../match-record.ts';

const DAY_MS = 24 * 60 * 60_000;

export function dayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** The first and last dates of some matches, widened by a margin on each side. */
export function dateSpan(matches: { date: string }[], marginDays: number): [string, string] {
  const days = matches.map(({ date }) => dayNumber(date));
  const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
  return [
    dateOf(days.reduce((a, b) => Math.min(a, b)) - marginDays),
    dateOf(days.reduce((a, b) => Math.max(a, b)) + marginDays),
  ];
}

/** Sources in different time zones may date one match a day apart. */
export function withinADay(a: KeyedMatch, b: KeyedMatch): boolean {
  // Most pairs are months apart, and kick-offs tell so without parsing a date.
  if (Math.abs(a.kickoffAt.getTime() - b.kickoffAt.getTime()) > 4 * DAY_MS) return false;
  return Math.abs(dayNumber(a.date) - dayNumber(b.date)) <= 1;
}

export function isUnplayed({ status }: KeyedMatch): boolean {
  return status === 'scheduled' || status === 'postponed';
}

/** Shared by all meetings of two clubs in a league, whoever is at home. */
export function pairingOf({ league, home, away }: KeyedMatch): string {
  return home.key < away.key
    ? `${league.key}|${home.key}|${away.key}`
    : `${league.key}|${away.key}|${home.key}`;
}

/**
 * Among meetings on other dates, the one that is this match before or after it was moved.
 * `listed` holds those that the same file gives on their own dates.
 */
export function findMoved<Meeting extends { match: KeyedMatch }>(
  record: KeyedMatch,
  meetings: Meeting[],
  listed: Set<Meeting>,
): Meeting | undefined {
  const candidates = meetings.filter((meeting) => {
    const { match } = meeting;
    if (match.season !== record.season || match.home.key !== record.home.key) return false;
    const [earlier, later] = match.date < record.date ? [match, record] : [record, match];
    const playedLater = isUnplayed(earlier) && later.status === 'ft';
    return playedLater || (isUnplayed(match) && !listed.has(meeting));
  });
  return candidates.length === 1 ? candidates[0] : undefined;
}
