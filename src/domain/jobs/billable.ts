/** What a visit costs its customer. */
import type { InvoiceLine } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import { LIMITS } from '@contracts/limits';
import type { TimeEntry } from '@contracts/time';
import { MINUTE_MS } from '../calendar/days';
import { lengthInWords } from './times';
import { wageFor } from '../time/wages';

/** The remark is left off where a long title leaves no room for it. */
function described(title: string, remark: string): string {
  const description = `${title} (${remark})`;
  return description.length > LIMITS.nameLength ? title : description;
}

const bookedMinutes = ({ start, end, assigneeIds }: Job): number =>
  Math.ceil((Date.parse(end) - Date.parse(start)) / MINUTE_MS) * Math.max(assigneeIds.length, 1);

export type Priced = Pick<Job, 'status' | 'hourly' | 'priceMinor' | 'cancellationFeeMinor'>;

/** A visit's price, its fee if it was cancelled, or these minutes by the hour. */
export function chargeFor(
  { status, hourly, priceMinor = 0, cancellationFeeMinor = 0 }: Priced,
  minutes: number,
): Pick<InvoiceLine, 'qty' | 'unitPriceMinor'> {
  if (status === 'cancelled') return { qty: 1, unitPriceMinor: cancellationFeeMinor };
  if (!hourly) return { qty: 1, unitPriceMinor: priceMinor };
  // Three decimals cannot say 50 minutes in hours, and 0.833 of 30.00 would be a cent short.
  return minutes % 3 === 0
    ? { qty: minutes / 60, unitPriceMinor: priceMinor }
    : { qty: 1, unitPriceMinor: wageFor(minutes, priceMinor) };
}

/**
 * A job's line on an invoice. By the hour it bills all that its crew clocked; if nobody clocked, the booked time
 * stands in and the line says so. Entries of other jobs are passed over.
 */
export function billableLine(job: Job, entries: Pick<TimeEntry, 'jobId' | 'minutes'>[]): InvoiceLine {
  const { title } = job;
  if (job.status === 'cancelled')
    return { description: described(title, 'cancellation fee'), ...chargeFor(job, 0) };
  if (!job.hourly) return { description: title, ...chargeFor(job, 0) };
  const clocked = entries.reduce((sum, { jobId, minutes }) => (jobId === job.id ? sum + minutes : sum), 0);
  const minutes = clocked || bookedMinutes(job);
  return {
    description: described(title, `${lengthInWords(minutes)} ${clocked ? 'worked' : 'booked'}`),
    ...chargeFor(job, minutes),
  };
}
