import { formatDate, getCycleDay, type IsoDate } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../hooks/useTheme';
import { useCycles } from '../../services/calendar/cycles';
import { useOlderEntries } from '../../services/record/history';
import { useCatalogue, useDiary } from '../../services/record/queries';
import type { DiaryEntry } from '../../utils/diary';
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
  const rows = [
    ...[...entries.values()].sort((first, second) => (first.date < second.date ? 1 : -1)),
    ...(older.data?.pages.flat() ?? []).map((entry) => ({ ...entry, isWaiting: false })),
  ];
  const cycles = useCycles().data ?? [];
  const getSectionTitle = (date: IsoDate) => {
    const number = getCycleDay(cycles, date)?.cycle.number;
    return number ? t('diary.cycle', { number }) : t('diary.noCycle');
  };
  const renderRow = (entry: DiaryEntry, previous: DiaryEntry | undefined) => {
    const title = getSectionTitle(entry.date);
    const startsSection =
      cycles.length > 0 && title !== (previous && getSectionTitle(previous.date));
    return (
      <>
        {startsSection && <Heading style={styles.section}>{title}</Heading>}
        <DiaryRow entry={entry} />
      </>
    );
  };
  return (
    <Screen header={<StackHeader title={t('diary.title')} />} isScrollable={false}>
      <FlatList
        {...refreshProps}
        tabIndex={0}
        data={rows}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => renderRow(item, rows[index - 1])}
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

function DiaryRow({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation(['record', 'common']);
  const symptoms = useCatalogue().data?.symptoms ?? [];
  const present = entry.items.filter(({ grade }) => grade > 0);
  const names = present.flatMap(
    ({ symptomId }) => symptoms.find(({ id }) => id === symptomId)?.name ?? [],
  );
  const summary = present.length > 0 ? names.join(', ') : t('noSymptoms');
  return (
    <ListRow
      title={formatDate(entry.date, 'weekdayDayMonth')}
      subtitle={entry.isWaiting ? `${t('common:waitingToSync')} · ${summary}` : summary}
      leading={<GradeBadge grade={Math.max(0, ...present.map(({ grade }) => grade))} />}
      onPress={() => router.push(`/diary/${entry.date}`)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  section: { paddingVertical: spacing.sm },
}));
