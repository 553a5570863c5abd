import type { ReactNode } from 'react';
import { type Loading, LoadNotice, Notice } from '@/components/ui';

/** A `LoadNotice` for what the device holds no part of. */
export function AskedNotice({ of: asked }: { of: Loading & { answer?: object } }): ReactNode {
  if (asked.state !== 'offline') return <LoadNotice of={asked} />;
  return (
    <Notice
      tone="amber"
      icon="cloud-offline"
      title={asked.answer ? 'This may be out of date' : 'This needs a connection'}
      detail="It loads when you are back online."
    />
  );
}
