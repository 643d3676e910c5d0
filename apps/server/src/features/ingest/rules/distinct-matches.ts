import type { MatchRecord, Source } from '../match-record.ts';
import { MatchBook } from './match-book.ts';

/** The matches that importing these files would store, each once, worked out with no database. */
export function distinctMatches(
  files: { source: Source; records: MatchRecord[] }[],
): MatchRecord[] {
  const book = new MatchBook<MatchRecord>();
  for (const { source, records } of files) book.enter(source, records);
  return book.entries.map(({ match }) => match);
}
