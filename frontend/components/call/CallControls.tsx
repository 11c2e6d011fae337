import type { CurrentCall } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themes } from '../../constants/theme';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Text, Touchable, type IconName } from '../ui';

// The call screen is dark in both themes, so its buttons keep one set of fills.
const { colors: fills } = themes.light;
const VARIANTS = {
  plain: { fill: fills.primary, foreground: 'onHero' },
  selected: { fill: fills.surface, foreground: 'onAccent' },
  accept: { fill: fills.success, foreground: 'onHero' },
  end: { fill: fills.danger, foreground: 'onHero' },
} as const;

interface Props {
  current: CurrentCall;
}

export function IncomingControls({ current: { session, mode } }: Props) {
  const { t } = useTranslation('call');
  return (
    <View style={useStyles().row}>
      <RoundButton
        label={t('actions.decline')}
        icon="phone-hangup"
        variant="end"
        isLarge
        onPress={() => session.hangUp()}
      />
      {mode === 'video' && (
        <RoundButton
          label={t('actions.voiceOnly')}
          icon="phone"
          isLarge
          onPress={() => void session.join('voice')}
        />
      )}
      <RoundButton
        label={t('actions.answer')}
        icon={mode === 'video' ? 'video' : 'phone'}
        variant="accept"
        isLarge
        onPress={() => void session.join(mode)}
      />
    </View>
  );
}

export function CallControls({ current }: Props) {
  const { t } = useTranslation('call');
  const { session, mode, hasJoined, isMicrophoneOn, isCameraOn, isCameraRefused } = current;
  const isJustAnswered = useDoubleTapGuard() && !current.isCaller;
  return (
    <View style={useStyles().row}>
      <RoundButton
        label={t(isMicrophoneOn ? 'actions.mute' : 'actions.unmute')}
        icon={isMicrophoneOn ? 'microphone' : 'microphone-off'}
        variant={isMicrophoneOn ? 'plain' : 'selected'}
        onPress={() => session.toggleMicrophone()}
      />
      {mode === 'video' && !isCameraRefused && (
        <>
          <RoundButton
            label={t(isCameraOn ? 'actions.stopVideo' : 'actions.startVideo')}
            icon={isCameraOn ? 'video' : 'video-off'}
            variant={isCameraOn ? 'plain' : 'selected'}
            onPress={() => session.toggleCamera()}
          />
          <RoundButton
            label={t('actions.flip')}
            icon="camera-flip"
            isDisabled={!isCameraOn || !hasJoined}
            onPress={() => session.flipCamera()}
          />
        </>
      )}
      <RoundButton
        label={t('actions.hangUp')}
        icon="phone-hangup"
        variant="end"
        // It replaces Answer under the thumb, so it waits until a double tap is over.
        isDisabled={isJustAnswered}
        onPress={() => session.hangUp()}
      />
    </View>
  );
}

interface RoundButtonProps {
  label: string;
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  isLarge?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function RoundButton(props: RoundButtonProps) {
  const { label, icon, variant = 'plain', isLarge, isDisabled, onPress } = props;
  const styles = useStyles();
  const { fill, foreground } = VARIANTS[variant];
  const size = isLarge ? 76 : 64;
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
        <Icon name={icon} size={size * 0.45} color={foreground} />
      </View>
      <Text variant="captionStrong" color="onHero" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
