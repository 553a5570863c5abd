import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import type { Day } from '@contracts/stored';
import { dayOf } from '../calendar/days';
import { formatFor } from '../text/format';

/** Where an invoice has got to, in a few words: "Was due Jan 8". */
export function invoiceProgress(invoice: Invoice, business: Business, today: Day): string {
  const { date, shortDate, money } = formatFor(business);
  const { status, dueDate, paidAt, voidedAt, paidMinor, writtenOffMinor, balanceMinor, totalMinor } = invoice;
  const on = (day: Day): string => (day.slice(0, 4) === today.slice(0, 4) ? shortDate : date)(day);

  if (voidedAt) return `Voided ${on(dayOf(voidedAt, business.timeZone))}`;
  if (paidAt) {
    return `${writtenOffMinor > 0 && paidMinor === 0 ? 'Written off' : 'Paid'} ${on(dayOf(paidAt, business.timeZone))}`;
  }
  if (status === 'draft') return 'Not sent yet';
  const due = `${status === 'overdue' ? 'Was due' : 'Due'} ${on(dueDate)}`;
  return balanceMinor < totalMinor ? `${due} · ${money(balanceMinor)} left` : due;
}
