import { useEffect } from 'react';
import { useStore } from 'zustand';
import { addDays, MINUTE_MS } from '@/domain/calendar/days';
import { jobsDuring } from '@/domain/jobs/kind';
import { useNow, useToday } from '@/hooks/useNow';
import { useByContent, useRecords } from '@/hooks/useRecords';
import { useBusiness, useOnline, useWorkspace } from '@/hooks/useSession';
import { dropUnheldCopies, mediaUri, tidyFiles } from '@/services/media';

const RETRY_MS = 10 * MINUTE_MS;

/**
 * Fetches, while there is a signal, what today and tomorrow may need without one: every job's thumbnails, the
 * whole photos and the documents of the member's own jobs, and the logo for invoices. It draws nothing.
 */
export function FilesAhead(): null {
  const { memberId, outbox, records, shown } = useWorkspace();
  const { timeZone, logoKey } = useBusiness();
  const today = useToday();
  const jobs = useRecords(
    'jobs',
    { ...jobsDuring({ from: today, to: addDays(today, 1) }, timeZone), status: { not: 'cancelled' } },
    { by: 'start' },
  );
  const own = jobs.filter(({ assigneeIds }) => assigneeIds.includes(memberId));
  const documents = useRecords('documents', { jobId: { in: own.map(({ id }) => id) } });
  const wanted = useByContent({
    thumb: [...jobs.flatMap((job) => job.attachmentKeys), ...(logoKey ? [logoKey] : [])],
    full: [...own.flatMap((job) => job.attachmentKeys), ...documents.map(({ fileKey }) => fileKey)],
  });

  const online = useOnline();
  const round = useNow(RETRY_MS);
  // A picked file leaves the device once it has been sent, and then the server's copy is wanted.
  const sending = useStore(outbox, ({ changes }) => changes.filter(({ files }) => files.length > 0).length);

  useEffect(() => {
    let current = online;
    async function fetchAll(): Promise<void> {
      for (const size of ['thumb', 'full'] as const) {
        for (const key of wanted[size]) if (current) await mediaUri(key, size);
      }
      if (current) await tidyFiles([...wanted.thumb, ...wanted.full]);
    }
    fetchAll().catch(() => {});
    return () => {
      current = false;
    };
  }, [wanted, online, round, sending]);

  const deletions = useStore(records, ({ gone }) => gone.size);
  useEffect(() => {
    // During a first sync, the record that holds a file may be yet to come.
    if (records.getState().progress.days) dropUnheldCopies(shown.getState().tables).catch(() => {});
  }, [records, shown, deletions, round]);

  return null;
}
