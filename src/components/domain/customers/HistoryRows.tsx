/** Rows for a screen that already names the customer. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pill, Row } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { BookingRequest } from '@contracts/requests';
import { AmountEnd } from '../invoices/AmountEnd';
import { JOB_STATUS, REQUEST_STATUS } from '../statuses';

export function JobRow({
  job: { id, title, start, status, hourly, priceMinor = 0 },
}: {
  job: Job;
}): ReactNode {
  return (
    <Row
      title={title}
      detail={useFormat().moment(start, useToday()) + (hourly ? ' · Price per hour' : '')}
      end={<AmountEnd id={id} amountMinor={priceMinor} status={JOB_STATUS[status]} />}
      onPress={() => router.push(`/jobs/${id}`)}
    />
  );
}

export function RequestRow({ request }: { request: BookingRequest }): ReactNode {
  return (
    <Row
      title={request.serviceType || 'Booking request'}
      detail={useFormat().moment(request.createdAt, useToday())}
      end={<Pill {...REQUEST_STATUS[request.status]} />}
      onPress={() => router.push(`/requests/${request.id}`)}
    />
  );
}
