import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, TONES, type IconName, type Tone } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  accent: 'cloud-off-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
} as const;

interface Props {
  tone?: Exclude<Tone, 'highlight'>;
  icon?: IconName;
  title?: string;
  message: string;
  onPress?: () => void;
}

/** An inline message. A danger or success notice is announced when it appears. */
export function Notice({ tone = 'neutral', icon, title, message, onPress }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { fill, foreground } = TONES[tone];
  const text = title ? `${title} ${message}` : message;
  useAnnouncement(tone === 'danger' || tone === 'success' ? text : undefined);
  const notice = (
    <View
      role={tone === 'danger' && !onPress ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        tone === 'danger' && styles.outlined,
        { backgroundColor: colors[fill] },
      ]}
    >
      {!isTextLarge && <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />}
      <Text style={styles.message}>
        {!!title && <Text variant="label">{`${title} `}</Text>}
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" />}
    </View>
  );
  if (!onPress) return notice;
  return (
    <Touchable label={text} onPress={onPress}>
      {notice}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.row,
  },
  // The danger fill alone is close to the screen's ground.
  outlined: { borderWidth: 1.5, borderColor: colors.danger },
  message: { flex: 1, lineHeight: 22 },
}));
