import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { remindersFor } from '@/domain/crew/reminders';
import { useByContent, useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import { reminders } from '@/services/device/reminders';
import type { ReminderService } from '@/services/device/remindersService';
import { useOpenEntry } from '../time/useOpenEntry';

function Scheduled({ service }: { service: ReminderService }): ReactNode {
  const { memberId, connection } = useWorkspace();
  const inFront = useStore(connection, (now) => now.inFront);
  const { status, leadMinutes } = useStore(service.state);
  const day = {
    jobs: useRecords('jobs', { assigneeIds: { has: memberId } }, { by: 'start' }),
    absences: useRecords('absences', { memberId }),
    customers: useTable('customers'),
    running: useOpenEntry(),
  };
  const wanted = useByContent(remindersFor(day, leadMinutes, useOccasion()));

  // The permission can be changed in the phone's settings, so each return to the app looks again.
  useEffect(() => void service.keep(wanted), [service, wanted, status, inFront]);
  useEffect(() => service.onOpen((href) => router.navigate(href)), [service]);
  return null;
}

/** Keeps the phone's reminders in step with the member's jobs and clock, and ends them with the session. */
export function Reminders({ signedIn }: { signedIn: boolean }): ReactNode {
  // Not on unmounting, which also happens when Android closes the app.
  useEffect(() => {
    if (!signedIn) void reminders?.clear();
  }, [signedIn]);
  return signedIn && reminders && <Scheduled service={reminders} />;
}
