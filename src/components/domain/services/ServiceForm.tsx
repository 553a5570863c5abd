import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  confirm,
  FieldRow,
  MoneyField,
  MoreMenu,
  NumberField,
  SaveFooter,
  Screen,
  TextField,
  toast,
} from '@/components/ui';
import { lengthInWords } from '@/domain/jobs/times';
import type { OperationArgs } from '@/domain/operations';
import { patchBetween } from '@/domain/records/patch';
import { tasksIn } from '@/domain/services/defaults';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { Service } from '@contracts/services';
import { RefusedNotice } from '../outbox/Unsent';
import { ChecklistField, TASK_FIELDS } from './ChecklistField';
import { HOURLY_HINT } from './wording';

const LIST = '/settings/services';

const PRICINGS = [
  { value: 'fixed', label: 'Fixed price' },
  { value: 'hourly', label: 'By the hour' },
];

interface ServiceValues {
  name: string;
  pricing: string;
  priceMinor: number | null;
  hours: number | null;
  checklist: string;
}

const minutesIn = (hours: number): number => Math.round(hours * 60);

const valuesOf = (service?: Service): ServiceValues => ({
  name: service?.name ?? '',
  pricing: service?.hourly ? 'hourly' : 'fixed',
  priceMinor: service?.priceMinor ?? null,
  hours: service?.durationMinutes ? Number((service.durationMinutes / 60).toFixed(2)) : null,
  checklist: service?.checklist.join('\n') ?? '',
});

const fieldsOf = ({
  name,
  pricing,
  priceMinor,
  hours,
  checklist,
}: ServiceValues): OperationArgs<'createService'> => ({
  name,
  priceMinor,
  hourly: pricing === 'hourly',
  durationMinutes: hours && minutesIn(hours),
  checklist: tasksIn(checklist),
});

export function ServiceForm({ service }: { service?: Service }): ReactNode {
  const { change } = useWorkspace();
  const { serviceTypes } = useBusiness();
  const [id] = useState(service?.id ?? newId);

  function leave(outcome: string): void {
    toast.done(outcome);
    goBack(LIST);
  }

  const form = useEditor({
    initial: valuesOf(service),
    fieldFor: { ...TASK_FIELDS, durationMinutes: 'hours' },
    save: (values, initial) =>
      service
        ? change('updateService', { ...patchBetween(fieldsOf(initial), fieldsOf(values)), id })
        : change('createService', { ...fieldsOf(values), id }),
    done: () => leave('Service saved'),
  });
  const [pricing, hours] = useWatch({ control: form.control, name: ['pricing', 'hours'] });

  const listFirst = useAction(async (name: string) => {
    await change(
      'updateBusiness',
      patchBetween({ serviceTypes }, { serviceTypes: [...new Set([name, ...serviceTypes])] }),
    );
    toast.done(`${name} is listed first`);
  });

  const remove = useAction(async () => {
    const message = 'It leaves your booking form and the job form. Existing jobs stay as they are.';
    if (!(await confirm({ title: 'Remove this service?', message, action: 'Remove' }))) return;
    await change('deleteService', { id });
    leave('Service removed');
  });

  return (
    <Screen
      title={service ? 'Edit service' : 'New service'}
      subtitle="What it fills in on new jobs"
      back={LIST}
      actions={
        service && (
          <MoreMenu
            title={service.name}
            items={[
              serviceTypes[0] !== service.name && {
                label: 'List it first',
                icon: 'arrow-up-outline',
                onPress: () => listFirst.run(service.name),
              },
              { label: 'Remove service', icon: 'trash-outline', destructive: true, onPress: remove.run },
            ]}
          />
        )
      }
      footer={<SaveFooter form={form} label="Save service" />}
    >
      <RefusedNotice id={id} />
      <TextField form={form} name="name" label="Name" />
      <ChoiceField
        form={form}
        name="pricing"
        label="Charge"
        options={PRICINGS}
        hint={pricing === 'hourly' ? HOURLY_HINT : undefined}
      />
      <FieldRow>
        <MoneyField
          form={form}
          name="priceMinor"
          label={pricing === 'hourly' ? 'Hourly rate' : 'Price'}
          aside="Optional"
          className="min-w-36 flex-1"
        />
        <NumberField
          form={form}
          name="hours"
          label="Hours"
          aside={hours && hours > 0 ? lengthInWords(minutesIn(hours)) : 'Optional'}
          className="min-w-36 flex-1"
        />
      </FieldRow>
      <ChecklistField form={form} name="checklist" />
    </Screen>
  );
}
