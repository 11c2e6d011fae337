import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../../hooks/useFontScale';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { IconCircle, type IconName, type Tone } from './Icon';
import { Heading, Text } from './Text';

const ANIMATION_MS = 250;
/** The screen height, in dp at normal text size, below which the text needs the icon's space. */
const MIN_HEIGHT_FOR_ICON = 640;

interface SheetProps {
  isVisible: boolean;
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** False if a stray tap outside the sheet must not close it. */
  closesOnBackdrop?: boolean;
  onClose: () => void;
  /** Runs once the sheet has gone. iOS opens another sheet or a picker only after that. */
  onHidden?: () => void;
  /** Actions that stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  icon,
  tone,
  closesOnBackdrop = true,
  onClose,
  onHidden,
  footer,
  children,
}: SheetProps) {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const showsIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  // A native modal stays above any screen that opens later, such as an incoming call.
  const isFocused = useIsFocused();
  return (
    <Modal
      isVisible={isVisible && isFocused}
      aria-label={title}
      onBackdropPress={() => closesOnBackdrop && onClose()}
      onBackButtonPress={onClose}
      onModalHide={() => isFocused && onHidden?.()}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={1}
      avoidKeyboard
      statusBarTranslucent
      style={styles.modal}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && showsIcon && <IconCircle name={icon} tone={tone} size={56} />}
          <Heading variant="title">{title}</Heading>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  const {
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
    isBusy,
    onConfirm,
    children,
    ...sheet
  } = props;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={sheet.onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
