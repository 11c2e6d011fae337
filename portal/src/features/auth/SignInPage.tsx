import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useEndedAccount } from '../../services/account';
import { PageHeader, Panel } from '../../ui';
import { SessionEndedNotice } from './SessionEndedNotice';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const { t } = useTranslation('auth');
  const endedAccount = useEndedAccount();
  return (
    <Stack w={420} maw="100%" align="center" gap="lg">
      {endedAccount && <SessionEndedNotice />}
      <Panel w="100%" p="xl">
        <PageHeader title={t('title')} />
        <SignInForm initialEmail={endedAccount?.email} />
      </Panel>
      <Text size="sm" c="dimmed" ta="center">
        {endedAccount ? t('sessionEnded.retained', { name: endedAccount.name }) : t('staffOnly')}
      </Text>
    </Stack>
  );
}
