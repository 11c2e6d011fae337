import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import { preventLineBreaks } from '../../utils/phoneNumber';
import { Button, Notice, Sheet, Text } from '../ui';
import { useDialler } from './useDialler';

/** Whether the care team has the record: `failed` if it was refused, or was never saved. */
export type Delivery = 'waiting' | 'sent' | 'failed';

const DELIVERY_TONES = { waiting: 'accent', sent: 'success', failed: 'danger' } as const;

interface Props {
  isVisible: boolean;
  isEmergency?: boolean;
  showsCrisisContact?: boolean;
  /** Full sentences that name the cause, such as "You recorded a temperature of 38.2 °C." */
  cause: string;
  delivery: Delivery;
  onClose: () => void;
  onHidden?: () => void;
}

/** Tells the patient to phone now. It needs no network. */
export function UrgentSheet(props: Props) {
  const { isVisible, isEmergency, showsCrisisContact, cause, delivery, onClose, onHidden } = props;
  const { t } = useTranslation();
  const { urgentPhone, emergencyPhone, crisisPhone } = useEnrolment().site.contacts;
  const { dialNumber, failedNumber } = useDialler();
  const number = isEmergency ? emergencyPhone : urgentPhone;
  return (
    <Sheet
      isVisible={isVisible}
      title={isEmergency ? t('urgent.emergencyTitle', { number }) : t('urgent.title')}
      icon="phone-alert"
      tone="danger"
      isUrgent
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <>
          <Button
            label={t('contacts.call', { number: preventLineBreaks(number) })}
            variant="danger"
            icon="phone"
            onPress={() => dialNumber(number)}
          />
          <Button label={t('actions.close')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text>{`${cause} ${t(isEmergency ? 'urgent.emergencyAdvice' : 'urgent.advice')}`}</Text>
      {!!failedNumber && (
        <Notice tone="danger" message={t('contacts.dialFailed', { number: failedNumber })} />
      )}
      {showsCrisisContact && !!crisisPhone && (
        <Button
          label={t('urgent.callCrisis', { number: preventLineBreaks(crisisPhone) })}
          variant="secondary"
          icon="hand-heart"
          onPress={() => dialNumber(crisisPhone)}
        />
      )}
      <Notice
        tone={DELIVERY_TONES[delivery]}
        title={t(`urgent.delivery.${delivery}.title`)}
        message={t(`urgent.delivery.${delivery}.message`)}
      />
      <Text>
        <Text variant="label">{`${t('urgent.doNotWait')} `}</Text>
        {isEmergency
          ? t('urgent.emergencyFallback')
          : t('urgent.fallback', { number: emergencyPhone })}
      </Text>
      {isEmergency && (
        <Button
          label={t('urgent.callTeam', { number: preventLineBreaks(urgentPhone) })}
          variant="plain"
          icon="phone"
          onPress={() => dialNumber(urgentPhone)}
        />
      )}
    </Sheet>
  );
}
