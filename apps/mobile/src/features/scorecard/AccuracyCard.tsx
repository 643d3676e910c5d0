import type { History } from '@fmp/contract/record';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Chart } from '../../ui/chart/Chart';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { accuracyChart } from './charts';
import { HitRate } from './HitRate';
import type { MarketLine } from './queries';
import { useRecordWords } from './use-record-words';

interface Props extends MarketLine {
  days: History['days'];
  baseline: NonNullable<History['baseline']>;
}

export function AccuracyCard({ market, line, days, baseline }: Props): ReactElement {
  const { t } = useTranslation('record');
  const format = useFormat();
  const palette = usePalette();
  const words = useRecordWords();
  const hits = days.reduce((sum, day) => sum + day.hits, 0);
  const count = days.reduce((sum, day) => sum + day.count, 0);
  const shares = days.filter((day) => day.count > 0).map((day) => day.hits / day.count);
  const baselineShare = baseline.hits / count;
  const outcome = words.pick(market, baseline.outcome, line);
  const option = useMemo(
    () => accuracyChart(days, baselineShare, { palette, format }),
    [days, baselineShare, palette, format],
  );

  return (
    <Card>
      <HitRate hits={hits} count={count}>
        <Text variant="strong">{words.hitsInMatches({ hits, count })}</Text>
        <Text variant="caption">
          {t('baseline', { outcome, share: format.share(baselineShare) })}
        </Text>
      </HitRate>
      <Chart
        option={option}
        height={160}
        summary={t('accuracy.summary', {
          lowest: format.share(Math.min(...shares)),
          highest: format.share(Math.max(...shares)),
        })}
      />
      <Text variant="caption">{t('accuracy.hint')}</Text>
    </Card>
  );
}
