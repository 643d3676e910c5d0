import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { FigureTable } from '../leagues/FigureTable';
import { useColumns } from '../leagues/use-columns';
import type { ClubViewProps } from './club-view';

export function PlayerRatings({ club, pastSeason }: ClubViewProps): ReactElement {
  const { t } = useTranslation('info');
  const format = useFormat();
  const { columnOf } = useColumns();
  if (club.ratings.length === 0) {
    const hint = t(pastSeason ? 'pastSeason' : 'notCovered');
    return <EmptyState icon="account-star-outline" title={t('ratings.empty')} hint={hint} />;
  }

  const heading = t('ratings.rating');
  return (
    <>
      <Text variant="caption">{t('ratings.caption')}</Text>
      <FigureTable
        title={t('views.ratings')}
        rows={club.ratings}
        subject={({ name, appearances }) => ({
          name,
          detail: t('ratings.appearances', { count: appearances }),
        })}
        columns={[
          columnOf('goals'),
          columnOf('assists'),
          {
            heading,
            name: heading,
            width: 46,
            strong: true,
            text: ({ rating }) => format.number(rating, 2),
          },
        ]}
      />
    </>
  );
}
