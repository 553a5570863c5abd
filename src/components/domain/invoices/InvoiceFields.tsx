import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  DateField,
  FieldRow,
  Notice,
  NumberField,
  SumLine,
  Text,
  TextField,
  TotalLine,
} from '@/components/ui';
import { totalsOf } from '@/domain/invoices/totals';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { Invoice } from '@contracts/invoices';
import { CustomerField } from '../customers/CustomerField';
import { JobField } from './JobField';
import { isPriced, LineFields } from './LineFields';
import type { InvoiceForm } from './useInvoiceForm';

const HALF = 'min-w-36 flex-1';

export function InvoiceFields({ form, invoice }: { form: InvoiceForm; invoice?: Invoice }): ReactNode {
  const { defaultTaxRate } = useBusiness();
  const jobs = useTable('jobs');
  const [customerId, taxRate] = useWatch({ control: form.control, name: ['customerId', 'taxRate'] });

  function unlinkOthersJob({ id }: Customer): void {
    if (jobs.get(form.getValues('jobId'))?.customerId !== id)
      form.setValue('jobId', '', { shouldDirty: true });
  }

  return (
    <>
      <FieldRow>
        {!invoice?.parties && (
          <CustomerField form={form} name="customerId" onChosen={unlinkOthersJob} className={HALF} />
        )}
        {customerId ? (
          <JobField form={form} customerId={customerId} invoice={invoice} className={HALF} />
        ) : null}
      </FieldRow>
      <LineFields form={form} />
      <FieldRow>
        <NumberField
          form={form}
          name="taxRate"
          label="Tax rate"
          aside={taxRate === defaultTaxRate ? 'Default' : 'Custom'}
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
