/** An invoice is chased on set days after it fell due. Days already past are not made up, so there is no backlog to flood out. */
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import { CASH_TO_RECORD, mayChase } from '../billing/attention';
import { addDays, dayOf, startOfDay } from '../calendar/days';
import { UNPAID } from '../invoices/status';
import type { Compose, Letter, Setting } from '../messages/letter';
import { tellCustomers } from '../messages/queue';
import { isOn } from '../messages/topics';
import { sum } from '../money/amounts';
import type { Context } from '../records/operation';
import type { Where } from '../records/query';
import { find, type Steps } from '../records/steps';
import { formatFor } from '../text/format';
import { howToPay, type Payable } from './statement';

/** Whole weeks, so that a weekly customer's invoices are chased together. */
const USUAL_DAYS = [7, 14, 28];

export const reminderDays = ({ messaging }: Business): number[] => messaging?.reminderDays ?? USUAL_DAYS;

function overdueWords(overdue: Payable[], setting: Setting): Letter {
  const total = formatFor(setting.business).money(sum(overdue.map(({ balanceMinor }) => balanceMinor)));
  const what = overdue.length === 1 ? `invoice ${overdue[0].number} is` : `${overdue.length} invoices are`;
  return {
    subject: `Reminder: ${what} overdue`,
    paragraphs: [
      `A friendly reminder that ${total} is overdue.`,
      ...howToPay(overdue, setting),
      'If you have paid in the last few days, thank you, and please ignore this.',
    ],
  };
}

function* chaseable(where: Where<'invoices'>): Steps<Invoice[]> {
  const unpaid = yield* find('invoices', { ...where, status: { in: UNPAID } }, { order: { by: 'dueDate' } });
  const cash = yield* find('cashReports', CASH_TO_RECORD);
  return unpaid.filter((invoice) => mayChase(invoice, cash));
}

/** At most one mail a customer a day. An invoice is never chased on the day that it was sent or imported. */
export function* remindOfInvoices(context: Context): Steps<void> {
  const { business, now } = context;
  if (!isOn(business, 'overdueReminder')) return;
  const today = dayOf(now, business.timeZone);
  const due = yield* chaseable({
    dueDate: { in: reminderDays(business).map((days) => addDays(today, -days)) },
    issueDate: { lt: today },
    createdAt: { lt: startOfDay(today, business.timeZone) },
  });
  yield* tellCustomers(
    { kind: 'overdueReminder', topics: ['overdueReminder'], key: today, when: 'now' },
    due,
    context,
  );
}

export const overdueLetter: Compose = function* ({ recipientId: customerId, about }, sending) {
  const overdue = yield* chaseable({
    customerId,
    dueDate: { lt: dayOf(sending.now, sending.business.timeZone) },
  });
  return sending.wants('overdueReminder') && overdue.some(({ id }) => id in about)
    ? overdueWords(overdue, sending)
    : null;
};
