import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { isEmail, matches, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, setAccount } from '../../services/api';
import { ErrorAlert } from '../../ui';
import { PasskeySignInButton } from '../passkey/PasskeySignInButton';

const requestCode = (email: string) => api.post('/auth/code', { body: { email } });

/** Signs in with an e-mailed code or a passkey. */
export function SignInForm({ initialEmail = '' }: { initialEmail?: string }) {
  const [email, setEmail] = useState<string>();
  return email ? (
    <CodeForm email={email} onBack={() => setEmail(undefined)} />
  ) : (
    <EmailForm initialEmail={initialEmail} onSent={setEmail} />
  );
}

function EmailForm({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}) {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: { email: (email) => isEmail(t('errors.invalid_email'))(email.trim()) },
  });
  const sending = useMutation({ mutationFn: requestCode, onSuccess: (_, email) => onSent(email) });
  return (
    <form noValidate onSubmit={form.onSubmit(({ email }) => sending.mutate(email.trim()))}>
      <Stack>
        <Text c="dimmed">{t('subtitle')}</Text>
        <TextInput
          label={t('email')}
          type="email"
          autoComplete="email"
          size="md"
          autoFocus
          data-autofocus
          {...form.getInputProps('email')}
        />
        <ErrorAlert error={sending.error} namespace="auth" />
        <Button type="submit" size="md" loading={sending.isPending}>
          {t('sendCode')}
        </Button>
        <PasskeySignInButton />
      </Stack>
    </form>
  );
}

function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: { code: '' },
    validate: { code: matches(/^\d{6}$/, t('codeFormat')) },
  });
  const verifying = useMutation({
    mutationFn: (code: string) =>
      api.post('/auth/verify', { body: { email, code, client: 'portal' } }),
    onSuccess: ({ account }) => setAccount(account),
  });
  const resending = useMutation({ mutationFn: requestCode, onMutate: () => verifying.reset() });
  return (
    <form noValidate onSubmit={form.onSubmit(({ code }) => verifying.mutate(code))}>
      <Stack>
        <Text c="dimmed" role="status" style={{ overflowWrap: 'anywhere' }}>
          {t(resending.isSuccess ? 'codeResent' : 'codeSent', { email })}
        </Text>
        <TextInput
          label={t('code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          size="md"
          autoFocus
          {...form.getInputProps('code')}
          onChange={(event) => form.setFieldValue('code', event.target.value.replace(/\D/g, ''))}
        />
        <ErrorAlert error={verifying.error ?? resending.error} namespace="auth" />
        <Button type="submit" size="md" loading={verifying.isPending}>
          {t('signIn')}
        </Button>
        <Group justify="space-between" gap={0}>
          <Button variant="subtle" px="xs" onClick={onBack}>
            {t('changeEmail')}
          </Button>
          <Button
            variant="subtle"
            px="xs"
            loading={resending.isPending}
            onClick={() => resending.mutate(email)}
          >
            {t('resend')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
