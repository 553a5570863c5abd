import type { ReactNode } from 'react';
import { Avatar, Button, Card, Pill, Text, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat, useMay, useWorkspace } from '@/hooks/useSession';
import type { OfficeNote } from '@contracts/officeNotes';
import { UnsentPill } from '../outbox/Unsent';

interface NoteCardProps {
  note: OfficeNote;
  /** Away from the job's screen: which visit it is about. */
  children?: ReactNode;
}

export function NoteCard({ note, children }: NoteCardProps): ReactNode {
  const { id, memberId, text, createdAt, readAt } = note;
  const { change } = useWorkspace();
  const written = useFormat().moment(createdAt, useToday());
  const name = useTable('members').get(memberId)?.name ?? '';
  const toRead = useMay('jobs:manage') && !readAt;
  const markRead = useAction(() => change('readOfficeNote', { id }));
  return (
    <Card
      look={toRead && !children ? 'next' : 'plain'}
      actions={
        toRead && (
          <Button
            kind="secondary"
            icon="checkmark"
            label="Mark as read"
            onPress={markRead.run}
            className="desk:self-start"
          />
        )
      }
    >
      <View className="flex-row flex-wrap items-center gap-2.5">
        <Avatar name={name} size="small" />
        <View className="min-w-28 flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="small" ink="grey">
            {written}
          </Text>
        </View>
        <UnsentPill id={id} />
        {readAt ? <Pill label="Read" icon="checkmark-done" tone="green" /> : null}
      </View>
      <Text selectable>{text}</Text>
      {children}
    </Card>
  );
}
