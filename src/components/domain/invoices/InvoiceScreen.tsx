import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Invoice } from '@contracts/invoices';
import { MarkPaidSheet } from '../payments/MarkPaidSheet';
import { DraftEditor } from './DraftEditor';
import { IssuedInvoice } from './IssuedInvoice';
import { SendSheet } from './SendSheet';
import { valuesOf } from './useInvoiceForm';

const closeSheet = (): void => router.setParams({ sheet: undefined });

/** The address names the open sheet, so that it outlasts the editor when a draft becomes sent. */
export function InvoiceScreen({ invoice, sheet }: { invoice: Invoice; sheet?: string }): ReactNode {
  return (
    <>
      {invoice.status === 'draft' ? (
        <DraftEditor initial={valuesOf(invoice)} invoice={invoice} />
      ) : (
        <IssuedInvoice invoice={invoice} />
      )}
      {sheet === 'send' && invoice.parties && <SendSheet invoice={invoice} onClose={closeSheet} />}
      {sheet === 'pay' && <MarkPaidSheet invoice={invoice} onClose={closeSheet} />}
    </>
  );
}
