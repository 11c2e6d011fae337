import { Button, Text } from '@mantine/core';
import { mdiPhoneOutline, mdiVideoOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import { useCallStarter } from './hooks';

export const MODE_ICONS = { voice: mdiPhoneOutline, video: mdiVideoOutline };

export function CallButtons({ participantId }: { participantId: string }) {
  const { t } = useTranslation('call');
  const { isAvailable, isBusy, startCall } = useCallStarter(participantId);
  if (!isAvailable) {
    return (
      <Text size="sm" c="dimmed">
        {t('unavailable')}
      </Text>
    );
  }
  return (['voice', 'video'] as const).map((mode) => (
    <Button
      key={mode}
      variant="default"
      leftSection={<Icon path={MODE_ICONS[mode]} />}
      disabled={isBusy}
      onClick={() => startCall(mode)}
    >
      {t(`mode.${mode}`)}
    </Button>
  ));
}
