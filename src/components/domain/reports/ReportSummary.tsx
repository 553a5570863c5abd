import type { ReactNode } from 'react';
import { Metric, MetricGrid, Section, Text, View } from '@/components/ui';
import { useSize } from '@/components/ui/useSize';
import { FIGURES, LAYOUTS } from '@/domain/reports/layouts';
import { useFormat } from '@/hooks/useSession';
import type { Report, ReportName } from '@contracts/reports';
import { ReportChart } from '../frame/later';
import { figureText, REPORT_WORDS } from './wording';

const CHARTED_NAMES = 6;
const HEIGHTS = { months: 240, name: 36, axisAndLegend: 84 };

/** A report's totals and its chart. Buttons stand beside the note under it. */
export function ReportSummary({
  report,
  rows,
  total,
  outsideMinor,
  children,
}: Report & { report: ReportName; children: ReactNode }): ReactNode {
  const format = useFormat();
  const [{ width }, measure] = useSize();
  const { pair, alsoShown } = LAYOUTS[report];
  const { chart, basis, outside } = REPORT_WORDS[report];
  const ofMonths = report === 'months';
  const charted = ofMonths ? rows : rows.slice(0, CHARTED_NAMES);
  const height = ofMonths ? HEIGHTS.months : HEIGHTS.axisAndLegend + charted.length * HEIGHTS.name;

  return (
    <>
      <MetricGrid>
        {[...pair, ...alsoShown].map((figure) => (
          <Metric
            key={figure}
            figure
            label={FIGURES[figure].title}
            value={figureText(format, total, figure)}
          />
        ))}
      </MetricGrid>
      <Section title={chart}>
        <View className="overflow-hidden rounded-card border border-line bg-white p-2">
          <View onLayout={measure} style={{ height }} className="justify-center">
            {width > 0 && <ReportChart rows={charted} {...{ pair, ofMonths, width, height }} />}
          </View>
        </View>
        <View className="gap-2.5 desk:flex-row desk:items-center">
          <Text variant="small" ink="grey" className="px-0.5 desk:flex-1">
            {basis} {outsideMinor > 0 && `${format.money(outsideMinor)} ${outside}`}
          </Text>
          {children}
        </View>
      </Section>
    </>
  );
}
