import type { ReactNode } from 'react';
import { Button, DateField, FieldRow, FormSheet, TimeField } from '@/components/ui';
import { addMs, clockTimeOf, dayOf, MINUTE_MS } from '@/domain/calendar/days';
import { instantFrom } from '@/domain/calendar/typed';
import { startingAt, STEP_MINUTES } from '@/domain/schedule/moves';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { MoveJob } from './useMoves';
import { useCustomerName } from './useCustomerName';

/** Moves a job without dragging. */
export function MoveSheet({
  job,
  onMove,
  onClose,
}: {
  job: Job;
  onMove: MoveJob;
  onClose(): void;
}): ReactNode {
  const { timeZone } = useBusiness();
  const customer = useCustomerName(job);
  const form = useEditor({
    initial: { day: dayOf(job.start, timeZone), time: clockTimeOf(job.start, timeZone) },
    save: (values) => onMove(job, startingAt(job, instantFrom(values, 'day', 'time', timeZone))),
    done: onClose,
    guarded: false,
  });

  // It steps the time on the wall, so the zone plays no part.
  const nudge = useAction(async (direction: number) => {
    const wall = addMs(
      instantFrom(form.getValues(), 'day', 'time', 'UTC'),
      direction * STEP_MINUTES * MINUTE_MS,
    );
    form.reset({ day: dayOf(wall, 'UTC'), time: clockTimeOf(wall, 'UTC') }, { keepDefaultValues: true });
  });

  return (
    <FormSheet title={`Move ${customer}`} form={form} label="Move job" onClose={onClose}>
      <DateField form={form} name="day" label="Date" />
      <TimeField form={form} name="time" label="Start" hint="The end moves with it." />
      <FieldRow>
        <Button
          kind="secondary"
          label={`${STEP_MINUTES} min earlier`}
          onPress={() => nudge.run(-1)}
          className="flex-1"
        />
        <Button
          kind="secondary"
          label={`${STEP_MINUTES} min later`}
          onPress={() => nudge.run(1)}
          className="flex-1"
        />
      </FieldRow>
    </FormSheet>
  );
}
