import { type InvoiceView, invoiceView } from '@/domain/invoices/view';
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import { getRecord } from '../../records/select';
import type { Services } from '../../services';
import { readMedia } from '../media/read';
import { renderPdf } from './renderPdf';

export interface PdfFile {
  view: InvoiceView;
  content: Buffer;
}

export async function viewAsPdf(services: Services, business: Business, view: InvoiceView): Promise<Buffer> {
  const logo = business.logoKey
    ? await readMedia(services, business.id, business.logoKey, 'thumb')
    : undefined;
  return renderPdf(view, logo && `data:${logo.mimeType};base64,${logo.bytes.toString('base64')}`);
}

export async function pdfFile(services: Services, invoice: Invoice, business: Business): Promise<PdfFile> {
  const scope = { db: services.database.db, businessId: business.id };
  const customer = invoice.parties ? undefined : await getRecord(scope, 'customers', invoice.customerId);
  const view = invoiceView({ invoice, business, customer, publicUrl: services.publicUrl });
  return { view, content: await viewAsPdf(services, business, view) };
}
