import type { MatchDetail } from '@fmp/contract/match-detail';
import { isInPlay, type MatchStatus } from '@fmp/contract/matches';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Disclaimer } from '../../../ui/Disclaimer';
import { EmptyState } from '../../../ui/EmptyState';
import { LinkRow } from '../../../ui/LinkRow';
import { StatisticRow } from '../statistics/StatisticRow';
import { ChancesCard } from './ChancesCard';
import { PressureCard } from './PressureCard';
import { Timeline } from './Timeline';

const WITHOUT_EVENTS = {
  scheduled: 'notStarted',
  live: 'quiet',
  ht: 'quiet',
  ft: 'uncovered',
  postponed: 'postponed',
  cancelled: 'cancelled',
} as const satisfies Record<MatchStatus, string>;

export function SummaryView({ detail }: { detail: MatchDetail }): ReactElement {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const { match, events, statistics, pressure, chances, analysisId } = detail;
  const emptiness = WITHOUT_EVENTS[match.status];

  return (
    <>
      {chances && <ChancesCard match={match} chances={chances} />}
      {analysisId !== null && (
        <LinkRow
          icon="chart-box-outline"
          title={t('chances.yourAnalysis')}
          onPress={() => navigation.navigate('AnalysisResult', { analysisId })}
        />
      )}
      {analysisId === null && isInPlay(match) && !match.score.ft && (
        <Banner icon="chart-line" message={t('chances.locked')} />
      )}
      {pressure.length > 0 && <PressureCard detail={detail} />}
      {events.length > 0 ? (
        <Timeline match={match} events={events} />
      ) : (
        <EmptyState
          icon="whistle-outline"
          title={t(`empty.${emptiness}.title`)}
          hint={t(`empty.${emptiness}.hint`)}
        />
      )}
      {statistics.xg && (
        <Card>
          <StatisticRow match={match} name="xg" values={statistics.xg} />
        </Card>
      )}
      {pressure.length === 0 && events.length > 0 && (
        <Card title={t('pressure.title')} aside={t('pressure.none')} />
      )}
      {chances && <Disclaimer />}
    </>
  );
}
