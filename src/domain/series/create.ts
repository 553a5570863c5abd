import type { InputOf } from '@contracts/endpoint';
import type { Job } from '@contracts/jobs';
import { fieldRefusal, refusal } from '@contracts/refusal';
import type { Repeat, Rule, Series, seriesEndpoints, Terms } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { clockTimeOf, dayOf, MINUTE_MS } from '../calendar/days';
import { linksOf } from '../jobs/links';
import { newJob } from '../jobs/newJob';
import { checkTimes, scheduleJob } from '../jobs/operations';
import type { Span } from '../jobs/times';
import type { Context } from '../records/operation';
import { type Fields, insert, insertMany, need, type Steps, update } from '../records/steps';
import { departedIds } from './plan';
import { checkNear, newRule } from './rules';
import { horizonOf, isOver, type Slot, slotsThrough, slotsUntil, standingOf } from './slots';
import { pick } from './terms';
import { HANDED_ON, newVisit, spanOn } from './visits';

type SeriesInput = InputOf<typeof seriesEndpoints.create>;
type Times = Pick<Terms, 'startTime' | 'durationMinutes'>;
type Outline = Rule & Times & { id: string };

export function timesOfSpan({ start, end }: Span, timeZone: string): Times {
  checkTimes({ start, end });
  return {
    startTime: clockTimeOf(start, timeZone),
    durationMinutes: Math.ceil((Date.parse(end) - Date.parse(start)) / MINUTE_MS),
  };
}

function newSeries(
  model: Fields<'jobs'>,
  outline: Outline,
  context: Context,
): Required<Fields<'series'>> & { id: string } {
  const rules = { ...outline, earlierRules: [], weekStartsOn: context.business.weekStartsOn };
  return {
    ...pick(model as Required<Job>, ['customerId', ...HANDED_ON]),
    ...rules,
    ...standingOf(rules, context),
    earlierTerms: [],
    pauses: [],
    deletedSlots: [],
  };
}

const firstSlots = (series: Series, context: Context): Slot[] =>
  slotsThrough(series, horizonOf(series, context)).filter(({ day }) => !isOver(series, day));

/** The job becomes the first visit. The others are made from `from` on. */
function* beginWith(
  job: Job,
  outline: Outline,
  from: Day,
  context: Context,
): Steps<{ series: Series; job: Job }> {
  const series = yield* insert('series', outline.id, newSeries(job, outline, context));
  const [first, ...later] = firstSlots(series, context);
  const departed = yield* departedIds();
  yield* insertMany(
    'jobs',
    later.filter(({ day }) => day >= from).map((slot) => newVisit(context.newId(), series, slot, departed)),
  );
  return { series, job: yield* update('jobs', job, { seriesId: series.id, slot: first.name }) };
}

export function* createSeries(
  { id, firstDate, repeat, startTime, durationMinutes, ...fields }: SeriesInput,
  context: Context,
): Steps<Series> {
  const { weekStartsOn, timeZone } = context.business;
  checkNear('firstDate', firstDate, context);
  const rule = newRule(repeat, firstDate, weekStartsOn);
  const outline = { ...rule, startTime, durationMinutes, id: id ?? context.newId() };
  const job = yield* scheduleJob({ ...fields, ...spanOn(rule.firstDate, outline, timeZone) }, context);
  return (yield* beginWith(job, outline, firstDate, context)).series;
}

/** A job that was done weeks ago gets no visits for the days since. */
export function* repeatJob(job: Job, repeat: Repeat, context: Context): Steps<{ series: Series; job: Job }> {
  if (job.seriesId) throw refusal('already_exists', 'This job repeats already.');
  yield* need('customers', job.customerId, 'customerId');
  const { weekStartsOn, timeZone } = context.business;
  const day = dayOf(job.start, timeZone);
  checkNear('start', day, context);
  const rule = newRule(repeat, day, weekStartsOn);
  if (rule.firstDate !== day) throw fieldRefusal('start', 'Choose a date on which the job repeats.');
  const outline = { ...rule, ...timesOfSpan(job, timeZone), id: context.newId() };
  return yield* beginWith(job, outline, dayOf(context.now, timeZone), context);
}

/**
 * For schedules that were kept elsewhere until now: `firstDate` only sets the rhythm, and visits begin at `from`.
 * The caller answers for the customers and the crew, and gives each address.
 */
export function* addSeries(
  list: (Omit<SeriesInput, 'attachmentKeys'> & { id: string; address: string })[],
  from: Day,
  context: Context,
): Steps<Series[]> {
  const { weekStartsOn, timeZone } = context.business;
  const rows = [];
  for (const { id, firstDate, repeat, startTime, durationMinutes, ...fields } of list) {
    const rule = newRule(repeat, firstDate, weekStartsOn);
    const { day } = slotsUntil(
      { ...rule, weekStartsOn, earlierRules: [] },
      (slot) => slot.day >= from,
    ).pop()!;
    const outline = { ...rule, firstDate: day, startTime, durationMinutes, id };
    const model = newJob({ ...fields, ...spanOn(day, outline, timeZone) });
    rows.push(newSeries({ ...model, ...(yield* linksOf(model)) }, outline, context));
  }
  const added = yield* insertMany('series', rows);
  yield* insertMany(
    'jobs',
    added.flatMap((series) =>
      firstSlots(series, context).map((slot) => newVisit(context.newId(), series, slot, [])),
    ),
  );
  return added;
}
