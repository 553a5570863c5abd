/** What a series makes of one visit: a new one, or the changes to one that it has. */
import equal from 'fast-deep-equal';
import type { Job } from '@contracts/jobs';
import { handedOn, type Series, type Terms } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { addMs, dayOf, instantAt, MINUTE_MS } from '../calendar/days';
import { newJob } from '../jobs/newJob';
import type { Span } from '../jobs/times';
import type { Fields } from '../records/steps';
import { isOff, type Slot } from './slots';
import { pick, termsOn } from './terms';

export const HANDED_ON = handedOn.keyof().options;
const TIMES = ['startTime', 'durationMinutes'] as const;

/** Fields that count as set by hand when another is, and the other way round. */
const GOES_WITH: Record<string, string> = {
  customerId: 'address',
  placeId: 'address',
  serviceId: 'serviceType',
  hourly: 'priceMinor',
};
export const mainField = (name: string): string => GOES_WITH[name] ?? name;

export type NewVisit = Required<Fields<'jobs'>> & { id: string };

export interface VisitEdit {
  visit: Job;
  fields: Partial<Fields<'jobs'>>;
  /** What would have changed too, had it not been set by hand. */
  kept?: string[];
}

/** One series before and after a change. */
export interface Revision {
  before: Series;
  after: Series;
  /** The first day that it concerns. By default, today. */
  from?: Day;
  /** Days on which even a visit that was brought back or moved there by hand is cancelled. */
  clears?(day: Day): boolean;
  /** The visit in whose form the change was typed, and the series' fields that were. */
  edited?: { id: string; fields: string[] };
}

export function spanOn(day: Day, terms: Pick<Terms, (typeof TIMES)[number]>, timeZone: string): Span {
  const start = instantAt(day, terms.startTime, timeZone);
  return { start, end: addMs(start, terms.durationMinutes * MINUTE_MS) };
}

/** A series goes on naming someone who has left, so that it can be handed over. Visits are not given to them. */
function termsFor(series: Series, day: Day, departed: string[]): Terms {
  const terms = termsOn(series, day);
  return { ...terms, assigneeIds: terms.assigneeIds.filter((id) => !departed.includes(id)) };
}

export function newVisit(id: string, series: Series, { name, day }: Slot, departed: string[]): NewVisit {
  const terms = termsFor(series, day, departed);
  const identity = { customerId: series.customerId, seriesId: series.id, slot: name };
  return {
    id,
    ...newJob({ ...pick(terms, HANDED_ON), ...spanOn(day, terms, series.timeZone), ...identity }),
  };
}

/** Work has begun, or the cancellation is being charged for. No change of its series reaches it. */
export const isSettled = ({ status, cancellationFeeMinor }: Job): boolean =>
  status === 'cancelled' ? Boolean(cancellationFeeMinor) : status !== 'scheduled';

export const isSkipped = ({ status, handSet = [] }: Job): boolean =>
  status === 'cancelled' && handSet.includes('status');

/** `due` is the day of the visit's slot before and after the change, where the series has that slot. */
export function reviseVisit(
  visit: Job,
  due: { before?: Day; after?: Day },
  { before, after, clears, edited }: Revision,
  departed: string[],
): VisitEdit {
  const typed = edited?.id === visit.id ? edited.fields.map(mainField) : [];
  const released = typed.includes('firstDate') ? [...typed, 'start', 'end'] : typed;
  const handSet = visit.handSet!.filter((name) => !released.includes(mainField(name)));
  const byHand = (name: string): boolean => handSet.some((set) => mainField(set) === mainField(name));

  const dayBefore = dayOf(visit.start, before.timeZone);
  const day = (!byHand('start') && due.after) || dayBefore;
  const [was, terms] = [termsOn(before, dayBefore), termsOn(after, day)];
  const differs = (name: keyof Terms): boolean =>
    typed.includes(mainField(name)) || !equal(was[name], terms[name]);

  const wanted = termsFor(after, day, departed);
  const reached = HANDED_ON.filter((name) => differs(name) && !equal(visit[name], wanted[name]));
  const shifts = TIMES.some(differs) || due.before !== due.after || before.timeZone !== after.timeZone;
  const retimed = byHand('start') ? TIMES.some((name) => typed.includes(name)) : shifts || day !== dayBefore;

  const wasOff = !due.before || isOff(before, dayBefore);
  const off = !due.after || isOff(after, day);
  const turns = off ? !wasOff || clears?.(day) : wasOff && !isSkipped(visit);

  return {
    visit,
    fields: {
      ...pick(
        wanted,
        reached.filter((name) => !byHand(name)),
      ),
      ...(retimed && spanOn(day, terms, after.timeZone)),
      ...(turns && { status: off ? 'cancelled' : 'scheduled' }),
      handSet: turns && !isSkipped(visit) ? handSet.filter((name) => name !== 'status') : handSet,
    },
    kept: [...(shifts && !retimed ? ['start'] : []), ...reached.filter(byHand)],
  };
}
