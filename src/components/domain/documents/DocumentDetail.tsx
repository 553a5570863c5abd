import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Avatar,
  Button,
  Card,
  confirm,
  Fact,
  LoadNotice,
  RoundButton,
  Row,
  RowCard,
  Screen,
  Section,
  Text,
  toast,
  View,
} from '@/components/ui';
import { customerName } from '@/domain/customers/names';
import { fileInWords } from '@/domain/documents/words';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import type { StoredDocument } from '@contracts/documents';
import { JobRow } from '../customers/HistoryRows';
import { RefusedNotice } from '../outbox/Unsent';
import { DocumentState } from './DocumentRow';
import { FileIcon } from './FileIcon';
import { useOpenDocument } from './useOpenDocument';

function Links({ document }: { document: StoredDocument }): ReactNode {
  const { record: job, ...loading } = useRecord('jobs', document.jobId);
  const customerId = document.customerId ?? job?.customerId;
  const customer = useTable('customers').get(customerId ?? '');
  const jobDeleted = document.jobId && !job && loading.state === 'ready';
  if (!customerId && !jobDeleted) return <LoadNotice of={loading} />;
  return (
    <Section title="Linked to">
      <RowCard>
        {customerId && (
          <Row
            lead={<Avatar name={customerName(customer)} />}
            title={customerName(customer)}
            detail={customer?.address}
            onPress={customer && (() => router.push(`/customers/${customer.id}`))}
          />
        )}
        {job && <JobRow job={job} />}
        {jobDeleted && <Row icon="briefcase-outline" tone="grey" title="Deleted job" />}
      </RowCard>
      <LoadNotice of={loading} />
    </Section>
  );
}

export function DocumentDetail({ document }: { document: StoredDocument }): ReactNode {
  const { id, title, jobId, showToCrew, uploadedBy, createdAt } = document;
  const { change } = useWorkspace();
  const { moment } = useFormat();
  const today = useToday();
  const uploader = useTable('members').get(uploadedBy);
  const open = useOpenDocument(document);

  const remove = useAction(async () => {
    const message = `“${title}” and its file are removed for everyone. This cannot be undone.`;
    if (!(await confirm({ title: 'Delete this document?', message, action: 'Delete' }))) return;
    await change('deleteDocument', { id });
    toast.done('Document deleted');
    goBack('/documents');
  });

  return (
    <Screen
      title="Document"
      back="/documents"
      actions={
        <RoundButton
          icon="create-outline"
          label="Edit document"
          onPress={() => router.push(`/documents/${id}/edit`)}
        />
      }
      footer={
        <View className="flex-row items-center gap-2.5">
          <Button kind="destructive" label="Delete" onPress={remove.run} className="grow" />
          <Button icon="open-outline" label="Open" busy={open.busy} onPress={open.run} className="grow-2" />
        </View>
      }
    >
      <RefusedNotice id={id} />
      <Card>
        <Text variant="heading" selectable>
          {title}
        </Text>
        <View>
          <View className="min-h-14 flex-row items-center gap-3">
            <FileIcon file={document} />
            <View className="flex-1">
              <Fact label="File" value={fileInWords(document)} />
            </View>
            <DocumentState document={document} />
          </View>
          <Fact
            icon="time-outline"
            label={uploader ? `Added by ${uploader.name}` : 'Added'}
            value={moment(createdAt, today)}
          />
          <Fact
            icon="eye-outline"
            label="Seen by"
            value={showToCrew && jobId ? 'Admins and the job’s crew' : 'Admins only'}
          />
        </View>
      </Card>
      <Links document={document} />
      {open.viewer}
    </Screen>
  );
}
