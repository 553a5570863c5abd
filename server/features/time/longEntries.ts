/** Stores the flag of entries that have run past 16 hours, so that a caller who polls for changes hears of it. */
import { sql } from 'drizzle-orm';
import { addMs, MINUTE_MS } from '@/domain/calendar/days';
import { get, update } from '@/domain/records/steps';
import { flagsAt, LONG_MINUTES } from '@/domain/time/flags';
import { prepared } from '../../db/database';
import type { Services } from '../../services';
import { timeEntries } from './tables';

export async function flagLongEntries({ database, writer, clock }: Services): Promise<void> {
  const turned = await prepared<{ businessId: string; id: string }>(
    database.db,
    sql`select business_id as "businessId", id from ${timeEntries}
      where clock_out is null and deleted_at is null and 'long' <> all(flags || cleared_flags)
        and clock_in < ${addMs(clock(), -LONG_MINUTES * MINUTE_MS)}`,
  );
  for (const { businessId, id } of turned) {
    await writer.inBusiness(businessId, { action: 'flagLongEntries' }, async (tx, { now }) => {
      const entry = await tx.run(get('timeEntries', id));
      if (entry) await tx.run(update('timeEntries', entry, { flags: flagsAt(entry, now) }));
    });
  }
}
