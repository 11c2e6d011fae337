import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { ContactSheet } from '../help/ContactList';
import { Icon, Text, Touchable } from '../ui';

const MAX_FONT_SCALE = 1.3;

/** The permanent notice that the app is not a medical device. It opens the site's phone numbers. */
export function DeviceBanner() {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        label={`${t('banner.text')} ${t('banner.link')}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.banner}
      >
        <Icon name="information-outline" size={20} />
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {`${t('banner.text')} `}
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.link}>
            {t('banner.link')}
          </Text>
        </Text>
      </Touchable>
      <ContactSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, touchSize }) => ({
  banner: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
}));
