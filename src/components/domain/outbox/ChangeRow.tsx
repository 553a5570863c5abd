import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Pill, Row, type Status } from '@/components/ui';
import { useTable } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import type { Change, OutboxState } from '@/stores/outbox';
import { SENDING_STATUS } from '../statuses';
import { headlineOf } from './describe';
import { useWhen } from './useReader';

function statusOf({ refused, files, uploaded }: Change, uploads: OutboxState['uploads']): Status {
  const running = files.find((key) => key in uploads);
  if (refused || !running) return SENDING_STATUS[refused ? 'refused' : 'waiting'];
  const percent = Math.floor(
    (100 * Math.min(uploaded.length + uploads[running], files.length)) / files.length,
  );
  return { label: `${percent}%`, icon: 'cloud-upload', tone: 'blue' };
}

export function ChangeRow({ change }: { change: Change }): ReactNode {
  const uploads = useStore(useWorkspace().outbox, (outbox) => outbox.uploads);
  const members = useTable('members');
  const when = useWhen();
  return (
    <Row
      {...headlineOf(change, members)}
      tone={change.refused && 'red'}
      detail={[change.subject, when(change.madeAt)].filter(Boolean).join(' · ')}
      end={<Pill {...statusOf(change, uploads)} />}
    />
  );
}
