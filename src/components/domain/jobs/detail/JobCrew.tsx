import { type ReactNode, useState } from 'react';
import { Avatar, Button, Card, Notice, Section, Text, View } from '@/components/ui';
import { isOpen, needsCleaner } from '@/domain/jobs/status';
import { useMay, useMe } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useCrew } from '../CrewLine';
import { nameOnTeam } from '../wording';
import { AssignSheet } from './AssignSheet';

function Crew({ job, onAssign }: { job: Job; onAssign(): void }): ReactNode {
  const manages = useMay('jobs:manage');
  const crew = useCrew(job);
  const { id } = useMe();
  if (needsCleaner(job)) {
    return (
      <Notice tone="amber" icon="person-add" title="Nobody is assigned yet">
        <Button kind="secondary" label="Assign" onPress={onAssign} />
      </Notice>
    );
  }
  // A cleaner who works alone need not be told so.
  if (crew.every((member) => !manages && member.id === id)) return null;
  return (
    <Section title="Crew">
      <Card>
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
          {crew.map((member) => (
            <View key={member.id} className="max-w-full flex-row items-center gap-2">
              <Avatar name={member.name} size="small" />
              <Text variant="value" className="shrink">
                {nameOnTeam(member)}
              </Text>
            </View>
          ))}
          {manages && isOpen(job) && (
            <Button kind="plain" label="Reassign" onPress={onAssign} className="-my-2 -mr-4 ml-auto" />
          )}
        </View>
      </Card>
    </Section>
  );
}

export function JobCrew({ job }: { job: Job }): ReactNode {
  const [assigning, setAssigning] = useState(false);
  return (
    <>
      <Crew job={job} onAssign={() => setAssigning(true)} />
      {assigning && <AssignSheet job={job} onClose={() => setAssigning(false)} />}
    </>
  );
}
