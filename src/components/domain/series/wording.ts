import type { Status } from '@/components/ui';
import { isOver, openingDay, pauseOn } from '@/domain/series/slots';
import type { Format } from '@/domain/text/format';
import { firstName } from '@/domain/text/words';
import { useTable } from '@/hooks/useRecords';
import type { Series, Terms } from '@contracts/series';
import type { Day } from '@contracts/stored';

export function useCrewNames(): (terms: Pick<Terms, 'assigneeIds'>) => string {
  const members = useTable('members');
  return ({ assigneeIds }) =>
    assigneeIds
      .flatMap((id) => members.get(id) ?? [])
      .map(({ name, active }) => (active ? firstName(name) : `${firstName(name)} (removed)`))
      .join(', ') || 'Nobody';
}

export const priceInWords = (
  { priceMinor, hourly }: Pick<Terms, 'priceMinor' | 'hourly'>,
  { money }: Format,
): string => `${money(priceMinor)}${hourly ? '/h' : ''}`;

/** One that was ended before its first visit is over already. */
export const hasEnded = (series: Series, today: Day): boolean =>
  isOver(series, today) || isOver(series, openingDay(series));

export function seriesStatus(series: Series, today: Day): Status {
  if (hasEnded(series, today)) return { label: 'Ended', icon: 'stop-circle', tone: 'grey' };
  if (pauseOn(series, today)) return { label: 'Paused', icon: 'pause-circle', tone: 'amber' };
  return { label: 'Active', icon: 'repeat', tone: 'blue' };
}
