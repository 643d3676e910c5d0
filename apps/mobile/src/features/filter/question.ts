import { MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import type { MarketLine } from '../scorecard/queries';

/** What the day's matches are ranked by. */
export interface Question extends MarketLine {
  outcome: Outcome;
}

/** The part of a goal that an Asian line must have for each of these to be possible. */
const NEEDED_FRACTION: Partial<Record<Outcome, number>> = {
  push: 0,
  halfWin: 0.25,
  halfLoss: 0.75,
};

export function possibleOutcomes({ market, line }: MarketLine): Outcome[] {
  const fraction = line === null ? 0 : line - Math.floor(line);
  return MARKETS[market].outcomes.filter(
    (outcome) => (NEEDED_FRACTION[outcome] ?? fraction) === fraction,
  );
}

/** Keeps the outcome if the new line allows it. */
export function withLine({ market, outcome }: Question, line: number | null): Question {
  const outcomes = possibleOutcomes({ market, line });
  return { market, line, outcome: outcomes.includes(outcome) ? outcome : (outcomes[0] as Outcome) };
}

/** A market opens on its middle line. */
export function withMarket(question: Question, market: MarketId): Question {
  const { lines } = MARKETS[market];
  return withLine({ ...question, market }, lines[Math.floor((lines.length - 1) / 2)] ?? null);
}
