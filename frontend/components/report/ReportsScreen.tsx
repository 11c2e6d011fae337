import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useReports } from '../../services/report/queries';
import { Button, EmptyState, QueryView, Screen, TabHeader } from '../ui';
import { FreshnessNotice } from './FreshnessNotice';
import { ReportCard } from './ReportCard';

export function ReportsScreen() {
  const { t } = useTranslation('report');
  const query = useReports();
  return (
    <Screen isTab header={<TabHeader title={t('title')} />} onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[200, 200]}>
        {(reports) =>
          reports.length === 0 ? (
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
          ) : (
            <>
              <FreshnessNotice />
              {reports.map((report) => (
                <ReportCard key={report.cycle.id} report={report} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
