import {useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {
  BarChart as KitBarChart,
  LineChart as KitLineChart,
  type CartesianChartTheme,
} from 'react-native-chart-kit/v2';
import {fontSize, useColors, type Colors, type Tone} from '../../utils/theme';

export interface Series {
  label: string;
  /** One for each of the chart's labels; null leaves a gap. */
  values: readonly (number | null)[];
  tone?: Tone;
  /** On a line chart, draws large dots and no line. */
  marks?: boolean;
}

interface Props {
  /** What the chart says, for those who cannot see it. */
  description: string;
  labels: readonly string[];
  series: readonly Series[];
  formatValue: (value: number) => string;
  /** The value axis, where it is fixed, as for ratings. */
  range?: [number, number];
  height?: number;
}

const TONES: Tone[] = ['accent', 'positive', 'warning', 'negative', 'muted'];

const MARKS = {
  strokeWidth: 0,
  dot: {shape: 'diamond', radius: 8, fill: 'series'},
} as const;

function chartTheme(colors: Colors): CartesianChartTheme {
  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.divider,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.muted,
    typography: {
      fontFamily: Platform.select({
        ios: 'System',
        android: 'sans-serif',
        default: 'Roboto, system-ui, sans-serif',
      }),
      axisLabelSize: fontSize.caption,
    },
    tooltip: {
      background: colors.card,
      border: colors.border,
      text: colors.text,
      mutedText: colors.muted,
    },
  };
}

interface Plot {
  width: number;
  height: number;
  data: Record<string, string | number | null>[];
  xKey: string;
  series: {yKey: string; label: string; color: string}[];
  theme: CartesianChartTheme;
  legend: boolean;
  formatXLabel: (value: unknown) => string;
  formatYLabel: (value: number) => string;
}

function Frame({
  description,
  labels,
  series,
  formatValue,
  height = 200,
  children,
}: Props & {children: (plot: Plot) => ReactElement}): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && labels.length > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {children({
            width,
            height,
            // Points are keyed by position, since two may share a label.
            data: labels.map((_, index) => ({
              x: `#${index}`,
              ...Object.fromEntries(
                series.map(({values}, n) => [`y${n}`, values[index] ?? null]),
              ),
            })),
            xKey: 'x',
            series: series.map(({label, tone, marks}, n) => ({
              ...(marks && MARKS),
              yKey: `y${n}`,
              label,
              color: colors[tone ?? TONES[n] ?? 'muted'],
            })),
            theme: chartTheme(colors),
            legend: series.length > 1,
            formatXLabel: key => labels[Number(String(key).slice(1))] ?? '',
            formatYLabel: formatValue,
          })}
        </View>
      )}
    </View>
  );
}

/** Goes inside a `Card`. `level` marks a value, such as the minimum, with a dashed line. */
export function LineChart({
  level,
  stepped,
  ...chart
}: Props & {
  level?: {value: number; label: string};
  stepped?: boolean;
}): ReactElement {
  const colors = useColors();
  const values = [
    0,
    level?.value ?? 0,
    ...chart.series.flatMap(one => one.values.map(value => value ?? 0)),
  ];
  const min = Math.min(...values);
  const max = Math.max(...values);
  return (
    <Frame {...chart}>
      {plot => (
        <KitLineChart
          {...plot}
          yDomain={
            chart.range ?? {min, max: max === min ? min + 1 : max, nice: true}
          }
          curve={stepped ? 'step' : 'linear'}
          area={chart.series.length === 1 && !chart.range}
          connectNulls
          showDots={chart.labels.length <= 14}
          showHorizontalGridLines
          labelStrategy="skip"
          interaction="tap"
          tooltip
          referenceLines={
            level && [
              {
                y: level.value,
                label: level.label,
                color: colors.warning,
                labelColor: colors.warning,
                strokeDasharray: [5, 4],
              },
            ]
          }
        />
      )}
    </Frame>
  );
}

/** Goes inside a `Card`. */
export function BarChart(chart: Props): ReactElement {
  return (
    <Frame {...chart}>
      {plot => (
        <KitBarChart
          {...plot}
          yDomain={chart.range}
          barRadius={3}
          showHorizontalGridLines
          interaction="tap"
          tooltip
        />
      )}
    </Frame>
  );
}
