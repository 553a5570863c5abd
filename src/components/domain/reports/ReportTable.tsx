import type { ReactNode } from 'react';
import { type Column, DataList, EmptyPanel, Pill, Row, Text, View } from '@/components/ui';
import { FIGURES, LAYOUTS } from '@/domain/reports/layouts';
import { pricingOf } from '@/domain/reports/pricing';
import { useFormat } from '@/hooks/useSession';
import type { ReportName } from '@contracts/reports';
import { figureText, PRICING_STATUS, type ReportRow } from './wording';

interface ReportTableProps {
  report: ReportName;
  rows: ReportRow[];
  header: ReactNode;
  /** Why there are no rows, once that is known. */
  empty?: { title: string; detail: string };
  onOpen(row: ReportRow): void;
}

function PricingPill({ row }: { row: ReportRow }): ReactNode {
  const status = PRICING_STATUS[pricingOf(row)];
  return status && <Pill {...status} />;
}

export function ReportTable({ report, rows, empty, ...list }: ReportTableProps): ReactNode {
  const format = useFormat();
  const { heading, figures, pair } = LAYOUTS[report];
  const [foremost, ...others] = report === 'wages' ? (['wagePercent', ...pair] as const) : pair;

  const columns: Column<ReportRow>[] = [
    {
      title: heading,
      share: 2,
      cell: (row) => (
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="strong" numberOfLines={1}>
            {row.name}
          </Text>
          <PricingPill row={row} />
        </View>
      ),
    },
    ...figures.map((figure): Column<ReportRow> => ({
      title: FIGURES[figure].title,
      share: FIGURES[figure].unit === 'money' ? 1 : 0.7,
      alignEnd: true,
      cell: (row) => (
        <Text
          variant={figure === foremost || others.includes(figure) ? 'labelFigure' : 'smallFigure'}
          ink={row[figure] ? 'ink' : 'muted'}
        >
          {figureText(format, row, figure)}
        </Text>
      ),
    })),
  ];

  return (
    <DataList
      {...list}
      items={rows}
      columns={columns}
      row={(row) => (
        <Row
          title={row.name}
          detail={others
            .map((figure) => `${figureText(format, row, figure)} ${FIGURES[figure].title.toLowerCase()}`)
            .join('\n')}
          end={
            <View className="items-end gap-1">
              <Text variant="figure">{figureText(format, row, foremost)}</Text>
              <PricingPill row={row} />
            </View>
          }
        />
      )}
      empty={<View>{empty && <EmptyPanel icon="bar-chart-outline" {...empty} />}</View>}
    />
  );
}
