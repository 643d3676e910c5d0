import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

const MINUTE_MS = 60_000;

/** From a day's first moment up to, and not including, the next day's. */
export interface DayBounds {
  start: Date;
  end: Date;
}

// Zone arithmetic goes through Intl, which costs more than the rest of a cached request.
const zones = new LRUCache<string, string>({
  max: 1000,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
});
const bounds = new LRUCache<string, DayBounds>({
  max: 5000,
  memoMethod(key) {
    const [date = '', zone] = key.split(' ');
    const startOf = (day: string): Date => DateTime.fromISO(day, { zone }).toJSDate();
    return { start: startOf(date), end: startOf(addDays(date, 1)) };
  },
});
const localDates = new LRUCache<string, string>({
  max: 1000,
  memoMethod(key) {
    const [epochMinute, zone] = key.split(' ');
    return DateTime.fromMillis(Number(epochMinute) * MINUTE_MS, { zone }).toFormat('yyyy-MM-dd');
  },
});

/** An IANA zone's one spelling, or undefined if there is no such zone. */
export function canonicalZone(name: string): string | undefined {
  try {
    return zones.memo(name);
  } catch {
    return undefined;
  }
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
}

export function localDate(moment: Date, zone: string): string {
  return localDates.memo(`${Math.floor(moment.getTime() / MINUTE_MS)} ${zone}`);
}

export function dayBounds(date: string, zone: string): DayBounds {
  return bounds.memo(`${date} ${zone}`);
}
