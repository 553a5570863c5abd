import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AddButton, Avatar, Row, RowCard, Screen, Section, Text, View } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useMe } from '@/hooks/useSession';
import type { Member } from '@contracts/members';
import { UnsentPill } from '../outbox/Unsent';
import { InviteCard } from './InviteCard';
import { ROLE_NAMES } from './roleNames';

export function TeamScreen(): ReactNode {
  const team = useRecords('members', { active: true }, { by: 'name' });
  const former = useRecords('members', { active: false }, { by: 'name' });
  return (
    <Screen
      title="Team"
      back="/settings"
      actions={<AddButton label="Add a member" onPress={() => router.push('/settings/team/new')} />}
    >
      <InviteCard />
      <Members title="Members" members={team} />
      <RowCard>
        <Row
          icon="airplane-outline"
          title="Time off"
          detail="Who is away, and who covers their visits"
          onPress={() => router.push('/time-off')}
        />
      </RowCard>
      {former.length > 0 && <Members title="Removed" members={former} />}
    </Screen>
  );
}

function Members({ title, members }: { title: string; members: Member[] }): ReactNode {
  const format = useFormat();
  const me = useMe();
  return (
    <Section title={title} aside={plural(members.length, 'person', 'people')}>
      <RowCard>
        {members.map(({ id, name, role, userId, active, hourlyWageMinor }) => (
          <Row
            key={id}
            lead={<Avatar name={name} />}
            title={name}
            detail={
              active
                ? [ROLE_NAMES[role], id === me.id && 'You', !userId && 'Not joined yet']
                    .filter(Boolean)
                    .join(' · ')
                : 'Hours are kept'
            }
            onPress={() => router.push(`/settings/team/${id}`)}
            end={
              <View className="items-end gap-1">
                {active && hourlyWageMinor ? (
                  <Text variant="labelFigure">{format.money(hourlyWageMinor)}/h</Text>
                ) : null}
                {active && !hourlyWageMinor && role === 'staff' && (
                  <Text variant="label" ink="amber">
                    Set a wage
                  </Text>
                )}
                <UnsentPill id={id} />
              </View>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}
