import type { Invoice } from '@contracts/invoices';
import { formatFor, type Region } from '../text/format';
import { payUrl } from './sending';

/** What a customer is told with a sent invoice's link, by mail or in a text. */
export function invoiceMessage(invoice: Invoice, region: Region, publicUrl: string): string {
  const { money, date } = formatFor(region);
  const { number, parties, status, balanceMinor, dueDate } = invoice;
  const standing =
    status === 'paid'
      ? 'Nothing is left to pay. Thank you.'
      : `${money(balanceMinor)} ${status === 'overdue' ? 'was' : 'is'} due on ${date(dueDate)}.`;
  return `Here is invoice ${number} from ${parties!.from.name}. ${standing}\n\n${payUrl(publicUrl, invoice)}`;
}
