import equal from 'fast-deep-equal';
import { type ReactNode, useState } from 'react';
import { toast } from '@/components/ui';
import { spanOf } from '@/domain/jobs/times';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import type { Job } from '@contracts/jobs';
import { JobForm } from './JobForm';
import { FIELD_FOR, fieldsOf, valuesOf } from './jobValues';

export function EditJob({ job }: { job: Job }): ReactNode {
  const { id } = job;
  const { change } = useWorkspace();
  const { timeZone } = useBusiness();
  const [opened] = useState(job);

  const form = useEditor({
    initial: valuesOf(opened, timeZone),
    fieldFor: FIELD_FOR,
    async save(values, initial) {
      const { attachmentKeys, start, end, ...fields } = fieldsOf(values, timeZone);
      // The form shows neither seconds nor which of a repeated hour is meant, so untouched times are not sent.
      const moved = !equal({ start, end }, spanOf(initial, timeZone));
      const patch = patchBetween(opened, { ...fields, ...(moved && { start, end }) }, ['start', 'end']);
      if (Object.keys(patch.was).length > 0) await change('updateJob', { id, ...patch });

      for (const key of opened.attachmentKeys) {
        if (!attachmentKeys.includes(key)) await change('removeJobPhoto', { id, key });
      }
      const keys = attachmentKeys.filter((key) => !opened.attachmentKeys.includes(key));
      if (keys.length > 0) await change('addJobPhotos', { id, keys });
    },
    done() {
      toast.done('Job saved');
      goBack(`/jobs/${id}`);
    },
  });
  return <JobForm form={form} jobId={id} title="Edit job" back={`/jobs/${id}`} />;
}
