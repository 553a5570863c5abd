import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { Loading } from '@/components/ui/LoadNotice';
import type { AnswerOf, ArgsOf, Endpoint } from '@contracts/endpoint';
import { useByContent } from './useRecords';
import { useOnline, useWorkspace } from './useSession';

/** A burst of changes is asked about once. */
const SETTLE_MS = 150;

/**
 * What only the server can work out. While its screen is in front it is asked again after each change to the
 * business, and the last answer shows meanwhile.
 */
export function useAsked<E extends Endpoint>(
  endpoint: E,
  literalArgs: ArgsOf<E>,
): Loading & { answer?: AnswerOf<E> } {
  const { ask, records } = useWorkspace();
  const online = useOnline();
  const focused = useIsFocused();
  const args = useByContent(literalArgs);
  const cursor = useStore(records, ({ progress }) => progress.cursor);
  const [result, setResult] = useState<{ args: object; answer?: AnswerOf<E>; failed?: boolean }>();
  const [tries, setTries] = useState(0);
  const { answer, failed } = result?.args === args ? result : {};
  const pause = useEffectEvent(() => (answer ? SETTLE_MS : 0));

  useEffect(() => {
    if (!online || !focused) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const outcome = await ask(endpoint, args).then(
        (fresh) => ({ answer: fresh }),
        () => ({ failed: true }),
      );
      if (wanted) setResult({ args, ...outcome });
    }, pause());
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [ask, endpoint, args, online, focused, cursor, tries]);

  function retry(): void {
    setResult(undefined);
    setTries(tries + 1);
  }
  return { answer, retry, state: !online ? 'offline' : answer ? 'ready' : failed ? 'failed' : 'loading' };
}
