import { type InvoiceView, invoiceView } from '@/domain/invoices/view';
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import { isRefusal } from '@contracts/refusal';
import { getRecord } from '../../records/select';
import type { Services } from '../../services';
import { readMedia } from '../media/read';
import { renderPdf } from './renderPdf';

export interface PdfFile {
  view: InvoiceView;
  content: Buffer;
}

/** As a data URL. While the media store is failing, invoices go without it. */
export async function logoForPdf(services: Services, { id, logoKey }: Business): Promise<string | undefined> {
  if (!logoKey) return undefined;
  try {
    const { mimeType, bytes } = await readMedia(services, id, logoKey, 'thumb');
    return `data:${mimeType};base64,${bytes.toString('base64')}`;
  } catch (error) {
    if (!isRefusal(error, 'unavailable')) throw error;
    services.log.warn(error, 'A PDF goes without its logo.');
    return undefined;
  }
}

export async function pdfFile(services: Services, invoice: Invoice, business: Business): Promise<PdfFile> {
  const scope = { db: services.database.db, businessId: business.id };
  const customer = invoice.parties ? undefined : await getRecord(scope, 'customers', invoice.customerId);
  const view = invoiceView({ invoice, business, customer, publicUrl: services.publicUrl });
  return { view, content: await renderPdf(view, await logoForPdf(services, business)) };
}
