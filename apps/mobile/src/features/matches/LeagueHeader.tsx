import type { League } from '@fmp/contract/matches';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountryName } from '../../i18n/countries';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GUTTER, RADIUS, usePalette } from '../../ui/theme';

/** Where a league is played, and that it is invented if it is. */
export function useLeagueCaption(): (league: League) => string {
  const { t } = useTranslation();
  const countryName = useCountryName();
  return ({ country, sample }) =>
    sample ? `${countryName(country)} · ${t('sample')}` : countryName(country);
}

interface Props {
  league: League;
  isStarred: boolean;
}

export const LeagueHeader = memo(function LeagueHeader({ league, isStarred }: Props): ReactElement {
  const navigation = useNavigation();
  const captionOf = useLeagueCaption();
  const backgroundColor = usePalette().surface;
  return (
    <Tap
      role="link"
      onPress={() => navigation.navigate('League', { leagueId: league.id })}
      style={[layout.spread, styles.header, { backgroundColor }]}
    >
      <View style={[layout.row, layout.shrink]}>
        {isStarred && <Icon name="star" size={18} tone="paid" />}
        <Text variant="strong" style={layout.shrink}>
          {league.name}
        </Text>
      </View>
      <Text variant="caption" style={layout.shrink}>
        {captionOf(league)}
      </Text>
    </Tap>
  );
});

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
});
