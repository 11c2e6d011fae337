import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { preventLineBreaks } from '../../utils/phoneNumber';
import { Button, Notice } from '../ui';
import { useDialler } from './useDialler';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'icon'> {
  number: string;
  label?: string;
}

export function CallButton({ number, label, variant = 'danger', icon = 'phone' }: Props) {
  const { t } = useTranslation();
  const { dialNumber, failedNumber } = useDialler();
  return (
    <>
      <Button
        label={label ?? t('contacts.call', { number: preventLineBreaks(number) })}
        variant={variant}
        icon={icon}
        onPress={() => dialNumber(number)}
      />
      {!!failedNumber && <Notice tone="danger" message={t('contacts.dialFailed', { number })} />}
    </>
  );
}
