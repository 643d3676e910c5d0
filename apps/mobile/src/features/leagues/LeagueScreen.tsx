import { getLeague } from '@fmp/contract/leagues';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../api/use-api';
import type { ScreenProps } from '../../app/routes';
import { layout } from '../../ui/layout';
import { QueryPage } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { useLeagueCaption } from '../matches/LeagueHeader';
import { LeagueTables } from './LeagueTables';
import { StarButton } from './StarButton';
import { TopScorers } from './TopScorers';
import { useStarredLeagues } from './use-starred-leagues';

const VIEWS = ['table', 'scorers'] as const;

export function LeagueScreen({ route }: ScreenProps<'League'>): ReactElement {
  const { leagueId } = route.params;
  const { t } = useTranslation('leagues');
  const captionOf = useLeagueCaption();
  const isStarred = useStarredLeagues().includes(leagueId);
  const query = useApiQuery(getLeague, { params: { id: leagueId } });
  const [view, setView] = useState<(typeof VIEWS)[number]>('table');

  return (
    <Screen
      title={query.data?.league.name ?? t('title')}
      actions={query.data && <StarButton league={query.data.league} isStarred={isStarred} />}
    >
      <View style={layout.toolbar}>
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <QueryPage key={view} query={query}>
        {({ league, standings, scorers }) =>
          view === 'table' ? (
            <LeagueTables standings={standings} caption={captionOf(league)} />
          ) : (
            <TopScorers scorers={scorers} season={standings.season} />
          )
        }
      </QueryPage>
    </Screen>
  );
}
