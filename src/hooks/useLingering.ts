import { useEffect, useState } from 'react';

const USUAL_SENDING_MS = 2_000;

/** Whether something has been waiting for longer than it usually takes. Until then nothing is said. */
export function useLingering(waiting: boolean, usualMs = USUAL_SENDING_MS): boolean {
  const [long, setLong] = useState(false);
  if (long && !waiting) setLong(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLong(true), usualMs);
    return () => clearTimeout(timer);
  }, [waiting, usualMs]);
  return long;
}
