/** What has changed for a cleaner: since they last looked, or since they were last mailed. */
import type { Booking, ScheduleNotice } from '@contracts/crew';
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import { addMs, DAY_MS, dayOf } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { find, notFound, type Steps, updateMany } from '../records/steps';
import { type Span, spanOfDay } from '../schedule/periods';

/** How far My Jobs looks ahead. */
export const LISTED_DAYS = 30;

const fingerprint = (text: string): string =>
  [...text].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)!) >>> 0, 0).toString(36);

/** It names no customer or address, since it stays with a member who is taken off the job. */
export function bookingOf(memberId: string, job?: Job): Booking {
  if (!job?.assigneeIds.includes(memberId) || job.status === 'cancelled') return null;
  return { start: job.start, end: job.end, site: fingerprint(job.address) };
}

export type ChangeKind = 'new' | 'moved' | 'relocated' | 'off';

export function changeBetween(before: Booking, after: Booking): ChangeKind | undefined {
  if (!before || !after) return after ? 'new' : before ? 'off' : undefined;
  if (before.start !== after.start || before.end !== after.end) return 'moved';
  return before.site === after.site ? undefined : 'relocated';
}

const daysFrom = (now: Instant, days: number): Span => ({ start: now, end: addMs(now, days * DAY_MS) });

/** A change to these is mailed. */
export const nextTwoDays = (now: Instant): Span => daysFrom(now, 2);

export const touches = ({ start, end }: Span, ...bookings: Booking[]): boolean =>
  bookings.some((booking) => booking && booking.start < end && booking.end > start);

export interface ScheduleChange {
  memberId: string;
  jobId: string;
  was: Booking;
  latest: Booking;
  /** It shows in the member's My Jobs, and someone else made it. */
  news: boolean;
}

/** What saving these jobs changes for each of their crews, past and present. */
export function scheduleChanges(
  jobs: { before?: Job; after?: Job }[],
  now: Instant,
  actorId?: string,
): ScheduleChange[] {
  const listed = daysFrom(now, LISTED_DAYS);
  return jobs.flatMap(({ before, after }) =>
    [...new Set([before, after].flatMap((job) => job?.assigneeIds ?? []))].flatMap((memberId) => {
      const [was, latest] = [bookingOf(memberId, before), bookingOf(memberId, after)];
      const news = memberId !== actorId && touches(listed, was, latest);
      if (!changeBetween(was, latest) || !(news || before)) return [];
      return { memberId, jobId: (after ?? before)!.id, was, latest, news };
    }),
  );
}

/** Each look says what was on the screen, so that it does not cover a change that the device had yet to get. */
export function* noteLooks(looks: Pick<ScheduleNotice, 'id' | 'seen'>[], memberId: string): Steps<null> {
  const shown = Object.fromEntries(looks.map(({ id, seen }) => [id, seen]));
  const ids = Object.keys(shown);
  const own = yield* find('scheduleNotices', { id: { in: ids }, memberId });
  if (own.length < ids.length) throw notFound('scheduleNotices');
  yield* updateMany(
    'scheduleNotices',
    own
      .filter(({ opened }) => !opened)
      .map((notice) => [
        notice,
        { seen: shown[notice.id], opened: !changeBetween(shown[notice.id], notice.latest) },
      ]),
  );
  return null;
}

/** The changes to what is left of today that their cleaners have not seen. */
export function unopenedToday(notices: ScheduleNotice[], { business, now }: Occasion): ScheduleNotice[] {
  const { end } = spanOfDay(dayOf(now, business.timeZone), business.timeZone);
  return notices.filter(({ opened, seen, latest }) => !opened && touches({ start: now, end }, seen, latest));
}
