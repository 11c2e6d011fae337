import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { listDateParts, type DateFields } from '../../utils/birthDate';
import { ErrorText, Text, TextField } from '../ui';

const MAX_LENGTHS = { day: 2, month: 2, year: 4 };
const EXAMPLE: DateFields = { day: '27', month: '3', year: '1962' };

interface Props {
  value: DateFields;
  isInvalid: boolean;
  onChange: (value: DateFields) => void;
}

export function BirthDateField({ value, isInvalid, onChange }: Props) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const isRow = !useIsTextLarge();
  const parts = listDateParts();
  return (
    <View role="group" aria-label={t('enrolment.birthDate')} style={styles.stack}>
      <Text variant="label">{t('enrolment.birthDate')}</Text>
      <Text variant="caption" color="textSecondary">
        {t('enrolment.birthDateHint', { date: parts.map((part) => EXAMPLE[part]).join(' ') })}
      </Text>
      <View style={[styles.stack, isRow && styles.row]}>
        {parts.map((part) => (
          <TextField
            key={part}
            label={t(`enrolment.${part}`)}
            labelVariant="captionStrong"
            inputMode="numeric"
            maxLength={MAX_LENGTHS[part]}
            value={value[part]}
            isInvalid={isInvalid}
            onChangeText={(text) => onChange({ ...value, [part]: text.replace(/\D/g, '') })}
            containerStyle={isRow && { flex: MAX_LENGTHS[part] + 2 }}
          />
        ))}
      </View>
      {isInvalid && <ErrorText message={t('enrolment.birthDateInvalid')} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row' },
}));
