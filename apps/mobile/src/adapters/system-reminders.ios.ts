import Notifications from '@react-native-community/push-notification-ios';
import { Linking } from 'react-native';
import type { Reminders } from '../ports/reminders';

export const systemReminders: Reminders = {
  async requestPermission() {
    const { authorizationStatus = 0 } = await Notifications.requestPermissions({
      alert: true,
      sound: true,
    });
    return authorizationStatus > Notifications.AuthorizationStatus.UNAuthorizationStatusDenied;
  },
  async schedule({ id, fireAt, title, body, url }) {
    // AppDelegate.swift opens the url when the notification is tapped.
    const userInfo = { url };
    Notifications.addNotificationRequest({ id, title, body, userInfo, fireDate: new Date(fireAt) });
    return 'exact';
  },
  async cancel(id) {
    Notifications.removePendingNotificationRequests([id]);
    Notifications.removeDeliveredNotifications([id]);
  },
  openSettings: () => Linking.openSettings(),
};
