import { UnstyledButton } from '@mantine/core';
import { mdiVolumeHigh, mdiVolumeOff, mdiVolumeVariantOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { playChime, useChimeMute } from '../services/chime';
import { useIsSoundBlocked } from '../services/sound';
import { Icon } from '../ui';
import classes from './Layout.module.css';

const ICONS = { on: mdiVolumeHigh, off: mdiVolumeOff, blocked: mdiVolumeVariantOff };

/** Shows whether an alert would be heard, and mutes or unmutes the chime. */
export function SoundButton() {
  const { t } = useTranslation();
  const [isMuted, setIsMuted] = useChimeMute();
  const isBlocked = useIsSoundBlocked();
  const state = isMuted ? 'off' : isBlocked ? 'blocked' : 'on';
  const changeSound = () => {
    // Any click lifts the browser's block, so that click must not mute.
    setIsMuted(state === 'on');
    playChime();
  };
  return (
    <UnstyledButton
      className={classes.link}
      data-warning={state !== 'on'}
      title={t(`sound.${state}.hint`)}
      onClick={changeSound}
    >
      <Icon path={ICONS[state]} />
      <span>{t(`sound.${state}.label`)}</span>
    </UnstyledButton>
  );
}
