import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Line,
  Polyline,
  Text,
  type TextProps,
} from "react-native-svg";

import { useBrandTheme } from "../../../context/BrandThemeProvider";
import { useFormatters } from "../../../context/ShopProvider";
import { getRunName } from "../../../domain/dyno";
import { fonts, spacing } from "../../../theme/tokens";
import type { DynoRun } from "../../../types/api";
import {
  type ChartBand,
  createXScale,
  createYScale,
  selectChartRuns,
} from "./chartLayout";

const CHART_HEIGHT = 172;
const GRID_LINE_YS = [28, 80, 132];
// Separate bands keep the two series and their labels from overlapping.
const TORQUE_BAND: ChartBand = { top: 26, bottom: 66 };
const POWER_BAND: ChartBand = { top: 98, bottom: 138 };
const VALUE_LABEL_OFFSET = 13;
const RUN_LABEL_Y = 165;

function ChartLabel(textProps: TextProps) {
  return (
    <Text
      textAnchor="middle"
      fontFamily={fonts.semiBold}
      fontSize={12}
      {...textProps}
    />
  );
}

interface SeriesProps {
  /** In kW or Nm. */
  values: readonly string[];
  band: ChartBand;
  color: string;
  getX(index: number): number;
  formatValue(value: string): string;
}

function Series({ values, band, color, getX, formatValue }: SeriesProps) {
  const { colors } = useBrandTheme();
  const getY = createYScale(values.map(Number), band);
  const points = values.map((value, index) => ({
    x: getX(index),
    y: getY(Number(value)),
    label: formatValue(value),
  }));
  return (
    <>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
      />
      {points.map(({ x, y, label }, index) => (
        <Fragment key={index}>
          <Circle
            cx={x}
            cy={y}
            r={4.5}
            fill={colors.surface}
            stroke={color}
            strokeWidth={2.5}
          />
          {/* The outline keeps a label legible where a line crosses it. */}
          <ChartLabel
            x={x}
            y={y - VALUE_LABEL_OFFSET}
            stroke={colors.surface}
            strokeWidth={5}
            strokeLinejoin="round"
          >
            {label}
          </ChartLabel>
          <ChartLabel x={x} y={y - VALUE_LABEL_OFFSET} fill={color}>
            {label}
          </ChartLabel>
        </Fragment>
      ))}
    </>
  );
}

/** Plots peak torque above peak power, with one column per run. */
export function DynoChart({ runs }: { runs: readonly DynoRun[] }) {
  const { colors } = useBrandTheme();
  const { formatPower, formatTorque } = useFormatters();
  const [width, setWidth] = useState(0);
  const chartRuns = selectChartRuns(runs, width);
  const getX = createXScale(chartRuns.length, width);
  const runDescriptions = chartRuns.map(
    (run) =>
      `${getRunName(run)}: ${formatPower(run.peakPowerKw)}, ${formatTorque(run.peakTorqueNm)}.`,
  );

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Dyno chart. ${runDescriptions.join(" ")}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {GRID_LINE_YS.map((y) => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
        ))}
        <Series
          values={chartRuns.map((run) => run.peakTorqueNm)}
          band={TORQUE_BAND}
          color={colors.chartTorque}
          getX={getX}
          formatValue={formatTorque}
        />
        <Series
          values={chartRuns.map((run) => run.peakPowerKw)}
          band={POWER_BAND}
          color={colors.chartPower}
          getX={getX}
          formatValue={formatPower}
        />
        {chartRuns.map((run, index) => (
          <ChartLabel
            key={run.id}
            x={getX(index)}
            y={RUN_LABEL_Y}
            fill={colors.muted}
          >
            {getRunName(run)}
          </ChartLabel>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
