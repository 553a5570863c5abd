import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, FieldRow, TickField, TimeField } from '@/components/ui';
import {
  endDayOf,
  type JobTimes,
  lengthInWords,
  type Span,
  spanOf,
  timesFrom,
  wallLength,
} from '@/domain/jobs/times';
import { minutesBetween } from '@/domain/time/wages';
import { useBusiness } from '@/hooks/useSession';
import type { JobEditor } from './jobValues';

/** The times as they stand, and the span that they name once they can be read and are in order. */
export function useTimes({ control }: JobEditor): { times: JobTimes; span?: Span } {
  const { timeZone } = useBusiness();
  const [day, startTime, endTime, severalDays, endDay] = useWatch({
    control,
    name: ['day', 'startTime', 'endTime', 'severalDays', 'endDay'],
  });
  const times = { day, startTime, endTime, severalDays, endDay };
  return { times, span: wallLength(times) ? spanOf(times, timeZone) : undefined };
}

/** Moving the start keeps the job as long as it was when its end was last set. */
function useEndFollowsStart({ watch, getValues, setValue, clearErrors }: JobEditor): void {
  useEffect(() => {
    let length = wallLength(getValues());
    return watch((_values, { name, type }) => {
      // Only what a person enters has a type, so the changes made here are passed over.
      if (!type) return;
      const times = getValues();
      if (name !== 'day' && name !== 'startTime') {
        length = wallLength(times);
        if (!times.severalDays) setValue('endDay', endDayOf(times));
        return;
      }
      const moved = length && timesFrom(times.day, times.startTime, length);
      if (!moved) return;
      setValue('endTime', moved.endTime);
      setValue('endDay', moved.endDay);
      if (moved.severalDays) setValue('severalDays', true);
      clearErrors(['endTime', 'endDay']);
    }).unsubscribe;
  }, [watch, getValues, setValue, clearErrors]);
}

export function TimeFields({ form }: { form: JobEditor }): ReactNode {
  useEndFollowsStart(form);
  const { times, span } = useTimes(form);
  const overnight = !times.severalDays && endDayOf(times) !== times.day;
  return (
    <>
      <FieldRow>
        <TimeField form={form} name="startTime" label="Start" className="min-w-36 flex-1" />
        <TimeField
          form={form}
          name="endTime"
          label="End"
          aside={span && lengthInWords(minutesBetween(span.start, span.end))}
          hint={overnight ? 'The next day' : undefined}
          className="min-w-36 flex-1"
        />
      </FieldRow>
      <TickField form={form} name="severalDays" label="Runs over several days" />
      {times.severalDays && <DateField form={form} name="endDay" label="Last day" />}
    </>
  );
}
