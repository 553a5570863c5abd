import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, CountDot, Row, RowCard, Screen } from '@/components/ui';
import { useDesk } from '@/hooks/useDesk';
import { useBusiness, useMe } from '@/hooks/useSession';
import { SignOutButton } from '../account/SignOutButton';
import { ReminderSetting } from '../crew/ReminderControls';
import { DESTINATIONS, REQUESTS } from './destinations';
import { useNewRequestCount } from './useNewRequests';

export function MoreScreen(): ReactNode {
  const me = useMe();
  const business = useBusiness();
  const desk = useDesk();
  const newRequests = useNewRequestCount();
  // On a desk the sidebar already lists these.
  const groups = desk ? [] : DESTINATIONS[me.role].groups;

  return (
    <Screen title={desk ? 'Account' : 'More'} subtitle={business.name}>
      {groups.map((group) => (
        <RowCard key={group[0].href}>
          {group.map((place) => (
            <Row
              key={place.href}
              icon={`${place.icon}-outline`}
              title={place.label}
              detail={place.detail}
              end={place === REQUESTS && newRequests > 0 ? <CountDot count={newRequests} /> : undefined}
              onPress={() => router.navigate(place.href)}
            />
          ))}
        </RowCard>
      ))}
      <RowCard>
        <Row lead={<Avatar name={me.name} />} title={me.name} detail={me.email} />
        <Row
          icon="key-outline"
          title="Account and devices"
          detail="Where you are signed in"
          onPress={() => router.push('/account')}
        />
        <Row
          icon="cloud-upload-outline"
          title="Waiting to send"
          detail="What you did without a signal"
          onPress={() => router.push('/unsent')}
        />
      </RowCard>
      <ReminderSetting />
      <SignOutButton />
    </Screen>
  );
}
