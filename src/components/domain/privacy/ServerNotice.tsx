import type { ReactNode } from 'react';
import { type Loading, LoadNotice, Notice } from '@/components/ui';

/** A `LoadNotice` for what is never kept on a device. */
export function ServerNotice({ of: asked }: { of: Loading }): ReactNode {
  if (asked.state !== 'offline') return <LoadNotice of={asked} />;
  return (
    <Notice
      tone="amber"
      icon="cloud-offline"
      title="This needs a connection"
      detail="It loads when you are back online."
    />
  );
}
