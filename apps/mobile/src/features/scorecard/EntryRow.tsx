import { MARKETS, type MarketId } from '@fmp/contract/markets';
import type { ScorecardEntry } from '@fmp/contract/record';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { CardRow, type Position } from '../../ui/CardRow';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { useRecordWords } from './use-record-words';

const MARKS: Record<ScorecardEntry['settled'], { name: IconName; tone: Tone }> = {
  hit: { name: 'check-circle', tone: 'win' },
  miss: { name: 'close-circle', tone: 'loss' },
  void: { name: 'minus-circle-outline', tone: 'muted' },
  pending: { name: 'clock-outline', tone: 'muted' },
};

/** The sides with the score that was judged, then what was said and, after a miss, what happened. */
function useLines(entry: ScorecardEntry, market: MarketId): string[] {
  const { t } = useTranslation(['record', 'matches']);
  const format = useFormat();
  const words = useRecordWords();
  const { home, away, score } = entry.match;
  const versus = t('matches:versus', { home: home.name, away: away.name });
  if (!('outcome' in entry)) return [versus, t(`why.${entry.settled}`)];

  const { outcome, line, probability, winners } = entry;
  const lines = [score.ft ? `${home.name} ${format.score(score.ft)} ${away.name}` : versus];
  if (score.ht && MARKETS[market].group === 'halves') {
    lines.push(`${t('matches:long.ht')} ${format.score(score.ht)}`);
  }
  lines.push(
    t('said', { outcome: words.pick(market, outcome, line), chance: format.percent(probability) }),
  );
  const [winner = outcome] = winners;
  if (winner !== outcome && winners.length === 1) {
    lines.push(t('happened', { outcome: words.pick(market, winner, line) }));
  }
  return lines;
}

interface Props extends Position {
  entry: ScorecardEntry;
  market: MarketId;
}

export const EntryRow = memo(function EntryRow({
  entry,
  market,
  ...position
}: Props): ReactElement {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const [sides, ...details] = useLines(entry, market);
  const verdict = t(`settled.${entry.settled}`);
  const mark = MARKS[entry.settled];

  return (
    <CardRow
      {...position}
      spoken={[sides, ...details, verdict].join('. ')}
      onPress={() => navigation.navigate('Match', { matchId: entry.match.id })}
      before={<Icon {...mark} size={24} />}
      after={
        <Text variant="strong" tone={mark.tone}>
          {verdict}
        </Text>
      }
    >
      <Text>{sides}</Text>
      <Text variant="caption">{details.join('\n')}</Text>
    </CardRow>
  );
});
