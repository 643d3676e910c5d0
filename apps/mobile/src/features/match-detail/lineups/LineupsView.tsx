import type { MatchDetail } from '@fmp/contract/match-detail';
import type { Lineup } from '@fmp/contract/match-facts';
import { SIDES } from '@fmp/contract/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { ClubRow } from '../../../ui/ClubRow';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { GAP, GUTTER } from '../../../ui/theme';
import { useStackedLayout } from '../../../ui/use-stacked-layout';
import { linesOf } from './formation';
import { PitchHalf } from './PitchHalf';
import { TeamSheet } from './TeamSheet';

function EndOfPitch({ club, lineup }: { club: string; lineup: Lineup }): ReactElement {
  return (
    <View accessible style={styles.end}>
      <ClubRow name={club} variant="strong">
        <Text variant="label" tone="muted">
          {lineup.formation}
        </Text>
      </ClubRow>
    </View>
  );
}

export function LineupsView({ detail }: { detail: MatchDetail }): ReactElement {
  const { t } = useTranslation('detail');
  // With large text, five names do not fit side by side, so the starters are listed instead.
  const isStacked = useStackedLayout();
  const { match, lineups } = detail;
  const { home, away } = lineups;

  if (!home && !away) {
    return (
      <EmptyState
        icon="soccer-field"
        title={t('empty.lineups.title')}
        hint={t(match.status === 'scheduled' ? 'empty.lineups.hint' : 'empty.notProvided')}
      />
    );
  }

  const [homeLines, awayLines] = [home && linesOf(home), away && linesOf(away)];
  const pitch = home && away && homeLines && awayLines && !isStacked && (
    <Card flush>
      <EndOfPitch club={match.home.name} lineup={home} />
      <PitchHalf side="home" club={match.home.name} lines={homeLines} />
      <PitchHalf side="away" club={match.away.name} lines={awayLines} />
      <EndOfPitch club={match.away.name} lineup={away} />
    </Card>
  );
  return (
    <>
      {pitch}
      {SIDES.map((side) => (
        <TeamSheet
          key={side}
          club={match[side].name}
          lineup={lineups[side]}
          listsStarters={!pitch}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ end: { paddingHorizontal: GUTTER, paddingVertical: GAP } });
