import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Icon, Screen, Text, toast, useWhyOffline, View } from '@/components/ui';
import { cashWith } from '@/domain/billing/cash';
import { invoiceNumber } from '@/domain/invoices/view';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useRecords, useUnsentChange } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { type Invoice, invoiceEndpoints } from '@contracts/invoices';
import { CashNotices } from '../billing/CashNotices';
import { RefusedNotice } from '../outbox/Unsent';
import { InvoiceFields, LiveTotals } from './InvoiceFields';
import { InvoiceMenu } from './InvoiceMenu';
import { PdfButton } from './PdfButton';
import { type InvoiceValues, useInvoiceForm } from './useInvoiceForm';
import { useInvoiceView } from './useInvoiceView';

const DraftPdfButton = ({ invoice }: { invoice: Invoice }): ReactNode => (
  <PdfButton view={useInvoiceView(invoice)} />
);

function SavedLine({ id, updatedAt }: Invoice): ReactNode {
  const { moment } = useFormat();
  const today = useToday();
  const unsent = useUnsentChange(id);
  if (unsent?.refused) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-0.5">
      <Icon name={unsent ? 'time-outline' : 'cloud-done-outline'} ink="grey" size="medium" />
      <Text variant="small" ink="grey" className="shrink">
        {unsent ? 'Draft saved on this device' : `Draft saved · ${moment(updatedAt, today)}`}
      </Text>
    </View>
  );
}

/** A draft, or without `invoice` one that is not saved yet. Whatever is done with it saves it first. */
export function DraftEditor({ initial, invoice }: { initial: InvoiceValues; invoice?: Invoice }): ReactNode {
  const { ask } = useWorkspace();
  const offline = useWhyOffline();
  const form = useInvoiceForm(initial, invoice);
  const jobId = useWatch({ control: form.control, name: 'jobId' });
  const cash = useRecords('cashReports', cashWith({ jobId, lines: initial.lines }));
  const recordsFirst = cash.length > 0;

  const save = useAction(async () => {
    const draft = await form.saved();
    if (!draft) return;
    toast.done('Draft saved');
    if (!invoice) router.replace(`/invoices/${draft.id}`);
  });

  const send = useAction(async () => {
    const draft = await form.saved();
    if (!draft) return;
    let sheet;
    try {
      if (!recordsFirst) await ask(invoiceEndpoints.send, { id: draft.id });
      sheet = recordsFirst ? 'pay' : 'send';
    } finally {
      if (invoice) router.setParams({ sheet });
      else router.replace({ pathname: `/invoices/${draft.id}`, params: { sheet } });
    }
  });

  return (
    <Screen
      title={invoice ? invoiceNumber(invoice) : 'New invoice'}
      back="/invoices"
      actions={invoice && <InvoiceMenu invoice={invoice} saved={form.saved} />}
      footer={
        <>
          <LiveTotals form={form} />
          <View className="flex-row items-start gap-2.5">
            {invoice && !form.dirty ? (
              <DraftPdfButton invoice={invoice} />
            ) : (
              <Button
                kind="secondary"
                label="Save draft"
                busy={save.busy || send.busy}
                onPress={save.run}
                className="grow"
              />
            )}
            <Button
              icon={recordsFirst ? 'cash-outline' : 'paper-plane-outline'}
              label={recordsFirst ? 'Record money' : 'Send invoice'}
              busy={send.busy}
              whyNot={!recordsFirst && offline}
              onPress={send.run}
              className="shrink grow-2"
            />
          </View>
        </>
      }
    >
      {invoice && !form.dirty && <RefusedNotice id={invoice.id} />}
      <CashNotices reports={cash} />
      <InvoiceFields form={form} invoice={invoice} />
      {invoice && !form.dirty && <SavedLine {...invoice} />}
    </Screen>
  );
}
