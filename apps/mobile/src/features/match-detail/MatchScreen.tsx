import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLL_MS } from '../../api/use-api';
import type { ScreenProps } from '../../app/routes';
import { Page } from '../../ui/Page';
import { QueryStatus, useRefreshControl } from '../../ui/QueryStatus';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { CreditBadge } from '../account/CreditBadge';
import { AnalyseButton } from '../analyses/AnalyseButton';
import { LineupsView } from './lineups/LineupsView';
import { MatchActions } from './MatchActions';
import { MatchHead } from './MatchHead';
import { newest } from './newest';
import { StatisticsView } from './statistics/StatisticsView';
import { SummaryView } from './summary/SummaryView';
import { useListedMatch } from './use-listed-match';
import { useMatch } from './use-match';

const SECTIONS = ['summary', 'lineups', 'statistics'] as const;
const VIEWS = { summary: SummaryView, lineups: LineupsView, statistics: StatisticsView };

export function MatchScreen({ route }: ScreenProps<'Match'>): ReactElement {
  const { matchId } = route.params;
  const { t } = useTranslation('detail');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('summary');
  const query = useMatch(matchId, { refetchInterval: POLL_MS, subscribed: useIsFocused() });
  const detail = query.data;
  const listed = useListedMatch(matchId);
  const match = detail ? newest(detail.match, listed?.match) : listed?.match;
  const league = detail?.league ?? listed?.league;
  const SectionView = VIEWS[section];

  return (
    <Screen
      title={league?.name ?? t('title')}
      actions={<CreditBadge />}
      footer={match && <AnalyseButton match={match} />}
    >
      <Page refreshControl={useRefreshControl(query)}>
        {detail && <QueryStatus query={query} staleSince={detail.staleSince} />}
        {!detail && listed && (
          <QueryStatus
            query={{ ...query, data: listed, dataUpdatedAt: listed.updatedAt, error: null }}
          />
        )}
        {match && (
          <>
            <MatchHead match={match} isSample={league?.sample} />
            <MatchActions match={match} />
          </>
        )}
        {detail ? (
          <>
            <Segments
              options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            <SectionView detail={detail} />
          </>
        ) : (
          <QueryStatus query={query} />
        )}
      </Page>
    </Screen>
  );
}
