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

const LONGEST_NAME = 24;
const SHORTEST_AXIS_MINOR = 1_000;

function shortened(name: string, letters: number): string {
  const kept = [...name].slice(0, letters).join('');
  return kept === name ? name : `${kept.trim()}…`;
}

interface ReportChartProps {
  rows: ReportRow[];
  pair: [Figure, Figure];
  /** Months stand side by side. Names need more room, so their bars lie. */
  ofMonths: boolean;
  width: number;
  height: number;
}

export function ReportChart({ rows, pair, ofMonths, width, height }: ReportChartProps): ReactNode {
  const format = useFormat();
  const letters = Math.min(LONGEST_NAME, Math.floor(width / FONT_SIZE / 2));
  const labels = new Map(
    rows.map(({ id, name }) => [id, ofMonths ? name.slice(0, 3) : shortened(name, letters)]),
  );
  const amounts = rows.flatMap((row) => pair.map((figure) => row[figure] ?? 0));
  const [least, most] = [Math.min(0, ...amounts), Math.max(SHORTEST_AXIS_MINOR, ...amounts)];

  function inWords(row: ReportRow): string {
    const [first, second] = pair.map(
      (figure) => `${FIGURES[figure].title} ${figureText(format, row, figure)}`,
    );
    return `${row.name}: ${first}, ${second}`;
  }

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
      barRadius={3}
      // A label at the very end of a lying axis would be cut off, so the axis runs on past its last.
      yDomain={ofMonths ? undefined : [least, 1.15 * most]}
      yTickCount={ofMonths ? 4 : 3}
      formatXLabel={(id) => labels.get(String(id))!}
      formatYLabel={(minor) =>
        ofMonths || minor <= most ? format.money(Math.round(minor)).replace(/[.,]00$/, '') : ''
      }
      accessibilityLabel={rows.map(inWords).join('. ')}
    />
  );
}
