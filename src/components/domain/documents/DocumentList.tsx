import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import {
  AddButton,
  Button,
  type Column,
  DataList,
  EmptyPanel,
  Screen,
  SearchBox,
  Text,
  View,
} from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { fileInWords } from '@/domain/documents/words';
import { fold } from '@/domain/text/search';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useSearch } from '@/hooks/useSearch';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { StoredDocument } from '@contracts/documents';
import { DocumentRow, DocumentState } from './DocumentRow';
import { FileIcon } from './FileIcon';

const addDocument = (): void => router.push('/documents/new');

const titleCell = (document: StoredDocument): ReactNode => (
  <View className="max-w-full flex-row items-center gap-3">
    <FileIcon file={document} />
    <Text variant="strong" numberOfLines={1} className="shrink">
      {document.title}
    </Text>
  </View>
);

export function DocumentList(): ReactNode {
  const { date } = useFormat();
  const { timeZone } = useBusiness();
  const documents = useList('documents', {});
  const customers = useTable('customers');
  const jobs = useTable('jobs');

  const addedOn = ({ createdAt }: StoredDocument): string => date(dayOf(createdAt, timeZone));
  const linkedTo = useCallback(
    (document: StoredDocument): string => {
      const job = jobs.get(document.jobId ?? '');
      const customerId = document.customerId ?? job?.customerId;
      return [customerId && customerName(customers.get(customerId)), job?.title].filter(Boolean).join(' · ');
    },
    [customers, jobs],
  );

  const [typed, setTyped] = useState('');
  const textOf = useCallback(
    (document: StoredDocument) => fold(`${document.title} ${linkedTo(document)}`),
    [linkedTo],
  );
  const found = useSearch(documents.records, textOf, typed);

  const columns: Column<StoredDocument>[] = [
    { title: 'Title', share: 5, cell: titleCell },
    { title: 'Linked to', share: 4, cell: linkedTo },
    { title: 'File', share: 2, cell: fileInWords },
    { title: 'Added', share: 2, cell: addedOn },
    { title: '', alignEnd: true, cell: (document) => <DocumentState document={document} /> },
  ];

  return (
    <Screen
      title="Documents"
      subtitle={plural(documents.records.length, 'document')}
      back="/more"
      wide
      fixed
      actions={<AddButton label="New document" onPress={addDocument} />}
    >
      {(documents.records.length > 0 || typed !== '') && (
        <SearchBox placeholder="Title, customer or job" value={typed} onChangeText={setTyped} />
      )}
      <DataList
        items={found}
        loading={documents}
        columns={columns}
        row={(document) => (
          <DocumentRow document={document} detail={linkedTo(document) || `Added ${addedOn(document)}`} />
        )}
        onOpen={({ id }) => router.push(`/documents/${id}`)}
        empty={
          typed ? (
            <EmptyPanel
              icon="search-outline"
              title="Nothing matches"
              detail="Try another part of the title, or the customer’s name."
            />
          ) : (
            <EmptyPanel
              icon="folder-open-outline"
              title="No documents yet"
              detail="Keep contracts, floor plans and certificates here, linked to a job or a customer."
            >
              <Button icon="cloud-upload-outline" label="Add a document" onPress={addDocument} />
            </EmptyPanel>
          )
        }
      />
    </Screen>
  );
}
