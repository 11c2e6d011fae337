import { formatDate } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertStatus } from '../../services/record/urgency';
import { Notice } from '../ui';
import { EntryUrgentSheet } from './EntryUrgentSheet';

/** After an alerting answer: reminds the patient to call, until her team has seen the alert. */
export function AlertNotice() {
  const { t } = useTranslation('record');
  const status = useAlertStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!status) return null;
  if (status.kind === 'acknowledged') {
    const time = formatDate(status.acknowledgedAt, 'time');
    return (
      <Notice tone="success" title={t('alert.seenTitle', { time })} message={t('alert.seen')} />
    );
  }
  return (
    <>
      <Notice
        tone="danger"
        icon="phone-alert"
        title={t(`alert.openTitle.${status.kind}`)}
        message={t('alert.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <EntryUrgentSheet
        isVisible={isSheetVisible}
        causes={status.causes}
        revisionId={status.revisionId}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
