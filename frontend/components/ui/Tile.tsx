import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { IconCircle, type IconName, type Tone } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  caption: string;
  icon: IconName;
  /** `highlight` marks what to do next, and tints the whole tile. */
  tone?: Tone;
  onPress: () => void;
}

/** One of the four cards on Today. */
export function Tile({ title, caption, icon, tone = 'neutral', onPress }: Props) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isHighlighted = tone === 'highlight';
  return (
    <Touchable
      label={`${title}, ${caption}`}
      onPress={onPress}
      style={[
        styles.tile,
        isTextLarge ? styles.row : styles.column,
        isHighlighted && styles.highlighted,
      ]}
    >
      <IconCircle name={icon} tone={tone} />
      <View style={[styles.texts, isTextLarge && styles.fill]}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color={isHighlighted ? 'text' : 'textSecondary'}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { minHeight: 140 },
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: {
    borderWidth: 2,
    padding: spacing.lg - 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  texts: { gap: 2 },
  fill: { flex: 1 },
}));
