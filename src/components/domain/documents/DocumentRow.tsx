import type { ReactNode } from 'react';
import { Pill, Row, View } from '@/components/ui';
import type { StoredDocument } from '@contracts/documents';
import { UploadBar } from '../media/UploadBar';
import { UnsentPill } from '../outbox/Unsent';
import { FileIcon } from './FileIcon';

/** Whether the crew sees a document, and how far it is on its way to the server. */
export function DocumentState({ document }: { document: StoredDocument }): ReactNode {
  return (
    <View className="items-end gap-1">
      {document.showToCrew && document.jobId && <Pill label="Crew" icon="eye" tone="blue" />}
      <UploadBar fileKey={document.fileKey} />
      <UnsentPill id={document.id} />
    </View>
  );
}

interface DocumentRowProps {
  document: StoredDocument;
  detail: string;
  onPress?(): void;
}

export function DocumentRow({ document, ...row }: DocumentRowProps): ReactNode {
  return (
    <Row
      {...row}
      lead={<FileIcon file={document} />}
      title={document.title}
      end={<DocumentState document={document} />}
    />
  );
}
