import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyPanel, LoadNotice, Row, RowCard, Section } from '@/components/ui';
import { useList } from '@/hooks/useFetched';

/**
 * For a device that holds no work at all. The server is asked for older records first: any that it has
 * arrive on the device, and the usual Home takes this one's place.
 */
export function NoActivity(): ReactNode {
  const paged = { paged: true };
  const unanswered = [
    useList('requests', {}, paged),
    useList('jobs', {}, paged),
    useList('timeEntries', {}, paged),
    useList('invoices', {}, paged),
  ].find(({ state }) => state !== 'ready');
  if (unanswered) return <LoadNotice of={unanswered} />;
  return (
    <EmptyPanel
      title="No activity yet"
      detail="Share your booking link to get your first request, or add a customer yourself."
    >
      <Button
        icon="share-social-outline"
        label="Share booking link"
        onPress={() => router.push('/booking-link')}
      />
      <Button
        kind="secondary"
        icon="person-add-outline"
        label="Add a customer"
        onPress={() => router.push('/customers/new')}
      />
    </EmptyPanel>
  );
}

export function SettingUp(): ReactNode {
  return (
    <Section title="Finish setting up">
      <RowCard>
        <Row
          icon="people-outline"
          title="Invite your team"
          detail="They join with a code"
          onPress={() => router.push('/settings/team')}
        />
        <Row
          icon="list-outline"
          title="Check your services"
          detail="Shown on your booking form"
          onPress={() => router.push('/settings/services')}
        />
        <Row
          icon="card-outline"
          title="Choose how you get paid"
          detail="By card, or with your own instructions"
          onPress={() => router.push('/settings/payments')}
        />
      </RowCard>
    </Section>
  );
}
