import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { matchLink } from '../../app/deep-links';
import { useFormat } from '../../i18n/format';
import type { Reminders } from '../../ports/reminders';
import { useServices } from '../../ports/services';
import { forgetReminder, type StoredReminder, saveReminder } from './stored-reminders';

interface Alarms {
  set(reminder: StoredReminder): ReturnType<Reminders['schedule']>;
  cancel(matchId: string): Promise<void>;
}

/** Keeps the system's notifications and the stored list in step. A new language gives a new object. */
export function useAlarms(): Alarms {
  const { t } = useTranslation(['reminders', 'matches']);
  const format = useFormat();
  const { reminders } = useServices();
  return useMemo(
    () => ({
      async set({ match, fireAt }) {
        const [timing] = await Promise.all([
          reminders.schedule({
            id: match.id,
            fireAt,
            title: t('matches:versus', { home: match.home.name, away: match.away.name }),
            body: t('notification', { time: format.time(match.kickoffAt) }),
            channelName: t('channel'),
            url: matchLink(match.id),
          }),
          saveReminder({ match, fireAt }),
        ]);
        return timing;
      },
      async cancel(matchId) {
        await Promise.all([reminders.cancel(matchId), forgetReminder(matchId)]);
      },
    }),
    [reminders, t, format],
  );
}
