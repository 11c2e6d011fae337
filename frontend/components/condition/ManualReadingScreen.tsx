import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';
import { useEnrolment } from '../../context/AccountContext';
import { createStyles } from '../../hooks/useTheme';
import { useSaveReading } from '../../services/condition/useSaveReading';
import { playSuccessHaptic } from '../../services/haptics';
import {
  parseReadingForm,
  type ParsedReadingForm,
  type ReadingTexts,
} from '../../utils/readingForm';
import {
  needsUrgentAdvice,
  READING_FIELDS,
  VALID_RANGES,
  type ReadingField,
} from '../../utils/readingRules';
import { ContactButton } from '../help/ContactList';
import {
  Button,
  DiscardGuard,
  Heading,
  navigateBack,
  Notice,
  Screen,
  StackHeader,
  TextField,
} from '../ui';

const MAX_DIGIT_COUNT = 3;

type Status = 'editing' | 'saving' | 'saved' | 'storageFailed' | 'urgentButInvalid';

export function ManualReadingScreen() {
  const { t } = useTranslation(['condition', 'common']);
  const { thresholds } = useEnrolment().site;
  const styles = useStyles();
  const saveReading = useSaveReading();
  const inputs = useRef<Partial<Record<ReadingField, TextInput | null>>>({});
  const scrollView = useRef<ScrollView>(null);
  const [texts, setTexts] = useState<ReadingTexts>({ systolic: '', diastolic: '', pulse: '' });
  const [errors, setErrors] = useState<ParsedReadingForm['errors']>({});
  const [status, setStatus] = useState<Status>('editing');

  const hasUnsavedText = status !== 'saved' && Object.values(texts).some((text) => text !== '');
  useEffect(() => {
    if (status === 'saved') navigateBack();
  }, [status]);

  // On a small phone, the first and the last field are never in view together.
  const scrollToError = ({ systolic, diastolic, pulse }: ParsedReadingForm['errors']) => {
    if (systolic) scrollView.current?.scrollTo({ y: 0 });
    else if (diastolic ?? pulse) scrollView.current?.scrollToEnd();
  };

  const submitForm = async () => {
    const form = parseReadingForm(texts);
    setErrors(form.errors);
    // The keyboard would cover a field's error, and the urgent advice.
    Keyboard.dismiss();
    requestAnimationFrame(() => scrollToError(form.errors));
    if (!form.values) return;
    setStatus('saving');
    const outcome = await saveReading(form.values, { source: 'manual' });
    if (outcome !== 'invalid') setStatus(outcome);
    else setStatus(needsUrgentAdvice(form.values, thresholds) ? 'urgentButInvalid' : 'editing');
    if (outcome === 'saved') playSuccessHaptic();
  };

  const getErrorText = (field: ReadingField) =>
    errors[field] &&
    t(`manual.errors.${errors[field]}`, {
      name: t(`manual.names.${field}`),
      ...VALID_RANGES[field],
    });

  return (
    <Screen
      scrollRef={scrollView}
      header={<StackHeader title={t('manual.title')} action={<ContactButton />} />}
      footer={
        <>
          {status === 'storageFailed' && (
            <Notice tone="danger" message={t('common:errors.storage')} />
          )}
          <Button
            label={t('manual.save')}
            isBusy={status === 'saving' || status === 'saved'}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {status === 'urgentButInvalid' ? (
        <Notice
          tone="danger"
          icon="phone-alert"
          title={t('manual.unsentTitle')}
          message={t('manual.unsent')}
        />
      ) : (
        <Heading variant="title">{t('manual.heading')}</Heading>
      )}
      {READING_FIELDS.map((field, index) => {
        const nextField = READING_FIELDS[index + 1];
        return (
          <TextField
            key={field}
            ref={(input) => void (inputs.current[field] = input)}
            label={t(`manual.labels.${field}`)}
            hint={t(`manual.hints.${field}`)}
            error={getErrorText(field)}
            value={texts[field]}
            onChangeText={(text) => {
              setTexts((previous) => ({ ...previous, [field]: text }));
              setErrors((previous) => ({ ...previous, [field]: undefined }));
            }}
            isLarge
            containerStyle={styles.field}
            inputMode="numeric"
            maxLength={MAX_DIGIT_COUNT}
            returnKeyType={nextField ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={() =>
              nextField ? inputs.current[nextField]?.focus() : Keyboard.dismiss()
            }
          />
        );
      })}
      <DiscardGuard hasUnsavedChanges={hasUnsavedText} message={t('manual.discardMessage')} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { marginTop: spacing.sm } }));
