import { formatDate } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReminderControls } from '../../services/calendar/reminderSettings';
import { useDiary } from '../../services/record/queries';
import { setClockTime } from '../../utils/clockTime';
import { createReminderSettings } from '../../utils/reminders';
import { Button, Card, Notice, RowContent } from '../ui';
import { RefusalNotice } from './RefusalNotice';

/** Offers reminders once there is a saved record, until the patient has chosen either way. */
export function ReminderOffer() {
  const { t } = useTranslation(['calendar', 'common']);
  const hasRecord = useDiary().entries.size > 0;
  const { settings, permission, hasStorageError, saveSettings, saveAfterPrompt } =
    useReminderControls();
  const [isAccepted, setIsAccepted] = useState(false);

  if (hasStorageError) return <Notice tone="danger" message={t('common:errors.storage')} />;
  if (isAccepted && settings?.record.isOn) {
    if (permission !== 'granted') return <RefusalNotice />;
    return <Notice tone="success" title={t('offer.acceptedTitle')} message={t('offer.accepted')} />;
  }
  if (settings !== null || !hasRecord) return null;

  const offeredSettings = createReminderSettings(true);
  const time = formatDate(setClockTime(new Date(), offeredSettings.record.time), 'time');
  const acceptOffer = () => {
    setIsAccepted(true);
    void saveAfterPrompt(offeredSettings);
  };
  return (
    <Card>
      <RowContent
        icon="bell-outline"
        tone="accent"
        title={t('offer.title')}
        subtitle={t('offer.message', { time })}
      />
      <View>
        <Button label={t('offer.accept')} onPress={acceptOffer} />
        <Button
          label={t('offer.dismiss')}
          variant="plain"
          onPress={() => void saveSettings(createReminderSettings(false))}
        />
      </View>
    </Card>
  );
}
