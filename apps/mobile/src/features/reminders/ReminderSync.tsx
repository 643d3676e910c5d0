import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnSignOut } from '../../api/use-session';
import { useToast } from '../../ui/Toasts';
import { newest } from '../match-detail/newest';
import { useMatch } from '../match-detail/use-match';
import { useMatchWords } from '../matches/use-match-words';
import { nextFireTime } from './fire-time';
import { restoreReminders, type StoredReminder, useStoredReminders } from './stored-reminders';
import { useAlarms } from './use-alarms';

const CHECK_EVERY_MS = 5 * 60_000;

/** Sets a reminder again at launch, and whenever its match, the lead time or the language changes. */
function KeptCurrent({
  reminder,
  leadMinutes,
}: {
  reminder: StoredReminder;
  leadMinutes: number;
}): null {
  const { t } = useTranslation('reminders');
  const toast = useToast();
  const words = useMatchWords();
  const alarms = useAlarms();
  const { data } = useMatch(reminder.match.id, { refetchInterval: CHECK_EVERY_MS });
  const match = newest(reminder.match, data?.match);

  const update = useEffectEvent(async () => {
    const fireAt = nextFireTime(match, leadMinutes, Date.now(), reminder.fireAt);
    try {
      if (fireAt === null) await alarms.cancel(match.id);
      else if (fireAt > Date.now()) await alarms.set({ match, fireAt });
    } catch {
      toast(t('failed'));
    }
    if (match.status === 'postponed' || match.status === 'cancelled' || match.timeUnknown) {
      toast(t('calledOff', { match: words.spoken(match) }));
    }
  });
  useEffect(() => void update(), [match, leadMinutes, alarms]);

  return null;
}

export function ReminderSync(): ReactElement[] {
  const alarms = useAlarms();
  const { reminders, leadMinutes } = useStoredReminders();

  useEffect(() => void restoreReminders(), []);
  useOnSignOut(() => {
    for (const { match } of reminders) void alarms.cancel(match.id);
  });

  return reminders.map((reminder) => (
    <KeptCurrent key={reminder.match.id} reminder={reminder} leadMinutes={leadMinutes} />
  ));
}
