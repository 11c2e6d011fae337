interface ChartPoint {
  /** Names the point in the table, such as "Tue 12 Jan". */
  label: string;
  /** The text on the x axis, if the point has any. */
  tick?: string;
}

export interface ChartSeries {
  name: string;
  /** One value for each point. Null is drawn as a gap. */
  values: (number | null)[];
}

export interface ChartData {
  points: ChartPoint[];
  /** One or two series. Bars show only the first. */
  series: ChartSeries[];
  unit?: string;
}
