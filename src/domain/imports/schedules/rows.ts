import * as field from '@contracts/fields';
import type { JobFields } from '@contracts/jobs';
import { dayOf } from '../../calendar/days';
import { find, type Steps } from '../../records/steps';
import { checkNear } from '../../series/rules';
import { spanOn } from '../../series/visits';
import { repeatInWords } from '../../series/words';
import { formatFor } from '../../text/format';
import { fold } from '../../text/search';
import { amountReader } from '../amounts';
import { checked, quoted, type Reader, type Reading } from '../importer';
import { customerNamed } from '../naming';
import { cellsByUse, type Table } from '../table';
import type { UseOf } from '../uses';
import { bookedKeys, bookingKey, bookingSign } from './booked';
import { crewNamed } from './crew';
import { type Timing, timingReader } from './timing';

/** Its address is blank if the row gives none. */
export type Schedule = Timing & Required<Omit<JobFields, 'start' | 'end' | 'attachmentKeys'>>;

/** More strangers than this are a wrong column, not a team. */
const MOST_OFFERED = 50;

export function* scheduleReader(table: Table<UseOf<'schedules'>>, reading: Reading): Steps<Reader<Schedule>> {
  const { business, now, options, directory, wasImported } = reading;
  const format = formatFor(business);
  const from = options.from ?? dayOf(now, business.timeZone);
  checkNear('from', from, reading);
  const byUse = cellsByUse(table.columns);
  const amountIn = amountReader(table, ['price'], business.currency);
  const timingIn = timingReader(table.columns, from, reading);

  const team = yield* find('members', { active: true });
  const services = new Map((yield* find('services', {})).map((service) => [fold(service.name), service]));
  const series = yield* find('series', {});
  const running = new Map(
    series.flatMap((one) => ((one.lastDate ?? from) < from ? [] : [[one.customerId, one]])),
  );
  const booked = yield* bookedKeys(series, from, business);
  const added = new Map<string, Schedule>();
  const unknownCrew = new Set<string>();

  return {
    read(cells, mention) {
      const row = byUse(cells);
      const address = checked('The address', field.address, row.first('address').replaceAll('\n', ', '));
      const customer = customerNamed(row, directory, business.country, address);
      const service = services.get(fold(row.first('service')));
      const serviceType = service?.name ?? checked('The service', field.shortText, row.first('service'));
      const [, price, perHour] = /^(.*?)((?:\/| per | an ) ?h(?:ou)?r?)?$/is.exec(row.first('price'))!;
      const crew = crewNamed(
        row.all('crew').map((cell) => checked('The cleaners', field.shortText, cell)),
        team,
      );
      const item: Schedule = {
        ...timingIn(row, service?.durationMinutes),
        customerId: customer.id,
        title: serviceType || 'Visit',
        serviceType,
        address,
        assigneeIds: crew.members.map(({ id }) => id),
        priceMinor: price ? amountIn('price', price) : (service?.priceMinor ?? 0),
        hourly: price ? Boolean(perHour) : (service?.hourly ?? false),
        checklist: service?.checklist ?? [],
        notes: checked('The notes', field.notes, row.all('notes').join('\n')),
      };

      function shown(): string[] {
        const { start, end } = spanOn(item.firstDate, item, business.timeZone);
        return [
          customer.name,
          item.title,
          item.repeat ? repeatInWords(item.repeat) : 'Once',
          `${format.day(item.firstDate)}, ${format.timeRange(start, end)}`,
          format.money(item.priceMinor) + (item.hourly ? '/h' : ''),
          crew.members.map(({ name }) => name).join(', '),
        ];
      }

      const key = bookingKey(item, business);
      if (booked.has(key) || wasImported(customer.id, bookingSign(item, business))) return { shown };
      for (const name of crew.unknown) {
        mention.problem(`${quoted(name)} is not on your team, so the visits are made without them.`);
        if (field.requiredText.safeParse(name).success) unknownCrew.add(name);
      }
      for (const name of crew.unclear) {
        mention.problem(
          `Several of your team are called ${quoted(name)}, so the visits are made without them.`,
        );
      }

      // Some sheets have a row for each cleaner of a pair.
      const earlier = added.get(key + item.title);
      if (earlier) {
        earlier.assigneeIds = [...new Set([...earlier.assigneeIds, ...item.assigneeIds])];
        return { shown };
      }
      added.set(key + item.title, item);
      const other = item.repeat && running.get(customer.id);
      if (other)
        mention.remark(`${customer.name} has another schedule already: ${repeatInWords(other.repeat)}.`);
      return { item, shown };
    },
    summary: () => ({ unknownCrew: unknownCrew.size > MOST_OFFERED ? [] : [...unknownCrew] }),
  };
}
