export const reminders = {
  remind: 'Remind',
  isSet: 'Reminder on',
  added: 'Reminder set for {{time}}',
  removed: 'Reminder removed',
  calledOff: 'Reminder removed. {{match}}',
  tooLate: 'It is too late for a reminder {{minutes}} minutes before kick-off.',
  timeUnknown: 'This match has no kick-off time yet.',
  tooMany: 'You can have {{limit}} reminders at a time. Remove one first.',
  failed: 'The reminder could not be saved. Try again.',
  notifications: {
    title: 'Notifications are off',
    hint: 'No reminder was set. Allow notifications for this app in your phone’s settings, then try again.',
  },
  exactAlarms: {
    title: 'This reminder may be late',
    hint: 'It is set, but your phone may hold it back. To get it on time, allow alarms and reminders for this app.',
  },
  openSettings: 'Open settings',
  notification: 'Kick-off is at {{time}}',
  channel: 'Kick-off reminders',
  lead: {
    title: 'Kick-off reminder',
    option: '{{minutes}} minutes before',
  },
} as const;
