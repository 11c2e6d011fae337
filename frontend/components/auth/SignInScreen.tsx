import { ApiError } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequest } from '../../hooks/useRequest';
import { useStepBack } from '../../hooks/useStepBack';
import { ContactButton } from '../help/ContactList';
import { Button, Heading, Notice, Screen, StackHeader, Text, TextField } from '../ui';
import { CodeScreen } from './CodeScreen';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage('auth');
  const { publicApi } = useSession();
  const { isPending, error, runRequest } = useRequest();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const requestCode = () => publicApi.post('/auth/code', { body: { email } });
  const submitEmail = () => runRequest(() => requestCode().then(() => setIsCodeSent(true)));
  const showEmailStep = () => setIsCodeSent(false);
  useStepBack(isCodeSent, showEmailStep);

  const isFieldError = error instanceof ApiError && !error.isTransient;

  if (isCodeSent) {
    return <CodeScreen email={email.trim()} requestCode={requestCode} onBack={showEmailStep} />;
  }
  return (
    <Screen
      header={<StackHeader title={t('signIn.title')} action={<ContactButton />} />}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isBusy={isPending}
          isDisabled={!email.trim()}
          onPress={submitEmail}
        />
      }
    >
      <Heading variant="title">{t('signIn.question')}</Heading>
      <Text color="textSecondary">{t('signIn.explanation')}</Text>
      <TextField
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxLength={254}
        enterKeyHint="send"
        value={email}
        error={isFieldError ? getErrorMessage(error) : undefined}
        onChangeText={setEmail}
        onSubmitEditing={submitEmail}
      />
      {!!error && !isFieldError && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Screen>
  );
}
