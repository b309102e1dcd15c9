export function ReminderCheckScreen(): null {
  return null;
}
