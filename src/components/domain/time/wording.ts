import type { Status } from '@/components/ui';
import type { Format } from '@/domain/text/format';
import type { Worked } from '@contracts/time';

export const RUNNING: Status = { label: 'Running', icon: 'stopwatch', tone: 'amber' };

export const timesOf = ({ clockIn, clockOut }: Worked, format: Format): string =>
  clockOut ? format.timeRange(clockIn, clockOut) : `From ${format.time(clockIn)}`;
