import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useEndedSession } from '../../services/account';
import { PageHeader, Panel } from '../../ui';
import { SessionEndedNotice } from './SessionEndedNotice';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const { t } = useTranslation('auth');
  const endedSession = useEndedSession();
  return (
    <Stack w={420} maw="100%" align="center" gap="lg">
      {endedSession && <SessionEndedNotice />}
      <Panel w="100%" p="xl">
        <PageHeader title={t('title')} />
        <SignInForm initialEmail={endedSession?.email} />
      </Panel>
      <Text size="sm" c="dimmed" ta="center">
        {t('staffOnly')}
      </Text>
    </Stack>
  );
}
