import type { Schema } from '@calendula/common';
import { Group, Radio, SimpleGrid, Text } from '@mantine/core';
import { mdiFileTreeOutline, mdiHospitalBuilding, mdiTableLarge } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import classes from './FormatPicker.module.css';

type Format = Schema<'ExportFormat'>;

const FORMATS: { format: Format; icon: string }[] = [
  { format: 'csv', icon: mdiTableLarge },
  { format: 'sdtm', icon: mdiFileTreeOutline },
  { format: 'fhir', icon: mdiHospitalBuilding },
];

interface Props {
  value: Format;
  onChange: (format: Format) => void;
}

export function FormatPicker({ value, onChange }: Props) {
  const { t } = useTranslation('dataExport');
  return (
    <Radio.Group label={t('format')} value={value} onChange={onChange}>
      <SimpleGrid cols={{ base: 1, md: 3 }} spacing="sm" mt={6}>
        {FORMATS.map(({ format, icon }) => (
          <Radio.Card key={format} value={format} radius="lg" className={classes.card}>
            <Group gap="xs" wrap="nowrap" w="100%">
              <Icon path={icon} size={24} />
              <Text fw={800} flex={1}>
                {t(`contents.${format}`)}
              </Text>
              <Radio.Indicator />
            </Group>
            <Text size="sm">{t(`descriptions.${format}`)}</Text>
          </Radio.Card>
        ))}
      </SimpleGrid>
    </Radio.Group>
  );
}
