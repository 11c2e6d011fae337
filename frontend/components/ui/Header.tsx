import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from './Button';
import { Heading, Text } from './Text';

/** A header does not scroll away, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

/** Goes back, or to the start if the screen was opened by a link. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function StackHeader(props: HeaderProps & { onBack?: () => void }) {
  const { title, subtitle, action, onBack = navigateBack } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stackHeader}>
      <IconButton label={t('actions.back')} icon="arrow-left" onPress={onBack} />
      <View style={styles.fill}>
        <Heading isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Heading>
        {!!subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export function TabHeader({ title, subtitle, action }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.tabHeader}>
      <View style={styles.fill}>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
        <Heading variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Heading>
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ spacing, touchSize }) => ({
  fill: { flex: 1 },
  stackHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  action: { minWidth: touchSize },
  tabHeader: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
}));
