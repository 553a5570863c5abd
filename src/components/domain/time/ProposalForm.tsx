import { type ReactNode, useState } from 'react';
import { Notice, SaveFooter, Screen, TextField, toast } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { TimeEntry } from '@contracts/time';
import { useForgottenClock } from './useForgottenClock';
import { useJobClock } from './useJobClock';
import { WorkedFields } from './WorkedFields';
import { blankValues, valuesOf, workedFrom } from './workedValues';

/** A member says what the times of an entry should be, or of one that they never clocked. */
export function ProposalForm({ entry }: { entry?: TimeEntry }): ReactNode {
  const { change, memberId } = useWorkspace();
  const { timeZone } = useBusiness();
  const today = useToday();
  const clock = useJobClock();
  const [original] = useState(entry);
  const stillRuns = entry?.clockOut === null;
  const forgotten = useForgottenClock() && stillRuns;

  const form = useEditor({
    initial: {
      ...(original ? valuesOf(original, timeZone) : blankValues(today)),
      reason: forgotten ? 'I forgot to clock out.' : '',
    },
    async save({ reason, ...values }) {
      const worked = workedFrom(values, original, timeZone);
      const clockOut = worked.clockOut ?? undefined;
      await change('proposeTimes', { ...worked, clockOut, id: newId(), entryId: entry?.id, reason });
      // Otherwise the member could not clock in again until an admin had answered.
      if (stillRuns && clockOut) await clock.clockOut();
    },
    done() {
      toast.done('The office will check your times');
      goBack('/hours');
    },
  });

  return (
    <Screen
      title={entry ? 'Correct your hours' : 'Add hours'}
      back="/hours"
      footer={<SaveFooter form={form} label="Send for approval" />}
    >
      <Notice
        tone="blue"
        title="They count once the office approves them"
        detail={stillRuns ? 'Giving a clock-out also stops your clock.' : undefined}
      />
      <WorkedFields
        form={form}
        memberId={memberId}
        original={original}
        wageRateMinor={entry?.wageRateMinor}
      />
      <TextField form={form} name="reason" label="What happened?" aside="Required" multiline />
    </Screen>
  );
}
