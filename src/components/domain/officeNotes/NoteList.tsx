import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EmptyPanel, LoadNotice, LongList, Row, Screen, Segments } from '@/components/ui';
import { useList } from '@/hooks/useFetched';
import type { OfficeNote } from '@contracts/officeNotes';
import { useTaskName } from '../time/tasks';
import { NoteCard } from './NoteCard';

const VIEWS = { unread: 'Unread', all: 'All' };

function VisitRow({ note: { jobId, about } }: { note: OfficeNote }): ReactNode {
  const nameOf = useTaskName();
  return (
    <Row
      icon="briefcase-outline"
      title={about || nameOf({ jobId, travel: false })}
      detail={jobId ? null : 'It has been deleted'}
      onPress={jobId ? () => router.push(`/jobs/${jobId}`) : undefined}
    />
  );
}

export function NoteList(): ReactNode {
  const [view, setView] = useState<keyof typeof VIEWS>('unread');
  const notes = useList('officeNotes', {}, { paged: true });
  const all = view === 'all';
  return (
    <Screen title="Notes from the crew" back="/" fixed>
      <Segments options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} />
      <LongList
        itemHeight={200}
        items={all ? notes.records : notes.records.filter(({ readAt }) => !readAt)}
        contentContainerClassName="gap-2.5 pb-6"
        draw={(item) => (
          <NoteCard note={item}>
            <VisitRow note={item} />
          </NoteCard>
        )}
        onEndReached={all ? notes.loadMore : undefined}
        ListEmptyComponent={
          notes.state === 'loading' ? null : (
            <EmptyPanel
              icon="chatbox-ellipses-outline"
              title={all ? 'No notes yet' : 'No unread notes'}
              detail="A cleaner can leave you a note on any of their jobs."
            />
          )
        }
        ListFooterComponent={all ? <LoadNotice of={notes} /> : null}
      />
    </Screen>
  );
}
