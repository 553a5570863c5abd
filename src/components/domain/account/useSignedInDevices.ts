import { useEffect, useState } from 'react';
import type { Loading } from '@/components/ui';
import { useOnline } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { sessionEndpoints, type SignedInDevice } from '@contracts/sessions';

/** Not `useAsked`, since a newcomer has no workspace. `retry` also reloads. */
export function useSignedInDevices(): Loading & { devices?: SignedInDevice[] } {
  const online = useOnline();
  const [{ devices, failed }, setResult] = useState<{ devices?: SignedInDevice[]; failed?: boolean }>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!online) return;
    let wanted = true;
    crewlark.ask(sessionEndpoints.list, {}).then(
      ({ items }) => wanted && setResult({ devices: items }),
      () => wanted && setResult({ failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [online, tries]);

  function retry(): void {
    setResult({ devices });
    setTries((count) => count + 1);
  }
  return { devices, retry, state: !online ? 'offline' : devices ? 'ready' : failed ? 'failed' : 'loading' };
}
