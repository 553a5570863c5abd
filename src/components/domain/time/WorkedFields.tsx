import { type ReactNode, useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, FieldRow, SelectField, TickField, TimeField } from '@/components/ui';
import { wageRateAt } from '@/domain/members/wageRates';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { minutesSoFar, paidBreakMinutesFor } from '@/domain/time/wages';
import type { Editor } from '@/hooks/useEditor';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useOccasion, useTable } from '@/hooks/useRecords';
import * as field from '@contracts/fields';
import { isRefusal } from '@contracts/refusal';
import type { Worked } from '@contracts/time';
import { BreakFields } from './BreakFields';
import { PaySum } from './PaySum';
import { useTaskOptions } from './tasks';
import { workedFrom, type WorkedValues } from './workedValues';

interface WorkedFieldsProps<Values extends WorkedValues> {
  form: Editor<Values>;
  memberId: string;
  /** What the form opened with. */
  original?: Worked;
  /** By default, the member's rate at the clock-in. */
  wageRateMinor?: number;
}

function typedSoFar(...form: Parameters<typeof workedFrom>): Worked | undefined {
  try {
    return workedFrom(...form);
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}

/** The date, the times and the job of an entry or a claim, with the pay that they come to. */
export function WorkedFields<Values extends WorkedValues>(props: WorkedFieldsProps<Values>): ReactNode {
  const { memberId, original } = props;
  const form = props.form as unknown as Editor<WorkedValues>;
  const values = useWatch({ control: form.control }) as WorkedValues;
  const occasion = useOccasion();
  const worked = typedSoFar(values, original, occasion.business.timeZone);
  const paidBreakMinutes = paidBreakMinutesFor(occasion.business, original);
  const wageRates = useTable('wageRates');
  const usualRate = ({ clockIn }: Worked): number =>
    runInMemory(wageRateAt(memberId, clockIn), { ...emptyTables(), wageRates }, occasion).answer;

  const today = useToday();
  const day = field.day.safeParse(values.day).data ?? today;
  const jobs = useList('jobs', { from: day, to: day }).records;
  const ownFirst = useMemo(
    () => [...new Set([...jobs.filter(({ assigneeIds }) => assigneeIds.includes(memberId)), ...jobs])],
    [jobs, memberId],
  );
  const options = useTaskOptions(ownFirst, original);

  // Correcting a forgotten clock-out from 8 AM to 5 PM means that same afternoon, not the next day's.
  const { subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({
        name: 'clockOut',
        formState: { values: true },
        callback({ name, values: { clockIn, clockOut } }) {
          if (name === 'clockOut' && clockOut > clockIn) setValue('overnight', false);
        },
      }),
    [subscribe, setValue],
  );

  return (
    <>
      <DateField form={form} name="day" label="Date" />
      <FieldRow>
        <TimeField form={form} name="clockIn" label="Clock in" className="min-w-36 flex-1" />
        <TimeField form={form} name="clockOut" label="Clock out" className="min-w-36 flex-1" />
      </FieldRow>
      <TickField form={form} name="overnight" label="Ends the next day" />
      <BreakFields form={form} />
      {worked?.clockOut ? (
        <PaySum
          minutes={minutesSoFar({ ...worked, paidBreakMinutes }, worked.clockOut)}
          wageRateMinor={props.wageRateMinor ?? usualRate(worked)}
        />
      ) : null}
      <SelectField form={form} name="jobId" label="Job" aside="Optional" options={options} />
    </>
  );
}
