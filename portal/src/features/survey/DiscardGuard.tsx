import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { FormModal, useLeaveBlocker } from '../../ui';

const NO_REQUEST = { isPending: false, error: null };

/** While mounted, asks before the page is left. */
export function DiscardGuard() {
  const blocker = useLeaveBlocker(true);
  return (
    blocker.state === 'blocked' && (
      <DiscardModal onDiscard={blocker.proceed} onClose={blocker.reset} />
    )
  );
}

export function DiscardModal({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('survey');
  return (
    <FormModal
      title={t('discard.title')}
      submitLabel={t('discard.action')}
      isDestructive
      mutation={NO_REQUEST}
      namespace="survey"
      onSubmit={() => onDiscard()}
      onClose={() => onClose()}
    >
      <Text>{t('discard.message')}</Text>
    </FormModal>
  );
}
