import { DateTime, type DurationLike } from 'luxon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localDate, useFormat } from '../i18n/format';
import { useLocale } from '../i18n/languages';
import { layout } from './layout';
import { Prompt } from './Prompt';
import { IconButton, Tap } from './Tap';
import { Text } from './Text';
import { SMALL_RADIUS, TOUCH, usePalette } from './theme';
import { useVoiceOverChangeAnnouncement } from './use-voice-over-announcement';

/** Seven days share one row. */
const MAX_DAY_FONT_SCALE = 1.6;

interface DayProps {
  date: string;
  /** Above the day's number. */
  caption?: string;
  isChosen: boolean;
  disabled?: boolean;
  onPress: (date: string) => void;
}

export function DayButton({ date, caption, isChosen, disabled, onPress }: DayProps): ReactElement {
  const format = useFormat();
  const { primary } = usePalette();
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={format.date(date, { dateStyle: 'full' })}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={[layout.centred, styles.day, isChosen && { backgroundColor: primary }]}
    >
      {caption !== undefined && (
        <Text
          variant="caption"
          tone={isChosen ? 'onPrimary' : 'muted'}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
      <Text
        variant="strong"
        tone={isChosen ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
    </Tap>
  );
}

/** Always six weeks, so that the dialog keeps its size from month to month. */
function weeksOf(month: DateTime, startsOnSunday: boolean): string[][] {
  const lead = startsOnSunday ? month.weekday % 7 : month.weekday - 1;
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => localDate(month.toMillis(), week * 7 + day - lead)),
  );
}

interface Props {
  title?: string;
  date: string;
  /** The first and last dates that can be chosen. */
  min?: string;
  max?: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** A dialog that picks a date and then closes. */
export function Calendar({
  title,
  date,
  min = '1900-01-01',
  max = '2099-12-31',
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(() => DateTime.fromISO(date).startOf('month'));
  const [today] = useState(() => localDate(Date.now()));
  const weeks = weeksOf(month, useLocale() === 'pt');
  const isAllowed = (day: string): boolean => day >= min && day <= max;
  const move = (by: DurationLike) => (): void => setMonth(month.plus(by));
  const monthLabel = format.date(month.toMillis(), { month: 'long', year: 'numeric' });
  useVoiceOverChangeAnnouncement(monthLabel);

  function choose(day: string): void {
    onClose();
    onChange(day);
  }

  return (
    <Prompt
      title={title ?? t('calendar.title')}
      onClose={onClose}
      actions={
        isAllowed(today) ? [{ label: t('calendar.today'), onPress: () => choose(today) }] : []
      }
    >
      <View style={styles.week}>
        <IconButton
          icon="chevron-double-left"
          label={t('calendar.previousYear')}
          onPress={move({ years: -1 })}
        />
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={move({ months: -1 })}
        />
        <Text variant="strong" align="center" aria-live="polite" style={layout.fill}>
          {monthLabel}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={move({ months: 1 })}
        />
        <IconButton
          icon="chevron-double-right"
          label={t('calendar.nextYear')}
          onPress={move({ years: 1 })}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" align="center" style={layout.fill}>
            {format.date(day, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            Number(day.slice(5, 7)) === month.month ? (
              <DayButton
                key={day}
                date={day}
                isChosen={day === date}
                disabled={!isAllowed(day)}
                onPress={choose}
              />
            ) : (
              <View key={day} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </Prompt>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  // Yoga adds the free space to `minWidth`, so an empty cell needs the same one as a button.
  day: {
    flex: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingVertical: 3,
    borderRadius: SMALL_RADIUS,
  },
});
