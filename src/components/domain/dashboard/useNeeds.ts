import { CASH_TO_RECORD, NOT_DELIVERED, PAYMENTS_TO_REVIEW } from '@/domain/billing/attention';
import { isUnbilled } from '@/domain/billing/unbilled';
import { dayOf, daysBetween } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { notStarted, withoutCleaner } from '@/domain/dashboard/jobNeeds';
import { looseEnds } from '@/domain/dashboard/looseEnds';
import { listing } from '@/domain/kinds';
import { UNREAD } from '@/domain/officeNotes/kind';
import { workingDays } from '@/domain/records/kindRules';
import { plural } from '@/domain/text/words';
import { minutesSoFar } from '@/domain/time/wages';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { TimeClaim, TimeEntry } from '@contracts/time';
import { useCrewNeeds } from '../crew/useCrewNeeds';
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
  const [unstarted, done, calledOff] = looseEnds(workingDays(occasion));
  const scheduled = useRecords('jobs', unstarted, { by: 'start' });
  const completed = useRecords('jobs', done, { by: 'start' });
  const withFee = useRecords('jobs', calledOff, { by: 'start' });
  const overdue = useRecords('invoices', listing('invoices', { status: 'overdue' }, occasion).where, {
    by: 'dueDate',
  });
  const payments = useRecords('payments', PAYMENTS_TO_REVIEW, { by: 'createdAt' });
  const undelivered = useRecords('invoices', NOT_DELIVERED, { by: 'createdAt' });
  const cash = useRecords('cashReports', CASH_TO_RECORD, { by: 'createdAt' });
  const notes = useRecords('officeNotes', UNREAD, { by: 'createdAt' });
  const failedMail = useRecords('messages', { state: 'failed' }, { by: 'createdAt' });
  const crewNeeds = useCrewNeeds();
  const requests = useRecords('requests', { status: 'new' }, { by: 'createdAt', descending: true });
  const { flagged, claims } = useToReview();

  const memberName = (id: string): string => members.get(id)?.name ?? '';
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
    name: memberName(worked.memberId),
    href: `/timesheets?day=${worked.day}&memberId=${worked.memberId}`,
    detail: () => `${format.hours(minutesSoFar(worked, now))} h · ${format.relativeDay(worked.day, today)}`,
  });

  return {
    late: notStarted(scheduled, now).reverse().map(ofJob),
    ...crewNeeds,
    stripe: business.paymentKeyRefused
      ? [
          {
            id: business.id,
            name: 'Card payments',
            href: '/settings/payments',
            detail: () => 'Stripe turned your key away',
          },
        ]
      : [],
    notes: notes.map(({ id, memberId, text }) => ({
      id,
      name: memberName(memberId),
      href: '/office-notes',
      detail: () => text,
    })),
    mail: failedMail.map(({ id, mail }) => ({
      id,
      name: mail!.name,
      href: `/messages/${id}`,
      detail: () => mail!.subject,
    })),
    undelivered: undelivered.map((invoice) =>
      ofCustomer(invoice, '/invoices/not-delivered', () => format.money(invoice.balanceMinor)),
    ),
    cash: cash.map(({ id, memberId, amountMinor }) => ({
      id,
      name: memberName(memberId),
      href: '/payments/review',
      detail: () => format.money(amountMinor),
    })),
    payments: payments.map((payment) =>
      ofCustomer(payment, `/invoices/${payment.invoiceId}`, () => format.money(payment.amountMinor)),
    ),
    overdue: overdue.map((invoice) =>
      ofCustomer(
        invoice,
        `/invoices/${invoice.id}`,
        () =>
          `${format.money(invoice.balanceMinor)} · ${plural(daysBetween(invoice.dueDate, today), 'day')} late`,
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
    unbilled: [...completed, ...withFee]
      .filter((job) => isUnbilled(job, customers.get(job.customerId), occasion))
      .map(ofJob),
  };
}
