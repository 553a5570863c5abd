import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useSession';
import { mediaUri } from '@/services/media';
import type { MediaSize } from '@contracts/media';
import { useUpload } from './useUpload';

interface Photo {
  uri?: string;
  loading: boolean;
}

/** It looks again when the connection returns, and when the server's version has replaced the picked one. */
export function usePhoto(key: string, size: MediaSize): Photo {
  const online = useOnline();
  const { unsent } = useUpload(key);
  const [found, setFound] = useState<{ key: string; uri?: string }>();

  useEffect(() => {
    let wanted = true;
    void mediaUri(key, size).then((uri) => wanted && setFound({ key, uri }));
    return () => {
      wanted = false;
    };
  }, [key, size, online, unsent]);

  return found?.key === key ? { uri: found.uri, loading: false } : { loading: true };
}
