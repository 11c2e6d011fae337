import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../hooks/useTheme';
import { useReports } from '../../services/report/queries';
import { Button, EmptyState, QueryView, Screen, TabHeader } from '../ui';
import { FreshnessNotice } from './FreshnessNotice';
import { ReportCard } from './ReportCard';

/** The cards that fill a tall phone. */
const VISIBLE_CARD_COUNT = 3;

export function ReportsScreen() {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const query = useReports();
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <Screen isTab isScrollable={false} header={<TabHeader title={t('title')} />}>
      <FlatList
        {...refreshProps}
        tabIndex={0}
        data={query.data}
        keyExtractor={({ cycle }) => cycle.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        initialNumToRender={VISIBLE_CARD_COUNT}
        maxToRenderPerBatch={VISIBLE_CARD_COUNT}
        windowSize={3}
        contentContainerStyle={styles.list}
        ListHeaderComponent={query.data?.length ? <FreshnessNotice /> : null}
        ListEmptyComponent={
          <QueryView query={query} skeletonHeights={[200, 200]}>
            {() => (
              <EmptyState
                icon="chart-box-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              >
                <Button
                  label={t('empty.action')}
                  variant="secondary"
                  onPress={() => router.navigate('/calendar')}
                />
              </EmptyState>
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
