import { useTranslation } from 'react-i18next';
import { useNow } from '../../ui/use-now';

/** A running countdown, in hours and minutes. */
export function useTimeUntil(instant: string): string {
  const { t } = useTranslation('credits');
  const total = Math.max(1, Math.ceil((Date.parse(instant) - useNow(5000)) / 60_000));
  if (total <= 60) return t('minutes', { minutes: total });
  return t('hoursAndMinutes', { hours: Math.floor(total / 60), minutes: total % 60 });
}
