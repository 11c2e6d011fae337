import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../../context/SessionContext';
import { Button, Icon, IconButton, ListGroup, ListRow, Notice, Sheet, Text } from '../ui';
import { useDialler } from './useDialler';

/** The site's phone numbers. They are kept on the phone, so this works offline and signed out. */
export function ContactList() {
  const { t } = useTranslation();
  const { contacts } = useSessionState();
  const { dialNumber, failedNumber } = useDialler();
  if (!contacts) return null;
  const rows = [
    {
      name: t('contacts.urgent'),
      hint: t('contacts.urgentHint'),
      number: contacts.urgentPhone,
      icon: 'phone-alert',
      tone: 'danger',
    },
    {
      name: t('contacts.emergency'),
      hint: t('contacts.emergencyHint'),
      number: contacts.emergencyPhone,
      icon: 'ambulance',
      tone: 'danger',
    },
    {
      name: contacts.staffName || t('contacts.staff'),
      // A zero-width space lets large text wrap the address before its @.
      hint: contacts.staffEmail.replace('@', '\u200B@'),
      number: contacts.staffPhone,
      icon: 'account-group',
      tone: 'neutral',
    },
    {
      name: t('contacts.crisis'),
      hint: t('contacts.crisisHint'),
      number: contacts.crisisPhone,
      icon: 'hand-heart',
      tone: 'neutral',
    },
  ] as const;
  return (
    <>
      <ListGroup>
        {rows
          .filter(({ number }) => number)
          .map(({ name, hint, number, icon, tone }) => (
            <ListRow
              key={icon}
              title={`${name}\n${number}`}
              subtitle={hint}
              icon={icon}
              tone={tone}
              trailing={<Icon name="phone" color="primary" />}
              onPress={() => dialNumber(number)}
            />
          ))}
      </ListGroup>
      {!!failedNumber && (
        <Notice tone="danger" message={t('contacts.dialFailed', { number: failedNumber })} />
      )}
      {!!contacts.staffedHours && (
        <Text variant="caption" color="textSecondary">
          {t('contacts.staffedHours', { hours: contacts.staffedHours })}
        </Text>
      )}
    </>
  );
}

export function ContactSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('contacts.title')}
      onClose={onClose}
      footer={<Button label={t('actions.close')} variant="secondary" onPress={onClose} />}
    >
      <ContactList />
    </Sheet>
  );
}

/** A header action that opens the site's numbers. It is absent until the phone knows a site. */
export function ContactButton() {
  const { t } = useTranslation();
  const { contacts } = useSessionState();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!contacts) return null;
  return (
    <>
      <IconButton
        label={t('contacts.title')}
        icon="phone-outline"
        isOutlined
        onPress={() => setIsSheetVisible(true)}
      />
      <ContactSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
