// Fits a label such as "298.7 lb-ft", with a gap to the next.
const MIN_COLUMN_WIDTH = 72;
// Keeps a difference of a fraction of a percent from filling the whole band.
const MIN_RANGE_FRACTION = 0.1;

/** The vertical range in which one series is drawn. */
export interface ChartBand {
  top: number;
  bottom: number;
}

/** Returns the first run and as many of the latest runs as have room for a label. */
export function selectChartRuns<Run>(
  runs: readonly Run[],
  chartWidth: number,
): readonly Run[] {
  const maxCount = Math.max(2, Math.floor(chartWidth / MIN_COLUMN_WIDTH));
  return runs.filter(
    (_, index) => index === 0 || index > runs.length - maxCount,
  );
}

/** Returns a function from a run's index to the centre of its column. */
export function createXScale(
  runCount: number,
  chartWidth: number,
): (index: number) => number {
  return (index) => ((index + 0.5) * chartWidth) / runCount;
}

/** Returns a function that centres the positive `values` in `band`. */
export function createYScale(
  values: readonly number[],
  { top, bottom }: ChartBand,
): (value: number) => number {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const midValue = (minValue + maxValue) / 2;
  const range = Math.max(maxValue - minValue, maxValue * MIN_RANGE_FRACTION);
  return (value) =>
    (top + bottom) / 2 - ((value - midValue) / range) * (bottom - top);
}
