/** How the demo's office is set up, and what waits for its owner today. */
import { addDays, addMs, HOUR_MS, instantAt, MINUTE_MS, weekOf } from '@/domain/calendar/days';
import { billingEndpoints } from '@contracts/billing';
import { crewEndpoints } from '@contracts/crew';
import { invoiceEndpoints } from '@contracts/invoices';
import { messageEndpoints } from '@contracts/messages';
import { officeNoteEndpoints } from '@contracts/officeNotes';
import { payrollEndpoints } from '@contracts/payroll';
import type { Day, Instant } from '@contracts/stored';
import { timeEndpoints } from '@contracts/time';
import type { Cast } from './visits';

const MONDAY = 1;

/** Weekly pay from `since`. Last week is left for the owner to approve. */
export async function runPayroll({ stage, owner, today, timeZone }: Cast, since: Day): Promise<void> {
  const startsOn = weekOf(since, MONDAY).from;
  await owner.call(payrollEndpoints.set, {
    frequency: 'weekly',
    startsOn,
    weekStartsOn: MONDAY,
    paidBreakMinutes: 20,
    weeklyOvertimeMinutes: 40 * 60,
    dailyOvertimeMinutes: null,
    overtimePercent: 150,
  });
  const lastWeek = weekOf(addDays(today, -7), MONDAY);
  for (let from = startsOn; from < lastWeek.from; from = addDays(from, 7)) {
    stage.at(instantAt(addDays(from, 7), '10:00', timeZone), () =>
      owner.call(payrollEndpoints.approve, weekOf(from, MONDAY)),
    );
  }
}

/** Only hours before `now`, so that the mailbox gets a few mails and not three weeks of them. */
export function turnOnMail({ stage, owner }: Cast, now: Instant): void {
  const on = {
    requestReceived: true,
    requestDeclined: true,
    visitConfirmed: true,
    visitMoved: true,
    visitCancelled: true,
    visitReminder: true,
    paymentReceived: true,
    overdueReminder: true,
    scheduleChange: true,
  };
  stage.at(addMs(now, -7 * HOUR_MS), () => owner.call(messageEndpoints.settings, { on }));
}

export function leaveLooseEnds(
  { stage, owner, crew, customerIds, today, finished }: Cast,
  now: Instant,
): void {
  stage.at(now, async () => {
    const [first, second, last] = finished.slice(-3);
    await first.cleaner.call(timeEndpoints.propose, {
      entryId: first.entryId,
      clockIn: first.job.start,
      clockOut: addMs(first.job.end, -15 * MINUTE_MS),
      reason: 'I left a little earlier, and clocked out in the car.',
    });
    await second.cleaner.call(officeNoteEndpoints.create, {
      jobId: second.job.id,
      text: 'We are nearly out of glass cleaner, and they asked for a price for the windows.',
    });
    await last.cleaner.call(billingEndpoints.reportCash, {
      jobId: last.job.id,
      amountMinor: 10000,
      kind: 'cash',
    });

    const nextWednesday = addDays(weekOf(today, MONDAY).to, 3);
    await owner.call(crewEndpoints.markAway, {
      memberId: crew[1].id,
      from: nextWednesday,
      to: nextWednesday,
      note: 'Dentist',
    });
    await owner.call(invoiceEndpoints.create, {
      customerId: customerIds[6],
      lines: [
        { description: 'Carpet shampoo, per room', qty: 3, unitPriceMinor: 4500 },
        { description: 'Loyalty discount', qty: 1, unitPriceMinor: -1500 },
      ],
      dueDate: addDays(today, 7),
    });
  });
}
