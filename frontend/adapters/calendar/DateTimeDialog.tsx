import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerSheet } from '../../components/calendar/PickerSheet';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimeDialogProps } from '../../services/calendar/ports';

function AndroidDialog({ isVisible, mode, value, onConfirm, onCancel }: DateTimeDialogProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onChange: ({ type }, picked) => (type === 'set' && picked ? onConfirm(picked) : onCancel()),
    }),
  );
  useEffect(() => {
    if (!isVisible) return;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isVisible, mode]);
  return null;
}

function IosDialog(props: DateTimeDialogProps) {
  const { scheme, colors } = useTheme();
  return (
    <PickerSheet {...props}>
      {(value, setValue) => (
        <DateTimePicker
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          themeVariant={scheme}
          accentColor={colors.primary}
          onChange={(_, picked) => picked && setValue(picked)}
          style={styles.picker}
        />
      )}
    </PickerSheet>
  );
}

export const DateTimeDialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
