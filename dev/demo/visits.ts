/** The weeks around today: each visit is booked, worked, invoiced and paid, as far as time has got. */
import {
  addDays,
  addMs,
  DAY_MS,
  type DayRange,
  daysIn,
  HOUR_MS,
  instantAt,
  MINUTE_MS,
} from '@/domain/calendar/days';
import { invoiceEndpoints } from '@contracts/invoices';
import { type Job, jobEndpoints } from '@contracts/jobs';
import { paymentEndpoints } from '@contracts/payments';
import type { Day } from '@contracts/stored';
import { timeEndpoints } from '@contracts/time';
import { DEMO_CUSTOMERS } from './people';
import type { Actor, Stage } from './stage';

export interface Cast {
  stage: Stage;
  timeZone: string;
  today: Day;
  owner: Actor;
  crew: (Actor & { id: string })[];
  customerIds: string[];
  /** The visits that have been clocked out of so far, in that order. */
  finished: { job: Job; cleaner: Actor; entryId: string }[];
}

const START_TIMES = ['08:00', '08:30', '09:00', '08:00', '13:00', '13:30', '14:00', '13:00'];

function bill({ stage, owner }: Cast, job: Job, day: Day, serial: number): void {
  stage.at(addMs(job.end, 20 * HOUR_MS), async () => {
    const { id } = await owner.call(invoiceEndpoints.create, {
      customerId: job.customerId,
      jobId: job.id,
      lines: [{ description: job.title, qty: 1, unitPriceMinor: job.priceMinor! }],
      dueDate: addDays(day, 8),
    });
    stage.at(addMs(job.end, 26 * HOUR_MS), () => owner.call(invoiceEndpoints.send, { id }));
    if (serial % 17 === 3) return;
    const kind = serial % 3 ? 'transfer' : 'cheque';
    stage.at(addMs(job.end, (2 + (serial % 3)) * DAY_MS), () =>
      owner.call(paymentEndpoints.record, { id, kind, amountMinor: serial % 41 === 8 ? 5000 : undefined }),
    );
  });
}

function work(
  { stage, finished }: Cast,
  cleaner: Actor,
  job: Job,
  serial: number,
  forgetsClock: boolean,
): void {
  stage.at(addMs(job.start, ((serial % 7) - 3) * MINUTE_MS), async () => {
    const entry = await cleaner.call(timeEndpoints.clockIn, { jobId: job.id });
    await cleaner.call(jobEndpoints.update, { id: job.id, status: 'in_progress' });
    for (const [index, task] of job.checklist.entries()) {
      stage.at(addMs(job.start, (index + 1) * 30 * MINUTE_MS), () =>
        cleaner.call(jobEndpoints.tick, { id: job.id, task, done: true }),
      );
    }
    const done = addMs(job.end, ((serial % 23) - 14) * MINUTE_MS);
    stage.at(done, () => cleaner.call(jobEndpoints.update, { id: job.id, status: 'completed' }));
    stage.at(forgetsClock ? addMs(job.start, 17 * HOUR_MS) : done, async () => {
      await cleaner.call(timeEndpoints.clockOut, { id: entry.id });
      finished.push({ job, cleaner, entryId: entry.id });
    });
  });
}

export async function bookVisits(cast: Cast, days: DayRange): Promise<void> {
  const { owner, crew, customerIds, today, timeZone } = cast;
  let count = 0;
  for (const day of daysIn(days)) {
    const weekday = new Date(day).getUTCDay();
    const visits = day === today || weekday % 6 ? START_TIMES.length - (weekday % 3) : weekday / 3;
    for (const [slot, time] of START_TIMES.slice(0, visits).entries()) {
      const serial = count++;
      const { usual, billing } = DEMO_CUSTOMERS[serial % customerIds.length];
      const cleaner = crew[slot % crew.length];
      const start = instantAt(day, time, timeZone);
      const job = await owner.call(jobEndpoints.create, {
        ...usual,
        customerId: customerIds[serial % customerIds.length],
        title: usual.serviceType,
        start,
        end: addMs(start, usual.minutes * MINUTE_MS),
        assigneeIds: day > today && serial % 29 === 0 ? [] : [cleaner.id],
      });
      if (serial % 31 === 30) {
        await owner.call(jobEndpoints.update, { id: job.id, status: 'cancelled' });
        continue;
      }
      work(
        cast,
        cleaner,
        job,
        serial,
        slot === 5 && weekday === 2 && day >= addDays(today, -8) && day < addDays(today, -1),
      );
      // The last days are left for Invoice visits, and so is a monthly customer.
      if (!billing && day < addDays(today, -1)) bill(cast, job, day, serial);
    }
  }
}
