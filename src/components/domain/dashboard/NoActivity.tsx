import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyPanel, LoadNotice } from '@/components/ui';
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
