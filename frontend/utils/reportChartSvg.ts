import { colorsByScheme, formatNumber } from '@calendula/common';
import { divideAxis, fitAxis } from './chartAxis';
import { markup, type Markup } from './html';
import type { ReportChart } from './report';

const colors = colorsByScheme.light;
const SERIES_COLORS = [colors.accentText, colors.primary];
const PLOT = { left: 40, top: 8, width: 280, height: 76 };

/** Draws a chart for the PDF, where no React component can run. Returns null if it has no values. */
export function drawChart({ kind, points, series, range }: ReportChart): Markup | null {
  const allValues = series.flatMap(({ values }) => values.filter((value) => value !== null));
  if (allValues.length === 0) return null;
  const axis = range
    ? divideAxis(...range)
    : fitAxis(kind === 'bar' ? [0, ...allValues] : allValues);
  const columnWidth = PLOT.width / points.length;
  const getX = (index: number) => PLOT.left + (index + 0.5) * columnWidth;
  const getY = (value: number) =>
    PLOT.top + (PLOT.height * (axis.max - value)) / (axis.max - axis.min);

  const drawBar = (value: number, index: number) =>
    markup`<path d="M${getX(index)} ${getY(0)}V${getY(value)}" stroke="${colors.primary}" stroke-width="${columnWidth * 0.7}"/>`;
  const drawPoint = (value: number, index: number, previous: number | null | undefined) => [
    previous != null &&
      markup`<path d="M${getX(index - 1)} ${getY(previous)}L${getX(index)} ${getY(value)}"/>`,
    markup`<circle cx="${getX(index)}" cy="${getY(value)}" r="1.5"/>`,
  ];
  const marks = series.map(({ values }, seriesIndex) => {
    const shapes = values.map(
      (value, index) =>
        value !== null &&
        (kind === 'bar' ? drawBar(value, index) : drawPoint(value, index, values[index - 1])),
    );
    const color = SERIES_COLORS[seriesIndex];
    return markup`<g stroke="${color}" fill="${color}" stroke-width="1.5">${shapes}</g>`;
  });
  const rules = axis.ticks.map(
    (tick) => markup`
      <path d="M${PLOT.left} ${getY(tick)}h${PLOT.width}" stroke="${colors.border}"/>
      <text y="${getY(tick) + 3}">${formatNumber(tick)}</text>`,
  );
  const ticks = points.map(
    ({ tick }, index) =>
      tick && markup`<text x="${getX(index)}" y="100" text-anchor="middle">${tick}</text>`,
  );
  return markup`<svg viewBox="0 0 324 104" font-size="10" fill="${colors.textSecondary}">${rules}${marks}${ticks}</svg>`;
}
