import { type ReactNode, useState } from 'react';
import { Button, FieldFrame, Notice, SelectBox } from '@/components/ui';
import { isOpen } from '@/domain/jobs/status';
import { runningBreak } from '@/domain/time/breaks';
import { useAction } from '@/hooks/useAction';
import { useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { isRefusal } from '@contracts/refusal';
import { WorkButtons } from '../jobs/WorkButtons';
import { outlastDoubleTap } from './doubleTap';
import { taskFrom, taskValue, useTaskOptions } from './tasks';
import { useForgottenClock } from './useForgottenClock';
import { useJobClock } from './useJobClock';

interface ClockControlsProps {
  /** The member's jobs, in the order to offer them. */
  jobs: Job[];
  /** The next of today's that is still to do. */
  next?: Job;
}

/** What has been chosen or refused during one entry. It lapses when the clock moves on, also on another device. */
interface Attempt {
  entryId?: string;
  picked?: string;
  refusal?: string;
}

export function ClockControls({ jobs, next }: ClockControlsProps): ReactNode {
  const { running, ...clock } = useJobClock();
  const forgotten = useForgottenClock();
  const { payroll } = useBusiness();
  const onBreak = running && runningBreak(running);
  const options = useTaskOptions(jobs, running);
  const [attempt, setAttempt] = useState<Attempt>({});
  if (attempt.entryId !== running?.id) setAttempt({ entryId: running?.id });

  const chosen = attempt.picked ?? running?.jobId ?? next?.id ?? taskValue(running);
  const job = useTable('jobs').get(chosen);
  const differs = chosen !== taskValue(running);

  const { run, busy } = useAction(async (action: () => Promise<void>) => {
    try {
      await outlastDoubleTap(action());
    } catch (error) {
      if (!isRefusal(error, 'already_clocked_in')) throw error;
      setAttempt({ ...attempt, refusal: error.message });
    }
  });
  const clockIn = (): Promise<void> => run(() => clock.clockIn(taskFrom(chosen)));

  async function endEntry(action: () => Promise<void>): Promise<void> {
    if (!forgotten || (await forgotten.workedThrough())) await run(action);
  }

  return (
    <>
      {onBreak && (
        <Button
          large
          icon="play-circle-outline"
          label="End break"
          busy={busy}
          onPress={() => run(clock.endBreak)}
        />
      )}
      {running ? (
        <Button
          kind={onBreak ? 'secondary' : 'primary'}
          large={!onBreak}
          icon="stop-circle-outline"
          label="Clock out"
          busy={busy}
          onPress={() => endEntry(clock.clockOut)}
        />
      ) : (
        <Button large icon="play-circle-outline" label="Clock in" busy={busy} onPress={clockIn} />
      )}
      {running && !onBreak && payroll && (
        <Button
          kind="secondary"
          icon="cafe-outline"
          label="Start break"
          busy={busy}
          onPress={() => run(clock.startBreak)}
        />
      )}
      {running && <Button kind="plain" label="Clock in again" busy={busy} onPress={clockIn} />}
      <Notice tone="red" title={attempt.refusal} detail="Your timer keeps running." />
      <FieldFrame label={running && differs ? 'Next job' : 'Job'} aside="Optional">
        <SelectBox
          label="Job"
          options={options}
          value={chosen}
          onChange={(picked) => setAttempt({ entryId: running?.id, picked })}
        />
      </FieldFrame>
      {job && (isOpen(job) || next) && <WorkButtons job={job} quiet />}
      {running && differs && !(job && isOpen(job)) && (
        <Button
          kind="secondary"
          icon="swap-horizontal"
          label="Move the clock to this"
          busy={busy}
          onPress={() => endEntry(() => clock.switchTo(taskFrom(chosen)))}
        />
      )}
    </>
  );
}
