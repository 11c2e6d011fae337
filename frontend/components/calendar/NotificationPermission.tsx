export function NotificationPermission() {
  return null;
}
