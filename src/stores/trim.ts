/** A device takes every change, so left alone its records would grow for as long as it stays signed in. */
import { daysBetween } from '@/domain/calendar/days';
import { KIND_RULES } from '@/domain/kinds';
import { workingDays } from '@/domain/records/kindRules';
import type { Tables } from '@/domain/records/memory';
import { matcher, type Where } from '@/domain/records/query';
import type { Business } from '@contracts/business';
import { byKind, type Kind } from '@contracts/kinds';
import type { RecordsState } from './records';

const TRIM_EVERY_DAYS = 30;

/** Once a month, goes back to a working set. It tells the date by the server's stamps, never by the device. */
export function withoutOldHistory(state: RecordsState, business: Business): RecordsState {
  const { tables, progress } = state;
  const now = [...tables.jobs.values()].reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    business.updatedAt,
  );
  const working = workingDays({ business, now });
  if (!progress.days || daysBetween(progress.days.from, working.from) < TRIM_EVERY_DAYS) return state;

  const days = { from: working.from, to: progress.days.to };
  const trimmed = byKind((kind) => {
    const workingSet: Where<Kind>[] = KIND_RULES[kind].workingSet?.({ ...working, ...days }) ?? [{}];
    const tests = workingSet.map(matcher);
    return new Map<string, object>(
      [...tables[kind]].filter(([, record]) => tests.some((test) => test(record))),
    );
  });
  return { ...state, tables: trimmed as Tables, progress: { ...progress, days, lists: {} } };
}
