import type { ReactNode } from 'react';
import { ChoiceField, DateField, FieldRow, SelectField } from '@/components/ui';
import { addDays } from '@/domain/calendar/days';
import { seriesEndpoints } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { useTeam } from '../jobs/useTeam';
import { PlanSheet } from './PlanSheet';

interface WholeDaySheetProps {
  day: Day;
  memberId?: string;
  onClose(): void;
}

const WAYS = [
  { value: 'move', label: 'Move them' },
  { value: 'skip', label: 'Skip them' },
];

/** For snow or a public holiday: all of a day's unstarted jobs at once. */
export function WholeDaySheet({ day, memberId = '', onClose }: WholeDaySheetProps): ReactNode {
  const team = useTeam([]).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <PlanSheet
      title="Move or skip a day"
      endpoint={seriesEndpoints.wholeDay}
      initial={{ day, assigneeId: memberId, way: 'move', moveTo: addDays(day, 1) }}
      argsOf={(values) => ({
        day: values.day,
        assigneeId: values.assigneeId || undefined,
        moveTo: values.way === 'move' ? values.moveTo : null,
      })}
      action="Confirm changes"
      done="Schedule changed"
      onClose={onClose}
    >
      {(form, { way }) => (
        <>
          <FieldRow>
            <DateField form={form} name="day" label="Day" className="min-w-36 flex-1" />
            <SelectField
              form={form}
              name="assigneeId"
              label="Whose jobs"
              options={[{ value: '', label: 'Everyone’s' }, ...team]}
              className="min-w-36 flex-1"
            />
          </FieldRow>
          <ChoiceField form={form} name="way" label="Jobs not yet started" options={WAYS} />
          {way === 'move' && (
            <DateField form={form} name="moveTo" label="Move to" hint="Each keeps its time." />
          )}
        </>
      )}
    </PlanSheet>
  );
}
