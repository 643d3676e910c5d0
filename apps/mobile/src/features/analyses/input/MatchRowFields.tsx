import { INPUT_LIMITS, type PastMatch } from '@fmp/contract/analyses';
import { formResult } from '@fmp/contract/league-facts';
import type { Side } from '@fmp/contract/primitives';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';
import { layout } from '../../../ui/layout';
import { IconButton, Tap } from '../../../ui/Tap';
import { Text } from '../../../ui/Text';
import { TOUCH, usePalette } from '../../../ui/theme';
import { useNarrowLayout } from '../../../ui/use-stacked-layout';
import { FieldError, FormField } from './FormField';
import { type FormValues, TypedGoals } from './form';
import { nextResult } from './next-result';

export const COLUMNS = ['scored', 'conceded'] as const;

const TONES = { win: 'win', draw: 'drawn', loss: 'loss' } as const;
const Score = v.tuple([TypedGoals, TypedGoals]);

export function useGoalColumn(): { width: number } {
  return { width: 52 * Math.min(useWindowDimensions().fontScale, 1.3) };
}

interface Props {
  name: `rows.${Side}.${number}`;
  team: string;
  number: number;
  stored?: PastMatch;
  onRemove?: () => void;
}

function ResultChip({ name }: Pick<Props, 'name'>): ReactElement {
  const { t } = useTranslation('analysis');
  const palette = usePalette();
  const { control, setValue } = useFormContext<FormValues>();
  const score = v.safeParse(
    Score,
    useWatch({ control, name: [`${name}.scored`, `${name}.conceded`] }),
  );
  if (!score.success) {
    return (
      <View style={[layout.centred, styles.target]}>
        <View style={[styles.chip, { borderColor: palette.hairline }]} />
      </View>
    );
  }

  const result = formResult(...score.output);
  const change = (): void => {
    const next = nextResult(score.output);
    for (const [index, column] of COLUMNS.entries())
      setValue(`${name}.${column}`, String(next[index]), { shouldDirty: true });
  };
  return (
    <Tap
      aria-label={t('input.changeResult', {
        letter: t(`letter.${result}`),
        result: t(`form.${result}`),
      })}
      onPress={change}
      style={[layout.centred, styles.target]}
    >
      <View style={[layout.centred, styles.chip, { borderColor: palette[TONES[result]] }]}>
        <Text variant="label" tone={TONES[result]} maxFontSizeMultiplier={1.5}>
          {t(`letter.${result}`)}
        </Text>
      </View>
    </Tap>
  );
}

/** One past match of a side. */
export function MatchRowFields({ name, team, number, stored, onRemove }: Props): ReactElement {
  const { t } = useTranslation('analysis');
  const column = useGoalColumn();
  const isStacked = useNarrowLayout();
  const { control, getFieldState } = useFormContext<FormValues>();
  const { invalid } = getFieldState(name, useFormState({ control, name }));
  const match = stored
    ? t(stored.atHome ? 'input.against' : 'input.at', { opponent: stored.opponent })
    : t('input.match', { number });

  return (
    <>
      {isStacked && <Text>{match}</Text>}
      <View style={layout.row}>
        <View style={styles.about}>
          <ResultChip name={name} />
          {!isStacked && <Text style={layout.fill}>{match}</Text>}
          {onRemove && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('input.remove', { match })}
              onPress={onRemove}
            />
          )}
        </View>
        {COLUMNS.map((goals) => (
          <FormField
            key={goals}
            name={`${name}.${goals}`}
            label={t(`input.${goals}Label`, { team, match })}
            isPrefilled={stored !== undefined}
            inputMode="numeric"
            maxLength={2}
            selectTextOnFocus
            style={[column, styles.goals]}
          />
        ))}
      </View>
      {invalid && <FieldError>{t('invalid.goals', INPUT_LIMITS)}</FieldError>}
    </>
  );
}

const styles = StyleSheet.create({
  about: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  target: { width: TOUCH, marginLeft: -6 },
  chip: { width: 32, height: 32, borderWidth: 1.5, borderRadius: 9 },
  goals: { paddingHorizontal: 0, textAlign: 'center' },
});
