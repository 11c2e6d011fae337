import { useTranslation } from 'react-i18next';
import { useSession, useSessionState } from '../../context/SessionContext';
import { isClosedStatus } from '../../utils/destination';
import { ContactList } from '../help/ContactList';
import { Button, EmptyState, Screen } from '../ui';

const ICONS = { suspended: 'pause', withdrawn: 'door-open', completed: 'flower-outline' } as const;

/** Shown, signed out, after the trial staff have suspended, withdrawn or completed the account. */
export function ClosedScreen() {
  const { t } = useTranslation('auth');
  const session = useSession();
  const { endReason, contacts } = useSessionState();
  if (!isClosedStatus(endReason)) return null;
  const staffName = contacts?.staffName || t('closed.trialStaff');
  return (
    <Screen
      footer={
        <Button
          label={t('closed.signIn')}
          variant="secondary"
          onPress={() => void session.dismissEndReason()}
        />
      }
    >
      <EmptyState
        icon={ICONS[endReason]}
        title={t(`closed.${endReason}.title`)}
        message={t(`closed.${endReason}.message`, { staffName })}
      />
      <ContactList />
    </Screen>
  );
}
