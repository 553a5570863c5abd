import type { ReactNode } from 'react';
import { Text, View } from '@/components/ui';
import { combined } from '@/domain/payroll/lines';
import type { Format } from '@/domain/text/format';
import { totalsOf, wageFor } from '@/domain/time/wages';
import { useFormat } from '@/hooks/useSession';
import type { PayLine } from '@contracts/payroll';

function titleOf({ type, adjustment, day }: PayLine, format: Format): string {
  const date = format.shortDate(day);
  if (type === 'hours') return adjustment ? `Adjustment: hours on ${date}` : 'Hours worked';
  return `${adjustment ? 'Adjustment: overtime' : 'Overtime premium'}, week to ${date}`;
}

const isRoundedApart = ({ type, minutes, wageRateMinor, wageMinor }: PayLine): boolean =>
  type === 'hours' && wageMinor !== wageFor(minutes, wageRateMinor);

/** One member's pay as sums that anyone can check, the same for the office and for the member. */
export function PayLines({ lines }: { lines: PayLine[] }): ReactNode {
  const format = useFormat();
  const sums = combined(lines, (line) => [titleOf(line, format), line.wageRateMinor, line.percent].join());
  return (
    <View className="gap-2">
      {sums.map((line, index) => (
        <View key={index}>
          <Text variant="label">
            {titleOf(line, format)}
            {isRoundedApart(line) && (
              <Text variant="small" ink="muted">
                {' '}
                · each entry rounded
              </Text>
            )}
          </Text>
          <View className="flex-row flex-wrap justify-end gap-x-3">
            <Text variant="smallFigure" ink="muted" className="shrink grow">
              {format.number(line.minutes)} min × {format.money(line.wageRateMinor)}/h
              {line.type === 'overtime' && ` × ${line.percent}%`}
            </Text>
            <Text variant="smallFigure">{format.money(line.wageMinor)}</Text>
          </View>
        </View>
      ))}
      {sums.length > 1 && (
        <View className="flex-row justify-between gap-3">
          <Text variant="strong">Wages</Text>
          <Text variant="figure">{format.money(totalsOf(lines).wageMinor)}</Text>
        </View>
      )}
    </View>
  );
}
