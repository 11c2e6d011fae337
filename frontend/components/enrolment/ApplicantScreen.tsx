import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { ContactList } from '../help/ContactList';
import { SignedIn } from '../shell/SignedIn';
import { Button, EmptyState, Notice, Screen, Text } from '../ui';
import { EnrolmentForm } from './EnrolmentForm';

/** Everything before approval. The socket refetches the account, so approval moves on by itself. */
export function ApplicantScreen() {
  return (
    <SignedIn>
      <ApplicationStatus />
    </SignedIn>
  );
}

function ApplicationStatus() {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSession();
  const { participant } = useAccount();
  const [isReapplying, setIsReapplying] = useState(false);
  if (!participant || isReapplying)
    return <EnrolmentForm onSubmitted={() => setIsReapplying(false)} />;

  const isRejected = participant.status === 'rejected';
  const signOutButton = (
    <Button
      label={t('common:actions.signOut')}
      variant="plain"
      onPress={() => void session.signOut()}
    />
  );
  if (isRejected) {
    return (
      <Screen footer={<Button label={t('rejected.retry')} onPress={() => setIsReapplying(true)} />}>
        <EmptyState
          icon="account-question-outline"
          title={t('rejected.title')}
          message={t('rejected.message')}
        />
        {!!participant.rejectionReason && (
          <Notice title={t('rejected.reason')} message={participant.rejectionReason} />
        )}
        <ContactList />
        {signOutButton}
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState icon="timer-sand" title={t('pending.title')} message={t('pending.message')}>
        <Text variant="captionStrong" isCentered>
          {t('pending.code', { code: participant.participantCode })}
        </Text>
      </EmptyState>
      <Notice icon="phone-outline" message={t('pending.unwell')} />
      <ContactList />
      {signOutButton}
    </Screen>
  );
}
