import type { Locale } from '@fmp/contract/account';
import type { Pair } from '@fmp/contract/primitives';
import { DateTime } from 'luxon';
import { LANGUAGES, useLocale } from './languages';
import { wholePercents } from './whole-percents';

/** An ISO date or instant, or milliseconds. */
type When = string | number;

export interface Format {
  number: (value: number, decimals?: number) => string;
  signed: (value: number) => string;
  /** A measured share, which can really be 0% or 100%. */
  share: (share: number) => string;
  /** A chance, which is never quite certain. */
  percent: (chance: number) => string;
  /** The chances of one market's outcomes, rounded so that they add up. */
  percents: (chances: readonly number[]) => string[];
  score: (score: Pair) => string;
  time: (when: When) => string;
  date: (when: When, options?: Intl.DateTimeFormatOptions) => string;
  /** The time, with the date too unless that is today. */
  moment: (when: When) => string;
  compare: (a: string, b: string) => number;
}

/** Always in the system's own zone, by offset: Hermes rejects some valid zone names. */
function local(when: When): DateTime {
  return typeof when === 'number' ? DateTime.fromMillis(when) : DateTime.fromISO(when);
}

/** The phone's calendar date at that moment, as YYYY-MM-DD, optionally some days on. */
export function localDate(when: When, days: number = 0): string {
  return local(when).plus({ days }).toISODate() ?? '';
}

function createFormat(locale: string): Format {
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const share = (value: number): string => percentFormat.format(value);

  // On Hermes, `toLocaleString` constructs a native formatter on every call.
  const defaultFormat = new Intl.NumberFormat(locale);
  const formatsByDecimals: Record<number, Intl.NumberFormat> = {};

  function formatNumber(value: number, decimals: number = 0): string {
    formatsByDecimals[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return formatsByDecimals[decimals].format(value);
  }

  function hedged(whole: number): string {
    if (whole < 1) return `<${share(0.01)}`;
    return whole > 99 ? `>${share(0.99)}` : share(whole / 100);
  }

  function date(when: When, options?: Intl.DateTimeFormatOptions): string {
    const day = local(when);
    const year = day.hasSame(DateTime.now(), 'year') ? undefined : 'numeric';
    return day.toLocaleString(
      options ?? { weekday: 'short', day: 'numeric', month: 'short', year },
      { locale },
    );
  }

  const time = (when: When): string => date(when, DateTime.TIME_24_SIMPLE);

  return {
    number: formatNumber,
    signed: (value) =>
      `${['−', '', '+'][Math.sign(value) + 1]}${defaultFormat.format(Math.abs(value))}`,
    share,
    percent: (chance) => hedged(Math.round(chance * 100)),
    percents: (chances) => wholePercents(chances).map(hedged),
    score: (score) => score.join('–'),
    time,
    date,
    moment: (when) =>
      local(when).hasSame(DateTime.now(), 'day') ? time(when) : `${date(when)}, ${time(when)}`,
    compare: new Intl.Collator(locale).compare,
  };
}

const formats: Partial<Record<Locale, Format>> = {};

export function formatFor(locale: Locale): Format {
  formats[locale] ??= createFormat(LANGUAGES[locale].tag);
  return formats[locale];
}

export function useFormat(): Format {
  return formatFor(useLocale());
}
