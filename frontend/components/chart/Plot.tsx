import { formatNumber, type ChartData } from '@calendula/common';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { createStyles, useTheme } from '../../hooks/useTheme';
import type { Axis } from '../../utils/chartAxis';
import { Text } from '../ui';

/** The colour and the point shape of each series. The shape tells them apart without colour. */
export const SERIES_STYLES = [
  { color: 'accentText', shape: 'circular' },
  { color: 'primary', shape: 'rectangular' },
] as const;

const TOP_MARGIN = 10;
const TICK_ROW_HEIGHT = 28;
const TICK_WIDTH = 64;
const DIGIT_WIDTH = 8;
const MAX_BAR_WIDTH = 28;
const MAX_LABEL_SCALE = 1.2;

interface Props extends ChartData {
  kind: 'line' | 'bar';
  axis: Axis;
  height: number;
}

/** The drawing of a TrendChart. Each point is centred in a column of equal width. */
export function Plot({ kind, points, series, axis, height }: Props) {
  const { colors, spacing, typography } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const axisLabels = axis.ticks.map((tick) => formatNumber(tick));
  const axisWidth = Math.max(...axisLabels.map((label) => label.length)) * DIGIT_WIDTH + spacing.sm;
  const plotWidth = width - axisWidth;
  const columnWidth = plotWidth / points.length;
  const barWidth = Math.min(columnWidth * 0.7, MAX_BAR_WIDTH);
  const pointRadius = Math.min(4, Math.max(2, columnWidth / 3));
  const [first = [], second] = series.map(({ values }) =>
    values.map((value) => ({ value: value === null ? undefined : value - axis.min })),
  );
  const frame = {
    width: plotWidth,
    height,
    maxValue: axis.max - axis.min,
    noOfSections: axis.ticks.length - 1,
    yAxisExtraHeight: TOP_MARGIN,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    rulesColor: colors.border,
    endSpacing: 0,
    disableScroll: true,
  };

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height: TOP_MARGIN + height + TICK_ROW_HEIGHT }]}
    >
      {plotWidth > 0 && (
        <View style={[styles.drawing, { left: axisWidth }]}>
          {kind === 'bar' ? (
            <BarChart
              {...frame}
              data={first.map(({ value }) => ({ value: value ?? 0 }))}
              frontColor={colors.primary}
              barWidth={barWidth}
              spacing={columnWidth - barWidth}
              initialSpacing={(columnWidth - barWidth) / 2}
              barBorderTopLeftRadius={pointRadius}
              barBorderTopRightRadius={pointRadius}
              disablePress
            />
          ) : (
            <LineChart
              {...frame}
              data={first}
              data2={second}
              interpolateMissingValues={false}
              spacing={columnWidth}
              initialSpacing={columnWidth / 2}
              thickness={2.5}
              color1={colors[SERIES_STYLES[0].color]}
              color2={colors[SERIES_STYLES[1].color]}
              dataPointsColor1={colors[SERIES_STYLES[0].color]}
              dataPointsColor2={colors[SERIES_STYLES[1].color]}
              dataPointsShape2={SERIES_STYLES[1].shape}
              dataPointsRadius={pointRadius}
              dataPointsWidth={pointRadius * 2}
              dataPointsHeight={pointRadius * 2}
            />
          )}
        </View>
      )}
      {axisLabels.map((label, index) => {
        const lineY = TOP_MARGIN + height * (1 - index / frame.noOfSections);
        const top = lineY - typography.caption.lineHeight / 2;
        return <AxisLabel key={label} text={label} position={{ top }} />;
      })}
      {plotWidth > 0 &&
        points.map(({ tick }, index) => {
          const left = axisWidth + (index + 0.5) * columnWidth - TICK_WIDTH / 2;
          const position = { bottom: 0, left, width: TICK_WIDTH };
          return !!tick && <AxisLabel key={index} text={tick} position={position} />;
        })}
    </View>
  );
}

interface AxisLabelProps {
  text: string;
  position: { top: number } | { bottom: number; left: number; width: number };
}

function AxisLabel({ text, position }: AxisLabelProps) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isCentered
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={[useStyles().label, position]}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  frame: { pointerEvents: 'none' },
  drawing: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  label: { position: 'absolute' },
}));
