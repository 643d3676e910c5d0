import type { League } from '@fmp/contract/matches';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GAP, GUTTER, RADIUS, usePalette } from '../../ui/theme';
import { useLeagueCaption } from '../matches/LeagueHeader';
import { StarButton } from './StarButton';

interface Props {
  league: League;
  isStarred: boolean;
  /** It closes its card. */
  isLast: boolean;
}

export const LeagueRow = memo(function LeagueRow({
  league,
  isStarred,
  isLast,
}: Props): ReactElement {
  const navigation = useNavigation();
  const captionOf = useLeagueCaption();
  const { surface, hairline } = usePalette();
  return (
    <View
      style={[
        layout.row,
        styles.row,
        isLast && styles.last,
        { backgroundColor: surface, borderColor: hairline },
      ]}
    >
      <Tap
        role="link"
        onPress={() => navigation.navigate('League', { leagueId: league.id })}
        style={styles.link}
      >
        <Text>{league.name}</Text>
        <Text variant="caption">{captionOf(league)}</Text>
      </Tap>
      <StarButton league={league} isStarred={isStarred} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingRight: 4 },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS, marginBottom: GAP },
  link: { flex: 1, paddingLeft: GUTTER, paddingVertical: 8 },
});
