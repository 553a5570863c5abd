import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { type Figure, FIGURES } from '@/domain/reports/layouts';
import { useFormat } from '@/hooks/useSession';
import { palette, typefaces, typeScale } from '@/theme/tokens';
import { figureText, type ReportRow } from './wording';

const [FONT_SIZE] = typeScale.fine;
const THEME = {
  background: palette.transparent,
  plotBackground: palette.transparent,
  grid: palette.line,
  axis: palette.line,
  text: palette.ink,
  mutedText: palette.muted,
  series: [palette['blue-edge'], palette.blue],
  typography: { fontFamily: typefaces.emphasis, axisLabelSize: FONT_SIZE, legendLabelSize: FONT_SIZE },
  tooltip: { fontSize: FONT_SIZE, labelFontSize: FONT_SIZE },
};

interface ReportChartProps {
  rows: ReportRow[];
  pair: [Figure, Figure];
  /** Months stand side by side. Names need more room, so their bars lie. */
  ofMonths: boolean;
  width: number;
  height: number;
}

export default function ReportChart({ rows, pair, ofMonths, width, height }: ReportChartProps): ReactNode {
  const format = useFormat();
  const letters = Math.floor(width / FONT_SIZE / 2);
  const shortened = (name: string): string =>
    name.length > letters
      ? `${[...name]
          .slice(0, letters - 1)
          .join('')
          .trim()}…`
      : name;
  const labels = new Map(rows.map(({ id, name }) => [id, ofMonths ? name.slice(0, 3) : shortened(name)]));
  const inWords = (row: ReportRow): string =>
    [row.name, ...pair.map((figure) => `${FIGURES[figure].title} ${figureText(format, row, figure)}`)].join(
      ', ',
    );

  return (
    <BarChart
      data={rows}
      xKey="id"
      series={pair.map((figure) => ({ yKey: figure, label: FIGURES[figure].title }))}
      orientation={ofMonths ? 'vertical' : 'horizontal'}
      width={width}
      height={height}
      theme={THEME}
      legend
      yTickCount={ofMonths ? 4 : 3}
      formatXLabel={(id) => labels.get(String(id))!}
      formatYLabel={(minor) => format.money(Math.round(minor)).replace(/[.,]00$/, '')}
      accessibilityLabel={rows.map(inWords).join('. ')}
    />
  );
}
