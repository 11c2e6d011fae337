import { getGradeColors } from '@calendula/common';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Text } from '../ui';

/** One day's grade. Null is a day with no record; undefined is a day that has not come yet. */
export function DayCell({ grade }: { grade: number | null | undefined }) {
  const { scheme } = useTheme();
  const styles = useStyles();
  if (grade === undefined) {
    return (
      <View style={styles.cell}>
        <View style={styles.dot} />
      </View>
    );
  }
  if (grade === null) return <View style={[styles.cell, styles.gap]} />;
  const { fill, text } = getGradeColors(grade, scheme);
  return (
    <View style={[styles.cell, { backgroundColor: fill }]}>
      <Text variant="captionStrong" style={{ color: text }}>
        {grade}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  cell: {
    flex: 1,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  gap: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  dot: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
}));
