import { formatDate } from '@calendula/common';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../hooks/useTheme';
import { useReadings, useStepTotals } from '../../services/condition/queries';
import type { ListedReading } from '../../utils/readings';
import {
  Button,
  EmptyState,
  Heading,
  ListRow,
  Notice,
  QueryView,
  Screen,
  SegmentedControl,
  StackHeader,
  Text,
} from '../ui';
import { useConditionLabels } from './useConditionLabels';

const KINDS = ['pressure', 'steps'] as const;

export function HistoryScreen() {
  const { t } = useTranslation('condition');
  const styles = useStyles();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('pressure');
  return (
    <Screen header={<StackHeader title={t('history.title')} />} isScrollable={false}>
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('history.label')}
          options={KINDS.map((value) => ({ value, label: t(`history.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      {kind === 'pressure' ? <ReadingList /> : <StepList />}
    </Screen>
  );
}

function ReadingList() {
  const { t } = useTranslation('condition');
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const query = useReadings();
  const refreshProps = usePullToRefresh(query.refetch);
  const readings = query.data ?? [];
  return (
    <FlatList
      tabIndex={0}
      {...refreshProps}
      data={readings}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <>
          {item.date !== readings[index - 1]?.date && (
            <Heading variant="captionStrong" color="textSecondary" style={styles.date}>
              {formatDate(item.date, 'weekdayDayMonth')}
            </Heading>
          )}
          <ReadingRow reading={item} />
        </>
      )}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="heart-pulse"
              title={t('pressure.emptyTitle')}
              message={t('pressure.emptyMessage')}
            >
              <Button label={t('enterByHand')} onPress={() => router.push('/readings/new')} />
            </EmptyState>
          )}
        </QueryView>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {readings.length > 0 && query.error && (
            <Notice tone="accent" message={getErrorMessage(query.error)} />
          )}
          {query.hasNextPage && (
            <Button
              label={t('history.older')}
              variant="secondary"
              isBusy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </View>
      }
    />
  );
}

function ReadingRow({ reading }: { reading: ListedReading }) {
  const { t } = useTranslation(['condition', 'common']);
  const { formatPressure, formatPulse } = useConditionLabels();
  const details = [formatPulse(reading.pulse), t(`pressure.source.${reading.source}`)];
  if (reading.timeQuality !== 'exact')
    details.push(t(`pressure.timeQuality.${reading.timeQuality}`));
  if (reading.isUrgent) details.push(t('pressure.urgent'));
  if (reading.isWaiting) details.push(t('common:waitingToSync'));
  const sourceIcon = reading.source === 'device' ? 'bluetooth' : 'pencil-outline';
  return (
    <ListRow
      title={formatPressure(reading)}
      subtitle={details.join(' · ')}
      icon={reading.isUrgent ? 'alert-circle-outline' : sourceIcon}
      tone={reading.isUrgent ? 'danger' : 'neutral'}
      trailing={
        <Text variant="caption" color="textSecondary">
          {formatDate(reading.measuredAt, 'time')}
        </Text>
      }
    />
  );
}

function StepList() {
  const { t } = useTranslation('condition');
  const styles = useStyles();
  const { formatSteps } = useConditionLabels();
  const query = useStepTotals();
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <FlatList
      tabIndex={0}
      {...refreshProps}
      data={[...(query.data ?? [])]}
      keyExtractor={([date]) => date}
      contentContainerStyle={styles.list}
      renderItem={({ item: [date, steps] }) => (
        <ListRow
          title={formatSteps(steps)}
          subtitle={formatDate(date, 'weekdayDayMonth')}
          icon="shoe-print"
        />
      )}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="shoe-print"
              title={t('history.noStepsTitle')}
              message={t('history.noStepsMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  switcher: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  date: { paddingVertical: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
}));
