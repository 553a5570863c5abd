import { useEffect, useState } from 'react';
import type { Loading } from '@/components/ui';
import { useByContent } from '@/hooks/useRecords';
import { useOnline, useWorkspace } from '@/hooks/useSession';
import { isFinal } from '@/services/api/api';
import type { ArgsOf } from '@contracts/endpoint';
import { isRefusal } from '@contracts/refusal';
import type { PlannedEndpoint, Preview } from '@contracts/series';

const TYPING_PAUSE_MS = 200;

export const NEEDS_CONNECTION = 'Changes to many visits need a connection.';

export interface Plan extends Loading {
  /** When it is `ready` and there is none, the server has refused the change. */
  preview?: Preview;
  /** Makes the change exactly as it was previewed, or rejects. */
  confirm(): Promise<void>;
}

/** Keeps asking the server what the change would do, while it is being typed. */
export function usePlan<E extends PlannedEndpoint>(endpoint: E, literalArgs: ArgsOf<E>): Plan {
  const { ask } = useWorkspace();
  const online = useOnline();
  const args = useByContent(literalArgs);
  const [latest, setLatest] = useState<{ args: object; preview?: Preview; error?: Error }>();
  const answer = latest?.args === args ? latest : undefined;

  useEffect(() => {
    if (answer || !online) return;
    const outdated = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await ask(endpoint, { ...args, preview: true }, { signal: outdated.signal }).then(
        (preview) => ({ preview }),
        (error) => ({ error }),
      );
      if (!outdated.signal.aborted) setLatest({ args, ...outcome });
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      outdated.abort();
    };
  }, [ask, endpoint, args, online, answer]);

  const retry = (): void => setLatest(undefined);
  const failed = answer?.error && !isFinal(answer.error);
  return {
    state: !online ? 'offline' : !answer ? 'loading' : failed ? 'failed' : 'ready',
    preview: answer?.preview,
    retry,
    async confirm() {
      if (!answer?.preview) throw answer?.error ?? new Error('Wait to see what will change.');
      await ask(endpoint, { ...args, seen: answer.preview.fingerprint }).catch((error) => {
        if (isRefusal(error, 'conflict')) retry();
        throw error;
      });
    },
  };
}
