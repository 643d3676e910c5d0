import type { History } from '@fmp/contract/record';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Chart } from '../../ui/chart/Chart';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { bandsChart } from './charts';

/** The chances that were given, against how often those outcomes came true. */
export function BandsCard({ bands }: Pick<History, 'bands'>): ReactElement {
  const { t } = useTranslation('record');
  const format = useFormat();
  const palette = usePalette();
  const option = useMemo(() => bandsChart(bands, { palette, format }), [bands, palette, format]);
  const largest = bands.reduce((best, band) => (band.count >= best.count ? band : best));
  const sentenceOf = ({ said, happened }: typeof largest): string =>
    t('bands.band', { said: format.percent(said), happened: format.share(happened) });

  return (
    <Card title={t('bands.title')}>
      <Text>{sentenceOf(largest)}</Text>
      <View>
        <Text variant="label" tone="muted">
          {t('bands.happened')}
        </Text>
        <Chart option={option} height={190} summary={bands.map(sentenceOf).join(' ')} />
        <Text variant="label" tone="muted" align="right">
          {t('bands.said')}
        </Text>
      </View>
      <Text variant="caption">{t('bands.hint')}</Text>
    </Card>
  );
}
