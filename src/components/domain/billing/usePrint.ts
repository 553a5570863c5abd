import { invoiceView } from '@/domain/invoices/view';
import { type Action, useAction } from '@/hooks/useAction';
import { useBusiness } from '@/hooks/useSession';
import { printInvoices } from '@/services/device/printInvoices';
import { serverUrl } from '@/services/device/serverUrl';
import { photoDataUrl } from '@/services/media';
import type { Invoice } from '@contracts/invoices';

export function usePrint(invoices: Invoice[]): Action<[]> {
  const business = useBusiness();
  return useAction(async () => {
    const views = invoices.map((invoice) => invoiceView({ invoice, business, publicUrl: serverUrl }));
    await printInvoices(views, business.logoKey ? await photoDataUrl(business.logoKey) : undefined);
  });
}
