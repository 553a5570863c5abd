/** Times as short as they can be, for the calendar's narrow tiles. */
import type { Instant } from '@contracts/stored';
import { addMs, DAY_MS } from '../calendar/days';
import type { Format } from '../text/format';
import type { Span } from './periods';

/** 8 AM or 8:30 AM. The 24-hour clock keeps its minutes. */
export const briefTime = (instant: Instant, format: Format): string =>
  format.time(instant).replace(':00 ', ' ');

/** 9–11:30 AM, as seen from one of the job's days. */
export function briefTimes(job: Span, day: Span, format: Format): string {
  const [from, until] = [briefTime(job.start, format), briefTime(job.end, format)];
  if (job.start < day.start) return job.end < day.end ? `Until ${until}` : 'All day';
  if (job.end > day.end && job.end >= addMs(job.start, DAY_MS)) return `From ${from}`;
  const [figures, half] = from.split(' ');
  return `${half && until.endsWith(half) && job.end < day.end ? figures : from}–${until}`;
}
