import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui';

type Unit = Schema<'TemperatureUnit'>;

const OPTIONS: { value: Unit; label: string }[] = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];

export function TemperatureUnitControl(props: { value: Unit; onChange: (unit: Unit) => void }) {
  const { t } = useTranslation('record');
  return <SegmentedControl label={t('temperatureUnit')} options={OPTIONS} {...props} />;
}
