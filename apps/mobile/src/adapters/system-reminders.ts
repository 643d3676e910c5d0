import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Reminders } from '../ports/reminders';
import Alarms from './specs/NativeAlarmsAndroid';

const ANDROID_13 = 33;

/** Android's, on our own AlarmManager module. iOS takes the file beside this one. */
export const systemReminders: Reminders = {
  async requestPermission() {
    if (Number(Platform.Version) >= ANDROID_13) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
    return Alarms.areNotificationsEnabled();
  },
  schedule: async (reminder) => ((await Alarms.schedule(reminder)) ? 'exact' : 'inexact'),
  cancel: (id) => Alarms.cancel(id),
  openSettings: (permission) =>
    permission === 'exactAlarms' ? Alarms.openExactAlarmSettings() : Linking.openSettings(),
};
