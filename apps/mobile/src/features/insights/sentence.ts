import type { Note, Scope } from '@fmp/contract/insights';
import type { Team } from '@fmp/contract/matches';
import type { Side } from '@fmp/contract/primitives';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n/format';

/** A stretch of a sentence, and what it means for the club that the sentence names. */
interface Phrase {
  text: string;
  tone?: 'win' | 'drawn' | 'loss';
}

/** Names go in only once the marks have been read, so nothing in one can be taken for a mark. */
const nameOf = (side: Side): string => `<club>${side}</club>`;

function markedUp(note: Note, t: TFunction<'insights'>, format: Format): string {
  const team = nameOf(note.side);
  const opponent = nameOf(note.side === 'home' ? 'away' : 'home');
  const sampleOf = (scope: Scope, total: number): string =>
    t(`sample.${scope}`, { total, opponent });

  switch (note.kind) {
    case 'trend': {
      const { trait, scope, count: hits, total } = note;
      // The plural is that of the exceptions, as in "lost only one of".
      const values = { team, hits, count: total - hits, sample: sampleOf(scope, total) };
      return t(`trend.${trait}.${hits === total ? 'every' : 'some'}`, values);
    }
    case 'timing': {
      const { goals, period, count: hits, total } = note;
      const values = { team, hits, total, period: t(`period.${period}`) };
      return t(`timing.${goals}.${hits === total ? 'every' : 'some'}`, values);
    }
    case 'record': {
      const results = (['won', 'drawn', 'lost'] as const)
        .filter((result) => note[result] > 0)
        .map((result) => t(`record.${result}`, { count: note[result] }));
      const last = results.pop() ?? '';
      return t('record.sentence', {
        team,
        results: results.length > 0 ? t('record.and', { first: results.join(', '), last }) : last,
        sample: sampleOf(note.scope, note.played),
        scored: t('record.scored', { count: note.scored }),
        conceded: t('record.conceded', { count: note.conceded }),
      });
    }
    case 'lastMeeting':
      return t(`lastMeeting.${note.scored > note.conceded ? 'won' : 'drawn'}`, {
        team,
        score: format.score([note.scored, note.conceded]),
        month: format.date(note.date, { month: 'long', year: 'numeric' }),
      });
  }
}

/** A note in the reader's language. The catalogues mark wins, draws and defeats with tags. */
export function sentenceOf(
  note: Note,
  clubs: Record<Side, Team>,
  t: TFunction<'insights'>,
  format: Format,
): Phrase[] {
  const stretches = markedUp(note, t, format).matchAll(/<(\w+)>(.*?)<\/\1>|[^<]+/g);
  return Array.from(stretches, ([whole, mark, text = whole]) =>
    mark === 'club' ? { text: clubs[text as Side].name } : { text, tone: mark as Phrase['tone'] },
  );
}
