import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useToday } from '../../hooks/useToday';
import { useReports } from '../../services/report/queries';
import {
  formatPeriod,
  hasValues,
  listCharts,
  listFigures,
  type Report,
  type ReportChart,
} from '../../utils/report';
import { buildReportDocument } from '../../utils/reportDocument';
import { TrendChart } from '../chart/TrendChart';
import {
  Button,
  Card,
  EmptyState,
  Heading,
  IconButton,
  navigateBack,
  Notice,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '../ui';
import { FigureRow } from './FigureRow';
import { FigureTable } from './FigureTable';
import { FreshnessNotice } from './FreshnessNotice';
import { SymptomGrid } from './SymptomGrid';
import { SymptomSummary } from './SymptomSummary';

export function CycleReportScreen() {
  const { t } = useTranslation('report');
  const { t: translateCommon } = useTranslation();
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  const { sharePdf } = useAdapters();
  const today = useToday();
  const query = useReports();
  const report = query.data?.find(({ cycle }) => cycle.id === cycleId);
  const sharing = useMutation({
    mutationFn: (shared: Report) => sharePdf(buildReportDocument(shared, today, t)),
  });
  const header = report ? (
    <StackHeader
      title={t('cycle', { number: report.cycle.number })}
      subtitle={formatPeriod(report.cycle, t)}
      action={
        <IconButton
          label={t('share')}
          icon="share-variant-outline"
          isDisabled={sharing.isPending}
          onPress={() => sharing.mutate(report)}
        />
      }
    />
  ) : (
    <StackHeader title={t('report')} />
  );
  return (
    <Screen
      isTab
      header={header}
      footer={sharing.isError && <Notice tone="danger" message={t('shareFailed')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[80, 300, 220]}>
        {() =>
          report ? (
            <ReportCards report={report} />
          ) : (
            <EmptyState
              icon="chart-box-outline"
              tone="neutral"
              title={t('missing.title')}
              message={t('missing.message')}
            >
              <Button
                label={translateCommon('actions.back')}
                variant="secondary"
                onPress={navigateBack}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

function ReportCards({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const { gapEntryCount } = report.figures;
  const charts = listCharts(report, t);
  const [emotionChart, ...bodyCharts] = charts.map(
    (chart) => hasValues(chart) && <ChartCard key={chart.title} {...chart} />,
  );
  const emptyTitles = charts.filter((chart) => !hasValues(chart)).map(({ title }) => title);
  return (
    <>
      <FreshnessNotice />
      {report.status === 'in_progress' && (
        <Notice icon="progress-clock" message={t('inProgress')} />
      )}
      <Card>
        <FigureRow figures={listFigures(report, t).slice(0, 3)} />
        {gapEntryCount > 0 && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('gapEntries', { count: gapEntryCount })}
          </Text>
        )}
      </Card>
      <SymptomGrid report={report} />
      {emotionChart}
      <SymptomSummary report={report} />
      {bodyCharts}
      {emptyTitles.length > 0 && (
        <Notice
          icon="chart-line"
          message={t('charts.empty', { titles: emptyTitles.join(', ').toLowerCase() })}
        />
      )}
      <FigureTable report={report} />
    </>
  );
}

function ChartCard({ caption, ...chart }: ReportChart) {
  return (
    <Card>
      <View>
        <Heading>{chart.title}</Heading>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <TrendChart {...chart} />
    </Card>
  );
}
