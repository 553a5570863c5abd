import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { customerName } from '@/domain/customers/names';
import { isOpen } from '@/domain/jobs/status';
import { useTable } from '@/hooks/useRecords';
import { outlastDoubleTap, useJustTapped } from '../../time/doubleTap';
import { useMyJobsToday } from '../useMyJobsToday';

const open = async (id: string): Promise<void> => router.replace(`/jobs/${id}`);

/** From a finished job to the address and the access notes of the day's next. */
export function NextJobButton(): ReactNode {
  const next = useMyJobsToday().find(isOpen);
  const customers = useTable('customers');
  const justTapped = useJustTapped();
  if (!next) return null;
  return (
    <Button
      icon="arrow-forward"
      label={`Next: ${customerName(customers.get(next.customerId))}`}
      busy={justTapped}
      onPress={() => outlastDoubleTap(open(next.id))}
    />
  );
}
