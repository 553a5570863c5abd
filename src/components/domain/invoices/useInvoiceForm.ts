import { useLocalSearchParams } from 'expo-router';
import equal from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { billableLine } from '@/domain/jobs/billable';
import { patchBetween } from '@/domain/records/patch';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { Invoice, InvoiceLine } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import type { TimeEntry } from '@contracts/time';

export interface InvoiceValues extends Pick<
  Invoice,
  'customerId' | 'lines' | 'taxRate' | 'dueDate' | 'notes'
> {
  jobId: string;
}

export interface InvoiceForm extends Editor<InvoiceValues> {
  /** Saves what has been typed, and answers with the invoice; with nothing if the form was refused. */
  saved(): Promise<Invoice | undefined>;
}

/** A price that is not a number leaves its field empty, and is refused until one is typed. */
export const BLANK_LINE: InvoiceLine = { description: '', qty: 1, unitPriceMinor: NaN };

export function lineFor(job: Job, entries: TimeEntry[]): InvoiceLine {
  const line = billableLine(job, entries);
  return { ...line, unitPriceMinor: line.unitPriceMinor || NaN };
}

export const valuesOf = ({ customerId, jobId, lines, taxRate, dueDate, notes }: Invoice): InvoiceValues => ({
  customerId,
  jobId: jobId ?? '',
  lines,
  taxRate,
  dueDate,
  notes,
});

export function useInvoiceForm(initial: InvoiceValues, invoice?: Invoice): InvoiceForm {
  const { change } = useWorkspace();
  const outcome = useRef<Invoice>(undefined);
  const followed = useRef<InvoiceValues>(undefined);
  // Fix opens the form with typed work already in it.
  const [fixing, setFixing] = useState('fix' in useLocalSearchParams());
  const form = useEditor({
    initial,
    save: (values, opened) =>
      invoice
        ? change('updateInvoice', { id: invoice.id, ...patchBetween(followed.current ?? opened, values) })
        : change('createInvoice', { id: newId(), ...values }),
    done(saved) {
      outcome.current = saved;
      setFixing(false);
    },
  });
  const { getValues, reset } = form;
  const dirty = form.dirty || fixing;

  // A draft stays open in its form, which follows the record for as long as nothing has been typed.
  useEffect(() => {
    if (!invoice || dirty) return;
    followed.current = valuesOf(invoice);
    if (!equal(followed.current, getValues())) reset(followed.current);
  }, [invoice, dirty, getValues, reset]);

  return {
    ...form,
    dirty,
    async saved() {
      if (invoice && !dirty) return invoice;
      outcome.current = undefined;
      await form.submit();
      return outcome.current;
    },
  };
}
