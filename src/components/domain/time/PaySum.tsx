import type { ReactNode } from 'react';
import { Text, View } from '@/components/ui';
import { wageFor } from '@/domain/time/wages';
import { useFormat } from '@/hooks/useSession';
import type { TimeEntry } from '@contracts/time';

/** Minutes × rate = pay, written out so that anyone can check it. */
export function PaySum({ minutes, wageRateMinor }: Pick<TimeEntry, 'minutes' | 'wageRateMinor'>): ReactNode {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-tile border border-line bg-soft px-2.5 py-1">
      <Text variant="smallFigure">
        {format.number(minutes)} min × {format.money(wageRateMinor)}/h
      </Text>
      <Text variant="labelFigure" ink="green">
        = {format.money(wageFor(minutes, wageRateMinor))}
      </Text>
    </View>
  );
}
