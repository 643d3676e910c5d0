import type { Reminder, Reminders } from '@fmp/mobile/src/ports/reminders';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ask } from './StandInDialogs';

const CHECK_EVERY_MS = 1000;

/** Plays the system's permission question and its notifications, which fire while the app is open. */
export function remindersStandIn(openLink: (url: string) => void): Reminders {
  const settings = createAsyncStorage('system-settings');
  const timers = new Map<string, ReturnType<typeof setInterval>>();

  async function decidePermission(): Promise<string> {
    const permission = await ask('Allow notifications?', {
      exact: 'Allow',
      inexact: 'Allow, but no exact alarms',
      denied: 'Don’t allow',
    });
    await settings.setItem('notifications', permission);
    return permission;
  }

  function cancel(id: string): void {
    clearInterval(timers.get(id));
    timers.delete(id);
  }

  async function fireIfDue({ id, fireAt, title, body, url }: Reminder): Promise<void> {
    if (Date.now() < fireAt) return;
    cancel(id);
    const answer = await ask(`${title}\n${body}`, { open: 'Open', dismiss: 'Dismiss' });
    if (answer === 'open') openLink(url);
  }

  return {
    async requestPermission() {
      return ((await settings.getItem('notifications')) ?? (await decidePermission())) !== 'denied';
    },
    async schedule(reminder) {
      cancel(reminder.id);
      // Like an alarm, it follows the wall clock: one long timeout would stall while the computer sleeps.
      timers.set(
        reminder.id,
        setInterval(() => void fireIfDue(reminder), CHECK_EVERY_MS),
      );
      return (await settings.getItem('notifications')) === 'inexact' ? 'inexact' : 'exact';
    },
    cancel: async (id) => cancel(id),
    async openSettings() {
      await decidePermission();
    },
  };
}
