import type { Analysis } from '@fmp/contract/analyses';
import type { MarketId } from '@fmp/contract/markets';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { IconButton } from '../../../ui/Tap';
import { Text } from '../../../ui/Text';
import { useVoiceOverChangeAnnouncement } from '../../../ui/use-voice-over-announcement';
import { isHandicap, useMarketWords } from '../../markets/use-market-words';
import { ChanceRows } from './ChanceRows';
import { Comparison } from './Comparison';
import { chanceRows, comparedRows, isOverUnder, mostEvenLine } from './market-rows';
import { RecordNote } from './RecordNote';

/** Goal markets show all of their lines at once. Handicaps open on the most even and step through. */
export function MarketCard({
  market,
  analysis,
}: {
  market: MarketId;
  analysis: Analysis;
}): ReactElement {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const words = useMarketWords();
  const [first = [], second] = useMemo(
    () =>
      analysis.forecasts.map(({ markets }) =>
        markets.filter((estimate) => estimate.market === market),
      ),
    [analysis, market],
  );
  const [step, setStep] = useState(() => (isHandicap(market) ? mostEvenLine(first) : 0));
  const end = isHandicap(market) ? step + 1 : undefined;
  const shown = useMemo(() => first.slice(step, end), [first, step, end]);
  const rows = useMemo(() => chanceRows(shown, words, format), [shown, words, format]);
  const line = words.line(market, first[step]?.line ?? 0);
  const handicapLabel = `${analysis.homeName} ${line}`;
  useVoiceOverChangeAnnouncement(handicapLabel);

  function aside(): string | undefined {
    if (market === 'resultAndTotal') return t('result.goalLine', { line });
    return isOverUnder(market) && !second
      ? `${words.outcome('over')} · ${words.outcome('under')}`
      : undefined;
  }

  return (
    <Card title={words.name(market)} aside={aside()}>
      {isHandicap(market) && (
        <View style={layout.row}>
          <IconButton
            icon="minus-circle-outline"
            tone="primary"
            label={t('result.lowerLine')}
            disabled={step === 0}
            onPress={() => setStep(step - 1)}
          />
          <Text variant="strong" tone="home" align="center" aria-live="polite" style={layout.fill}>
            {handicapLabel}
          </Text>
          <IconButton
            icon="plus-circle-outline"
            tone="primary"
            label={t('result.higherLine')}
            disabled={end === first.length}
            onPress={() => setStep(step + 1)}
          />
        </View>
      )}
      {second ? (
        <Comparison rows={comparedRows(shown, second.slice(step, end), words)} />
      ) : (
        <ChanceRows rows={rows} />
      )}
      {market !== 'result' && <RecordNote estimate={shown[mostEvenLine(shown)]} />}
    </Card>
  );
}
