import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks/useSession';

export interface Upload {
  /** The file is held by a change that the server's records do not show yet. */
  unsent: boolean;
  /** From 0 to 1, while it is on its way. */
  progress?: number;
}

export function useUpload(key: string): Upload {
  const { outbox } = useWorkspace();
  return {
    unsent: useStore(outbox, ({ changes }) => changes.some(({ files }) => files.includes(key))),
    progress: useStore(outbox, ({ uploads }) => uploads[key]),
  };
}
