import { ApiError } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequest } from '../../hooks/useRequest';
import { createStyles } from '../../hooks/useTheme';
import { ContactButton } from '../help/ContactList';
import { Button, Heading, Notice, Screen, StackHeader, Text, TextField } from '../ui';

const CODE_LENGTH = 6;

interface Props {
  email: string;
  requestCode: () => Promise<void>;
  onBack: () => void;
}

export function CodeScreen({ email, requestCode, onBack }: Props) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage('auth');
  const styles = useStyles();
  const session = useSession();
  const { isPending, error, runRequest } = useRequest();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const isFieldError = error instanceof ApiError && !error.isTransient;

  const verifyCode = (fullCode: string) =>
    runRequest(async () => {
      setIsResent(false);
      await session.signIn(
        await session.publicApi.post('/auth/verify', { body: { email, code: fullCode } }),
      );
    });
  // The field has no maxLength, which would cut a pasted "123 456" before its space is removed.
  const changeCode = (text: string) => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verifyCode(digits);
  };
  const resendCode = () =>
    runRequest(async () => {
      await requestCode();
      setCode('');
      setIsResent(true);
    });

  return (
    <Screen
      header={<StackHeader title={t('signIn.title')} onBack={onBack} action={<ContactButton />} />}
      footer={
        <Button
          label={t('code.submit')}
          isBusy={isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <Heading variant="title">{t('code.title')}</Heading>
      <Text color="textSecondary">{t('code.explanation', { email })}</Text>
      <TextField
        label={t('code.label')}
        isLarge
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        error={isFieldError ? getErrorMessage(error) : undefined}
        onChangeText={changeCode}
        style={styles.code}
      />
      {!!error && !isFieldError && <Notice tone="danger" message={getErrorMessage(error)} />}
      {isResent && <Notice tone="success" message={t('code.resent')} />}
      <Button
        label={t('code.resend')}
        variant="plain"
        icon="email-sync-outline"
        onPress={resendCode}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  code: { letterSpacing: spacing.sm, textAlign: 'center' },
}));
