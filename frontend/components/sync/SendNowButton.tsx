import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../context/AccountContext';
import { Button, LiveText } from '../ui';

/** How long an attempt shows as running. A success unmounts the button before that. */
const ATTEMPT_DISPLAY_MS = 3000;

/** Retries the waiting items at once. Render it only while some are waiting. */
export function SendNowButton() {
  const { t } = useTranslation('sync');
  const { syncQueue, photoQueue } = useAccountServices();
  const [status, setStatus] = useState<'idle' | 'sending' | 'unsent'>('idle');
  useEffect(() => {
    if (status !== 'sending') return;
    const timer = setTimeout(() => setStatus('unsent'), ATTEMPT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [status]);
  const flushQueues = () => {
    setStatus('sending');
    syncQueue.flush();
    photoQueue.flush();
  };
  return (
    <>
      {status === 'unsent' && (
        <LiveText variant="caption" isCentered>
          {t('stillWaiting')}
        </LiveText>
      )}
      <Button
        label={t('sendNow')}
        icon="sync"
        isBusy={status === 'sending'}
        onPress={flushQueues}
      />
    </>
  );
}
