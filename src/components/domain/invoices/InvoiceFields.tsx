import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import {
  DateField,
  FieldRow,
  Notice,
  NumberField,
  SumLine,
  Text,
  TextField,
  TotalLine,
  View,
} from '@/components/ui';
import { dueDateFor, taxRateFor } from '@/domain/billing/terms';
import { customerName } from '@/domain/customers/names';
import { totalsOf } from '@/domain/invoices/totals';
import { useRecord } from '@/hooks/useFetched';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { Invoice } from '@contracts/invoices';
import { CustomerField } from '../customers/CustomerField';
import { ClockedNotice } from './ClockedNotice';
import { JobField } from './JobField';
import { isPriced, LineFields } from './LineFields';
import type { InvoiceForm } from './useInvoiceForm';

const HALF = 'min-w-36 flex-1';

export function InvoiceFields({ form, invoice }: { form: InvoiceForm; invoice?: Invoice }): ReactNode {
  const occasion = useOccasion();
  const [customerId, jobId, taxRate] = useWatch({
    control: form.control,
    name: ['customerId', 'jobId', 'taxRate'],
  });
  const customer = useTable('customers').get(customerId);
  const job = useRecord('jobs', jobId).record;
  const usualRate = taxRateFor(customer, occasion.business);
  const forSeveralVisits = invoice?.lines.some((line) => line.jobId);

  /** Another customer brings their own terms, in place of any that were not set by hand. */
  function follow(chosen: Customer): void {
    const typed = { shouldDirty: true };
    if (job?.customerId !== chosen.id) form.setValue('jobId', '', typed);
    if (taxRate === usualRate) form.setValue('taxRate', taxRateFor(chosen, occasion.business), typed);
    if (form.getValues('dueDate') === dueDateFor(customer, occasion)) {
      form.setValue('dueDate', dueDateFor(chosen, occasion), typed);
    }
  }

  return (
    <>
      {forSeveralVisits ? (
        <Notice
          tone="blue"
          icon="calendar"
          title={`Visits to ${customerName(customer)}`}
          detail="Take off a visit’s line, and that visit is unbilled again."
        />
      ) : (
        <FieldRow>
          {!invoice?.parties && (
            <CustomerField form={form} name="customerId" onChosen={follow} className="min-w-56 flex-1" />
          )}
          {customerId ? (
            <JobField form={form} customerId={customerId} invoice={invoice} className={HALF} />
          ) : null}
        </FieldRow>
      )}
      {job?.hourly && job.status !== 'cancelled' && <ClockedNotice form={form} job={job} />}
      <LineFields form={form} />
      <FieldRow>
        <NumberField
          form={form}
          name="taxRate"
          label="Tax rate"
          aside={taxRate === usualRate ? 'Default' : 'Custom'}
          end={
            <Text ink="muted" className="px-3.5">
              %
            </Text>
          }
          className={HALF}
        />
        <DateField form={form} name="dueDate" label="Due date" className={HALF} />
      </FieldRow>
      <TextField form={form} name="notes" label="Notes" hint="The customer sees these." multiline />
    </>
  );
}

/** The figures of what has been typed so far, under the reason why the last save failed. */
export function LiveTotals({ form }: { form: InvoiceForm }): ReactNode {
  const { taxName } = useBusiness();
  const { money, number } = useFormat();
  const { errors } = useFormState({ control: form.control, name: 'lines' });
  const [lines, typedRate] = useWatch({ control: form.control, name: ['lines', 'taxRate'] });
  const taxRate = typedRate > 0 && typedRate <= 100 ? typedRate : 0;
  const { subtotalMinor, taxMinor, totalMinor } = totalsOf(lines.filter(isPriced), taxRate);
  return (
    <>
      <Notice tone="red" title={form.problem ?? errors.lines?.message} />
      <View className="gap-0.5">
        <SumLine label="Subtotal" value={money(subtotalMinor)} />
        <SumLine label={`${taxName} (${number(taxRate)}%)`} value={money(taxMinor)} />
        <TotalLine label="Total" value={money(totalMinor)} />
      </View>
    </>
  );
}
