import { isInPlay, isSoon, type Match } from '@fmp/contract/matches';
import { DateTime } from 'luxon';
import { localDate } from '../../i18n/format';

export const DAY_FILTERS = ['today', 'soon', 'live'] as const;
export type DayFilter = (typeof DAY_FILTERS)[number];

/** A day's own matches, and those that are soon or live, which may belong to the day beside it. */
export function filterDay(matches: Match[], date: string, now: number): Record<DayFilter, Match[]> {
  const start = DateTime.fromISO(date).toMillis();
  const end = DateTime.fromISO(localDate(date, 1)).toMillis();
  return {
    today: matches.filter(({ kickoffAt }) => {
      const kickoffTime = Date.parse(kickoffAt);
      return kickoffTime >= start && kickoffTime < end;
    }),
    soon: matches.filter((match) => isSoon(match, now)),
    live: matches.filter(isInPlay),
  };
}
