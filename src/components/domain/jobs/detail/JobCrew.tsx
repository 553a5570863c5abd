import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Card, Notice, Section, Text } from '@/components/ui';
import { needsCleaner } from '@/domain/jobs/status';
import { useMe } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useCrew } from '../CrewLine';
import { nameOnTeam } from '../wording';

export function JobCrew({ job }: { job: Job }): ReactNode {
  const crew = useCrew(job);
  const { id, role } = useMe();
  if (needsCleaner(job)) {
    return (
      <Notice tone="amber" icon="person-add" title="Nobody is assigned yet">
        <Button kind="secondary" label="Assign" onPress={() => router.push(`/jobs/${job.id}/edit`)} />
      </Notice>
    );
  }
  // A cleaner who works alone need not be told so.
  if (crew.every((member) => role === 'staff' && member.id === id)) return null;
  return (
    <Section title="Crew">
      <Card>
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          {crew.map((member) => (
            <View key={member.id} className="max-w-full flex-row items-center gap-2">
              <Avatar name={member.name} size="small" />
              <Text variant="value" className="shrink">
                {nameOnTeam(member)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
