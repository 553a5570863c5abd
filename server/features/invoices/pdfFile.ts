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

export async function pdfFile(services: Services, invoice: Invoice, business: Business): Promise<PdfFile> {
  const scope = { db: services.database.db, businessId: business.id };
  const [customer, logo] = await Promise.all([
    invoice.parties ? undefined : getRecord(scope, 'customers', invoice.customerId),
    business.logoKey ? readMedia(services, business.id, business.logoKey, 'thumb') : undefined,
  ]);
  const view = invoiceView({ invoice, business, customer, publicUrl: services.publicUrl });
  const logoUrl = logo && `data:${logo.mimeType};base64,${logo.bytes.toString('base64')}`;
  return { view, content: await renderPdf(view, logoUrl) };
}
