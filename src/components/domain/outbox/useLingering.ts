import { useEffect, useState } from 'react';

const USUAL_SENDING_MS = 2_000;

/** Whether something has been waiting for longer than sending usually takes. Until then nothing is said. */
export function useLingering(waiting: boolean): boolean {
  const [long, setLong] = useState(false);
  if (long && !waiting) setLong(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLong(true), USUAL_SENDING_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return long;
}
