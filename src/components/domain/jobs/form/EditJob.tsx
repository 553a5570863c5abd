import type { ReactNode } from 'react';
import { toast } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import type { Job } from '@contracts/jobs';
import { useEditJob } from '../../series/jobSaving';
import { JobForm } from './JobForm';
import { FIELD_FOR, fieldsOf, valuesOf } from './jobValues';

export function EditJob({ job }: { job: Job }): ReactNode {
  const { id } = job;
  const { change } = useWorkspace();
  const { timeZone } = useBusiness();
  const edit = useEditJob(job);

  const form = useEditor({
    initial: { ...valuesOf(job, timeZone), repeat: edit.repeat },
    fieldFor: FIELD_FOR,
    async save(values, initial) {
      const before = fieldsOf(initial, timeZone);
      const { attachmentKeys, ...fields } = fieldsOf(values, timeZone);
      await edit.save(patchBetween(before, fields, ['start', 'end']), values, initial);

      for (const key of before.attachmentKeys) {
        if (!attachmentKeys.includes(key)) await change('removeJobPhoto', { id, key });
      }
      const keys = attachmentKeys.filter((key) => !before.attachmentKeys.includes(key));
      if (keys.length > 0) await change('addJobPhotos', { id, keys });
    },
    done() {
      toast.done('Job saved');
      goBack(`/jobs/${id}`);
    },
  });
  return (
    <>
      <JobForm form={form} title="Edit job" back={`/jobs/${id}`} />
      {edit.sheet}
    </>
  );
}
