import { billingEndpoints, type CashReport } from '@contracts/billing';
import { refusal } from '@contracts/refusal';
import { may } from '../access/roles';
import { dayOf } from '../calendar/days';
import { issue } from '../invoices/sending';
import { openInvoicesOf } from '../invoices/status';
import { receiveSpread } from '../payments/manual';
import { operation } from '../records/operation';
import { find, get, insert, need, type Steps, update } from '../records/steps';
import { payableBy } from './cash';

function* needOpenReport(id: string): Steps<CashReport> {
  const report = yield* need('cashReports', id);
  if (report.status !== 'open') throw refusal('wrong_status', `This has been ${report.status} already.`);
  return report;
}

export const billingOperations = {
  reportCash: operation(billingEndpoints.reportCash, {
    kind: 'cashReports',
    permission: 'jobs:work',
    label: 'Money reported',
    *run({ jobId, amountMinor, kind, ...input }, { business, actor, now, newId }) {
      const { id = newId(), receivedOn = dayOf(now, business.timeZone), note = '' } = input;
      const job = yield* get('jobs', jobId);
      const named = !job && input.customerId ? yield* get('customers', input.customerId) : undefined;
      const report = yield* insert('cashReports', id, {
        memberId: actor.id,
        jobId: job?.id ?? null,
        customerId: job?.customerId ?? named?.id ?? null,
        amountMinor,
        kind,
        receivedOn,
        note,
        status: 'open',
        dismissReason: null,
      });
      if (job && (may(actor, 'jobs:manage') || job.assigneeIds.includes(actor.id))) return report;
      const message = 'That job is gone, or no longer yours. The office still has your report of the money.';
      return refusal('not_found', message, { kept: true });
    },
  }),

  recordCash: operation(billingEndpoints.recordCash, {
    kind: 'cashReports',
    permission: 'payments:manage',
    label: 'Reported money recorded',
    *run({ id, paymentIds, ...input }, context) {
      const report = yield* needOpenReport(id);
      const [first, ...others] = payableBy(
        report,
        yield* find('invoices', openInvoicesOf(report.customerId)),
      );
      if (!first) throw refusal('wrong_status', 'No invoice asks for this money. Invoice the visit first.');
      const { kind, receivedOn, note } = report;
      const amountMinor = input.amountMinor ?? report.amountMinor;
      // If the money pays only a part of a draft, its customer has yet to be told of the rest.
      const own =
        first.status === 'draft' ? yield* update('invoices', first, { undelivered: 'not_sent' }) : first;
      const invoices = [yield* issue(own, context), ...others];
      yield* receiveSpread(invoices, { amountMinor, paymentIds, kind, receivedOn, note }, context);
      return yield* update('cashReports', report, { status: 'recorded' });
    },
  }),

  dismissCash: operation(billingEndpoints.dismissCash, {
    kind: 'cashReports',
    permission: 'payments:manage',
    label: 'Reported money dismissed',
    *run({ id, reason }) {
      const report = yield* needOpenReport(id);
      return yield* update('cashReports', report, { status: 'dismissed', dismissReason: reason });
    },
  }),
};
