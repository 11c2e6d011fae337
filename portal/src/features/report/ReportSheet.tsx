import { formatDate, shiftDate } from '@calendula/common';
import { Badge, Group, Stack, Text, Title, useMantineTheme } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { resolveCssVariables } from '../../shell/theme';
import { Panel } from '../../ui';
import { ChartPanel } from './ChartPanel';
import { FigureTiles } from './FigureTiles';
import { CHART_NAMES, type Report } from './report';
import classes from './ReportSheet.module.css';
import { SymptomGrid, type FigureColumn } from './SymptomGrid';

/** Days after the last cycle have no end, and the grid has to fit a page. */
const MAX_GRID_DAY_COUNT = 49;

/** In CSS pixels. The page is US Letter, which is shorter than A4. */
const PRINT = { pageHeight: 970, fixedHeight: 900, rowHeight: 23, maxZoom: 0.7 };

/** One cycle's report. It prints on one page, scaled down if it has many symptoms. */
export function ReportSheet({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const { cycle, status, symptoms, figures } = report;
  const printHeight = PRINT.fixedHeight + symptoms.length * PRINT.rowHeight;
  const printZoom = Math.min(PRINT.maxZoom, PRINT.pageHeight / printHeight);
  const figureColumns: FigureColumn[] = ['max', 'mean', 'days'];
  if (report.previous) figureColumns.push('previousMax', 'previousMean');
  const notes = [
    symptoms.length > 0 && t('grid.legend'),
    figures.gapEntryCount > 0 &&
      t('gapEntries', { count: figures.gapEntryCount, day: cycle.lengthDays }),
    report.days.length > MAX_GRID_DAY_COUNT && t('grid.truncated', { day: MAX_GRID_DAY_COUNT }),
  ];
  return (
    <Stack
      component="article"
      gap="sm"
      className={classes.sheet}
      style={{ '--print-zoom': printZoom }}
    >
      <LightPrintColors />
      <Text fz={24} fw={900} className={classes.printOnly}>
        {report.participantName} · {report.participantCode}
      </Text>
      <Group gap="sm">
        <Title order={2}>{t('title', { number: cycle.number })}</Title>
        <Badge variant="light" color={status === 'issued' ? 'green' : 'yellow'}>
          {t(`status.${status}`, { day: report.elapsedDayCount, length: cycle.lengthDays })}
        </Badge>
        <Text c="dimmed" size="sm">
          {t('period', {
            regimen: cycle.regimen,
            start: formatDate(cycle.startDate, 'date'),
            end: formatDate(shiftDate(cycle.startDate, cycle.lengthDays - 1), 'date'),
          })}
        </Text>
      </Group>
      <FigureTiles report={report} />
      <Panel title={t('grid.title')}>
        <SymptomGrid
          report={report}
          days={report.days.slice(0, MAX_GRID_DAY_COUNT)}
          symptoms={symptoms}
          figureColumns={figureColumns}
        />
        <Text size="xs" c="dimmed" mt="xs">
          {notes.filter(Boolean).join(' ')}
        </Text>
      </Panel>
      <div className={classes.charts}>
        {CHART_NAMES.map((name) => (
          <ChartPanel key={name} report={report} name={name} />
        ))}
      </div>
      <Text size="xs" c="dimmed" className={classes.printOnly}>
        {t('footer', { date: formatDate(new Date(), 'date') })}
      </Text>
    </Stack>
  );
}

/** Paper is white, so the sheet prints in the light colours whatever the screen shows. */
function LightPrintColors() {
  const variables = Object.entries(resolveCssVariables(useMantineTheme()).light);
  const declarations = variables.map(([name, value]) => `${name}: ${value};`).join('');
  return <style media="print">{`.${classes.sheet} { ${declarations} }`}</style>;
}
