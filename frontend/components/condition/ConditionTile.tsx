import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useReadings, useStepTotals } from '../../services/condition/queries';
import { Tile } from '../ui';
import { useConditionLabels } from './useConditionLabels';

export function ConditionTile() {
  const { t } = useTranslation('condition');
  const { formatPressure, formatSteps } = useConditionLabels();
  const today = useToday();
  const latest = useReadings().data?.[0];
  const steps = useStepTotals().data?.get(today);

  const parts: string[] = [];
  if (latest?.date === today) parts.push(formatPressure(latest));
  if (steps !== undefined) parts.push(formatSteps(steps));
  const fallback = latest
    ? t('tile.lastReading', { pressure: formatPressure(latest) })
    : t('tile.empty');
  return (
    <Tile
      title={t('title')}
      caption={parts.join(' · ') || fallback}
      icon="heart-pulse"
      tone={latest?.date === today && latest.isUrgent ? 'danger' : 'neutral'}
      onPress={() => router.navigate('/condition')}
    />
  );
}
