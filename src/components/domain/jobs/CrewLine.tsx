import type { ReactNode } from 'react';
import { Avatar, Icon, Text, View } from '@/components/ui';
import { needsCleaner } from '@/domain/jobs/status';
import { firstName } from '@/domain/text/words';
import { useTable } from '@/hooks/useRecords';
import type { Job } from '@contracts/jobs';
import type { Member } from '@contracts/members';

const MOST_AVATARS = 3;

export function useCrew({ assigneeIds }: Pick<Job, 'assigneeIds'>): Member[] {
  const members = useTable('members');
  return assigneeIds.flatMap((id) => members.get(id) ?? []);
}

/** Who is on a job, on one line however many they are. */
export function CrewLine({ job }: { job: Job }): ReactNode {
  const crew = useCrew(job);
  const named = crew.slice(0, crew.length > MOST_AVATARS ? MOST_AVATARS - 1 : MOST_AVATARS);
  const names = named.map(({ name }) => firstName(name)).join(', ');
  const ink = needsCleaner(job) ? 'amber' : crew.length > 0 ? 'ink' : 'grey';
  return (
    <View className="min-h-7 flex-1 flex-row items-center gap-1">
      {crew.length === 0 && <Icon name="person-add-outline" ink={ink} size="small" />}
      {named.map(({ id, name }) => (
        <Avatar key={id} name={name} size="small" />
      ))}
      <Text variant="small" ink={ink} numberOfLines={1} className="shrink pl-0.5">
        {crew.length > named.length ? `${names} +${crew.length - named.length}` : names || 'Unassigned'}
      </Text>
    </View>
  );
}
