import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DateField, FieldRow, SaveFooter, Screen, SelectField, TextField } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { Absence } from '@contracts/crew';
import type { Day } from '@contracts/stored';
import { useTeam } from '../jobs/useTeam';

interface AbsenceFormProps {
  absence?: Absence;
  /** What new time off opens with. */
  memberId?: string;
  day?: Day;
}

export function AbsenceForm({ absence, memberId = '', day }: AbsenceFormProps): ReactNode {
  const { change } = useWorkspace();
  const today = useToday();
  const team = useTeam([]);
  const members = useTable('members');
  const form = useEditor({
    initial: {
      memberId,
      from: absence?.from ?? day ?? today,
      to: absence && absence.to !== absence.from ? absence.to : '',
      note: absence?.note ?? '',
    },
    save(values, initial) {
      const [before, after] = [initial, values].map(({ from, to, note }) => ({ from, to: to || from, note }));
      return absence
        ? change('updateAbsence', { id: absence.id, ...patchBetween(before, after, ['from', 'to']) })
        : change('markAway', { id: newId(), memberId: values.memberId, ...after });
    },
    done: ({ id }) => (absence ? goBack(`/time-off/${id}`) : router.replace(`/time-off/${id}`)),
  });

  return (
    <Screen
      title={absence ? 'Change time off' : 'Mark someone away'}
      subtitle={absence ? members.get(absence.memberId)?.name : 'You choose who covers their visits next'}
      back="/time-off"
      footer={<SaveFooter form={form} label={absence ? 'Save time off' : 'Save and find cover'} />}
    >
      {!absence && (
        <SelectField
          form={form}
          name="memberId"
          label="Who is away"
          options={team.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FieldRow>
        <DateField form={form} name="from" label="First day" className="min-w-36 flex-1" />
        <DateField
          form={form}
          name="to"
          label="Last day"
          hint="Empty for one day."
          className="min-w-36 flex-1"
        />
      </FieldRow>
      <TextField
        form={form}
        name="note"
        label="Reason"
        aside="Optional"
        hint="Only they and the admins can read it."
      />
    </Screen>
  );
}
