import { Position } from '@fmp/contract/match-facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { FigureTable } from '../leagues/FigureTable';
import type { ClubViewProps } from './club-view';

const UNNUMBERED = Number.MAX_SAFE_INTEGER;

export function Squad({ club, pastSeason }: ClubViewProps): ReactElement {
  const { t } = useTranslation('info');
  if (club.squad.length === 0) {
    const hint = t(pastSeason ? 'pastSeason' : 'notCovered');
    return <EmptyState icon="account-group-outline" title={t('squads.empty')} hint={hint} />;
  }

  const age = t('squads.age');
  return (
    <>
      <Text variant="caption">{t('squads.caption')}</Text>
      {[...Position.options, null].map((position) => {
        const players = club.squad
          .filter((player) => player.position === position)
          .sort((a, b) => (a.number ?? UNNUMBERED) - (b.number ?? UNNUMBERED));
        return (
          players.length > 0 && (
            <FigureTable
              key={position}
              title={t(`squads.${position ?? 'other'}`)}
              rows={players}
              subject={({ number, name }) => ({ number, name })}
              columns={[{ heading: age, name: age, width: 36, text: (row) => row.age ?? '–' }]}
            />
          )
        );
      })}
    </>
  );
}
