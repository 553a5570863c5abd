import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Section } from '@/components/ui';
import { useList } from '@/hooks/useFetched';
import { useMay, useMe } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { NoteCard } from './NoteCard';

/** All of a job's notes for an admin, and their own for a cleaner. */
export function JobNotes({ job }: { job: Job }): ReactNode {
  const manages = useMay('jobs:manage');
  const onCrew = job.assigneeIds.includes(useMe().id);
  const { records: notes } = useList('officeNotes', { jobId: job.id });
  if (!onCrew && notes.length === 0) return null;
  return (
    <Section title={manages ? 'Notes from the crew' : 'For the office'}>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {onCrew && (
        <Button
          kind="secondary"
          icon="chatbox-ellipses-outline"
          label="Leave a note"
          onPress={() => router.push(`/office-notes/new?jobId=${job.id}`)}
        />
      )}
    </Section>
  );
}
