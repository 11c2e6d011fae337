import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { Icon, IconCircle, TONES, type IconName, type Tone } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const IsGroupedContext = createContext(false);

interface ContentProps {
  title: string;
  subtitle?: string;
  /** A state, in strong type between the title and the subtitle. */
  status?: string;
  /** Left out when the text is large and needs its space. */
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of the icon. */
  leading?: ReactNode;
  /** Shown in place of the chevron that a pressable row has. */
  trailing?: ReactNode;
}

/** A row's icon and text without its frame, as at the top of a card. */
export function RowContent(props: ContentProps) {
  const { title, subtitle, status, icon, tone = 'neutral', leading, trailing } = props;
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.content}>
      {leading ?? (icon && !isTextLarge && <IconCircle name={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {!!status && (
          <Text variant="captionStrong" color={TONES[tone].foreground}>
            {status}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function ListRow({ onPress, ...content }: ContentProps & { onPress?: () => void }) {
  const { title, subtitle, status, trailing = onPress && <Icon name="chevron-right" /> } = content;
  const styles = useStyles();
  const style = [styles.row, use(IsGroupedContext) ? styles.divided : styles.frame];
  const row = <RowContent {...content} trailing={trailing} />;
  if (!onPress) return <View style={style}>{row}</View>;
  return (
    <Touchable
      label={[title, status, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}
    >
      {row}
    </Touchable>
  );
}

/** Puts its `ListRow`s in one frame, with a line between them. */
export function ListGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.group]}>
      <View style={styles.rows}>
        <IsGroupedContext value>{children}</IsGroupedContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  row: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  frame: {
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  group: { overflow: 'hidden' },
  // Hides the line above the first row.
  rows: { marginTop: -1 },
}));
