/** Creates and sends many invoices in a fixed number of steps. Only for the server. */
import type { CashReport, Order, Outcome, Proposal } from '@contracts/billing';
import type { Customer } from '@contracts/customers';
import type { Invoice } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import { standing } from '../invoices/balance';
import { visitOf } from '../invoices/billedJob';
import { type InvoiceFields, newDraft } from '../invoices/draft';
import { takeNumbers } from '../invoices/numbers';
import { partiesOf, queuedMail, queueMails } from '../invoices/sending';
import { dayOf } from '../calendar/days';
import { manualPayment, paidAtOf } from '../payments/manual';
import type { MemberContext } from '../records/operation';
import { find, insertMany, type Steps, updateMany } from '../records/steps';
import { formatFor } from '../text/format';
import { CASH_TO_RECORD } from './attention';
import { cashTotal, isHeldBy } from './cash';
import { hoursOn, isReady, proposalsFor } from './proposals';
import { customersOf, isUnbilled } from './unbilled';

interface Accepted {
  proposal: Proposal;
  customer: Customer;
  jobs: Job[];
  /** Reported money to record with it. */
  cash: CashReport[];
  held: boolean;
}

type Verdict = Accepted | 'already_billed' | 'changed';

/** Holds each order against the visits as they are now, so that nothing is sent but what was reviewed. */
function* judge(orders: Order[], context: MemberContext): Steps<Verdict[]> {
  const named = { in: orders.flatMap(({ jobIds }) => jobIds) };
  const found = yield* find('jobs', { id: named });
  const reports = yield* find(
    'cashReports',
    { ...CASH_TO_RECORD, jobId: named },
    { order: { by: 'receivedOn' } },
  );
  const customers = yield* customersOf(found);
  const sources = { ...context, customers, hours: yield* hoursOn(found) };
  const billed = new Set(found.filter(({ invoiceId }) => invoiceId).map(({ id }) => id));
  const unbilled = new Map(
    found
      .filter((job) => isUnbilled(job, customers.get(job.customerId), context))
      .map((job) => [job.id, job]),
  );

  return orders.map(({ jobIds, totalMinor, cashReportIds = [] }) => {
    if (jobIds.some((id) => billed.has(id))) return 'already_billed';
    const jobs = jobIds.flatMap((id) => unbilled.get(id) ?? []);
    const [proposal] = proposalsFor(jobs, sources);
    if (proposal?.lines.length !== jobIds.length || !isReady(proposal)) return 'changed';
    if (proposal.totalMinor !== (totalMinor ?? proposal.totalMinor)) return 'changed';

    for (const id of jobIds) billed.add(id);
    const cash = reports.filter(({ jobId }) => jobIds.includes(jobId!));
    const held = isHeldBy(cash, cashReportIds, proposal);
    return { proposal, customer: customers.get(proposal.customerId)!, jobs, cash: held ? [] : cash, held };
  });
}

function draftOf(
  { proposal, jobs: [job] }: Accepted,
  number: string | null,
  context: MemberContext,
): InvoiceFields {
  const { customerId, month, taxRate, dueDate } = proposal;
  const lines = proposal.lines.map(({ description, qty, unitPriceMinor, jobId }) => ({
    description,
    qty,
    unitPriceMinor,
    ...(month && { jobId }),
  }));
  const subject = month
    ? { notes: `For visits in ${formatFor(context.business).month(month)}.` }
    : { jobId: job.id, visit: visitOf(job, context.business) };
  return newDraft({ number, customerId, lines, taxRate, dueDate, ...subject }, context);
}

function issued(draft: InvoiceFields, { customer, cash }: Accepted, context: MemberContext): InvoiceFields {
  const { business, now } = context;
  const lastPaid = cash.at(-1)?.receivedOn;
  const sent: InvoiceFields = {
    ...draft,
    status: 'sent',
    issueDate: dayOf(now, business.timeZone),
    parties: partiesOf(business, customer),
    paidMinor: cashTotal(cash),
    paidAt: lastPaid ? paidAtOf(lastPaid, context) : null,
    mail: customer.email ? queuedMail(customer.email, context) : null,
    undelivered: customer.email ? null : 'no_email',
  };
  return { ...sent, ...standing(sent, context) };
}

function* create(accepted: Accepted[], context: MemberContext): Steps<Invoice[]> {
  const numbers = yield* takeNumbers(accepted.length);
  // Lists order what was made at one instant by id, so the ids must run as the numbers do.
  const ids = accepted.map(() => context.newId()).sort();
  const invoices = yield* insertMany(
    'invoices',
    accepted.map((order, index) => {
      const draft = draftOf(order, numbers[index], context);
      return { id: ids[index], ...(order.held ? draft : issued(draft, order, context)) };
    }),
  );
  yield* updateMany(
    'jobs',
    accepted.flatMap(({ jobs }, index) =>
      jobs.map((job): [Job, Partial<Job>] => [job, { invoiceId: invoices[index].id }]),
    ),
  );
  yield* insertMany(
    'payments',
    accepted.flatMap(({ cash }, index) =>
      cash.map(({ amountMinor, kind, receivedOn, note }) =>
        manualPayment({ invoice: invoices[index], amountMinor }, { kind, receivedOn, note }, context),
      ),
    ),
  );
  yield* updateMany(
    'cashReports',
    accepted.flatMap(({ cash }) => cash).map((report) => [report, { status: 'recorded' }]),
  );
  return invoices;
}

const outcomeOf = ({ id, number, totalMinor, status, mail }: Invoice): Outcome => ({
  result: mail ? 'mailed' : status === 'draft' ? 'held' : status === 'paid' ? 'paid' : 'not_delivered',
  invoice: { id, number, totalMinor },
});

export function* billBatch(orders: Order[], context: MemberContext): Steps<Outcome[]> {
  const verdicts = yield* judge(orders, context);
  const accepted = verdicts.filter((verdict) => typeof verdict !== 'string');
  const invoices = accepted.length > 0 ? yield* create(accepted, context) : [];
  yield* queueMails(invoices, context);
  return verdicts.map((verdict) =>
    typeof verdict === 'string'
      ? { result: verdict, invoice: null }
      : outcomeOf(invoices[accepted.indexOf(verdict)]),
  );
}
