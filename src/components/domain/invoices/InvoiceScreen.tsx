import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { cashWith } from '@/domain/billing/cash';
import { useRecords } from '@/hooks/useRecords';
import type { Invoice } from '@contracts/invoices';
import { RecordCashSheet } from '../billing/RecordCashSheet';
import { MarkPaidSheet } from '../payments/MarkPaidSheet';
import { DraftEditor } from './DraftEditor';
import { IssuedInvoice } from './IssuedInvoice';
import { SendSheet } from './SendSheet';
import { valuesOf } from './useInvoiceForm';

const closeSheet = (): void => router.setParams({ sheet: undefined });

/** Money that the crew reported comes first, so that it is not entered a second time by hand. */
function PaySheet({ invoice }: { invoice: Invoice }): ReactNode {
  const [[report]] = useState(useRecords('cashReports', cashWith(invoice), { by: 'createdAt' }));
  if (report) return <RecordCashSheet report={report} onClose={closeSheet} />;
  return <MarkPaidSheet invoice={invoice} onClose={closeSheet} />;
}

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
      {sheet === 'pay' && <PaySheet invoice={invoice} />}
    </>
  );
}
