import { extractText } from 'unpdf';

/** At the usual 8.25%: 95.50 + 7.88 = 103.38. */
export const USUAL_LINES = [
  { description: 'Standard clean, per floor', qty: 2, unitPriceMinor: 4000 },
  { description: 'Inside fridge', qty: 1, unitPriceMinor: 1550 },
];

/** A draft, for a new customer unless one is given. */
export async function addInvoice(owner, fields = {}) {
  const customerId =
    fields.customerId ??
    (await owner.post('/customers', { name: 'Helen Marsh', address: '16 Driftwood Ave' })).id;
  return owner.post('/invoices', { lines: USUAL_LINES, dueDate: '2099-01-28', ...fields, customerId });
}

/** The same once it has been sent, with the `url` of its page. */
export async function sentInvoice(owner, fields = {}) {
  const { id } = await addInvoice(owner, fields);
  const { url } = await owner.post(`/invoices/${id}/payment-link`);
  return { ...(await owner.get(`/invoices/${id}`)), url };
}

/** The words of each page, with single spaces between them. */
export async function pdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
