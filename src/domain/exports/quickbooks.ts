/** The layout of QuickBooks Online's invoice import. */
import type { Invoice } from '@contracts/invoices';
import { bookLines, type Books, dateCell } from './books';
import { amountCell } from './csv';

const HEADER = [
  '*InvoiceNo',
  '*Customer',
  '*InvoiceDate',
  '*DueDate',
  'Terms',
  'Location',
  'Memo',
  'Item(Product/Service)',
  'ItemDescription',
  'ItemQuantity',
  'ItemRate',
  '*ItemAmount',
  'Service Date',
];

const NAME_LENGTH = 100;

/** A colon would make a sub-customer. */
const asName = (text: string): string =>
  [
    ...text
      .replace(/"/g, "'")
      .replace(/:/g, '-')
      .replace(/[\t\r\n]+/g, ' '),
  ]
    .slice(0, NAME_LENGTH)
    .join('')
    .trim();

const customerOf = ({ parties }: Invoice): string => asName(parties!.to.name);

export const quickbooks: Books = {
  name: 'QuickBooks Online',
  most: { invoices: 100, rows: 1_000 },
  header: (settings) =>
    settings.quickbooks?.taxNames ? [...HEADER, 'ItemTaxCode', 'ItemTaxAmount'] : HEADER,
  taxNames: (settings) => settings.quickbooks?.taxNames ?? null,
  whyNot: ({ lines }) =>
    lines.some(({ unitPriceMinor }) => unitPriceMinor < 0) &&
    'It has a discount, and QuickBooks imports no negative line.',
  remark: (invoice) =>
    customerOf(invoice) !== invoice.parties!.to.name && `Its customer is written “${customerOf(invoice)}”.`,

  rows(invoice, business, visitDays) {
    const taxNames = business.exporting?.quickbooks?.taxNames;
    const head = {
      '*InvoiceNo': invoice.number,
      '*Customer': customerOf(invoice),
      '*InvoiceDate': dateCell(invoice.issueDate!, business),
      '*DueDate': dateCell(invoice.dueDate, business),
    };
    const rows = bookLines(invoice, business).map((line) => {
      const day = line.jobId ? visitDays.get(line.jobId) : invoice.visit?.day;
      return {
        ...head,
        ItemDescription: line.description,
        ItemQuantity: line.qty,
        ItemRate: line.rate,
        '*ItemAmount': line.amount,
        'Service Date': day && dateCell(day, business),
        ItemTaxCode: taxNames?.[invoice.taxRate],
        ItemTaxAmount: line.tax,
      };
    });
    if (taxNames || invoice.taxMinor === 0) return rows;

    const tax = amountCell(invoice.taxMinor, business.currency);
    const { taxName } = invoice.parties!.from;
    const taxRow = {
      'Item(Product/Service)': asName(taxName),
      ItemDescription: `${taxName} (${invoice.taxRate}%)`,
      ItemQuantity: 1,
      ItemRate: tax,
      '*ItemAmount': tax,
    };
    return [...rows, { ...head, ...taxRow }];
  },
};
