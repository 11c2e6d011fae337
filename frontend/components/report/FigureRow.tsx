import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import type { Figure } from '../../utils/report';
import { Text } from '../ui';

const MAX_FONT_SCALE_FOR_ROW = 1.3;

/** Large figures side by side, each over its label. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  const isRow = useFontScale() <= MAX_FONT_SCALE_FOR_ROW;
  return (
    <View style={[styles.figures, isRow && styles.row]}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${value} ${label}`}
          style={isRow && styles.figure}
        >
          <Text variant="title" isCentered style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  figures: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1 },
  value: { fontSize: typography.heading.fontSize + 4 },
}));
