import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette } from '@/theme/tokens';
import { Button } from './Button';
import { Notice } from './Notice';

export interface Loading {
  state: 'ready' | 'loading' | 'offline' | 'failed';
  retry(): void;
}

/** Says why records may be missing. Once they are all there, it shows nothing. */
export function LoadNotice({ of: { state, retry } }: { of: Loading }): ReactNode {
  switch (state) {
    case 'ready':
      return null;
    case 'loading':
      return <ActivityIndicator color={palette.brand} aria-label="Loading" className="py-4" />;
    case 'offline':
      return (
        <Notice
          tone="amber"
          icon="cloud-offline"
          title="Showing what is on this device"
          detail="Anything more will load when you are back online."
        />
      );
    case 'failed':
      return (
        <Notice tone="red" title="Some of this could not be loaded">
          <Button kind="secondary" label="Retry" onPress={retry} />
        </Notice>
      );
  }
}
