import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';

const PERMISSION_KEY = ['notificationPermission'];

/**
 * Returns the notification permission, which is undefined while it loads and is read again on each
 * foreground. `requestPermission` prompts, and updates every user of this hook.
 */
export function useNotificationPermission() {
  const { notifier } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.getPermission(),
    meta: { isTransient: true },
  });
  const requestPermission = () =>
    notifier
      .requestPermission()
      .then((state) => void queryClient.setQueryData(PERMISSION_KEY, state), console.warn);
  return { permission, requestPermission };
}
