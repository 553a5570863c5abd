import { invoiceHtml } from '@/domain/invoices/paper/html';
import { MARGIN } from '@/domain/invoices/paper/page';
import type { InvoiceView } from '@/domain/invoices/view';

/** Kept until the next print, since some browsers go on reading it after `print()` has returned. */
let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, for a page of its own. */
export async function printInvoices(views: InvoiceView[], logo?: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.inert = true;
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  page.srcdoc = invoiceHtml(views, { logo, margin: MARGIN });
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow!.print();
}
