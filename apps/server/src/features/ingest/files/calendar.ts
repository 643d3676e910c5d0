import { BadInput, quoted } from '../bad-input.ts';
import type { ReadOptions } from './match-file.ts';

// Plain arithmetic, because a date library would take longer than all the rest of reading a file.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** Three parts, and the midnight that a spreadsheet may add. */
const DATE = /^(\w+)[-/., ]+(\w+)[-/., ]+(\d+)(?:[ T]0?0:00(?::00)?)?$/;
const TIME = /^(\d\d?)[:.](\d\d)(?::\d\d)?\s*([ap]m)?$/i;

export interface Day {
  /** YYYY-MM-DD. */
  date: string;
  /** Its start in UTC. */
  startMs: number;
  /** The text is a date in one order only. */
  provesOrder: boolean;
  /** The text is another date in the other order. */
  ambiguous: boolean;
}

function monthNumber(text: string): number {
  return MONTHS.indexOf(text.slice(0, 3).toLowerCase()) + 1 || Number(text);
}

function fullYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year + (year < 70 ? 2000 : 1900);
}

function startOf(yearText: string, monthText: string, dayText: string): Date | undefined {
  const [year, month, day] = [fullYear(yearText), monthNumber(monthText) - 1, Number(dayText)];
  const start = new Date(Date.UTC(year, month, day));
  const exists = start.getUTCMonth() === month && start.getUTCDate() === day;
  return exists && year >= 1900 && year < 2100 ? start : undefined;
}

export function readDay(text: string, order: ReadOptions['dateOrder'] = 'dmy'): Day {
  const [, first = '', second = '', third = ''] = DATE.exec(text) ?? [];
  const readings = { dmy: startOf(third, second, first), mdy: startOf(third, first, second) };
  const otherOrder = order === 'dmy' ? 'mdy' : 'dmy';
  const other = readings[otherOrder];
  const needsOrder = first.length <= 2 && second.length <= 2;
  const start = needsOrder
    ? readings[order]
    : (readings[order] ?? other ?? startOf(first, second, third));
  if (!start) {
    const advice = other
      ? `Pass --date-order ${otherOrder} if the file has that order`
      : 'Write it as 25/05/2025';
    throw new BadInput(`${quoted(text)} is not a date. ${advice}.`);
  }
  return {
    date: start.toISOString().slice(0, 10),
    startMs: start.getTime(),
    provesOrder: needsOrder && !other,
    ambiguous: needsOrder && other !== undefined && other.getTime() !== start.getTime(),
  };
}

/** A time of day, in milliseconds from midnight. */
export function readTime(text: string): number {
  const [, hourText, minuteText, half] = TIME.exec(text) ?? [];
  const [written, minute] = [Number(hourText), Number(minuteText)];
  if (!(written < 24 && minute < 60)) {
    throw new BadInput(`${quoted(text)} is not a time. Write it as 15:00.`);
  }
  const hour = half ? (written % 12) + (half.toLowerCase() === 'pm' ? 12 : 0) : written;
  return hour * HOUR_MS + minute * MINUTE_MS;
}

/** British clocks change at 01:00 UTC on the last Sundays of March and October. */
function clockChange(year: number, month: 2 | 9): number {
  return Date.UTC(year, month, 31 - new Date(Date.UTC(year, month, 31)).getUTCDay(), 1);
}

/** The moment at which British clocks show this time. With no time, it is noon UTC. */
export function ukKickoff({ date, startMs }: Day, timeMs?: number): Date {
  if (timeMs === undefined) return new Date(startMs + 12 * HOUR_MS);
  const year = Number(date.slice(0, 4));
  const inSummer = startMs + timeMs - HOUR_MS;
  const isSummer = inSummer >= clockChange(year, 2) && inSummer < clockChange(year, 9);
  return new Date(isSummer ? inSummer : inSummer + HOUR_MS);
}

/** The starting year of a season that runs from July to June. */
export function seasonOn(date: string, country: string): number {
  const year = Number(date.slice(0, 4));
  // The pandemic carried 2019/20 to 7 August, by when only Scotland had started again.
  const restart = country === 'GB-SCT' ? '08-01' : '08-08';
  return date.slice(5) < (year === 2020 ? restart : '07-01') ? year - 1 : year;
}

/** The starting year of a season written as 2024, 2024/2025 or 2024-25. */
export function readSeason(text: string): number {
  const [year] = /^(?:19|20)\d\d(?!\d)/.exec(text) ?? [];
  if (!year) throw new BadInput(`${quoted(text)} is not a season. Write it as 2024 or 2024/2025.`);
  return Number(year);
}
