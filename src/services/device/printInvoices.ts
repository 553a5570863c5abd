import { printAsync } from 'expo-print';
import type { InvoiceView } from '@/domain/invoices/view';
import { printOptions } from './invoicePdf';

/** Opens the phone's print dialog. `logo` is a data URL. */
export async function printInvoices(views: InvoiceView[], logo?: string): Promise<void> {
  await printAsync(printOptions(views, logo)).catch((error: { code?: string }) => {
    // This is how iOS says that the dialog was cancelled.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
