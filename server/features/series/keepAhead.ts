import { sql } from 'drizzle-orm';
import { addDays, dayOf } from '@/domain/calendar/days';
import { groupBy, inChunks } from '@/domain/lists';
import { DAYS_AHEAD } from '@/domain/series/slots';
import { keepUp } from '@/domain/series/upkeep';
import type { Day } from '@contracts/stored';
import { prepared } from '../../db/database';
import type { Services } from '../../services';
import { businesses } from '../business/tables';
import { customers } from '../customers/tables';
import { series } from './tables';

/** Weekly, that is about 200 visits. */
export const SERIES_PER_BATCH = 8;

interface Candidate {
  id: string;
  businessId: string;
  timeZone: string;
  unplannedFrom: Day;
  outdated: boolean;
}

export async function keepSeriesAhead(
  { database, writer, clock, log }: Services,
  { businessId: only }: { businessId?: string },
): Promise<void> {
  const now = clock();
  const horizonIn = (timeZone: string): Day => addDays(dayOf(now, timeZone), DAYS_AHEAD);
  // No zone is more than a day ahead of UTC.
  const candidates = await prepared<Candidate>(
    database.db,
    sql`select s.id, business_id as "businessId", b.time_zone as "timeZone", unplanned_from as "unplannedFrom", outdated
      from ${series} s join ${businesses} b using (business_id) join ${customers} c using (business_id),
        lateral (select s.time_zone <> b.time_zone
          or (c.deleted_at is not null and coalesce(last_date >= ${dayOf(now, 'UTC')}, true)) as outdated) o
      where c.id = s.customer_id and s.deleted_at is null ${only ? sql`and business_id = ${only}` : undefined}
        and (outdated or unplanned_from <= ${addDays(horizonIn('UTC'), 1)})`,
  );
  const due = candidates.filter((one) => one.outdated || one.unplannedFrom <= horizonIn(one.timeZone));
  for (const [businessId, theirs] of groupBy(due, (one) => one.businessId)) {
    for (const batch of inChunks(theirs, SERIES_PER_BATCH)) {
      const ids = batch.map(({ id }) => id);
      // One batch that fails must not starve the others. The next run takes it up again.
      await writer
        .inBusiness(businessId, { action: 'keepSeriesAhead' }, (tx, context) => tx.run(keepUp(ids, context)))
        .catch((error) => log.error(error));
    }
  }
}
