import type { Match } from '@fmp/contract/matches';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { RemindButton } from '../reminders/RemindButton';
import { TrackButton } from '../tracking/TrackButton';
import { MatchAction } from './MatchAction';

export function MatchActions({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation(['info', 'insights']);
  const navigation = useNavigation();
  return (
    <View style={[layout.wrap, styles.actions]}>
      <TrackButton match={match} showsLabel />
      <RemindButton match={match} />
      <MatchAction
        icon="information-outline"
        label={t('info:title')}
        onPress={() => navigation.navigate('Info', { matchId: match.id })}
      />
      <MatchAction
        icon="lightbulb-on-outline"
        label={t('insights:title')}
        onPress={() => navigation.navigate('Insights', { matchId: match.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The row extends into the gutters, so that its four labels fit 320 px in every language.
  actions: { columnGap: 0, marginHorizontal: -8 },
});
