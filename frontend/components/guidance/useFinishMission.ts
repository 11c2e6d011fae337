import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '../../services/haptics';
import { useEnqueueWrite } from '../../services/sync/hooks';
import type { Mission } from '../../utils/missions';

/** Stores "Done" on the phone, unless the mission is done already, and returns to the list. */
export function useFinishMission({ date, guidance, status }: Mission) {
  const { t } = useTranslation('guidance');
  const enqueueWrite = useEnqueueWrite();
  return useMutation({
    mutationFn: async () => {
      if (status !== 'open') return;
      await enqueueWrite({
        path: '/missions',
        body: { date, guidanceId: guidance.id, guidanceVersion: guidance.version },
        resourceKey: `mission/${date}/${guidance.id}`,
        title: t('title'),
        summary: guidance.content.title,
      });
      playSuccessHaptic();
    },
    onSuccess: () => router.dismissTo('/mission'),
  });
}
