import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetQueue } from '../../context/SheetQueueContext';
import { useFontScale } from '../../hooks/useFontScale';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { IconCircle, type IconName, type Tone } from './Icon';
import { Heading } from './Text';

const ANIMATION_MS = 250;
/** The screen height, in dp at normal text size, below which the text needs the icon's space. */
const MIN_HEIGHT_FOR_ICON = 640;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** An urgent sheet displaces any other until it closes, and ignores a stray tap outside it. */
  isUrgent?: boolean;
  onClose: () => void;
  /** Runs once the closed sheet has gone. iOS opens a system picker only after that. */
  onHidden?: () => void;
  /** Actions that stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. It waits while another one is open. */
export function Sheet({
  isVisible,
  title,
  icon,
  tone,
  isUrgent = false,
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
  const isRequested = isVisible && isFocused;
  const { isFirst, confirmHidden } = useSheetQueue(isRequested, isUrgent);
  const [isOnScreen, setIsOnScreen] = useState(false);
  useOnFallingEdge(isVisible || isOnScreen, () => isFocused && onHidden?.());
  return (
    <Modal
      isVisible={isRequested && isFirst}
      aria-label={title}
      onBackdropPress={() => !isUrgent && onClose()}
      onBackButtonPress={onClose}
      onModalWillShow={() => {
        Keyboard.dismiss();
        setIsOnScreen(true);
      }}
      onModalHide={() => {
        setIsOnScreen(false);
        confirmHidden();
      }}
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

/** Calls `callback` each time `value` changes from true to false. */
function useOnFallingEdge(value: boolean, callback: () => void) {
  const previousValue = useRef(value);
  const onFallingEdge = useEffectEvent(callback);
  useEffect(() => {
    if (previousValue.current && !value) onFallingEdge();
    previousValue.current = value;
  }, [value]);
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
