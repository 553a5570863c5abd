import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  ChoiceField,
  DateField,
  EmailField,
  type Option,
  PhoneField,
  SaveFooter,
  Screen,
  SelectField,
  TextField,
  toast,
} from '@/components/ui';
import { TIME_WINDOWS } from '@/domain/requests/timeWindows';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { LIMITS } from '@contracts/limits';
import { PhotoField } from '../media/PhotoField';

const optionsOf = (labels: readonly string[]): Option[] => labels.map((label) => ({ value: label, label }));

/** The booking form's fields, for a request that comes by phone. */
export function RequestForm(): ReactNode {
  const { change } = useWorkspace();
  const { serviceTypes } = useBusiness();
  const form = useEditor({
    initial: {
      name: '',
      phone: '',
      email: '',
      address: '',
      serviceType: '',
      preferredDate: '',
      timeWindow: '',
      notes: '',
      photoKeys: [] as string[],
    },
    save: (values) => change('createRequest', { id: newId(), ...values }),
    done({ id }) {
      toast.done('Request saved');
      router.replace(`/requests/${id}`);
    },
  });

  return (
    <Screen
      title="New request"
      subtitle="For a customer who phoned or wrote"
      back="/requests"
      footer={<SaveFooter form={form} label="Save request" />}
    >
      <TextField form={form} name="name" label="Name" aside="Required" autoCapitalize="words" />
      <PhoneField form={form} name="phone" label="Phone" />
      <EmailField form={form} name="email" label="Email" />
      <TextField form={form} name="address" label="Address" />
      {serviceTypes.length > 0 && (
        <SelectField
          form={form}
          name="serviceType"
          label="Service type"
          options={[{ value: '', label: 'Not sure yet' }, ...optionsOf(serviceTypes)]}
        />
      )}
      <DateField form={form} name="preferredDate" label="Preferred date" />
      <ChoiceField form={form} name="timeWindow" label="Time window" options={optionsOf(TIME_WINDOWS)} />
      <TextField form={form} name="notes" label="Notes" multiline />
      <PhotoField form={form} name="photoKeys" label="Photos" most={LIMITS.requestPhotos} />
    </Screen>
  );
}
