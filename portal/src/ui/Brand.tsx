import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function Brand() {
  const { t } = useTranslation();
  return (
    <Group gap={10} wrap="nowrap">
      <img src={`${import.meta.env.BASE_URL}favicon.svg`} alt="" width={34} height={34} />
      <Text fz={21} fw={900}>
        {t('appName')}
      </Text>
    </Group>
  );
}
