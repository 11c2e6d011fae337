import { formatDate } from '@calendula/common';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../hooks/useTheme';
import { useCycles } from '../../services/calendar/cycles';
import { useOlderEntries } from '../../services/record/history';
import { useCatalogue, useDiary } from '../../services/record/queries';
import { listDiaryRows, type DiaryRow } from '../../utils/diary';
import {
  Button,
  EmptyState,
  GradeBadge,
  Heading,
  ListRow,
  Notice,
  QueryView,
  Screen,
  StackHeader,
} from '../ui';

export function DiaryScreen() {
  const { t } = useTranslation('record');
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const { entries, query } = useDiary();
  const older = useOlderEntries();
  const refreshProps = usePullToRefresh(query.refetch);
  const cycles = useCycles().data;
  const rows = useMemo(
    () => listDiaryRows(entries, older.data?.pages.flat() ?? [], cycles ?? []),
    [entries, older.data, cycles],
  );
  return (
    <Screen header={<StackHeader title={t('diary.title')} />} isScrollable={false}>
      <FlatList
        {...refreshProps}
        tabIndex={0}
        data={rows}
        keyExtractor={({ entry }) => entry.date}
        renderItem={({ item }) => <EntryRow {...item} />}
        windowSize={5}
        contentContainerStyle={styles.list}
        onEndReached={() =>
          void (older.hasNextPage && older.fetchNextPage({ cancelRefetch: false }))
        }
        ListFooterComponent={
          older.error && (
            <Notice
              tone="accent"
              message={getErrorMessage(older.error)}
              onPress={() => void older.refetch()}
            />
          )
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="notebook-outline"
                title={t('diary.emptyTitle')}
                message={t('diary.empty')}
              >
                <Button label={t('diary.start')} onPress={() => router.push('/record')} />
              </EmptyState>
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const EntryRow = memo(function EntryRow({ entry, cycleNumber, startsSection }: DiaryRow) {
  const { t } = useTranslation(['record', 'common']);
  const styles = useStyles();
  const symptoms = useCatalogue().data?.symptoms ?? [];
  const present = entry.items.filter(({ grade }) => grade > 0);
  const names = present.flatMap(
    ({ symptomId }) => symptoms.find(({ id }) => id === symptomId)?.name ?? [],
  );
  const summary = present.length > 0 ? names.join(', ') : t('noSymptoms');
  return (
    <>
      {startsSection && (
        <Heading style={styles.section}>
          {cycleNumber ? t('diary.cycle', { number: cycleNumber }) : t('diary.noCycle')}
        </Heading>
      )}
      <ListRow
        title={formatDate(entry.date, 'weekdayDayMonth')}
        subtitle={entry.isWaiting ? `${t('common:waitingToSync')} · ${summary}` : summary}
        leading={<GradeBadge grade={Math.max(0, ...present.map(({ grade }) => grade))} />}
        onPress={() => router.push(`/diary/${entry.date}`)}
      />
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  section: { paddingVertical: spacing.sm },
}));
