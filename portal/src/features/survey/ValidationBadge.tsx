import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function ValidationBadge({ isValidated }: { isValidated: boolean }) {
  const { t } = useTranslation('survey');
  return (
    <Badge variant="light" color={isValidated ? 'green' : 'yellow'} flex="none">
      {t(isValidated ? 'validated' : 'notValidated')}
    </Badge>
  );
}
