import type { Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  Deferred,
  FieldRow,
  MoneyField,
  SaveFooter,
  Screen,
  SelectField,
  TextField,
} from '@/components/ui';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { LIMITS } from '@contracts/limits';
import { CustomerField } from '../../customers/CustomerField';
import { PhotoField } from '../../media/PhotoField';
import { ReachField } from '../../series/ReachField';
import { RepeatFields } from '../../series/RepeatFields';
import { useSaveButton } from '../../series/jobSaving';
import { AddressField } from './AddressField';
import { CrewField } from './CrewField';
import type { JobEditor } from './jobValues';
import { HourlyField, JobChecklistField, useServiceDefaults } from './ServiceFields';
import { TimeFields, useTimes } from './TimeFields';

interface JobFormProps {
  form: JobEditor;
  title: string;
  subtitle?: string;
  back: Href;
  /** Who becomes a customer if none is chosen. */
  newcomer?: string;
}

function Fields({ form, newcomer }: Pick<JobFormProps, 'form' | 'newcomer'>): ReactNode {
  const format = useFormat();
  const { serviceTypes } = useBusiness();
  const customers = useTable('customers');
  const { times, span } = useTimes(form);
  const followService = useServiceDefaults(form);
  const [customerId, serviceType, hourly] = useWatch({
    control: form.control,
    name: ['customerId', 'serviceType', 'hourly'],
  });
  // A job keeps a service that the business no longer offers.
  const services = serviceType ? [...new Set([...serviceTypes, serviceType, ''])] : serviceTypes;
  // A request's address is where the work was asked for, whoever its customer turns out to be.
  const suggestedAddress = newcomer ? null : customers.get(customerId)?.address;

  /** Fills a field in from a choice, unless it holds something other than what the last choice put there. */
  function suggest(
    name: 'title' | 'address',
    before: string | null | undefined,
    now: string | null | undefined,
  ): void {
    if (!['', before].includes(form.getValues(name))) return;
    form.setValue(name, now ?? '');
    form.clearErrors(name);
  }

  return (
    <>
      <ReachField form={form} />
      <CustomerField
        form={form}
        name="customerId"
        optional={Boolean(newcomer)}
        emptyLabel={`${newcomer} (new customer)`}
        onChosen={({ address }) => suggest('address', suggestedAddress, address)}
      />
      <FieldRow>
        <SelectField
          className="min-w-56 flex-1"
          form={form}
          name="serviceType"
          label="Service type"
          options={services.map((name) => ({ value: name, label: name || 'None' }))}
          onChosen={(chosen) => {
            if (chosen) suggest('title', serviceType, chosen);
            followService(serviceType, chosen);
          }}
        />
        <TextField form={form} name="title" label="Title" className="min-w-56 flex-1" />
      </FieldRow>
      <FieldRow>
        <DateField
          form={form}
          name="day"
          label="Date"
          aside={span && format.weekday(times.day)}
          className="min-w-36 flex-1"
        />
        <MoneyField
          form={form}
          name="priceMinor"
          label="Price"
          aside={hourly ? 'An hour' : undefined}
          className="min-w-36 flex-1"
        />
      </FieldRow>
      <HourlyField form={form} />
      <TimeFields form={form} />
      <RepeatFields form={form} />
      <AddressField form={form} />
      <Deferred>
        <CrewField form={form} />
        <TextField form={form} name="notes" label="Notes" aside="The crew sees these" multiline />
        <JobChecklistField form={form} />
        <PhotoField form={form} name="attachmentKeys" label="Attachments" most={LIMITS.jobPhotos} />
      </Deferred>
    </>
  );
}

/** The fields watch their own values, so saving need not draw them again. */
const JobFields = memo(Fields, (a, b) => a.form.control === b.form.control && a.newcomer === b.newcomer);

export function JobForm({ form, newcomer, ...screen }: JobFormProps): ReactNode {
  return (
    <Screen {...screen} footer={<SaveFooter form={form} {...useSaveButton(form)} />}>
      <JobFields form={form} newcomer={newcomer} />
    </Screen>
  );
}
