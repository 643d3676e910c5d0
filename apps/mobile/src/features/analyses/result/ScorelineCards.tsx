import type { Forecast } from '@fmp/contract/analyses';
import { SCORELINE_CAP } from '@fmp/contract/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { ChanceRows } from './ChanceRows';

const goals = (count: number): string => (count === SCORELINE_CAP ? `${count}+` : String(count));

export function ScorelineCards({ forecasts }: { forecasts: Forecast[] }): ReactElement[] {
  const { t } = useTranslation('analysis');
  const format = useFormat();

  return (['ft', 'ht'] as const).flatMap((half) =>
    forecasts.map(({ engine, scorelines }) => (
      <Card
        key={half + engine}
        title={t(`scores.${half}`)}
        aside={forecasts.length > 1 ? t(`engineName.${engine}`) : undefined}
      >
        <ChanceRows
          rows={scorelines
            .filter((scoreline) => scoreline.half === half)
            .map(({ home, away, probability }) => ({
              label: `${goals(home)}–${goals(away)}`,
              chance: probability,
              percent: format.percent(probability),
            }))}
        />
      </Card>
    )),
  );
}
