import { addMs, DAY_MS } from '@/domain/calendar/days';

export const admin = [
  ['/series', /Every 2 weeks/],
  ['/series', 'Starting on', 'Hand over'],
  ['/series/prices', 'Round up to a whole amount'],
  ['/series/[id]', 'Last day off', 'Pause'],
];

export async function addRecords({ owner, customer, job }) {
  const [start, end] = [job.start, job.end].map((instant) => addMs(instant, 30 * DAY_MS));
  const { id } = await owner.change('createRequest', { name: customer.name, phone: '361 555 0117' });
  const repeat = { every: 2, unit: 'week', count: 3 };
  const accepted = await owner.change('acceptRequest', { id, customerId: customer.id, start, end, repeat });
  return { series: { id: accepted.job.seriesId } };
}
