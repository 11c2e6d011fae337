import type { Schema } from '@calendula/common';
import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Props {
  actions: Schema<'EnrolmentAction'>[];
  onSelect: (action: Schema<'EnrolmentAction'>) => void;
}

export function DecisionButtons({ actions, onSelect }: Props) {
  const { t } = useTranslation('enrolment');
  return actions.map((action) => (
    <Button
      key={action}
      size="xs"
      variant={action === 'approve' ? 'filled' : 'default'}
      onClick={() => onSelect(action)}
    >
      {t(`actions.${action}.label`)}
    </Button>
  ));
}
