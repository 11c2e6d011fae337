import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';

/** Stands in for content that is loading, as one block for each of `heights`. */
export function Skeleton({ heights = [96, 64, 64] }: { heights?: number[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  list: { gap: spacing.md },
  block: { borderRadius: radius.row, backgroundColor: colors.surfaceMuted },
}));
