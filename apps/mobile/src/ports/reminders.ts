/** A local notification, worded in advance because the app may be closed when it fires. */
export interface Reminder {
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  /** The name under which Android's settings list these notifications. */
  channelName: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface Reminders {
  /** Whether notifications may be shown. Asks the user if they have not decided yet. */
  requestPermission(): Promise<boolean>;
  /** Replaces any reminder of the same id. Without leave to set exact alarms, it may fire late. */
  schedule(reminder: Reminder): Promise<'exact' | 'inexact'>;
  /** Also dismisses the notification if it was already delivered. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /** Opens the page of the system's settings that grants a permission. */
  openSettings(permission: 'notifications' | 'exactAlarms'): Promise<void>;
}
