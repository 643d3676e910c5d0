import { isInPlay, type Match } from '@fmp/contract/matches';
import { SIDES } from '@fmp/contract/primitives';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Crest } from '../../ui/Crest';
import { layout } from '../../ui/layout';
import { SpokenTap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GUTTER, RADIUS, usePalette } from '../../ui/theme';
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
        <View style={[layout.row, styles.match]}>
          <View style={{ width: clockWidth }}>
            {showsDate && (
              <Text variant="caption">
                {format.date(match.kickoffAt, { day: '2-digit', month: '2-digit' })}
              </Text>
            )}
            <Text variant={isLive ? 'label' : 'caption'} tone={isLive ? 'live' : 'muted'}>
              {words.clock(match)}
            </Text>
          </View>
          <View style={styles.sides}>
            {SIDES.map((side, index) => (
              <View key={side} style={layout.row}>
                <Crest name={match[side].name} />
                <Text style={layout.fill}>{match[side].name}</Text>
                <Text variant="strong">{match.score.now?.[index]}</Text>
                {match.score.shootOut && (
                  <Text variant="caption">({match.score.shootOut[index]})</Text>
                )}
              </View>
            ))}
            {halfTime && (
              <Text variant="caption" align="right">
                {t('short.ht')} {halfTime}
              </Text>
            )}
          </View>
        </View>
      </SpokenTap>
      <TrackButton match={match} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  match: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 9 },
  sides: { flex: 1, gap: 4 },
});
