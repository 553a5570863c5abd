import { type ReactNode, useEffect, useRef } from 'react';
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
function useEndFollowsStart({ getValues, setValue, clearErrors }: JobEditor, times: JobTimes): void {
  const { day, startTime, endTime, severalDays } = times;
  const lastDay = severalDays && times.endDay;
  const length = useRef<number>(undefined);

  useEffect(() => {
    const moved = length.current && timesFrom(day, startTime, length.current);
    if (!moved) return;
    setValue('endTime', moved.endTime);
    setValue('endDay', moved.endDay);
    if (moved.severalDays) setValue('severalDays', true);
    clearErrors(['endTime', 'endDay']);
  }, [day, startTime, setValue, clearErrors]);

  useEffect(() => {
    length.current = wallLength(getValues());
  }, [endTime, lastDay, getValues]);
}

export function TimeFields({ form }: { form: JobEditor }): ReactNode {
  const { times, span } = useTimes(form);
  useEndFollowsStart(form, times);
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
