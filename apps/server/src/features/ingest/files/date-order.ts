import { BadInput, quoted } from '../bad-input.ts';
import { type Day, readDay } from './calendar.ts';

function measureSpanMs(days: Day[]): number {
  const times = days.map(({ startMs }) => startMs);
  return times.reduce((a, b) => Math.max(a, b)) - times.reduce((a, b) => Math.min(a, b));
}

/** The wrong order scatters one week's matches over several months. */
function isCloserMonthFirst(daysByText: Map<string, Day>): boolean {
  const monthFirstDays = [...daysByText.keys()].map((text) => readDay(text, 'mdy'));
  return measureSpanMs(monthFirstDays) < measureSpanMs([...daysByText.values()]);
}

/**
 * Checks a file's dates, which were read day first. If none of them proves that order, it throws
 * where they suggest the other order, and otherwise returns a note for the operator.
 */
export function checkDateOrder(daysByText: Map<string, Day>): string[] {
  if ([...daysByText.values()].some((day) => day.provesOrder)) return [];
  const [text, day] = [...daysByText].find(([, { ambiguous }]) => ambiguous) ?? [];
  if (!text || !day) return [];
  // Football-Data pads its dates. Without the zeros, a spreadsheet has reformatted them.
  const isPadded = /^\d\d\D\d\d/.test(text);
  if (!isPadded || isCloserMonthFirst(daysByText)) {
    throw new BadInput(
      `${quoted(text)} could have the day or the month first. Pass --date-order dmy or mdy.`,
    );
  }
  return [`read ${quoted(text)} as ${day.date}. If the month comes first, pass --date-order mdy.`];
}
