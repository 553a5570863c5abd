import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewInvoice, NewJobInvoice } from '@/components/domain/invoices/NewInvoice';
import { WithRecord } from '@/components/domain/WithRecord';

export default function NewInvoiceRoute(): ReactNode {
  const { jobId, customerId } = useLocalSearchParams<{ jobId?: string; customerId?: string }>();
  if (!jobId) return <NewInvoice customerId={customerId} />;
  return (
    <WithRecord kind="jobs" id={jobId} title="New invoice" back="/invoices">
      {(job) => <NewJobInvoice job={job} />}
    </WithRecord>
  );
}
