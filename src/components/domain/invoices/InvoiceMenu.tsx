import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { confirm, MoreMenu, Pill, toast } from '@/components/ui';
import { billedJobIds } from '@/domain/invoices/billedJob';
import { editRefusal, isClosed, isUnpaid, voidRefusal } from '@/domain/invoices/status';
import { invoiceNumber } from '@/domain/invoices/view';
import { useAction } from '@/hooks/useAction';
import { useFormat, useOnline, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { Invoice } from '@contracts/invoices';
import { INVOICE_STATUS } from '../statuses';

interface InvoiceMenuProps {
  invoice: Invoice;
  /** In the editor: saves what has been typed, and answers with nothing if that was refused. */
  saved?(): Promise<Invoice | undefined>;
}

/** An invoice's status and its rarer actions, for the header. */
export function InvoiceMenu({ invoice, saved = async () => invoice }: InvoiceMenuProps): ReactNode {
  const { id, status, balanceMinor, writtenOffMinor } = invoice;
  const { change } = useWorkspace();
  const online = useOnline();
  const { money } = useFormat();

  const duplicate = useAction(async () => {
    if (!(await saved())) return;
    const copy = await change('duplicateInvoice', { id, copyId: newId() });
    toast.done('Copied to a new draft');
    router.push(`/invoices/${copy.id}`);
  });

  const writeOff = useAction(async () => {
    const title = `Write off ${money(balanceMinor)}?`;
    const message =
      'The invoice is closed without this money, and can no longer be paid online. You can undo it.';
    if (!(await confirm({ title, message, action: 'Write off' }))) return;
    await change('writeOffInvoice', { id, amountMinor: balanceMinor });
    toast.done('Balance written off');
  });

  const undoWriteOff = useAction(() => change('undoWriteOff', { id }));

  const makeVoid = useAction(async () => {
    const jobs = billedJobIds(invoice).length;
    const freed = jobs > 0 ? ` Its ${jobs > 1 ? `${jobs} jobs` : 'job'} can be invoiced again.` : '';
    const message = `It keeps its number, but can never be paid or changed.${freed}`;
    if (!(await confirm({ title: 'Void this invoice?', message, action: 'Void invoice' }))) return;
    await change('voidInvoice', { id });
    toast.done('Invoice voided');
  });

  return (
    <>
      <Pill {...INVOICE_STATUS[status]} />
      <MoreMenu
        title={invoiceNumber(invoice)}
        items={[
          status === 'draft' && {
            label: 'Mark paid',
            icon: 'cash-outline',
            whyNot: !online && 'A draft is sent first, which needs a connection.',
            onPress: async () => (await saved()) && router.setParams({ sheet: 'pay' }),
          },
          isUnpaid(invoice) && {
            label: 'Edit',
            icon: 'create-outline',
            whyNot: editRefusal(invoice)?.message,
            onPress: () => router.push(`/invoices/${id}/edit`),
          },
          { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate.run },
          { label: 'History', icon: 'time-outline', onPress: () => router.push(`/invoices/${id}/history`) },
          isUnpaid(invoice) && {
            label: 'Write off the balance',
            icon: 'remove-circle-outline',
            onPress: writeOff.run,
          },
          writtenOffMinor > 0 && {
            label: 'Undo the write-off',
            icon: 'arrow-undo-outline',
            onPress: undoWriteOff.run,
          },
          !isClosed(status) && {
            label: 'Void',
            icon: 'ban',
            destructive: true,
            whyNot: voidRefusal(invoice)?.message,
            onPress: makeVoid.run,
          },
        ]}
      />
    </>
  );
}
