export function ReminderSync(): null {
  return null;
}
