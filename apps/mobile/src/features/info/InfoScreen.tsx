import { type Info, openInfo } from '@fmp/contract/info';
import { SIDES, type Side } from '@fmp/contract/primitives';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/routes';
import { QueryPage } from '../../ui/Page';
import { Segments } from '../../ui/Segments';
import { LeagueTables } from '../leagues/LeagueTables';
import { Absences } from './Absences';
import { CountedScreen } from './CountedScreen';
import { PlayerRatings } from './PlayerRatings';
import { ScrollingTabs } from './ScrollingTabs';
import { Squad } from './Squad';
import { StadiumCard } from './StadiumCard';
import { TeamReport } from './TeamReport';
import { Transfers } from './Transfers';
import { useCountedQuery } from './use-counted-query';

const VIEWS = [
  'standings',
  'report',
  'squads',
  'ratings',
  'transfers',
  'absences',
  'stadium',
] as const;

/** These are long, so they show one club at a time. */
const CLUB_VIEWS = { squads: Squad, ratings: PlayerRatings, transfers: Transfers };

export function InfoScreen({ route }: ScreenProps<'Info'>): ReactElement {
  const { t } = useTranslation('info');
  const query = useCountedQuery(openInfo, { params: { id: route.params.matchId } });
  const [view, setView] = useState<(typeof VIEWS)[number]>('standings');
  const [side, setSide] = useState<Side>('home');

  function content(info: Info): ReactElement {
    switch (view) {
      case 'standings':
        return <LeagueTables standings={info.standings} caption={info.league.name} clubs={info} />;
      case 'report':
        return <TeamReport info={info} />;
      case 'absences':
        return <Absences info={info} />;
      case 'stadium':
        return <StadiumCard info={info} />;
      default: {
        const ClubView = CLUB_VIEWS[view];
        const clubs = SIDES.map((value) => ({ value, label: info[value].name }));
        return (
          <>
            <Segments options={clubs} value={side} onChange={setSide} />
            <ClubView club={info[side]} pastSeason={info.pastSeason} />
          </>
        );
      }
    }
  }

  return (
    <CountedScreen title={t('title')} query={query}>
      <ScrollingTabs
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <QueryPage key={view} query={query}>
        {content}
      </QueryPage>
    </CountedScreen>
  );
}
