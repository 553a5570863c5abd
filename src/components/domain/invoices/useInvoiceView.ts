import { type InvoiceView, invoiceView } from '@/domain/invoices/view';
import { useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import { serverUrl } from '@/services/device/serverUrl';
import type { Invoice } from '@contracts/invoices';

export function useInvoiceView(invoice: Invoice): InvoiceView {
  const customer = useTable('customers').get(invoice.customerId);
  return invoiceView({ invoice, business: useBusiness(), customer, publicUrl: serverUrl });
}
