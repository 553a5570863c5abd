import { CHARGEABLE } from '../billing/unbilled';
import { addMonths, startOfDay } from '../calendar/days';
import type { WorkingDays } from '../records/kindRules';
import type { Where } from '../records/query';

/** Bounded, or a business that bills elsewhere would carry every job it ever did. */
const MONTHS_BACK = 3;

/** The jobs that Home watches, which reach back past a device's working days. */
export function looseEnds({
  from,
  to,
  timeZone,
}: WorkingDays): [unstarted: Where<'jobs'>, ...chargeable: Where<'jobs'>[]] {
  const start = { gte: startOfDay(addMonths(from, -MONTHS_BACK), timeZone), lt: startOfDay(to, timeZone) };
  return [{ status: 'scheduled', start }, ...CHARGEABLE.map((chargeable) => ({ ...chargeable, start }))];
}
