import type { Status } from '@/components/ui';
import { hasEnded, pauseOn } from '@/domain/series/slots';
import type { Format } from '@/domain/text/format';
import type { Series, Terms } from '@contracts/series';
import type { Day } from '@contracts/stored';

export const priceInWords = (
  { priceMinor, hourly }: Pick<Terms, 'priceMinor' | 'hourly'>,
  { money }: Format,
): string => `${money(priceMinor)}${hourly ? '/h' : ''}`;

export function seriesStatus(series: Series, today: Day): Status {
  if (hasEnded(series, today)) return { label: 'Ended', icon: 'stop-circle', tone: 'grey' };
  if (pauseOn(series, today)) return { label: 'Paused', icon: 'pause-circle', tone: 'amber' };
  return { label: 'Active', icon: 'repeat', tone: 'blue' };
}
