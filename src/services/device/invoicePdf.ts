import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { invoiceHtml } from '@/domain/invoices/paper/html';
import { MARGIN, PAPER_SIZES } from '@/domain/invoices/paper/page';
import type { InvoiceView } from '@/domain/invoices/view';

export const printOptions = (views: InvoiceView[], logo?: string): FilePrintOptions => ({
  // iOS takes its margins from the option, and Android from the page.
  html: invoiceHtml(views, { logo, margin: Platform.OS === 'ios' ? undefined : MARGIN }),
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  ...PAPER_SIZES[views[0].paper],
});

/** Printed by the phone itself, so it needs no connection. `logo` is a data URL. */
export async function invoicePdf(view: InvoiceView, logo?: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync(printOptions([view], logo));
  const printed = new File(uri);
  const content = await printed.bytes();
  printed.delete();
  return content;
}
