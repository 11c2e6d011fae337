export type PermissionState = NotificationPermission | 'unsupported';

export function getNotificationPermission(): PermissionState {
  return 'Notification' in window ? Notification.permission : 'unsupported';
}

/** Shows a system notification that stays until it is dismissed, and returns whether it could. */
export function showBrowserNotification(
  title: string,
  options: NotificationOptions,
  onClick: () => void,
): boolean {
  if (getNotificationPermission() !== 'granted') return false;
  try {
    const notification = new Notification(title, { ...options, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onClick();
    };
    return true;
  } catch {
    // Chrome on Android grants the permission, but allows notifications only from a service worker.
    return false;
  }
}
