type PermissionState = NotificationPermission | 'unsupported';

export function getNotificationPermission(): PermissionState {
  return 'Notification' in window ? Notification.permission : 'unsupported';
}

/** Shows and returns a system notification that stays until it is dismissed, if that is allowed. */
export function showBrowserNotification(
  title: string,
  options: NotificationOptions,
  onClick?: () => void,
): Notification | undefined {
  if (getNotificationPermission() !== 'granted') return undefined;
  try {
    const notification = new Notification(title, { ...options, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onClick?.();
    };
    return notification;
  } catch {
    // Chrome on Android grants the permission, but allows notifications only from a service worker.
    return undefined;
  }
}
