import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentDetail } from '@/components/domain/documents/DocumentDetail';
import { WithRecord } from '@/components/domain/WithRecord';

export default function DocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="documents" id={id} title="Document" back="/documents">
      {(document) => <DocumentDetail document={document} />}
    </WithRecord>
  );
}
