/** An invoice in words, as the PDF, the printed page, the public page and the app all show it. */
import type { Business } from '@contracts/business';
import type { Customer } from '@contracts/customers';
import type { Invoice, InvoiceStatus, Parties } from '@contracts/invoices';
import { dayOf } from '../calendar/days';
import { customerName } from '../customers/names';
import { formatFor } from '../text/format';
import { partiesOf, payUrl } from './sending';
import { isUnpaid } from './status';
import { lineAmount } from './totals';

export interface Labelled {
  label: string;
  value: string;
}

export interface PartyView {
  name: string;
  /** The lines under the name. */
  details: string[];
}

export interface InvoiceView {
  title: string;
  number: string;
  /** Said beside the number when the invoice asks for nothing: Draft, Paid or Void. */
  stamp: { label: string; tone: 'green' | 'grey' } | null;
  from: PartyView;
  to: PartyView;
  /** Standard clean on Jan 11, 2027 */
  visit: string | null;
  dates: Labelled[];
  /** Over the four columns of the lines. */
  headings: string[];
  lines: { description: string; qty: string; unitPrice: string; amount: string }[];
  /** Subtotal and tax; then the total and what has come off it, if anything has. */
  sums: Labelled[];
  /** The large figure. */
  due: Labelled;
  currency: string;
  notes: string;
  paymentInstructions: string;
  /** Its page, for as long as there is something to pay. */
  link: { heading: string; hint: string; url: string } | null;
  paper: 'LETTER' | 'A4';
  fileName: string;
}

interface Sources {
  invoice: Invoice;
  business: Business;
  /** Needed only until Send has fixed the parties. */
  customer?: Customer;
  publicUrl: string;
}

const LETTER_COUNTRIES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

const STAMPS: Partial<Record<InvoiceStatus, InvoiceView['stamp']>> = {
  draft: { label: 'Draft', tone: 'grey' },
  paid: { label: 'Paid', tone: 'green' },
  void: { label: 'Void', tone: 'grey' },
};

export const invoiceNumber = ({ number }: Pick<Invoice, 'number'>): string => number ?? 'Not numbered yet';

export const billedName = ({ parties }: Invoice, customer: Customer | undefined): string =>
  parties?.to.name ?? customerName(customer);

const filled = <T>(items: (T | false | null | '')[]): T[] => items.filter(Boolean) as T[];

export const partyViews = ({ from, to }: Parties): Pick<InvoiceView, 'from' | 'to'> => ({
  from: {
    name: from.name,
    details: filled([
      from.address,
      from.phone,
      from.email,
      from.taxNumber && `${from.taxName} number: ${from.taxNumber}`,
    ]),
  },
  to: { name: to.name, details: filled([to.address, to.email]) },
});

export const paperOf = (country: string): InvoiceView['paper'] =>
  LETTER_COUNTRIES.has(country) ? 'LETTER' : 'A4';

export function invoiceView({ invoice, business, customer, publicUrl }: Sources): InvoiceView {
  const { money, date, number } = formatFor(business);
  const parties = invoice.parties ?? partiesOf(business, customer);
  const { visit, issueDate, dueDate, paidAt, totalMinor, paidMinor, writtenOffMinor, balanceMinor } = invoice;
  const reduced = balanceMinor !== totalMinor;

  return {
    title: 'Invoice',
    number: invoiceNumber(invoice),
    stamp: STAMPS[invoice.status] ?? null,
    ...partyViews(parties),
    visit: visit && `${visit.title} on ${date(visit.day)}`,
    dates: filled([
      visit && { label: 'Job date', value: date(visit.day) },
      issueDate && { label: 'Issued', value: date(issueDate) },
      { label: 'Due', value: date(dueDate) },
      paidAt && paidMinor > 0 && { label: 'Paid', value: date(dayOf(paidAt, business.timeZone)) },
    ]),
    headings: ['Description', 'Qty', 'Unit price', 'Amount'],
    lines: invoice.lines.map((line) => ({
      description: line.description,
      qty: number(line.qty),
      unitPrice: money(line.unitPriceMinor),
      amount: money(lineAmount(line)),
    })),
    sums: filled([
      { label: 'Subtotal', value: money(invoice.subtotalMinor) },
      { label: `${parties.from.taxName} (${number(invoice.taxRate)}%)`, value: money(invoice.taxMinor) },
      reduced && { label: 'Total', value: money(totalMinor) },
      paidMinor > 0 && { label: 'Paid', value: money(-paidMinor) },
      writtenOffMinor > 0 && { label: 'Written off', value: money(-writtenOffMinor) },
    ]),
    due: { label: reduced ? 'Balance due' : 'Total due', value: money(balanceMinor) },
    currency: business.currency,
    notes: invoice.notes,
    paymentInstructions: business.paymentInstructions!,
    link: isUnpaid(invoice)
      ? {
          heading: business.paymentMode ? `Pay online by ${date(dueDate)}` : 'See this invoice online',
          hint: 'Open the link, or scan the code with a phone.',
          url: payUrl(publicUrl, invoice),
        }
      : null,
    paper: paperOf(business.country),
    // An imported number can hold any character, and this goes into a header.
    fileName: `${invoice.number?.replace(/[^\w-]+/g, '-') ?? 'Draft-invoice'}.pdf`,
  };
}
