import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFontScaleState } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { fontScaleStore, TEXT_SIZES, type TextSize } from '../../services/fontScale';
import { Choice, Notice, Text } from '../ui';

export function TextSizeSettings() {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const { textSize } = useFontScaleState();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const selectTextSize = (size: TextSize) => {
    setHasSaveFailed(false);
    fontScaleStore.setTextSize(size).catch(() => setHasSaveFailed(true));
  };
  return (
    <>
      <View role="radiogroup" aria-label={t('pages.text-size.title')} style={styles.options}>
        {TEXT_SIZES.map((size) => (
          <Choice
            key={size}
            role="radio"
            label={t(`textSize.${size}`)}
            isSelected={size === textSize}
            onPress={() => selectTextSize(size)}
          />
        ))}
      </View>
      {hasSaveFailed && <Notice tone="danger" message={t('common:errors.storage')} />}
      <Text color="textSecondary">{t('textSize.explanation')}</Text>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ options: { gap: spacing.sm } }));
