import { parseIso, toIsoDate } from '@calendula/common';
import { View } from 'react-native';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { PickerSheet } from '../../components/calendar/PickerSheet';
import { IconButton, Text } from '../../components/ui';
import { createStyles } from '../../hooks/useTheme';
import type { DateTimeDialogProps } from '../../services/calendar/ports';
import { setClockTime, toClockTime } from '../../utils/clockTime';

const MINUTE_STEP = 5;

/** Stands in for the system's pickers, which a browser does not have. */
export function DateTimeDialog(props: DateTimeDialogProps) {
  return (
    <PickerSheet {...props}>
      {(value, setValue) =>
        props.mode === 'date' ? (
          <MonthGrid
            selectedDate={toIsoDate(value)}
            onSelect={(date) => setValue(setClockTime(parseIso(date), toClockTime(value)))}
          />
        ) : (
          <TimeSteppers value={value} onChange={setValue} />
        )
      }
    </PickerSheet>
  );
}

function TimeSteppers({ value, onChange }: { value: Date; onChange: (value: Date) => void }) {
  const styles = useStyles();
  const [hourText, minuteText] = toClockTime(value).split(':');
  const stepTime = (hourCount: number, minuteCount: number) => {
    const stepped = new Date(value);
    stepped.setHours(
      (value.getHours() + hourCount + 24) % 24,
      (value.getMinutes() + minuteCount + 60) % 60,
    );
    onChange(stepped);
  };
  return (
    <View style={styles.steppers}>
      <Stepper unit="hour" text={hourText} onStep={(sign) => stepTime(sign, 0)} />
      <Text variant="display">:</Text>
      <Stepper unit="minute" text={minuteText} onStep={(sign) => stepTime(0, sign * MINUTE_STEP)} />
    </View>
  );
}

function Stepper(props: { unit: string; text?: string; onStep: (sign: number) => void }) {
  const { unit, text, onStep } = props;
  return (
    <View style={useStyles().stepper}>
      <IconButton label={`Later ${unit}`} icon="plus" isOutlined onPress={() => onStep(1)} />
      <Text variant="display">{text}</Text>
      <IconButton label={`Earlier ${unit}`} icon="minus" isOutlined onPress={() => onStep(-1)} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  steppers: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.lg },
  stepper: { alignItems: 'center', gap: spacing.md },
}));
