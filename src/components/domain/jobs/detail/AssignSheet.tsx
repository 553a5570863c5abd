import type { ReactNode } from 'react';
import { FormSheet, Text, toast } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { CrewField } from '../form/CrewField';
import { valuesOf } from '../form/jobValues';

export function AssignSheet({ job, onClose }: { job: Job; onClose(): void }): ReactNode {
  const { change } = useWorkspace();
  const form = useEditor({
    initial: valuesOf(job, useBusiness().timeZone),
    guarded: false,
    save: ({ assigneeIds }, initial) =>
      change('updateJob', {
        id: job.id,
        ...patchBetween({ assigneeIds: initial.assigneeIds }, { assigneeIds }),
      }),
    done() {
      toast.done('Crew saved');
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Crew" label="Save crew" onClose={onClose}>
      {job.seriesId ? <Text ink="muted">For this visit only. For later ones too, edit the job.</Text> : null}
      <CrewField form={form} />
    </FormSheet>
  );
}
