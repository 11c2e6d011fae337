import { notifications } from '@mantine/notifications';

export function showSuccessToast(message: string) {
  notifications.show({ color: 'green', message, withCloseButton: false });
}

export function showErrorToast(message: string) {
  notifications.show({ color: 'red', message, withCloseButton: false });
}
