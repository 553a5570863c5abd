import type { Member } from '@contracts/members';
import type { TimeEntry, TimeTotals } from '@contracts/time';
import type { Tables } from '../records/memory';
import { runQuery } from '../records/query';
import { totalsOf } from './wages';

export interface Timesheet extends TimeTotals {
  member: Member;
  /** Oldest first. */
  entries: TimeEntry[];
}

/** One for each member, by name. A removed member keeps theirs. */
export function timesheetsOf(all: TimeEntry[], members: Tables['members']): Timesheet[] {
  return [...members.values()]
    .map((member) => {
      const entries = runQuery<'timeEntries'>(all, {
        where: { memberId: member.id },
        order: { by: 'clockIn' },
      });
      return { member, entries, ...totalsOf(entries) };
    })
    .sort((a, b) => a.member.name.localeCompare(b.member.name, 'en'));
}
