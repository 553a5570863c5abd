import type { Place } from '@contracts/places';
import { kindsWith } from '../../customers/history';
import { linksOf } from '../../jobs/links';
import { newJob } from '../../jobs/newJob';
import { addressKeyOf } from '../../places/addresses';
import { find, insertMany, removeMany } from '../../records/steps';
import { addSeries } from '../../series/create';
import { spanOn } from '../../series/visits';
import { streetOf } from '../directory';
import type { Importer } from '../importer';
import { CUSTOMER_HEADERS, withCustomers } from '../naming';
import { byHeaders } from '../table';
import type { UseOf } from '../uses';
import { bookingSign } from './booked';
import { type Schedule, scheduleReader } from './rows';

/** A sheet often gives only the street. The place's whole address links the visit to its notes for the crew. */
const wholeAddress = (address: string, places: Place[]): string =>
  places.find((place) => streetOf(place) === addressKeyOf(address))?.address ?? address;

export const scheduleImporter: Importer<UseOf<'schedules'>, Schedule> = {
  recognise: byHeaders([
    ...CUSTOMER_HEADERS,
    ['service', /(service|job|clean|cleaning)( type| name| title)?|title|type( of \w+)?/],
    ['lastDate', /(end|last|final) date|until|ends/],
    [
      'firstDate',
      /((first|next|start|starting) ?)?((visit|clean|service) )?date|(first|next) (visit|clean)|starts|starting/,
    ],
    ['endTime', /(end|finish)( ?time)?/],
    ['startTime', /(start|arrival)( ?time)?|time/],
    ['duration', /(duration|length)( in)?( \w+)?|hours|hrs|minutes|mins/],
    ['repeats', /repeats?|frequency|recurrence|recurring|how often|schedule/],
    ['weekdays', /(week ?)?days?( of( the)? week)?/],
    ['price', /(price|rate|charge|cost|fee)( per (visit|clean))?|amount|total/],
    ['crew', /(cleaners?|crew|team|staff|employees?|technicians?|assigned to|assignees?)( name)?( \d)?/],
    ['address', /(service |property |job )?address|property|location/],
    // A visit's notes reach its crew, so a plain "Notes" waits for the owner to choose it.
    ['notes', /(crew|cleaner|visit|job) notes?|instructions/],
  ]),
  needs: [['customer', 'email', 'phone'], ['firstDate'], ['repeats']],
  dates: ['firstDate', 'lastDate'],
  reader: scheduleReader,
  signOf: bookingSign,

  kinds: ['series', 'jobs'],
  batchSize: 8,
  *add(items, _importId, context) {
    const schedules = yield* withCustomers(items);
    const team = (yield* find('members', { active: true })).map(({ id }) => id);
    const repeating = [];
    const single = [];
    for (const { id, customer, repeat, firstDate, startTime, durationMinutes, ...listed } of schedules) {
      const times = { startTime, durationMinutes };
      const work = {
        ...listed,
        assigneeIds: listed.assigneeIds.filter((memberId) => team.includes(memberId)),
        address: listed.address
          ? wholeAddress(listed.address, yield* find('places', { customerId: customer.id }))
          : (customer.address ?? ''),
      };
      if (repeat) repeating.push({ ...work, ...times, id, firstDate, repeat });
      else {
        const span = spanOn(firstDate, times, context.business.timeZone);
        single.push({ ...newJob({ ...work, ...span, ...(yield* linksOf(work)) }), id });
      }
    }
    yield* addSeries(repeating, schedules.map(({ firstDate }) => firstDate).sort()[0], context);
    yield* insertMany('jobs', single);
  },

  *undo(ids, touched) {
    const series = yield* find('series', { id: { in: ids } });
    const visits = [
      ...(yield* find('jobs', { seriesId: { in: ids } })),
      ...(yield* find('jobs', { id: { in: ids } })),
    ];
    const scheduleOf = new Map(visits.map(({ id, seriesId }) => [id, ids.includes(id) ? id : seriesId]));

    const usedVisits = visits.filter(({ id }) => touched.has(id)).map(({ id }) => id);
    // A cleaner's notice of a new visit is the import's own doing.
    for (const kind of kindsWith('jobId').filter((name) => name !== 'scheduleNotices')) {
      const records = yield* find(kind, { jobId: { in: [...scheduleOf.keys()] } });
      usedVisits.push(...records.map(({ jobId }) => jobId!));
    }
    const used = new Set([
      ...series.filter(({ id }) => touched.has(id)).map(({ id }) => id),
      ...usedVisits.map((id) => scheduleOf.get(id)),
    ]);

    yield* removeMany(
      'jobs',
      visits.filter(({ id }) => !used.has(scheduleOf.get(id))),
    );
    yield* removeMany(
      'series',
      series.filter(({ id }) => !used.has(id)),
    );
    return used.size;
  },
};
