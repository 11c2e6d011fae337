import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import type { ImportResult } from '../../services/condition/useMonitorImport';
import { needsUrgentAdvice, VALID_RANGES, validateReading } from '../../utils/readingRules';
import { EmptyState, ListRow, Text } from '../ui';
import { useConditionLabels } from './useConditionLabels';

export function ImportResults({ results }: { results: ImportResult[] }) {
  const { t } = useTranslation('condition');
  const savedCount = results.filter(({ outcome }) => outcome === 'saved').length;
  return (
    <EmptyState
      icon={savedCount > 0 ? 'check' : 'sync'}
      tone={savedCount > 0 ? 'success' : 'neutral'}
      title={t('import.added', { count: savedCount })}
    >
      {results.map((result, index) => <ResultRow key={index} result={result} />).reverse()}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('import.missingHint')}
      </Text>
    </EmptyState>
  );
}

function ResultRow({ result }: { result: ImportResult }) {
  const { t } = useTranslation('condition');
  const { formatMoment, formatPressure, formatPulse } = useConditionLabels();
  const { thresholds } = useEnrolment().site;
  if (result.outcome === 'measurementFailed') {
    return (
      <ListRow
        title={t('import.failedTitle')}
        subtitle={t('import.failedMessage')}
        icon="refresh"
        tone="accent"
      />
    );
  }
  const { outcome, measurement } = result;
  const validation = validateReading(measurement);
  const isUrgent = needsUrgentAdvice(measurement, thresholds);
  const details = [
    measurement.localTime
      ? formatMoment(measurement.localTime)
      : t('pressure.timeQuality.estimated'),
  ];
  if (!validation.ok) {
    const { reason, field } = validation;
    details.push(
      t(`import.outcomes.${reason}`, { name: t(`manual.names.${field}`), ...VALID_RANGES[field] }),
    );
  } else if (outcome !== 'invalid') {
    details.push(t(`import.outcomes.${outcome}`));
    if (isUrgent) details.push(t('pressure.urgent'));
  }
  const needsAttention = isUrgent || outcome === 'invalid' || outcome === 'storageFailed';
  return (
    <ListRow
      title={`${formatPressure(measurement)} · ${formatPulse(measurement.pulse)}`}
      subtitle={details.join(' · ')}
      icon={needsAttention ? 'alert-circle-outline' : 'heart-pulse'}
      tone={needsAttention ? 'danger' : 'neutral'}
    />
  );
}
