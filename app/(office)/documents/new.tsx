import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentForm } from '@/components/domain/documents/DocumentForm';

export default function NewDocumentRoute(): ReactNode {
  const { jobId, customerId } = useLocalSearchParams<{ jobId?: string; customerId?: string }>();
  return <DocumentForm jobId={jobId} customerId={customerId} />;
}
