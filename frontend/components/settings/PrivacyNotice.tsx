import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, Text } from '../ui';

/** Enrolment records this number. Increment it whenever the notice's text changes. */
export const PRIVACY_NOTICE_VERSION = 1;

const SECTIONS = ['collected', 'readers', 'phone', 'leaving', 'device'] as const;

export function PrivacyNotice() {
  const { t } = useTranslation('settings');
  return SECTIONS.map((section) => (
    <Fragment key={section}>
      <Heading>{t(`privacy.${section}.title`)}</Heading>
      <Text>{t(`privacy.${section}.text`)}</Text>
    </Fragment>
  ));
}
