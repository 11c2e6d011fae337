import { getGradeColors } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

const SIZE = 40;
const MAX_FONT_SCALE = 1.3;

export function GradeBadge({ grade }: { grade: number }) {
  const { t } = useTranslation();
  const { fill, text } = getGradeColors(grade, useTheme().scheme);
  const size = SIZE * Math.min(Math.max(useFontScale(), 1), MAX_FONT_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label={t('grade', { grade })}
      style={[useStyles().badge, { width: size, height: size, backgroundColor: fill }]}
    >
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color: text }}>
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
