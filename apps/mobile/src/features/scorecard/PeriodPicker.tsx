import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { DateChip } from './DateChip';
import { type Period, rangeOf, withEnd } from './period';

const PRESET_DAYS = [7, 30, 90, 365];
const ENDS = ['from', 'to'] as const;

interface Props {
  value: Period;
  yesterday: string;
  onChange: (value: Period) => void;
}

export function PeriodPicker({ value, yesterday, onChange }: Props): ReactElement {
  const { t } = useTranslation('record');
  const range = rangeOf(value, yesterday);
  const presets = PRESET_DAYS.map((days) => ({ value: days, label: t('range.last', { days }) }));

  return (
    <>
      <Picker<Period>
        title={t('range.title')}
        options={[...presets, { value: range, label: t('range.choose') }]}
        value={value}
        onChange={onChange}
      />
      {value === range && (
        <View style={[layout.wrap, styles.ends]}>
          {ENDS.map((end) => (
            <DateChip
              key={end}
              title={t(`range.${end}`)}
              date={range[end]}
              dateFormat={{ dateStyle: 'short' }}
              max={yesterday}
              onChange={(date) => onChange(withEnd(range, end, date))}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ ends: { width: '100%' } });
