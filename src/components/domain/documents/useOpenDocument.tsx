import { type ReactNode, useState } from 'react';
import { isPhoto } from '@/domain/media/files';
import { type Action, useAction } from '@/hooks/useAction';
import { saveMedia } from '@/services/media';
import type { StoredDocument } from '@contracts/documents';
import { PhotoViewer } from '../media/PhotoViewer';

/** A photo opens in `viewer`, which the caller renders. A PDF is handed to the device. */
export function useOpenDocument({
  title,
  fileKey,
  mimeType,
}: StoredDocument): Action<[]> & { viewer: ReactNode } {
  const [viewing, setViewing] = useState(false);
  const open = useAction(async () => (isPhoto(mimeType) ? setViewing(true) : saveMedia(fileKey, title)));
  return {
    ...open,
    viewer: viewing && (
      <PhotoViewer keys={[fileKey]} first={fileKey} title={title} onClose={() => setViewing(false)} />
    ),
  };
}
