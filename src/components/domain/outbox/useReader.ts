import { useStore } from 'zustand';
import { dayOf } from '@/domain/calendar/days';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import type { Instant } from '@contracts/stored';
import type { Reader } from './describe';

export function useReader(): Reader {
  const tables = useStore(useWorkspace().shown, (shown) => shown.tables);
  return { tables, format: useFormat(), today: useToday() };
}

/** Writes a time, with its day unless that is today. */
export function useWhen(): (instant: Instant) => string {
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useBusiness();
  return (instant) => {
    const day = dayOf(instant, timeZone);
    return day === today ? format.time(instant) : `${format.time(instant)}, ${format.shortDate(day)}`;
  };
}
