import { type ComponentType, type ReactNode, useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useOnline } from '@/hooks/useSession';
import { LoadNotice } from './LoadNotice';

interface SplitOff<Module> {
  /** Fetches the code ahead of need. */
  preload(): void;
  /** One of the module's components. Until its code is here, a notice stands in its place. */
  part<Name extends keyof Module>(name: Name, frameNotice?: (notice: ReactNode) => ReactNode): Module[Name];
}

/**
 * Components whose code stays out of the web app's first load. Unlike with React's `lazy`, they show the moment
 * that it has arrived, and a failed load is tried again instead of crashing the screen.
 */
export function splitOff<Module>(load: () => Promise<Module>): SplitOff<Module> {
  const code = createStore<{ loaded?: Module; failed?: boolean }>(() => ({}));

  function preload(): void {
    if (code.getState().loaded) return;
    code.setState({ failed: false });
    load().then(
      (loaded) => code.setState({ loaded }),
      () => code.setState({ failed: true }),
    );
  }

  return {
    preload,
    part: (name, frameNotice = (notice) => notice) =>
      function Part(props: object): ReactNode {
        const { loaded, failed } = useStore(code);
        const online = useOnline();
        useEffect(() => preload(), [online]);
        const Loaded = loaded?.[name] as ComponentType | undefined;
        if (Loaded) return <Loaded {...props} />;
        return frameNotice(<LoadNotice of={{ state: failed ? 'failed' : 'loading', retry: preload }} />);
      } as never,
  };
}
