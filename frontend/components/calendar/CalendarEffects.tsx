export function CalendarEffects() {
  return null;
}
