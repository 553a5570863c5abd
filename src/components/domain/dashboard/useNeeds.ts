import { dayOf, daysBetween } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { notStarted, withoutCleaner } from '@/domain/dashboard/jobNeeds';
import { looseEnds } from '@/domain/dashboard/looseEnds';
import { listing } from '@/domain/kinds';
import { workingDays } from '@/domain/records/kindRules';
import { plural } from '@/domain/text/words';
import { minutesSoFar } from '@/domain/time/wages';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { TimeClaim, TimeEntry } from '@contracts/time';
import { awaitsRefund } from '../payments/paymentWords';
import { useToReview } from '../time/useToReview';
import type { NeedKind } from './needs';

/** One thing that needs an admin. */
export interface Matter {
  id: string;
  /** Whom it is about. */
  name: string;
  /** Where it is dealt with. */
  href: string;
  /** Written only when shown: there can be thousands. */
  detail(): string;
}

export function useNeeds(): Record<NeedKind, Matter[]> {
  const format = useFormat();
  const occasion = useOccasion();
  const { now, business } = occasion;
  const today = dayOf(now, business.timeZone);
  const customers = useTable('customers');
  const members = useTable('members');
  const [unstarted, unbilled] = looseEnds(workingDays(occasion));
  const scheduled = useRecords('jobs', unstarted, { by: 'start' });
  const completed = useRecords('jobs', unbilled, { by: 'start' });
  const overdue = useRecords('invoices', listing('invoices', { status: 'overdue' }, occasion).where, {
    by: 'dueDate',
  });
  const payments = useRecords('payments', { needsRefund: true }, { by: 'createdAt' });
  const requests = useRecords('requests', { status: 'new' }, { by: 'createdAt', descending: true });
  const { flagged, claims } = useToReview();

  const ofCustomer = (
    { id, customerId }: { id: string; customerId: string },
    href: string,
    detail: () => string,
  ): Matter => ({
    id,
    name: customerName(customers.get(customerId)),
    href,
    detail,
  });
  const ofJob = (job: Job): Matter =>
    ofCustomer(job, `/jobs/${job.id}`, () => `${format.moment(job.start, today)} · ${job.title}`);
  const ofHours = (worked: TimeEntry | TimeClaim): Matter => ({
    id: worked.id,
    name: members.get(worked.memberId)?.name ?? '',
    href: `/timesheets?day=${worked.day}&memberId=${worked.memberId}`,
    detail: () => `${format.hours(minutesSoFar(worked, now))} h · ${format.relativeDay(worked.day, today)}`,
  });

  return {
    late: notStarted(scheduled, now).reverse().map(ofJob),
    refunds: payments
      .filter(awaitsRefund)
      .map((payment) =>
        ofCustomer(payment, `/invoices/${payment.invoiceId}`, () => format.money(payment.amountMinor)),
      ),
    overdue: overdue.map((invoice) =>
      ofCustomer(
        invoice,
        `/invoices/${invoice.id}`,
        () => `${format.money(invoice.balanceMinor)} · ${plural(daysBetween(invoice.dueDate, today), 'day')}`,
      ),
    ),
    flagged: flagged.map(ofHours),
    claims: claims.map(ofHours),
    unassigned: withoutCleaner(scheduled, members, now).map(ofJob),
    requests: requests.map(({ id, name, serviceType }) => ({
      id,
      name,
      href: `/requests/${id}`,
      detail: () => serviceType,
    })),
    unbilled: completed.map(ofJob),
  };
}
