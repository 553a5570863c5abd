import type { ReactNode } from 'react';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text } from 'react-native-svg';
import { useFormat } from '@/hooks/useSession';
import { palette, typefaces, typeScale } from '@/theme/tokens';

export type DayHours = { label: string; minutes: number; isToday: boolean };

const [FONT_SIZE, LINE] = typeScale.fine;
const SHORTEST_BAR = 4;
/** From 100 hours on, a figure with decimals is wider than its column on a phone. */
const WHOLE_HOURS_FROM = 100 * 60;
const THEME = { background: palette.transparent, plotBackground: palette.transparent };

export function HoursChart({
  days,
  width,
  height,
}: {
  days: DayHours[];
  width: number;
  height: number;
}): ReactNode {
  const format = useFormat();

  // The chart has one typeface and one colour for all its labels, so each bar draws its own.
  function drawBar({ bar }: BarChartRenderBarProps<DayHours>): ReactNode {
    const { label, minutes, isToday } = days[bar.dataIndex];
    const top = Math.min(bar.y, bar.baselineY - SHORTEST_BAR);
    const centred = { x: bar.x + bar.width / 2, textAnchor: 'middle', fontSize: FONT_SIZE } as const;
    return (
      <G>
        <Rect
          x={bar.x}
          y={top}
          width={bar.width}
          height={bar.baselineY - top}
          rx={Math.min(8, (bar.baselineY - top) / 2)}
          fill={minutes === 0 ? palette.line : isToday ? palette.blue : palette.brand}
        />
        {minutes > 0 && (
          <Text {...centred} y={top - LINE / 2} fontFamily={typefaces.figure} fill={palette.ink}>
            {minutes < WHOLE_HOURS_FROM ? format.hours(minutes) : format.number(Math.round(minutes / 60))}
          </Text>
        )}
        <Text
          {...centred}
          y={bar.baselineY + 1.25 * LINE}
          fontFamily={isToday ? typefaces.strong : typefaces.emphasis}
          fill={isToday ? palette.ink : palette.muted}
        >
          {label}
        </Text>
      </G>
    );
  }

  return (
    <BarChart
      data={days}
      xKey="label"
      yKey="minutes"
      width={width}
      height={height}
      // The headroom is for the tallest bar's figure.
      yDomain={[0, 1.15 * Math.max(60, ...days.map(({ minutes }) => minutes))]}
      theme={THEME}
      showHorizontalGridLines={false}
      showXAxisLabels={false}
      showYAxisLabels={false}
      formatYLabel={() => ''}
      renderBar={drawBar}
      accessibilityLabel={`Hours by day: ${days.map(({ label, minutes }) => `${label} ${format.hours(minutes)}`).join(', ')}`}
    />
  );
}
