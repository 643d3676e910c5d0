import { ODDS_RANGE, type OddsProblem } from '@fmp/contract/odds';
import { Fragment, type ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useMarketWords } from '../../markets/use-market-words';
import { FieldError, FormField } from './FormField';
import type { FormValues } from './form';

const MIN_FIELD_WIDTH = 76;

const SETS = [
  ['resultOdds', ['home', 'draw', 'away']],
  ['totalOdds', ['over', 'under']],
] as const;

export function OddsCard(): ReactElement {
  const { t } = useTranslation(['analysis', 'errors']);
  const format = useFormat();
  const words = useMarketWords();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const { control, clearErrors } = useFormContext<FormValues>();
  const error = useFormState({ control, name: 'odds' }).errors.odds;
  const problem = error?.message as OddsProblem['code'] | undefined;

  return (
    <Card title={t('engine.odds')}>
      {SETS.map(([set, outcomes]) => (
        <Fragment key={set}>
          <Text variant="label">{t(`input.${set}`)}</Text>
          <View style={layout.wrap}>
            {outcomes.map((outcome) => (
              <View key={outcome} style={[styles.price, { flexBasis }]}>
                <Text aria-hidden variant="caption">
                  {words.outcome(outcome)}
                </Text>
                <FormField
                  name={`odds.${outcome}`}
                  label={words.outcome(outcome)}
                  inputMode="decimal"
                  maxLength={7}
                  selectTextOnFocus
                  onChange={() => problem && clearErrors('odds')}
                />
              </View>
            ))}
          </View>
        </Fragment>
      ))}
      {error && (
        <FieldError>
          {problem
            ? t(`errors:${problem}`)
            : t('invalid.odds', { min: format.number(ODDS_RANGE.min, 2), max: ODDS_RANGE.max })}
        </FieldError>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, gap: 2 },
});
