import { type ComponentType, type ReactNode, useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useOnline } from '@/hooks/useSession';
import { LoadNotice } from './LoadNotice';

interface SplitOff<Props> {
  (props: Props): ReactNode;
  /** Fetches its code ahead of need. */
  preload(): void;
}

/**
 * A component whose code stays out of the web app's first bundle. Unlike React's `lazy`, it shows the moment
 * that it has arrived, and a failed load is tried again instead of crashing the screen.
 */
export function splitOff<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  frameNotice: (notice: ReactNode) => ReactNode = (notice) => notice,
): SplitOff<Props> {
  const code = createStore<{ Loaded?: ComponentType<Props>; failed?: boolean }>(() => ({}));

  function preload(): void {
    if (code.getState().Loaded) return;
    code.setState({ failed: false });
    load().then(
      (Loaded) => code.setState({ Loaded }),
      () => code.setState({ failed: true }),
    );
  }

  function Part(props: Props): ReactNode {
    const { Loaded, failed } = useStore(code);
    const online = useOnline();
    useEffect(() => preload(), [online]);
    if (Loaded) return <Loaded {...props} />;
    return frameNotice(<LoadNotice of={{ state: failed ? 'failed' : 'loading', retry: preload }} />);
  }

  return Object.assign(Part, { preload });
}
