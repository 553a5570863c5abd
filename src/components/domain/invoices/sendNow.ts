import type { Workspace } from '@/services/workspace';
import { invoiceEndpoints } from '@contracts/invoices';

/** Sends the invoice as this device shows it, so never while a change to it is unsent or refused. */
export async function sendNow(
  { sync, shown, ask }: Workspace,
  id: string,
  how: 'send' | 'email',
): Promise<void> {
  const unsent = (): boolean => shown.getState().unsent.has(id);
  if (unsent()) await sync();
  if (unsent()) throw new Error('Not sent: a change to this invoice has not reached the server.');
  await ask(invoiceEndpoints[how], { id });
}
