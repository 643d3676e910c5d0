import { addUpTo, isGoal } from '@fmp/contract/match-detail';
import type { MatchEvent } from '@fmp/contract/match-facts';
import { SIDES } from '@fmp/contract/primitives';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { ClubRow } from '../../../ui/ClubRow';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { IconButton, SpokenTap } from '../../../ui/Tap';
import { Text } from '../../../ui/Text';
import { GAP, GUTTER, usePalette } from '../../../ui/theme';
import { useMatch } from '../../match-detail/use-match';
import { minuteOf, useMatchWords } from '../../matches/use-match-words';
import { goalsOf, type ScoreChange } from '../score-changes';
import { keyframes } from './keyframes';

const LOOKS = {
  goal: { icon: 'soccer', fill: 'primary', tone: 'onPrimary', headline: 'display' },
  correction: { icon: 'undo-variant', fill: 'text', tone: 'surface', headline: 'title' },
} as const;

/** The poll carries only scores, so the scorer is asked for when there is one to name. */
function useGoal({ kind, match, side }: ScoreChange): MatchEvent | undefined {
  const events = useMatch(match.id).data?.events ?? [];
  if (kind !== 'goal' || !addUpTo(events, match.score.now)) return undefined;
  return events.filter((event) => isGoal(event) && event.side === side).at(-1);
}

interface Props {
  change: ScoreChange;
  elapsed: Animated.Value;
  onOpen: () => void;
  onClose: () => void;
}

export function ScoreCard({ change, elapsed, onOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation(['tracking', 'common', 'detail']);
  const { kind, match, side } = change;
  const { icon, fill, tone, headline } = LOOKS[kind];
  const backgroundColor = usePalette()[fill];
  const goal = useGoal(change);
  const spoken = `${t(`${kind}.spoken`, { club: match[side].name })} ${useMatchWords().spoken(match)}`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  const rollingIn = [
    { translateX: keyframes(elapsed, { 200: -70, 900: 0 }) },
    { rotate: keyframes(elapsed, { 200: '-540deg', 1100: '0deg' }) },
  ];
  const pulsing = [
    { scale: keyframes(elapsed, { 700: 1, 950: 1.7, 1200: 1, 1400: 1.3, 1600: 1 }) },
  ];

  return (
    <View role="alert" style={[styles.card, { backgroundColor }]}>
      <SpokenTap spoken={spoken} onPress={onOpen}>
        <View style={styles.content}>
          <View style={[layout.row, styles.headline]}>
            <Animated.View style={kind === 'goal' && { transform: rollingIn }}>
              <Icon name={icon} size={kind === 'goal' ? 48 : 28} tone={tone} />
            </Animated.View>
            <View style={layout.fill}>
              <Text variant={headline} tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`${kind}.title`)}
              </Text>
              {goal?.player != null && (
                <Text variant="strong" tone={tone}>
                  {goal.player} {minuteOf(goal.minute, goal.added)}′
                  {goal.detail === 'own' && ` · ${t('detail:events.goal.own')}`}
                </Text>
              )}
            </View>
          </View>
          {SIDES.map((each) => (
            <ClubRow
              key={each}
              name={match[each].name}
              variant={each === side ? 'heading' : 'body'}
              tone={tone}
            >
              <Animated.View style={each === side && { transform: pulsing }}>
                <Text variant="title" tone={tone}>
                  {goalsOf(match, match[each].id)}
                </Text>
              </Animated.View>
            </ClubRow>
          ))}
        </View>
      </SpokenTap>
      <IconButton
        icon="close"
        label={t('common:close')}
        tone={tone}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 24, overflow: 'hidden', boxShadow: '0 8px 24px #00000055' },
  content: { padding: GUTTER, paddingRight: 22, gap: 8 },
  headline: { gap: GAP, paddingRight: 28 },
  close: { position: 'absolute', top: 6, right: 6 },
});
