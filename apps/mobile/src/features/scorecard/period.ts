import { daysIn, MAX_HISTORY_DAYS } from '@fmp/contract/record';
import { localDate } from '../../i18n/format';
import type { DateRange } from './queries';

/** A number of days up to yesterday, or dates that the user chose. */
export type Period = number | DateRange;

export function rangeOf(period: Period, yesterday: string): DateRange {
  return typeof period === 'number'
    ? { from: localDate(yesterday, 1 - period), to: yesterday }
    : period;
}

/** Moves one end. The other follows where the range would be backwards or too long. */
export function withEnd(range: DateRange, end: keyof DateRange, date: string): DateRange {
  const days = Math.min(Math.max(daysIn({ ...range, [end]: date }), 1), MAX_HISTORY_DAYS);
  return end === 'from' ? { from: date, to: localDate(date, days - 1) } : rangeOf(days, date);
}
