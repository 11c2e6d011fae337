import { formatDate } from '@calendula/common';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Text, Touchable } from '../ui';

interface Props {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  isInvalid?: boolean;
  onChange: (value: Date) => void;
}

/** Shows a date or a time, and opens the system's picker for it. */
export function PickerField({ mode, label, value, isInvalid, onChange }: Props) {
  const { DateTimeDialog } = useAdapters();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = formatDate(value, mode);
  return (
    <>
      <Touchable
        label={`${label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.field, styles[mode], isInvalid && styles.invalid]}
      >
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
          color="primary"
          size={22}
        />
        <Text style={styles.text}>{text}</Text>
      </Touchable>
      <DateTimeDialog
        isVisible={isOpen}
        mode={mode}
        title={label}
        value={value}
        onCancel={() => setIsOpen(false)}
        onConfirm={(picked) => {
          setIsOpen(false);
          onChange(picked);
        }}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  date: { flexGrow: 1 },
  time: { minWidth: 104 },
  invalid: { borderColor: colors.danger },
  text: { flexShrink: 1 },
}));
