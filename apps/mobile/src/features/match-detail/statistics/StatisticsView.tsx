import type { MatchDetail } from '@fmp/contract/match-detail';
import { STATISTICS } from '@fmp/contract/match-facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { StatisticRow } from './StatisticRow';

export function StatisticsView({ detail }: { detail: MatchDetail }): ReactElement {
  const { t } = useTranslation('detail');
  const { match, statistics } = detail;
  const rows = STATISTICS.flatMap((name) => {
    const values = statistics[name];
    return values ? <StatisticRow key={name} match={match} name={name} values={values} /> : [];
  });

  if (rows.length > 0) return <Card>{rows}</Card>;
  return (
    <EmptyState
      icon="chart-bar"
      title={t('empty.statistics.title')}
      hint={t(match.status === 'scheduled' ? 'empty.statistics.hint' : 'empty.notProvided')}
    />
  );
}
