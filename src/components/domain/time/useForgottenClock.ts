import { router } from 'expo-router';
import { confirm } from '@/components/ui';
import { jobsDuring } from '@/domain/jobs/kind';
import { seemsForgotten } from '@/domain/time/overrun';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { useOpenEntry } from './useOpenEntry';

interface ForgottenClock {
  since: string;
  /** Opens the form for the time at which the work ended. */
  correct(): void;
  /** Asks before all of it is counted as work. No leads to that form. */
  workedThrough(): Promise<boolean>;
}

/** The member's clock, if it has run on long after the work should have ended. */
export function useForgottenClock(): ForgottenClock | undefined {
  const running = useOpenEntry();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const { timeZone } = useBusiness();
  const during = jobsDuring({ from: running?.day ?? today, to: today }, timeZone);
  const jobs = useRecords('jobs', { ...during, assigneeIds: { has: useWorkspace().memberId } });
  if (!running || !seemsForgotten(running, jobs, timeZone, now)) return undefined;

  const { id, day, clockIn } = running;
  const since = `Your clock has been running since ${format.time(clockIn)}${day === today ? '' : ` on ${format.day(day)}`}.`;
  const correct = (): void => router.push(`/propose-times?entryId=${id}`);
  return {
    since,
    correct,
    async workedThrough() {
      const worked = await confirm({
        title: 'Have you worked all this time?',
        message: since,
        action: 'Yes, count it',
        cancel: 'No, I forgot',
        harmless: true,
      });
      if (!worked) correct();
      return worked;
    },
  };
}
