/** The space that gifted-charts leaves above the plot of each kind of chart. */
export const CHART_TOP_PADDING = { line: 4, bar: 8 };

/** Strips a gifted-charts chart to its plot. Labels and touch targets are drawn as accessible views over it. */
export const BARE_CHART_PROPS = {
  hideRules: true,
  hideYAxisText: true,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisLabelWidth: 0,
  xAxisLabelsHeight: 0,
  initialSpacing: 0,
  endSpacing: 0,
  disableScroll: true,
} as const;
