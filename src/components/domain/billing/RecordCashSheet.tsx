import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, MoneyField, Notice, Row, RowCard, SaveFooter, Sheet, Text, toast } from '@/components/ui';
import { payableBy } from '@/domain/billing/cash';
import { isMonthly } from '@/domain/billing/terms';
import { openInvoicesOf } from '@/domain/invoices/status';
import { owedOn, sharesOf } from '@/domain/payments/spread';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useRecord } from '@/hooks/useFetched';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { CashReport } from '@contracts/billing';
import { ShareLines } from '../payments/ShareLines';
import { useCashWords } from './useCashWords';

interface CashSheetProps {
  report: CashReport;
  onClose(): void;
}

const REASONS = ['It was a tip', 'It was reported twice', 'It is recorded already', 'It was a mistake'];

function DismissReasons({ report: { id }, onClose }: CashSheetProps): ReactNode {
  const { change } = useWorkspace();
  const dismiss = useAction(async (reason: string) => {
    await change('dismissCash', { id, reason });
    toast.done('Report dismissed');
    onClose();
  });
  return (
    <>
      <Text ink="muted">Choose why. The report is closed, and no invoice changes.</Text>
      <RowCard>
        {REASONS.map((reason) => (
          <Row key={reason} title={reason} onPress={() => dismiss.run(reason)} />
        ))}
      </RowCard>
    </>
  );
}

function NoInvoiceNotice({ report, owed, onClose }: CashSheetProps & { owed: number }): ReactNode {
  const job = useRecord('jobs', report.jobId).record;
  const customer = useTable('customers').get(report.customerId ?? '');
  if (!job || !customer || job.invoiceId || job.unbillable) {
    return owed === 0 && <Notice tone="blue" title="No unpaid invoice asks for this money" />;
  }

  function createInvoice(): void {
    onClose();
    router.push(`/invoices/new?jobId=${report.jobId}`);
  }

  const later = isMonthly(customer) ? 'leave it for the month’s invoice' : 'invoice the visit first';
  return (
    <Notice
      tone="blue"
      title="This visit has no invoice yet"
      detail={owed > 0 ? `Pay earlier invoices with it, or ${later}.` : `To record it, ${later}.`}
    >
      <Button kind="secondary" label="Invoice the visit" onPress={createInvoice} />
    </Notice>
  );
}

/** Turns the crew's report into payments, or closes it without one. */
export function RecordCashSheet({ report, onClose }: CashSheetProps): ReactNode {
  const { change } = useWorkspace();
  const { money } = useFormat();
  const { title, detail } = useCashWords()(report);
  const [dismissing, setDismissing] = useState(false);
  const invoices = payableBy(report, useRecords('invoices', openInvoicesOf(report.customerId)));
  const owed = owedOn(invoices);
  const form = useEditor({
    initial: { amountMinor: Math.min(report.amountMinor, owed) },
    save({ amountMinor }) {
      const paymentIds = sharesOf(amountMinor, invoices).map(() => newId());
      return change('recordCash', { id: report.id, amountMinor, paymentIds });
    },
    done() {
      toast.done('Payment recorded');
      onClose();
    },
    guarded: false,
  });
  const amountMinor = useWatch({ control: form.control, name: 'amountMinor' });
  const over = report.amountMinor - amountMinor;

  const buttons = (
    <>
      {owed > 0 && <SaveFooter form={form} label="Record payment" />}
      <Button kind="plain" label="Not a payment" onPress={() => setDismissing(true)} />
    </>
  );
  const fields = (
    <>
      <Text ink="muted">{detail}</Text>
      <NoInvoiceNotice report={report} owed={owed} onClose={onClose} />
      {owed > 0 && (
        <MoneyField
          form={form}
          name="amountMinor"
          label="Amount to record"
          hint={over > 0 ? `${money(over)} is left out, as a tip or as change.` : undefined}
          selectTextOnFocus
        />
      )}
      <ShareLines amountMinor={amountMinor} invoices={invoices} />
    </>
  );
  return (
    <Sheet title={`${title} reported`} dirty={form.dirty} onClose={onClose} footer={!dismissing && buttons}>
      {dismissing ? <DismissReasons report={report} onClose={onClose} /> : fields}
    </Sheet>
  );
}
