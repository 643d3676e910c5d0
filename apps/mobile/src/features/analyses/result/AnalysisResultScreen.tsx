import { type Analysis, getAnalysis, uses } from '@fmp/contract/analyses';
import { MARKET_IDS, MARKETS } from '@fmp/contract/markets';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/use-api';
import type { ScreenProps } from '../../../app/routes';
import { Banner } from '../../../ui/Banner';
import { Disclaimer } from '../../../ui/Disclaimer';
import { QueryPage } from '../../../ui/Page';
import { Screen } from '../../../ui/Screen';
import { Segments } from '../../../ui/Segments';
import { Text } from '../../../ui/Text';
import { CreditBadge } from '../../account/CreditBadge';
import { formatFixture } from '../../matches/use-match-words';
import { HeadlineCard } from './HeadlineCard';
import { LockedMarketCard } from './LockedMarketCard';
import { MarketCard } from './MarketCard';
import { ScorelineCards } from './ScorelineCards';
import { WhyCard } from './WhyCard';

const GROUPS = ['result', 'goals', 'halves', 'scores'] as const;

/** Only the open group mounts its charts. */
function MarketGroups({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation('analysis');
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('result');
  const markets = MARKET_IDS.filter(
    (market) => market !== 'result' && MARKETS[market].group === group,
  );
  const hasRecords = analysis.forecasts[0]?.markets.some(({ record }) => record);

  return (
    <>
      <Segments
        options={GROUPS.map((value) => ({ value, label: t(`group.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      {markets.map((market) =>
        analysis.lockedMarkets.includes(market) ? (
          <LockedMarketCard key={market} market={market} />
        ) : (
          <MarketCard key={market} market={market} analysis={analysis} />
        ),
      )}
      {group === 'scores' && <ScorelineCards forecasts={analysis.forecasts} />}
      <Text variant="caption" align="center">
        {t('result.ninetyMinutes')} {hasRecords && t('result.recordMethod')}
      </Text>
    </>
  );
}

function Result({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const navigation = useNavigation();
  const { engine, forecasts } = analysis;
  const isOddsLocked =
    uses(engine, 'odds') && !forecasts.some((forecast) => forecast.engine === 'odds');
  const seePlans = {
    label: t('common:seePlans'),
    onPress: () => navigation.navigate('Plans', { reason: 'engine' }),
  };

  return (
    <>
      {isOddsLocked && (
        <Banner icon="lock-outline" message={t('result.oddsLocked')} action={seePlans} />
      )}
      {forecasts.map((forecast) => (
        <HeadlineCard key={forecast.engine} analysis={analysis} forecast={forecast} />
      ))}
      {forecasts.length > 1 && <MarketCard market="result" analysis={analysis} />}
      <WhyCard analysis={analysis} />
      {forecasts.length > 0 && <MarketGroups analysis={analysis} />}
    </>
  );
}

export function AnalysisResultScreen({ route }: ScreenProps<'AnalysisResult'>): ReactElement {
  const { t } = useTranslation('analysis');
  const query = useApiQuery(getAnalysis, { params: { id: route.params.analysisId } });
  const title = query.data
    ? formatFixture(query.data.homeName, query.data.awayName)
    : t('result.title');

  return (
    <Screen title={title} actions={<CreditBadge />} footer={<Disclaimer />}>
      <QueryPage query={query}>{(analysis) => <Result analysis={analysis} />}</QueryPage>
    </Screen>
  );
}
