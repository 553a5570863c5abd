import { type ReactNode, useState } from 'react';
import { Button, FieldFrame, Notice, SelectBox } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { Job } from '@contracts/jobs';
import { isRefusal } from '@contracts/refusal';
import { taskFrom, taskValue, useTaskOptions } from './tasks';
import { useJobClock } from './useJobClock';

/** Clock out appears where Clock in was, so the buttons rest for as long as a double tap takes. */
const DOUBLE_TAP_MS = 500;

interface ClockControlsProps {
  /** The member's jobs, in the order to offer them. */
  jobs: Job[];
  /** The one that the clock runs on. */
  current?: Job;
  /** The next of today's that is still to do. */
  next?: Job;
}

/** What has been chosen or refused during one entry. It lapses when the clock moves on, also on another device. */
interface Attempt {
  entryId?: string;
  picked?: string;
  refusal?: string;
}

export function ClockControls({ jobs, current, next }: ClockControlsProps): ReactNode {
  const { running, ...clock } = useJobClock();
  const options = useTaskOptions(jobs, running);
  const [attempt, setAttempt] = useState<Attempt>({});
  if (attempt.entryId !== running?.id) setAttempt({ entryId: running?.id });

  const chosen = attempt.picked ?? running?.jobId ?? next?.id ?? taskValue(running);
  const toStart = jobs.find(({ id, status }) => id === chosen && status === 'scheduled');
  const differs = chosen !== taskValue(running);

  const { run, busy } = useAction(async (action: () => Promise<void>) => {
    try {
      await action();
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    } catch (error) {
      if (!isRefusal(error, 'already_clocked_in')) throw error;
      setAttempt({ ...attempt, refusal: error.message });
    }
  });
  const clockIn = { label: 'Clock in', onPress: () => run(() => clock.clockIn(taskFrom(chosen))) };

  return (
    <>
      {running ? (
        <Button
          large
          icon="stop-circle-outline"
          label="Clock out"
          busy={busy}
          onPress={() => run(clock.clockOut)}
        />
      ) : (
        <Button large icon="play-circle-outline" busy={busy} {...clockIn} />
      )}
      <FieldFrame label={running && differs ? 'Next job' : 'Job'} aside="Optional">
        <SelectBox
          label="Job"
          options={options}
          value={chosen}
          onChange={(picked) => setAttempt({ entryId: running?.id, picked })}
        />
      </FieldFrame>
      {toStart && (
        <Button
          kind="secondary"
          icon="play-outline"
          label={running ? 'Start job' : 'Start job and clock in'}
          busy={busy}
          onPress={() => run(() => clock.start(toStart))}
        />
      )}
      {running && differs && !toStart && (
        <Button
          kind="secondary"
          icon="swap-horizontal"
          label="Move the clock to this"
          busy={busy}
          onPress={() => run(() => clock.switchTo(taskFrom(chosen)))}
        />
      )}
      {!differs && (current?.status === 'in_progress' || (current?.status === 'completed' && next)) && (
        <Button
          kind="secondary"
          icon="checkmark"
          label={
            current.status === 'completed' ? 'Move on' : `Complete and ${next ? 'move on' : 'clock out'}`
          }
          busy={busy}
          onPress={() => run(() => clock.complete(current, next ? 'travel' : 'clockOut'))}
        />
      )}
      {running && <Button kind="plain" {...clockIn} label="Clock in again" busy={busy} />}
      <Notice tone="red" title={attempt.refusal} detail="Your timer keeps running." />
    </>
  );
}
