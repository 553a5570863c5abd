import { sql } from 'drizzle-orm';
import { clockTimeOf } from '@/domain/calendar/days';
import { remindOfInvoices } from '@/domain/chasing/reminders';
import { remindOfVisits } from '@/domain/messages/visitReminders';
import { prepared } from '../../db/database';
import type { Services } from '../../services';
import { businesses } from '../business/tables';

/** By the business's clocks. Nobody is reminded of anything at night. */
const DAYTIME = { from: '09:00', until: '20:00' };

export async function queueReminders({ database, writer, clock }: Services): Promise<void> {
  const reminding = await prepared<{ id: string; timeZone: string }>(
    database.db,
    sql`select id, time_zone as "timeZone" from ${businesses}
      where messaging @> '{"on": {"visitReminder": true}}' or messaging @> '{"on": {"overdueReminder": true}}'`,
  );
  for (const { id, timeZone } of reminding) {
    const time = clockTimeOf(clock(), timeZone);
    if (time < DAYTIME.from || time >= DAYTIME.until) continue;
    await writer.inBusiness(id, { action: 'queueReminders' }, async (tx, context) => {
      await tx.run(remindOfVisits(context));
      await tx.run(remindOfInvoices(context));
    });
  }
}
