import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SaveFooter, Screen, SelectField, TextField, toast } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import { WorkedFields } from './WorkedFields';
import { blankValues, workedFrom } from './workedValues';

export function NewEntryForm({ day, memberId = '' }: { day?: string; memberId?: string }): ReactNode {
  const { change } = useWorkspace();
  const { timeZone } = useBusiness();
  const format = useFormat();
  const today = useToday();
  const team = [...useRecords('members', {}, { by: 'name' })]
    .sort((a, b) => Number(b.active) - Number(a.active))
    .map(({ id, name, active }) => ({
      value: id,
      label: name,
      detail: active ? undefined : 'Former member',
    }));

  const form = useEditor({
    initial: { ...blankValues(day ?? today), memberId, editReason: '' },
    save(values) {
      const worked = workedFrom(values, undefined, timeZone);
      return change('createTimeEntry', { ...values, ...worked, clockOut: worked.clockOut!, id: newId() });
    },
    done(entry) {
      toast.done(`${format.hours(entry.minutes)} h added on ${format.day(entry.day)}`);
      goBack('/timesheets');
    },
  });

  return (
    <Screen title="New entry" back="/timesheets" footer={<SaveFooter form={form} label="Save entry" />}>
      <SelectField form={form} name="memberId" label="Team member" options={team} />
      <WorkedFields form={form} memberId={useWatch({ control: form.control, name: 'memberId' })} />
      <TextField form={form} name="editReason" label="Reason" aside="Required" hint="The member sees this." />
    </Screen>
  );
}
