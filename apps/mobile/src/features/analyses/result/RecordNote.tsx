import type { Forecast } from '@fmp/contract/analyses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { useMarketWords } from '../../markets/use-market-words';
import { Footnote } from './Footnote';
import { outcomeLabel } from './market-rows';

/** How often the leading outcome came true in past matches that the engine rated alike. */
export function RecordNote({
  estimate,
}: {
  estimate?: Forecast['markets'][number];
}): ReactElement | null {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const words = useMarketWords();
  if (!estimate?.record) return null;

  const { outcome, count, near, cameTrue } = estimate.record;
  return (
    <Footnote icon="history">
      {t('result.record', {
        outcome: outcomeLabel(estimate, outcome, words),
        total: format.number(count),
        near: format.percent(near),
        cameTrue: format.share(cameTrue),
      })}
    </Footnote>
  );
}
