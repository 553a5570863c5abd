import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { confirm, MoreMenu, toast } from '@/components/ui';
import { UNDO, whyNoUndo } from '@/domain/jobs/status';
import { isWanted } from '@/domain/messages/topics';
import { useAction } from '@/hooks/useAction';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import type { Job, JobStatus } from '@contracts/jobs';
import { JOB_STATUS } from '../../statuses';
import { useJobStatus } from '../useJobStatus';

/** An admin's rarer actions: the history, cancel, undo and delete. */
export function JobMenu({ job }: { job: Job }): ReactNode {
  const { change } = useWorkspace();
  const mark = useJobStatus(job);
  const before = UNDO[job.status];
  const { business, now } = useOccasion();
  const customer = useTable('customers').get(job.customerId);
  const mailed = job.start > now && customer && isWanted(business, customer, 'visitCancelled');

  const cancel = useAction(async () => {
    const question = {
      title: 'Cancel this job?',
      message: `The crew sees that it is cancelled. The customer ${mailed ? 'gets a mail in about 10 minutes' : 'is not told'}${job.invoiceId ? ', and the invoice stays as it is' : ''}.`,
      action: 'Cancel job',
    };
    if (!(await confirm(question))) return;
    await mark('cancelled');
    toast.done('Job cancelled');
  });

  const undo = useAction(async (status: JobStatus) => {
    await mark(status);
    toast.done(`The job is ${JOB_STATUS[status].label.toLowerCase()} again`);
  });

  const remove = useAction(async () => {
    const question = {
      title: 'Delete this job?',
      message: 'Its hours and its invoice stay. The job and its photos cannot be brought back.',
      action: 'Delete job',
    };
    if (!(await confirm(question))) return;
    await change('deleteJob', { id: job.id });
    toast.done('Job deleted');
    goBack('/jobs');
  });

  return (
    <MoreMenu
      title="Job"
      items={[
        { label: 'History', icon: 'time-outline', onPress: () => router.push(`/jobs/${job.id}/history`) },
        before
          ? {
              label: job.status === 'completed' ? 'Undo Complete' : 'Undo Cancel',
              icon: 'arrow-undo-outline',
              whyNot: whyNoUndo(job),
              onPress: () => undo.run(before),
            }
          : { label: 'Cancel job', icon: 'close-circle-outline', onPress: cancel.run },
        { label: 'Delete job', icon: 'trash-outline', destructive: true, onPress: remove.run },
      ]}
    />
  );
}
