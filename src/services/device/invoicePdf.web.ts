import type { InvoiceView } from '@/domain/invoices/view';

/** Made in the browser. The service worker keeps the library and its fonts for when there is no connection. */
export async function invoicePdf(view: InvoiceView, logo?: string): Promise<Uint8Array> {
  try {
    const { drawPdf } = await import('./drawPdf');
    return await drawPdf(view, logo);
  } catch (cause) {
    throw new Error('The PDF could not be made. Check your connection and try again.', { cause });
  }
}
