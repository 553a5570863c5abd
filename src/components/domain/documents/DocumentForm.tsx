import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { type Option, SaveFooter, Screen, SelectField, TextField, TickField, toast } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { titleFrom } from '@/domain/documents/words';
import { workingDays } from '@/domain/records/kindRules';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useList } from '@/hooks/useFetched';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { StoredDocument } from '@contracts/documents';
import { CustomerField } from '../customers/CustomerField';
import { FileField } from './FileField';

/** All of one customer's jobs, or with nobody chosen everyone's around today. The latest come first. */
function useJobOptions(customerId: string): Option[] {
  const { date } = useFormat();
  const { from, to, timeZone } = workingDays(useOccasion());
  const { records } = useList('jobs', customerId ? { customerId } : { from, to });
  const customers = useTable('customers');
  return useMemo(
    () => [
      { value: '', label: 'No job' },
      ...records
        .map((job) => ({
          value: job.id,
          label: `${date(dayOf(job.start, timeZone))} · ${job.title}`,
          detail: customerName(customers.get(job.customerId)),
        }))
        .reverse(),
    ],
    [records, customers, date, timeZone],
  );
}

interface DocumentFormProps {
  /** Without one, saving adds a document. */
  document?: StoredDocument;
  jobId?: string | null;
  customerId?: string | null;
}

export function DocumentForm({ document, ...preset }: DocumentFormProps): ReactNode {
  const { change } = useWorkspace();
  const jobs = useTable('jobs');
  const customers = useTable('customers');
  /** Nobody, if the job's customer has been deleted. */
  const customerOf = (jobId: string): string => customers.get(jobs.get(jobId)?.customerId ?? '')?.id ?? '';

  const links = document ?? preset;
  const form = useEditor({
    initial: {
      fileKey: document?.fileKey ?? '',
      title: document?.title ?? '',
      customerId: links.customerId ?? customerOf(preset.jobId ?? ''),
      jobId: links.jobId ?? '',
      showToCrew: document?.showToCrew ?? false,
    },
    save: (values, initial) =>
      document
        ? change('updateDocument', { id: document.id, ...patchBetween(initial, values) })
        : change('createDocument', { id: newId(), ...values }),
    done() {
      toast.done('Document saved');
      goBack('/documents');
    },
  });
  const [customerId, jobId] = useWatch({ control: form.control, name: ['customerId', 'jobId'] });
  const jobOptions = useJobOptions(customerId);
  const set = (name: 'title' | 'customerId' | 'jobId', value: string): void => {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  };

  return (
    <Screen
      title={document ? 'Edit document' : 'New document'}
      back="/documents"
      footer={<SaveFooter form={form} label="Save document" />}
    >
      {!document && (
        <FileField
          form={form}
          name="fileKey"
          label="File"
          aside="PDF or photo"
          onChosen={(fileName) => set('title', form.getValues('title') || titleFrom(fileName))}
        />
      )}
      <TextField form={form} name="title" label="Title" aside="Required" />
      <CustomerField
        form={form}
        name="customerId"
        optional
        onChosen={({ id }) => set('jobId', customerOf(jobId) === id ? jobId : '')}
      />
      <SelectField
        form={form}
        name="jobId"
        label="Job"
        placeholder={jobs.get(jobId)?.title ?? 'An earlier job'}
        options={jobOptions}
        onChosen={(chosen) => set('customerId', customerOf(chosen) || customerId)}
      />
      {jobId ? (
        <TickField
          form={form}
          name="showToCrew"
          label="Show to crew"
          hint="The people assigned to this job can open it."
        />
      ) : null}
    </Screen>
  );
}
