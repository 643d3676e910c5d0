import type { MatchEvent } from '@fmp/contract/match-facts';
import type { Pair } from '@fmp/contract/primitives';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useStackedLayout } from '../../../ui/use-stacked-layout';
import { minuteOf } from '../../matches/use-match-words';

function Mark({ event }: { event: MatchEvent }): ReactElement {
  switch (event.type) {
    case 'goal':
      return <Icon name="soccer" tone={event.detail === 'own' ? 'loss' : 'text'} />;
    case 'sub':
      return <Icon name="swap-horizontal" tone="win" />;
    case 'missedPenalty':
      return <Icon name="close-circle-outline" tone="loss" />;
    case 'var':
      return <Icon name="monitor-eye" size={20} tone="muted" />;
    case 'card':
      return (
        <>
          {event.detail !== 'red' && <View style={[styles.card, styles.yellow]} />}
          {event.detail !== 'yellow' && (
            <View
              style={[styles.card, styles.red, event.detail === 'secondYellow' && styles.onTop]}
            />
          )}
        </>
      );
  }
}

function nameOf(event: MatchEvent, t: TFunction<['detail', 'matches']>): string {
  switch (event.type) {
    case 'goal':
      return t(`events.goal.${event.detail}`);
    case 'card':
      return t(`events.card.${event.detail}`);
    case 'var':
      return t(`events.var.${event.detail}`);
    default:
      return t(`events.${event.type}`);
  }
}

interface Props {
  event: MatchEvent;
  club: string;
  /** What a goal made it. */
  score?: Pair;
}

/** The home side's events read from the left, and the away side's from the right. */
export function EventRow({ event, club, score }: Props): ReactElement {
  const { t } = useTranslation(['detail', 'matches']);
  const format = useFormat();
  const isStacked = useStackedLayout();
  const minWidth = 40 * useWindowDimensions().fontScale;
  const { type, detail, player, otherPlayer, side } = event;
  const minute = minuteOf(event.minute, event.added);
  const name = nameOf(event, t);
  const other =
    otherPlayer &&
    (type === 'goal' || type === 'sub') &&
    t(`events.other.${type}`, { player: otherPlayer });
  const markSaysIt = type === 'sub' || detail === 'open';
  const caption = [player && !markSaysIt && name, other].filter(Boolean).join(' · ');
  const result = score && format.score(score);
  const spoken = [t('matches:long.minute', { minute }), club, name, player, other, result];
  const align = side === 'away' ? 'right' : undefined;
  const rowStyle = [layout.row, side === 'away' && styles.mirrored];

  return (
    <View
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={!isStacked && rowStyle}
    >
      <View style={rowStyle}>
        <Text variant="caption" align={align} style={{ minWidth }}>
          {t('matches:short.minute', { minute })}
        </Text>
        <View style={[layout.centred, styles.mark]}>
          <Mark event={event} />
        </View>
      </View>
      <View style={!isStacked && layout.fill}>
        <Text variant={type === 'goal' ? 'strong' : 'body'} align={align}>
          {player ?? name}
          {result && <Text variant="strong" tone={side}>{`  ${result}`}</Text>}
        </Text>
        {caption !== '' && (
          <Text variant="caption" align={align}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
  mark: { width: 24, height: 32 },
  card: { width: 13, height: 18, borderRadius: 2 },
  yellow: { backgroundColor: '#F2C218' },
  red: { backgroundColor: '#E0362C' },
  onTop: { position: 'absolute', left: 9, top: 10 },
});
