import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
}
