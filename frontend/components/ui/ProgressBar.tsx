import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuenow={value}
      aria-valuemax={max}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
