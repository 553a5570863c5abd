import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui';
import type { DocumentFile } from '@/domain/documents/words';
import { isPhoto } from '@/domain/media/files';
import { Thumbnail } from '../media/Thumbnail';

export function FileIcon({ file: { fileKey, mimeType } }: { file: DocumentFile }): ReactNode {
  return isPhoto(mimeType) ? (
    <Thumbnail photoKey={fileKey} className="size-9.5 rounded-tile" />
  ) : (
    <IconTile name="document-text-outline" />
  );
}
