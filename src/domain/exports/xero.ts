/** The layout of Xero's sales invoice import, with prices before tax. */
import { bookLines, type Books, dateCell } from './books';

const HEADER = [
  '*ContactName',
  'EmailAddress',
  'POAddressLine1',
  'POAddressLine2',
  'POAddressLine3',
  'POAddressLine4',
  'POCity',
  'PORegion',
  'POPostalCode',
  'POCountry',
  '*InvoiceNumber',
  'Reference',
  '*InvoiceDate',
  '*DueDate',
  'InventoryItemCode',
  '*Description',
  '*Quantity',
  '*UnitAmount',
  'Discount',
  '*AccountCode',
  '*TaxType',
  'TaxAmount',
  'TrackingName1',
  'TrackingOption1',
  'TrackingName2',
  'TrackingOption2',
  'Currency',
  'BrandingTheme',
];

export const xero: Books = {
  name: 'Xero',
  most: { rows: 500 },
  header: () => HEADER,
  taxNames: (settings) => settings.xero?.taxNames ?? {},

  rows(invoice, business) {
    const { accountCode, taxNames } = business.exporting!.xero!;
    const { name, email, address } = invoice.parties!.to;
    const [first, second, third, ...rest] = address.split(/\s*\n\s*/);
    const head = {
      '*ContactName': name,
      EmailAddress: email,
      POAddressLine1: first,
      POAddressLine2: second,
      POAddressLine3: third,
      POAddressLine4: rest.join(', '),
      '*InvoiceNumber': invoice.number,
      '*InvoiceDate': dateCell(invoice.issueDate!, business),
      '*DueDate': dateCell(invoice.dueDate, business),
      '*AccountCode': accountCode,
      '*TaxType': taxNames[invoice.taxRate],
      Currency: business.currency,
    };
    return bookLines(invoice, business).map(({ description, qty, rate, tax }) => ({
      ...head,
      '*Description': description,
      '*Quantity': qty,
      '*UnitAmount': rate,
      TaxAmount: tax,
    }));
  },
};
