import type { CurrentCall } from '@calendula/common';
import { ActionIcon, Button, Group } from '@mantine/core';
import {
  mdiCameraFlipOutline,
  mdiMicrophone,
  mdiMicrophoneOff,
  mdiPhoneHangup,
  mdiVideo,
  mdiVideoOff,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';

export function CallControls({ current }: { current: CurrentCall }) {
  const { t } = useTranslation('call');
  const { session, mode, hasJoined, isMicrophoneOn, isCameraOn, isCameraRefused } = current;
  return (
    <Group gap="xs">
      <RoundButton
        label={t(isMicrophoneOn ? 'actions.mute' : 'actions.unmute')}
        icon={isMicrophoneOn ? mdiMicrophone : mdiMicrophoneOff}
        isOff={!isMicrophoneOn}
        onClick={() => session.toggleMicrophone()}
      />
      {mode === 'video' && !isCameraRefused && (
        <>
          <RoundButton
            label={t(isCameraOn ? 'actions.stopVideo' : 'actions.startVideo')}
            icon={isCameraOn ? mdiVideo : mdiVideoOff}
            isOff={!isCameraOn}
            onClick={() => session.toggleCamera()}
          />
          <RoundButton
            label={t('actions.flip')}
            icon={mdiCameraFlipOutline}
            isDisabled={!isCameraOn || !hasJoined}
            onClick={() => session.flipCamera()}
          />
        </>
      )}
      <Button
        color="red"
        h={44}
        radius="xl"
        ml="auto"
        leftSection={<Icon path={mdiPhoneHangup} />}
        onClick={() => session.hangUp()}
      >
        {t('actions.hangUp')}
      </Button>
    </Group>
  );
}

interface RoundButtonProps {
  label: string;
  icon: string;
  isOff?: boolean;
  isDisabled?: boolean;
  onClick: () => void;
}

function RoundButton({ label, icon, isOff, isDisabled, onClick }: RoundButtonProps) {
  return (
    <ActionIcon
      size={44}
      radius="xl"
      variant={isOff ? 'filled' : 'light'}
      aria-label={label}
      title={label}
      disabled={isDisabled}
      onClick={onClick}
    >
      <Icon path={icon} size={22} />
    </ActionIcon>
  );
}
