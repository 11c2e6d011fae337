import type { Schema } from '@calendula/common';
import { Button, type MantineSize } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Props {
  actions: Schema<'EnrolmentAction'>[];
  size?: MantineSize;
  onSelect: (action: Schema<'EnrolmentAction'>) => void;
}

export function DecisionButtons({ actions, size, onSelect }: Props) {
  const { t } = useTranslation('enrolment');
  return actions.map((action) => (
    <Button
      key={action}
      size={size}
      variant={action === 'approve' ? 'filled' : 'default'}
      onClick={() => onSelect(action)}
    >
      {t(`actions.${action}.label`)}
    </Button>
  ));
}
