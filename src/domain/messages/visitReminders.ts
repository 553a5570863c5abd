import type { Day } from '@contracts/stored';
import { addDays, addMs, dayOf } from '../calendar/days';
import type { Context, Occasion } from '../records/operation';
import type { Where } from '../records/query';
import { find, type Steps } from '../records/steps';
import { spanOfDay } from '../schedule/periods';
import type { Compose } from './letter';
import { QUIET_MS, tellCustomers } from './queue';
import { isOn } from './topics';
import { visitReminderWords } from './visitWords';

function comingOn(day: Day, { business, now }: Occasion): Where<'jobs'> {
  const { start, end } = spanOfDay(day, business.timeZone);
  return { status: 'scheduled', start: { gte: start, gt: now, lt: end } };
}

/** Once for each customer with a visit tomorrow. A visit that is still being edited waits for a later round. */
export function* remindOfVisits(context: Context): Steps<void> {
  const { business, now } = context;
  if (!isOn(business, 'visitReminder')) return;
  const tomorrow = addDays(dayOf(now, business.timeZone), 1);
  const visits = yield* find('jobs', {
    ...comingOn(tomorrow, context),
    updatedAt: { lte: addMs(now, -QUIET_MS) },
  });
  yield* tellCustomers(
    { kind: 'visitReminder', topics: ['visitReminder'], key: tomorrow, when: 'now' },
    visits,
    context,
  );
}

export const visitReminderLetter: Compose = function* ({ recipientId: customerId, key }, sending) {
  const visits = yield* find('jobs', { ...comingOn(key!, sending), customerId }, { order: { by: 'start' } });
  return sending.wants('visitReminder') && visits.length > 0
    ? visitReminderWords(visits, sending.business)
    : null;
};
