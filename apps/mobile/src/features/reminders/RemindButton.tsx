import type { Match } from '@fmp/contract/matches';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useServices } from '../../ports/services';
import { Prompt } from '../../ui/Prompt';
import { useToast } from '../../ui/Toasts';
import { MatchAction } from '../match-detail/MatchAction';
import { firstFireTime } from './fire-time';
import { forgetReminder, useStoredReminders } from './stored-reminders';
import { useAlarms } from './use-alarms';

/** iOS silently drops pending notifications beyond this many. */
const MAX_REMINDERS = 64;

export function RemindButton({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const toast = useToast();
  const system = useServices().reminders;
  const alarms = useAlarms();
  const { reminders, leadMinutes } = useStoredReminders();
  const [lacking, setLacking] = useState<'notifications' | 'exactAlarms' | null>(null);
  const isSet = reminders.some((reminder) => reminder.match.id === match.id);

  async function add(): Promise<void> {
    const fireAt = firstFireTime(match, leadMinutes, Date.now());
    if (match.timeUnknown) return toast(t('timeUnknown'));
    if (fireAt === null) return toast(t('tooLate', { minutes: leadMinutes }));
    if (reminders.length >= MAX_REMINDERS) return toast(t('tooMany', { limit: MAX_REMINDERS }));
    if (!(await system.requestPermission())) return setLacking('notifications');
    if ((await alarms.set({ match, fireAt })) === 'inexact') return setLacking('exactAlarms');
    toast(t('added', { time: format.moment(fireAt) }));
  }

  async function remove(): Promise<void> {
    await alarms.cancel(match.id);
    toast(t('removed'));
  }

  function toggle(): void {
    (isSet ? remove() : add()).catch(() => {
      toast(t('failed'));
      return forgetReminder(match.id);
    });
  }

  function openSettings(): void {
    if (lacking) void system.openSettings(lacking);
    setLacking(null);
  }

  return (
    <>
      <MatchAction
        icon={isSet ? 'bell-ring' : 'bell-outline'}
        label={t(isSet ? 'isSet' : 'remind')}
        isOn={isSet}
        disabled={match.status !== 'scheduled'}
        onPress={toggle}
      />
      {lacking && (
        <Prompt
          title={t(`${lacking}.title`)}
          message={t(`${lacking}.hint`)}
          actions={[{ label: t('openSettings'), onPress: openSettings }]}
          onClose={() => setLacking(null)}
        />
      )}
    </>
  );
}
