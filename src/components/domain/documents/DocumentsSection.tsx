import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row, RowCard, Section } from '@/components/ui';
import { fileInWords } from '@/domain/documents/words';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useMay } from '@/hooks/useSession';
import { palette } from '@/theme/tokens';
import type { StoredDocument } from '@contracts/documents';
import { DocumentRow } from './DocumentRow';
import { FileIcon } from './FileIcon';
import { useOpenDocument } from './useOpenDocument';

/** All that the crew can do with a document is read it, so a tap opens the file itself. */
function CrewRow({ document }: { document: StoredDocument }): ReactNode {
  const { run, busy, viewer } = useOpenDocument(document);
  return (
    <>
      <Row
        lead={<FileIcon file={document} />}
        title={document.title}
        detail={fileInWords(document)}
        end={busy ? <ActivityIndicator color={palette.brand} aria-label="Opening" /> : undefined}
        onPress={run}
      />
      {viewer}
    </>
  );
}

/** The documents of one job, or those of a customer and their jobs. */
export function DocumentsSection(link: { jobId: string } | { customerId: string }): ReactNode {
  const manages = useMay('documents:manage');
  const jobs = useTable('jobs');
  const documents = useList('documents', {}).records.filter(({ jobId, customerId }) =>
    'jobId' in link
      ? jobId === link.jobId
      : (customerId ?? jobs.get(jobId ?? '')?.customerId) === link.customerId,
  );
  if (!manages && documents.length === 0) return null;

  return (
    <Section
      title="Documents"
      aside={documents.length > 0 ? plural(documents.length, 'document') : undefined}
    >
      <RowCard>
        {documents.map((document) =>
          manages ? (
            <DocumentRow
              key={document.id}
              document={document}
              detail={fileInWords(document)}
              onPress={() => router.push(`/documents/${document.id}`)}
            />
          ) : (
            <CrewRow key={document.id} document={document} />
          ),
        )}
        {manages && (
          <Row
            icon="add"
            title="Add a document"
            onPress={() => router.push({ pathname: '/documents/new', params: link })}
          />
        )}
      </RowCard>
    </Section>
  );
}
