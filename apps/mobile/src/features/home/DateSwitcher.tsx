import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { localDate, useFormat } from '../../i18n/format';
import { Calendar, DayButton } from '../../ui/Calendar';
import { IconButton } from '../../ui/Tap';
import { Text } from '../../ui/Text';

interface Props {
  date: string;
  today: string;
  onChange: (date: string) => void;
  /** Further controls at the end of the row. */
  children: ReactNode;
}

export function DateSwitcher({ date, today, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const [isPicking, setPicking] = useState(false);

  const offsets = width / fontScale < 360 ? [-1, 0, 1] : [-2, -1, 0, 1, 2];
  const days = offsets.map((offset) => localDate(date, offset));

  return (
    <>
      <View style={styles.row}>
        {days.map((day) => (
          <DayButton
            key={day}
            date={day}
            caption={day === today ? t('today') : format.date(day, { weekday: 'short' })}
            isChosen={day === date}
            onPress={onChange}
          />
        ))}
        <IconButton
          icon="calendar-month-outline"
          label={t('calendar.title')}
          tone="muted"
          onPress={() => setPicking(true)}
        />
        {children}
      </View>
      {!days.includes(today) && (
        <Text variant="label" tone="muted">
          {format.date(date, { dateStyle: 'full' })}
        </Text>
      )}
      {isPicking && <Calendar date={date} onChange={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginRight: -10 } });
