import {
  colorsByScheme,
  formatDate,
  formatNumber,
  getGradeColors,
  type IsoDate,
} from '@calendula/common';
import type { TFunction } from 'i18next';
import type { PdfDocument } from '../services/report/ports';
import { markup } from './html';
import {
  formatPeriod,
  getGrade,
  hasEntries,
  listCharts,
  listFigures,
  listPresentSymptoms,
  NO_VALUE,
  splitDays,
  type Report,
} from './report';
import { drawChart } from './reportChartSvg';

type Translate = TFunction<'report'>;

const DAYS_PER_GRID = 28;
const colors = colorsByScheme.light;

const STYLE = markup`<style>
  @page { size: A4; margin: 36pt }
  body { margin: 0; color: ${colors.text}; font: 10pt -apple-system, Roboto, sans-serif;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 20pt }
  h2 { margin: 12pt 0 4pt; font-size: 12pt; break-after: avoid }
  p { margin: 2pt 0; color: ${colors.textSecondary} }
  table { width: 100%; table-layout: fixed; border-spacing: 2px }
  tr, figure { break-inside: avoid }
  th, td { padding: 2pt 0; text-align: center }
  th:first-child { width: 24%; text-align: left; font-weight: 500 }
  thead th { color: ${colors.textSecondary}; font-size: 8pt; font-weight: 400 }
  .cell { border-radius: 4px; font-weight: 700 }
  .gap { border: 1px dashed ${colors.inputBorder} }
  .figures, .charts { display: flex; flex-wrap: wrap; justify-content: space-between }
  .figures { margin-top: 10pt; padding: 8pt 14pt; border-radius: 10px; background: ${colors.background} }
  .figures b { display: block; font-size: 16pt }
  figure { width: 48%; margin: 0 }
  footer { margin-top: 12pt; font-size: 8pt }
</style>`;

/** Returns a report as a printable document. `markup` escapes every name in it. */
export function buildReportDocument(report: Report, today: IsoDate, t: Translate): PdfDocument {
  const { cycle } = report;
  const title = t('document.title', { number: cycle.number });
  const status = report.status === 'issued' ? t('status.issued') : t('status.in_progress');
  const charts = listCharts(report, t).map(
    (chart) => markup`<figure><h2>${chart.title}</h2><p>${chart.caption}</p>
      ${drawChart(chart) ?? markup`<p>${t('chart.empty')}</p>`}</figure>`,
  );
  const page = markup`<!doctype html>
    <html lang="en"><head><meta charset="utf-8"><title>${title}</title>${STYLE}</head><body>
      <h1>${title}</h1>
      <p>${report.participantName} · ${cycle.regimen} · ${formatPeriod(cycle, t)} · ${status}</p>
      ${renderFigures(report, t)}
      <h2>${t('grid.title')}</h2>
      ${renderSymptoms(report, t)}
      <div class="charts">${charts}</div>
      <footer><p>${t('document.footer', { date: formatDate(today, 'date') })}</p></footer>
    </body></html>`;
  return { html: page.source, fileName: t('document.fileName', { number: cycle.number }) };
}

function renderFigures(report: Report, t: Translate) {
  const { previous } = report;
  const earlierFigures = previous ? listFigures(previous, t) : [];
  const figures = listFigures(report, t).map(({ label, value }, index) => {
    const earlier = earlierFigures[index];
    return markup`<div><b>${value}</b>${label}
      ${earlier && markup`<p>${t('cycle', { number: previous?.cycle.number })}: ${earlier.value}</p>`}</div>`;
  });
  return markup`<div class="figures">${figures}</div>`;
}

function renderSymptoms(report: Report, t: Translate) {
  const symptoms = listPresentSymptoms(report);
  if (symptoms.length === 0) {
    return markup`<p>${t(hasEntries(report) ? 'grid.noSymptoms' : 'grid.noEntries')}</p>`;
  }
  const grids = splitDays(report.days.slice(0, report.elapsedDayCount), DAYS_PER_GRID).map(
    (days) => {
      const rows = symptoms.map(
        ({ symptomId, name }) =>
          markup`<tr><th>${name}</th>${days.map((day) => renderGrade(getGrade(day, symptomId)))}</tr>`,
      );
      const headers = days.map(({ day }) => markup`<th>${day}</th>`);
      return markup`<table><thead><tr><th>${t('grid.day')}</th>${headers}</tr></thead>${rows}</table>`;
    },
  );
  const summaryRows = report.symptoms.map(
    ({ name, maxGrade, meanGrade, presentDayCount, previous }) => markup`<tr><th>${name}</th>
      <td>${maxGrade}</td><td>${formatNumber(meanGrade, 1)}</td><td>${presentDayCount}</td>
      <td>${previous?.maxGrade ?? NO_VALUE}</td>
      <td>${previous ? formatNumber(previous.meanGrade, 1) : NO_VALUE}</td></tr>`,
  );
  const columns = (['max', 'mean', 'days', 'previousMax', 'previousMean'] as const).map(
    (column) => markup`<th>${t(`document.columns.${column}`)}</th>`,
  );
  return markup`${grids}<p>${t('grid.scale')} ${t('grid.gap')}</p>
    <h2>${t('symptoms.title')}</h2>
    <table><thead><tr><th></th>${columns}</tr></thead>${summaryRows}</table>`;
}

function renderGrade(grade: number | null) {
  if (grade === null) return markup`<td class="cell gap"></td>`;
  const { fill, text } = getGradeColors(grade, 'light');
  return markup`<td class="cell" style="background:${fill};color:${text}">${grade}</td>`;
}
