import { notifications } from '@mantine/notifications';
import { mdiCheck, mdiExclamationThick } from '@mdi/js';
import { Icon } from './Icon';

export function showSuccessToast(message: string) {
  const icon = <Icon path={mdiCheck} size={18} />;
  notifications.show({ color: 'green', icon, message, withCloseButton: false });
}

export function showErrorToast(message: string) {
  const icon = <Icon path={mdiExclamationThick} size={18} />;
  notifications.show({ color: 'red', icon, message, withCloseButton: false });
}
