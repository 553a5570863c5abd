import { useEffect, useState } from 'react';
import { useByContent, useTable } from '@/hooks/useRecords';
import { useOnline, useWorkspace } from '@/hooks/useSession';
import { isFinal } from '@/services/api/api';
import type { ImportFile } from '@/services/device/pickImportFile';
import {
  fileImportEndpoints,
  type ImportOptions,
  type ImportReport,
  type ImportSubject,
} from '@contracts/imports';

interface Answer {
  /** The latest there has been, also while a newer one is on its way. */
  report?: ImportReport;
  error?: Error;
}

export interface Previewed extends Answer {
  loading: boolean;
  /** Given when the same file might be read at another try. */
  retry?(): void;
}

/** What importing the file would do. It is asked again when an option changes, or someone joins the team. */
export function usePreview(subject: ImportSubject, file: ImportFile, options: ImportOptions): Previewed {
  const { ask } = useWorkspace();
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const question = useByContent({ options, tries, team: useTable('members').size });
  const [answer, setAnswer] = useState<Answer & { to?: object }>({});

  useEffect(() => {
    if (!online) return;
    const asking = new AbortController();
    const { signal } = asking;
    ask(
      fileImportEndpoints[subject],
      { ...question.options, preview: 'true' },
      { file: file.part, signal },
    ).then(
      (report) => signal.aborted || setAnswer({ to: question, report }),
      (error: Error) => signal.aborted || setAnswer(({ report }) => ({ to: question, report, error })),
    );
    return () => asking.abort();
  }, [ask, online, subject, file, question]);

  const { report, error, to } = answer;
  if (to !== question) return { report, loading: true };
  return { report, error, loading: false, retry: isFinal(error) ? undefined : () => setTries(tries + 1) };
}
