import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.45;

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Every control has one. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that shows when it is pressed or disabled. */
export function Touchable({ label, style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
