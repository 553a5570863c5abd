/** Who is away when. Time off is counted in whole days of the business's calendar. */
import type { Absence } from '@contracts/crew';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { addMs, type DayRange, dayOf } from '../calendar/days';
import type { Span } from '../schedule/periods';
import type { Format } from '../text/format';

export const awayOn = ({ from, to }: DayRange, absences: Absence[]): Absence[] =>
  absences.filter((absence) => absence.from <= to && from <= absence.to);

/** A job that ends at midnight does not reach into the next day. */
export const awayDuring = ({ start, end }: Span, absences: Absence[], timeZone: string): Absence[] =>
  awayOn({ from: dayOf(start, timeZone), to: dayOf(addMs(end, -1), timeZone) }, absences);

/** A visit of the member who is away that has not been started, and whose day is not over. */
export const needsCover = (job: Job, absence: Absence, today: Day, timeZone: string): boolean =>
  job.status === 'scheduled' &&
  job.assigneeIds.includes(absence.memberId) &&
  awayDuring(job, [absence], timeZone).length > 0 &&
  dayOf(job.end, timeZone) >= today;

/** Thu, Jan 14, or Jan 14 – Jan 18, 2027. */
export const daysAway = (days: DayRange, format: Format): string =>
  days.from === days.to ? format.day(days.from) : format.dayRange(days);
