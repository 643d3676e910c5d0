import type { Transfer } from '@fmp/contract/club-facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { LANGUAGES, useLocale } from '../../i18n/languages';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { FigureTable } from '../leagues/FigureTable';
import type { ClubViewProps } from './club-view';

const DIRECTIONS = ['in', 'out'] as const;
const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function Transfers({ club }: ClubViewProps): ReactElement {
  const { t } = useTranslation('info');
  const format = useFormat();
  const { tag } = LANGUAGES[useLocale()];
  if (club.transfers.length === 0) {
    return (
      <EmptyState icon="swap-horizontal" title={t('transfers.empty')} hint={t('notCovered')} />
    );
  }

  function termsOf({ fee, kind }: Transfer): string {
    if (!fee) return kind === 'unknown' ? '' : t(`transfers.kind.${kind}`);
    return fee.amount.toLocaleString(tag, {
      style: 'currency',
      currency: fee.currency,
      notation: 'compact',
      maximumSignificantDigits: 3,
    });
  }

  return (
    <>
      <Text variant="caption">{t('transfers.caption')}</Text>
      {DIRECTIONS.map((direction) => {
        const moves = club.transfers.filter((move) => move.direction === direction);
        return (
          moves.length > 0 && (
            <FigureTable
              key={direction}
              title={t(`transfers.${direction}`)}
              rows={moves}
              subject={(move) => ({
                name: move.player,
                detail: [move.otherClub, format.date(move.date, DAY)].filter(Boolean).join(' · '),
                remark: { text: termsOf(move) },
              })}
            />
          )
        );
      })}
    </>
  );
}
