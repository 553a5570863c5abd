import { addDays, dayOf, instantAt } from '@/domain/calendar/days';
import { addJob } from './callers';

/** A zone in which it is between 12 and 1 PM. */
export function middayZone(now = new Date()) {
  const hoursWest = now.getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** A business in which it is between 12 and 1 PM on the fourth day of the week, whenever the test runs. */
export async function middayBusiness(server) {
  const now = new Date();
  const timeZone = middayZone(now);
  const today = dayOf(now.toISOString(), timeZone);
  const founder = await server.newOwner();
  const weekStartsOn = new Date(addDays(today, -3)).getUTCDay();
  const owner = { ...founder, business: await founder.patch('/business', { timeZone, weekStartsOn }) };

  /** `at(1, '09:00')` is nine tomorrow. */
  const at = (days, time) => instantAt(addDays(today, days), time, timeZone);

  /** A job for a new customer of that name, taken as far as `status`. */
  async function book(name, start, { status = 'scheduled', ...fields } = {}) {
    const customer = await owner.post('/customers', { name });
    const job = await addJob(owner, { customerId: customer.id, start, ...fields });
    if (status === 'completed') await owner.patch(`/jobs/${job.id}`, { status: 'in_progress' });
    return owner.patch(`/jobs/${job.id}`, { status });
  }

  return { owner, today, at, book };
}
