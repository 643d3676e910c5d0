import type { Match } from '@fmp/contract/matches';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Format, useFormat } from '../../i18n/format';

export interface MatchWords {
  /** A few characters: the kick-off time, the minute, HT or FT. */
  clock: (match: Match) => string;
  /** The same in full, for a header or a screen reader. */
  status: (match: Match) => string;
  /** Both sides, the score and the status. */
  spoken: (match: Match) => string;
}

type Stage = 'unscheduled' | 'live' | 'ht' | 'ft' | 'aet' | 'shootOut' | 'postponed' | 'cancelled';

function stageOf({ status, score }: Match): Stage {
  if (status === 'scheduled') return 'unscheduled';
  if (status === 'ft' && score.shootOut) return 'shootOut';
  return status === 'ft' && score.et ? 'aet' : status;
}

/** As in 45+2. */
export function minuteOf(minute: number, added?: number | null): string {
  return added ? `${minute}+${added}` : String(minute);
}

export function formatFixture(homeName: string, awayName: string): string {
  return `${homeName} – ${awayName}`;
}

export function matchWords(t: TFunction<'matches'>, format: Format): MatchWords {
  function describe(match: Match, length: 'short' | 'long'): string {
    if (match.status === 'scheduled' && !match.timeUnknown) return format.time(match.kickoffAt);
    if (match.status === 'live' && match.minute !== undefined) {
      return t(`${length}.minute`, { minute: minuteOf(match.minute, match.added) });
    }
    return t(`${length}.${stageOf(match)}`);
  }

  return {
    clock: (match) => describe(match, 'short'),
    status: (match) => describe(match, 'long'),
    spoken(match) {
      const { home, away, score } = match;
      const sides = score.now
        ? `${home.name} ${score.now[0]}, ${away.name} ${score.now[1]}`
        : t('versus', { home: home.name, away: away.name });
      return `${sides}, ${describe(match, 'long')}`;
    },
  };
}

export function useMatchWords(): MatchWords {
  const { t } = useTranslation('matches');
  const format = useFormat();
  return useMemo(() => matchWords(t, format), [t, format]);
}
