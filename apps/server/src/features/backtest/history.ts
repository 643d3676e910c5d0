import type { FinalScore } from '@fmp/model/markets/views';
import type { Fixture, MatchResult } from '@fmp/model/ratings/fixture';
import { ExplainedError } from '../../explained-error.ts';
import { printable } from '../ingest/bad-input.ts';
import type { ReadOptions } from '../ingest/files/match-file.ts';
import { readMatchFiles } from '../ingest/files/read-files.ts';
import type { MatchRecord } from '../ingest/match-record.ts';
import { distinctMatches } from '../ingest/rules/distinct-matches.ts';
import { forfeitsAmong } from '../ingest/rules/forfeits.ts';
import { readTimelines, type Timeline } from './timelines.ts';

/** A match as the model reads it, beside all that the files say of it. A forfeit has no result. */
export interface FinishedMatch extends Fixture {
  score: FinalScore;
  record: MatchRecord;
  timeline?: Timeline;
}

export interface HistoryOptions extends ReadOptions {
  timelines?: string;
}

/** The finished matches in date order. A bad file is reported and left out. */
export async function readHistory(
  paths: string[],
  options: HistoryOptions = {},
): Promise<FinishedMatch[]> {
  const timelineOf = options.timelines ? readTimelines(options.timelines, options) : undefined;
  const { files, refusals } = await readMatchFiles(paths, options);
  for (const note of files.flatMap(({ notes }) => notes)) console.warn(`Note: ${printable(note)}`);
  for (const refusal of refusals) console.error(`Refused ${refusal}`);
  if (refusals.length > 0) process.exitCode = 1;

  const records = distinctMatches(files);
  const forfeits = forfeitsAmong(records);
  const history: FinishedMatch[] = [];
  for (const record of records) {
    const { score, shots, shotsOnTarget, redCards, odds } = record;
    if (record.status !== 'ft' || !score.ft) continue;
    const timeline = timelineOf?.(record);
    const xg = record.xg ?? timeline?.xg;
    const result = {
      goals: score.ft,
      halfTime: score.ht,
      shots,
      shotsOnTarget,
      xg,
      redCards,
      odds,
    };
    history.push({
      league: record.league.key,
      home: record.home.key,
      away: record.away.key,
      date: record.date,
      neutral: record.neutral ?? false,
      result: forfeits.has(record) ? undefined : result,
      score: { ht: score.ht, ft: score.ft },
      record,
      timeline,
    });
  }
  if (history.length === 0) throw new ExplainedError('No finished match was read.');
  return history.sort((a, b) => (a.date < b.date ? -1 : Number(a.date !== b.date)));
}

/** Makes a way to hide part of what a match has to teach. */
export function teaching(only: (result: MatchResult) => MatchResult) {
  return (match: FinishedMatch): FinishedMatch => ({
    ...match,
    result: match.result && only(match.result),
  });
}

export const goalsOnly = teaching(({ goals }) => ({ goals }));
export const withoutOdds = teaching((result) => ({ ...result, odds: undefined }));
