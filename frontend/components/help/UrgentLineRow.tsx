import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import { preventLineBreaks } from '../../utils/phoneNumber';
import { Icon, ListRow, Notice } from '../ui';
import { useDialler } from './useDialler';

/** Dials the site's 24-hour line. */
export function UrgentLineRow() {
  const { t } = useTranslation();
  const number = useEnrolment().site.contacts.urgentPhone;
  const { dialNumber, failedNumber } = useDialler();
  if (!number) return null;
  return (
    <>
      <ListRow
        title={t('contacts.call', { number: preventLineBreaks(number) })}
        subtitle={t('contacts.urgentHint')}
        icon="phone-alert"
        tone="danger"
        trailing={<Icon name="phone" color="primary" />}
        onPress={() => dialNumber(number)}
      />
      {!!failedNumber && <Notice tone="danger" message={t('contacts.dialFailed', { number })} />}
    </>
  );
}
