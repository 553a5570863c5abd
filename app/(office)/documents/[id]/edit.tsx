import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentForm } from '@/components/domain/documents/DocumentForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function EditDocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="documents" id={id} title="Edit document" back="/documents">
      {(document) => <DocumentForm document={document} />}
    </WithRecord>
  );
}
