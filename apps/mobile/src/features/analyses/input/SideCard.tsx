import { INPUT_LIMITS, type PastMatch } from '@fmp/contract/analyses';
import type { Side } from '@fmp/contract/primitives';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ClubRow } from '../../../ui/ClubRow';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useStackedLayout } from '../../../ui/use-stacked-layout';
import { FieldError, FormField } from './FormField';
import { EMPTY_ROW, type FormValues, rowValues } from './form';
import { COLUMNS, MatchRowFields, useGoalColumn } from './MatchRowFields';

interface Props {
  side: Side;
  /** Undefined for a match typed in whole. */
  stored?: PastMatch[];
  hasRows: boolean;
}

function Rows({ side, stored, team }: Omit<Props, 'hasRows'> & { team: string }): ReactElement {
  const { t } = useTranslation('analysis');
  const name = `rows.${side}` as const;
  const { control, clearErrors } = useFormContext<FormValues>();
  const { fields, append, remove, replace } = useFieldArray({ control, name });
  const typed = useWatch({ control, name });
  const { isSubmitted } = useFormState({ control, name });
  const prefilled = stored?.map(rowValues);
  const isEdited = JSON.stringify(typed) !== JSON.stringify(prefilled);

  function reset(): void {
    replace(prefilled ?? []);
    clearErrors(name);
  }

  return (
    <>
      {fields.length === 0 && <Text tone="muted">{t('input.noHistory')}</Text>}
      {fields.map(({ id }, index) => (
        <MatchRowFields
          key={id}
          name={`${name}.${index}`}
          team={team}
          number={index + 1}
          stored={stored?.[index]}
          onRemove={
            index >= (stored?.length ?? INPUT_LIMITS.minRows) ? () => remove(index) : undefined
          }
        />
      ))}
      {isSubmitted && isEdited && fields.length < INPUT_LIMITS.minRows && (
        <FieldError>{t('invalid.rows', INPUT_LIMITS)}</FieldError>
      )}
      <View style={layout.spread}>
        <Button
          kind="plain"
          icon="plus"
          label={t('input.add')}
          disabled={fields.length >= INPUT_LIMITS.maxRows}
          onPress={() => append(EMPTY_ROW)}
        />
        {prefilled && isEdited && <Button kind="plain" label={t('input.reset')} onPress={reset} />}
      </View>
    </>
  );
}

export function SideCard({ side, stored, hasRows }: Props): ReactElement {
  const { t } = useTranslation('analysis');
  const column = useGoalColumn();
  const isStacked = useStackedLayout();
  const { errors } = useFormState<FormValues>({ name: 'names' });
  const name = useWatch<FormValues, `names.${Side}`>({ name: `names.${side}` });
  const team = stored ? name : t(`input.${side}Team`);
  const clubRow = stored && <ClubRow name={team} variant="strong" />;

  return (
    <Card role="group" aria-label={team}>
      {!stored && (
        <>
          <Text variant="heading" role="heading">
            {team}
          </Text>
          <FormField
            name={`names.${side}`}
            label={team}
            placeholder={t('input.name')}
            maxLength={INPUT_LIMITS.nameLength}
            autoCapitalize="words"
          />
          {errors.names?.[side] && <FieldError>{t('invalid.name')}</FieldError>}
        </>
      )}
      {hasRows && (
        <>
          {isStacked && clubRow}
          <View style={layout.row}>
            <View style={layout.fill}>{!isStacked && clubRow}</View>
            {COLUMNS.map((goals) => (
              <Text
                key={goals}
                aria-hidden
                variant="caption"
                align="center"
                maxFontSizeMultiplier={1.3}
                style={column}
              >
                {t(`input.${goals}`)}
              </Text>
            ))}
          </View>
          <Rows side={side} stored={stored} team={team} />
        </>
      )}
    </Card>
  );
}
