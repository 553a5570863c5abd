/** Each read decides whether a cleaner has a place's notes. Restamping the place is what makes devices ask. */
import { type SQL, sql } from 'drizzle-orm';
import { addMs, dayOf, HOUR_MS, startOfDay } from '@/domain/calendar/days';
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import { prepared } from '../../db/database';
import { isAmong } from '../../db/statements';
import { sendAhead } from '../../db/transaction';
import type { Versions, WriteScope } from '../../records/storage';
import type { Services } from '../../services';
import { businesses } from '../business/tables';
import { jobs } from '../jobs/tables';
import { places } from './tables';

/** A day can have 25 hours. A restamp too many does no harm. */
const LONG_DAY_HOURS = 25;

/** For a query on places: a job that meets the condition takes place there. */
export const hasVisit = (condition: SQL): SQL => sql`exists (select from ${jobs}
  where ${jobs.businessId} = ${places.businessId} and ${jobs.customerId} = ${places.customerId}
    and ${jobs.placeId} = ${places.id} and ${jobs.deletedAt} is null and ${condition})`;

const withNotes = sql`${places.crewNotes} is not null and ${places.deletedAt} is null`;

const restamp = ({ db, businessId, stamp }: WriteScope, condition: SQL): void =>
  sendAhead(
    db,
    sql`update ${places} set updated_at = ${stamp} where business_id = ${businessId} and ${withNotes} and ${condition}`,
  );

const whenAndWhere = ({ start, end, status, placeId }: Job): string =>
  [start, end, status === 'cancelled', placeId].join();

/** For visits that were moved, cancelled or brought back. A change of crew restamps places as it does customers. */
export function restampVisited(scope: WriteScope, versions: Versions<Job>[]): void {
  const ids = versions
    .flatMap(({ before, after }) =>
      before && after && whenAndWhere(before) !== whenAndWhere(after) ? [before, after] : [],
    )
    .flatMap(({ placeId }) => placeId ?? []);
  if (ids.length > 0) restamp(scope, sql`${places.id} ${isAmong([...new Set(ids)])}`);
}

/** Once a business's day has turned, restamps the places whose notes that may have given to someone or taken away. */
export async function turnCrewNotes({ database, writer, changes, clock }: Services): Promise<void> {
  const now = clock();
  const visited = hasVisit(sql`${jobs.start} < ${addMs(now, 2 * LONG_DAY_HOURS * HOUR_MS)}
    and ${jobs.end} > ${places.updatedAt} - make_interval(hours => ${LONG_DAY_HOURS})`);
  const candidates = await prepared<{ id: string; timeZone: string; oldest: Instant }>(
    database.db,
    sql`select b.id, b.time_zone as "timeZone", min(${places.updatedAt}) as oldest
      from ${places} join ${businesses} b using (business_id) where ${withNotes} and ${visited} group by 1, 2`,
  );
  for (const { id, timeZone, oldest } of candidates) {
    const midnight = startOfDay(dayOf(now, timeZone), timeZone);
    if (oldest >= midnight) continue;
    await writer.inBusiness(id, { action: 'turnCrewNotes' }, async (tx) =>
      restamp(tx, sql`${places.updatedAt} < ${midnight} and ${visited}`),
    );
    changes.announce(id);
  }
}
