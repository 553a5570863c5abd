import { randomUUID as newId } from 'node:crypto';
import { addDays } from '@/domain/calendar/days';

export const admin = [
  ['/time-off', /Dentist/],
  ['/time-off/new', 'Save and find cover'],
  ['/time-off/[id]', /^Cover for/],
  ['/time-off/[id]/edit', 'Save time off'],
];

export const staff = [
  ['/my-jobs', 'Get a reminder before each visit?'],
  ['/more', '15 min', /^Reminders/],
];

/** A browser has no reminders. */
export const phonesOnly = staff;

export async function addRecords({ owner, cleaner, job }) {
  const day = job.start.slice(0, 10);
  const days = { from: addDays(day, -1), to: addDays(day, 1) };
  return {
    'time-off': await owner.change('markAway', {
      id: newId(),
      memberId: cleaner.member.id,
      ...days,
      note: 'Dentist',
    }),
  };
}
