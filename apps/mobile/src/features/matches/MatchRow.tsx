import { isInPlay, type Match } from '@fmp/contract/matches';
import { SIDES } from '@fmp/contract/primitives';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { ClubRow } from '../../ui/ClubRow';
import { layout } from '../../ui/layout';
import { SpokenTap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GAP, GUTTER, RADIUS, usePalette } from '../../ui/theme';
import { useStackedLayout } from '../../ui/use-stacked-layout';
import { TrackButton } from '../tracking/TrackButton';
import { useMatchWords } from './use-match-words';

interface Props {
  match: Match;
  /** It closes its league's card. */
  isLast: boolean;
  /** It is on another day than the rest of the list. */
  showsDate: boolean;
  showsHalfTime?: boolean;
}

function hasLost({ status, score }: Match, sideIndex: number): boolean {
  const [homeGoals, awayGoals] = score.shootOut ?? score.now ?? [0, 0];
  return status === 'ft' && (sideIndex === 0 ? homeGoals < awayGoals : awayGoals < homeGoals);
}

function ScoreRows({ match }: { match: Match }): ReactElement[] {
  const { now, shootOut } = match.score;
  return SIDES.map((side, index) => {
    const tone = hasLost(match, index) ? 'muted' : 'text';
    return (
      <ClubRow key={side} name={match[side].name} tone={tone}>
        <Text variant="strong" tone={isInPlay(match) ? 'live' : tone}>
          {now?.[index]}
        </Text>
        {shootOut && <Text variant="caption">({shootOut[index]})</Text>}
      </ClubRow>
    );
  });
}

export const MatchRow = memo(function MatchRow({
  match,
  isLast,
  showsDate,
  showsHalfTime,
}: Props): ReactElement {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const words = useMatchWords();
  const format = useFormat();
  const { surface, hairline } = usePalette();
  const isStacked = useStackedLayout();
  const clockWidth = 46 * useWindowDimensions().fontScale;
  const isLive = isInPlay(match);
  const { ht } = match.score;
  const halfTime = showsHalfTime && match.status !== 'ht' && ht && format.score(ht);

  return (
    <View
      style={[
        styles.row,
        isLast && styles.last,
        { backgroundColor: surface, borderColor: hairline },
      ]}
    >
      <SpokenTap
        spoken={words.spoken(match) + (halfTime ? `, ${t('long.ht')} ${halfTime}` : '')}
        onPress={() => navigation.navigate('Match', { matchId: match.id })}
        style={layout.fill}
      >
        <View style={isStacked ? styles.stackedContent : [layout.row, styles.content]}>
          <View style={isStacked ? layout.row : { width: clockWidth }}>
            {showsDate && (
              <Text variant="caption">
                {format.date(match.kickoffAt, { day: '2-digit', month: '2-digit' })}
              </Text>
            )}
            <Text variant={isLive ? 'label' : 'caption'} tone={isLive ? 'live' : 'muted'}>
              {words.clock(match)}
            </Text>
          </View>
          <View style={[styles.sides, !isStacked && layout.fill]}>
            <ScoreRows match={match} />
            {halfTime && (
              <Text variant="caption" align="right">
                {t('short.ht')} {halfTime}
              </Text>
            )}
          </View>
        </View>
      </SpokenTap>
      <View style={isStacked && styles.topRight}>
        <TrackButton match={match} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS, marginBottom: GAP },
  content: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 9 },
  stackedContent: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: GAP },
  sides: { gap: 4 },
  topRight: { position: 'absolute', top: 0, right: 0 },
});
