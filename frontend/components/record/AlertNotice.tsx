import { formatDate } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useEntry } from '../../services/record/queries';
import { useUrgency } from '../../services/record/urgency';
import { Notice } from '../ui';
import { EntryUrgentSheet } from './EntryUrgentSheet';

/** After an alerting record: reminds the patient to call, until her team has seen the alert. */
export function AlertNotice() {
  const { t } = useTranslation('record');
  const entry = useEntry(useToday());
  const { causes } = useUrgency(entry?.items);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (entry?.alertAcknowledgedAt) {
    const time = formatDate(entry.alertAcknowledgedAt, 'time');
    return (
      <Notice tone="success" title={t('alert.seenTitle', { time })} message={t('alert.seen')} />
    );
  }
  if (!entry || causes.length === 0) return null;
  return (
    <>
      <Notice
        tone="danger"
        icon="phone-alert"
        title={t('alert.openTitle')}
        message={t('alert.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <EntryUrgentSheet
        isVisible={isSheetVisible}
        causes={causes}
        revisionId={entry.revisionId}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
