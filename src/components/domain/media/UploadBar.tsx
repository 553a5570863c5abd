import type { ReactNode } from 'react';
import { View } from '@/components/ui';
import { useUpload } from './useUpload';

/** How far a file has got. It shows only while the file is on its way. */
export function UploadBar({ fileKey }: { fileKey: string }): ReactNode {
  const { progress } = useUpload(fileKey);
  if (progress === undefined) return null;
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 min-w-16 overflow-hidden rounded-full border border-white bg-track"
    >
      <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
