import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useAccount, useAccountServices } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { getTimeZone } from '../../services/timeZone';
import { parseBirthDate } from '../../utils/birthDate';
import { ContactButton } from '../help/ContactList';
import { PRIVACY_NOTICE_VERSION, PrivacyNotice } from '../settings/PrivacyNotice';
import { Button, Choice, ErrorText, Notice, Screen, Sheet, TabHeader, TextField } from '../ui';
import { BirthDateField } from './BirthDateField';

type FieldName = 'code' | 'birthDate' | 'acceptance';

export function EnrolmentForm({ onSubmitted }: { onSubmitted: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage('auth');
  const styles = useStyles();
  const session = useSession();
  const { api, token } = useAccountServices();
  const { email } = useAccount();
  const [participantCode, setParticipantCode] = useState('');
  const [dateFields, setDateFields] = useState({ day: '', month: '', year: '' });
  const [hasAccepted, setHasAccepted] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  const birthDate = parseBirthDate(dateFields, useToday());
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsets = useRef({ code: 0, birthDate: 0, acceptance: 0 });
  const recordOffset = (name: FieldName, event: LayoutChangeEvent) => {
    fieldOffsets.current[name] = event.nativeEvent.layout.y;
  };
  const scrollToField = (name: FieldName) =>
    scrollRef.current?.scrollTo({ y: fieldOffsets.current[name] });

  const enrolling = useMutation({
    mutationFn: async (birthDate: string) => {
      const body = {
        participantCode,
        birthDate,
        privacyNoticeVersion: PRIVACY_NOTICE_VERSION,
        timeZone: getTimeZone(),
      };
      await session.updateAccount(token, await api.post('/enrol', { body }));
    },
    onSuccess: onSubmitted,
  });
  // Above the keyboard, the footer's error would cover the field that is being corrected.
  const { isError, reset: clearError } = enrolling;
  useEffect(() => {
    if (!isError) return;
    const subscription = Keyboard.addListener('keyboardDidShow', clearError);
    return () => subscription.remove();
  }, [isError, clearError]);
  const submitForm = () => {
    setShowsErrors(true);
    Keyboard.dismiss();
    if (!participantCode.trim()) scrollToField('code');
    else if (!birthDate) scrollToField('birthDate');
    else if (!hasAccepted) scrollToField('acceptance');
    else enrolling.mutate(birthDate);
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <TabHeader title={t('enrolment.title')} subtitle={email} action={<ContactButton />} />
      }
      footer={
        <>
          {enrolling.error && <Notice tone="danger" message={getErrorMessage(enrolling.error)} />}
          <Button label={t('enrolment.submit')} isBusy={enrolling.isPending} onPress={submitForm} />
        </>
      }
    >
      <TextField
        label={t('enrolment.code')}
        hint={t('enrolment.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={64}
        value={participantCode}
        error={showsErrors && !participantCode.trim() ? t('enrolment.codeMissing') : undefined}
        onChangeText={setParticipantCode}
      />
      <View onLayout={(event) => recordOffset('birthDate', event)} style={styles.group}>
        <BirthDateField
          value={dateFields}
          isInvalid={showsErrors && !birthDate}
          onChange={setDateFields}
        />
      </View>
      <View onLayout={(event) => recordOffset('acceptance', event)} style={styles.group}>
        <Button
          label={t('enrolment.readNotice')}
          variant="secondary"
          icon="shield-lock-outline"
          onPress={() => setIsNoticeVisible(true)}
        />
        <Choice
          role="checkbox"
          label={t('enrolment.accept')}
          isSelected={hasAccepted}
          onPress={() => setHasAccepted(!hasAccepted)}
        />
        {showsErrors && !hasAccepted && <ErrorText message={t('enrolment.acceptMissing')} />}
      </View>
      <Button
        label={t('enrolment.otherAddress')}
        variant="plain"
        onPress={() => void session.signOut()}
      />
      <Sheet
        isVisible={isNoticeVisible}
        title={t('enrolment.noticeTitle')}
        onClose={() => setIsNoticeVisible(false)}
        footer={
          <Button label={t('common:actions.close')} onPress={() => setIsNoticeVisible(false)} />
        }
      >
        <PrivacyNotice />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: spacing.sm, marginTop: spacing.md },
}));
