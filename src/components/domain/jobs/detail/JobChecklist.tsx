import type { ReactNode } from 'react';
import { RowCard, Section, toast, View } from '@/components/ui';
import { TickBox } from '@/components/ui/fields/TickField';
import { tasksLeft, tickOf } from '@/domain/jobs/checklist';
import { firstName } from '@/domain/text/words';
import { useTable } from '@/hooks/useRecords';
import { useMe, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';

export function JobChecklist({ job }: { job: Job }): ReactNode {
  const { id, checklist } = job;
  const { change } = useWorkspace();
  const me = useMe();
  const members = useTable('members');
  if (checklist.length === 0) return null;

  function row(task: string): ReactNode {
    const tick = tickOf(job, task);
    const other = tick && tick.by !== me.id ? members.get(tick.by) : undefined;
    return (
      <View key={task} className="py-1.5">
        <TickBox
          label={task}
          hint={other && `Done by ${firstName(other.name)}`}
          value={Boolean(tick)}
          set={(done) =>
            change('tickTask', { id, task, done }).catch(({ message }: Error) => toast.failed(message))
          }
        />
      </View>
    );
  }

  const ticked = checklist.length - tasksLeft(job).length;
  return (
    <Section title="Checklist" aside={`${ticked} of ${checklist.length} done`}>
      <RowCard>{checklist.map(row)}</RowCard>
    </Section>
  );
}
