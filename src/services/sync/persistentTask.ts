import { Refusal } from '@contracts/refusal';

const FIRST_PAUSE_MS = 1_000;
const LONGEST_PAUSE_MS = 30_000;

/** Calling it runs it now, and resolves with whether a run that began after the call succeeded. */
export type Task = () => Promise<boolean>;

/** Work that runs one at a time and is never given up: after a failure it runs again, with growing pauses. */
export function persistentTask(work: () => Promise<void>, closed: AbortSignal): Task {
  let latest = Promise.resolve(true);
  let waiting = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  closed.addEventListener('abort', () => clearTimeout(timer));

  async function attempt(): Promise<boolean> {
    waiting = false;
    clearTimeout(timer);
    if (closed.aborted) return false;
    try {
      await work();
      failures = 0;
      return true;
    } catch (error) {
      const pause = Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2);
      const asked = error instanceof Refusal ? (error.problem.retryAfter ?? 0) * 1_000 : 0;
      if (!closed.aborted) timer = setTimeout(run, Math.max(pause, asked));
      return false;
    }
  }

  function run(): Promise<boolean> {
    if (!waiting) latest = latest.then(attempt);
    waiting = true;
    return latest;
  }
  return run;
}
