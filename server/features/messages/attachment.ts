import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import type { InvoiceView } from '@/domain/invoices/view';
import type { Business } from '@contracts/business';
import type { Attachment } from '../../adapters/mail';
import type { Services } from '../../services';
import { logoForPdf } from '../invoices/pdfFile';
import { renderPdf } from '../invoices/renderPdf';

const drawing = new Mutex();

/** Drawing a PDF holds up the whole process, so mails draw one at a time and then leave it free for twice as long. */
export async function asAttachment(
  services: Services,
  business: Business,
  view: InvoiceView,
): Promise<Attachment> {
  const logo = await logoForPdf(services, business);
  return drawing.runExclusive(async () => {
    const began = performance.now();
    const content = await renderPdf(view, logo);
    await sleep(2 * (performance.now() - began));
    return { filename: view.fileName, content, contentType: 'application/pdf' };
  });
}
