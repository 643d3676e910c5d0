import type { Position } from '@fmp/contract/match-facts';
import { decodeHTMLStrict } from 'entities/decode';
import * as v from 'valibot';

export const Key = v.pipe(v.number(), v.integer(), v.transform(String));

/** Text without its HTML entities, or the characters that PostgreSQL refuses. */
export const Text = v.pipe(
  v.string(),
  v.transform((text) => decodeHTMLStrict(text).replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')),
  v.trim(),
  v.nonEmpty(),
);

/** Goals, minutes and the like. */
export const SmallCount = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(999));

/** A season's tally, for which null stands for none. */
export const Total = v.nullish(v.number(), 0);

export const Year = v.pipe(v.number(), v.integer(), v.minValue(1850), v.maxValue(2099));

/** A number that may come as text: `7`, "0.45" or "55%". */
export const Figure = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.transform(Number.parseFloat))]),
  v.finite(),
  v.minValue(0),
);

/** A detail that its row can do without: null when it is missing or makes no sense. */
export function maybe<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | null> {
  return v.fallback(v.nullable(schema), null);
}

export const Team = v.pipe(
  v.object({ id: Key, name: Text }),
  v.transform(({ id, name }) => ({ key: id, name })),
);

const POSITIONS: Record<string, Position> = {
  G: 'goalkeeper',
  D: 'defender',
  M: 'midfielder',
  F: 'forward',
  A: 'forward',
};

/** Line-ups give a letter, and other replies a word such as "Attacker". */
export const PlayerPosition = maybe(
  v.pipe(
    Text,
    v.transform((label) => POSITIONS[label.charAt(0).toUpperCase()] ?? null),
  ),
);

/** The code of the first pattern that an English label matches. */
export function codeOf<Code>(label: string | null, patterns: [RegExp, Code][]): Code | undefined {
  return patterns.find(([pattern]) => pattern.test(label ?? ''))?.[1];
}

/** Hears of whatever was left out of a reply, and why. */
export type Warn = (problem: string) => void;

/** The rows that can be read. Each of the others is reported and skipped. */
export function readRows<Row>(rows: unknown[], read: (row: unknown) => Row, warn: Warn): Row[] {
  return rows.flatMap((row, index) => {
    try {
      return [read(row)];
    } catch (error) {
      if (!v.isValiError(error)) throw error;
      warn(`Skipped row ${index + 1}: ${v.getDotPath(error.issues[0]) ?? 'row'}: ${error.message}`);
      return [];
    }
  });
}
