type PermissionState = NotificationPermission | 'unsupported';

export function getNotificationPermission(): PermissionState {
  return 'Notification' in window ? Notification.permission : 'unsupported';
}

/** Shows a system notification, if it is allowed, that stays until it is dismissed. */
export function showBrowserNotification(
  title: string,
  options: NotificationOptions,
  onClick?: () => void,
) {
  if (getNotificationPermission() !== 'granted') return;
  try {
    const notification = new Notification(title, { ...options, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onClick?.();
    };
  } catch {
    // Chrome on Android grants the permission, but allows notifications only from a service worker.
  }
}
