import { getGradeColors } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

export function GradeBadge({ grade, size = 40 }: { grade: number; size?: number }) {
  const { t } = useTranslation();
  const { fill, text } = getGradeColors(grade, useTheme().scheme);
  return (
    <View
      accessible
      role="img"
      aria-label={t('grade', { grade })}
      style={[useStyles().badge, { minWidth: size, minHeight: size, backgroundColor: fill }]}
    >
      <Text variant={size < 36 ? 'captionStrong' : 'label'} style={{ color: text }}>
        {grade}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
