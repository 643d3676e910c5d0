export function ReminderLeadSetting(): null {
  return null;
}
