import type { Match } from '@fmp/contract/matches';
import { PLANS } from '@fmp/contract/plans';
import { isFinished } from '@fmp/contract/tracking';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ButtonProps } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { Prompt } from '../../ui/Prompt';
import { useMatchWords } from '../matches/use-match-words';
import { useTracked } from './use-tracked';

const PAID_LIMIT = PLANS.premium.trackedMatches;

interface Props {
  /** The user gives up these matches for the new one. */
  onDrop: (matches: Match[]) => void;
  onClose: () => void;
}

/** The ways to track one more match when every place is taken. */
export function LimitPrompt({ onDrop, onClose }: Props): ReactElement {
  const { t } = useTranslation(['tracking', 'common', 'matches']);
  const navigation = useNavigation();
  const words = useMatchWords();
  const tracked = useTracked().data?.matches ?? [];
  const finished = tracked.filter(isFinished);
  const canUpgrade = tracked.length < PAID_LIMIT;

  function seePlans(): void {
    onClose();
    navigation.navigate('Plans', { reason: 'tracking' });
  }

  const actions: ButtonProps[] = [];
  if (finished.length > 0)
    actions.push({ label: t('clearFinished'), onPress: () => onDrop(finished) });
  if (canUpgrade) actions.push({ label: t('common:seePlans'), onPress: seePlans });

  return (
    <Prompt
      title={t('limit.title')}
      message={t(canUpgrade ? 'limit.free' : 'limit.paid', {
        free: PLANS.free.trackedMatches,
        paid: PAID_LIMIT,
      })}
      actions={actions}
      onClose={onClose}
    >
      <View style={styles.matches}>
        {tracked.map((match) => (
          <LinkRow
            key={match.id}
            icon="bookmark-remove-outline"
            title={t('matches:versus', { home: match.home.name, away: match.away.name })}
            detail={words.status(match)}
            onPress={() => onDrop([match])}
          />
        ))}
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({ matches: { paddingTop: 8, paddingHorizontal: 2 } });
