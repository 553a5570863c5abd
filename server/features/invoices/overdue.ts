/** Reads work Overdue out for themselves. This stores it, so that a caller who polls for changes hears of it too. */
import { sql } from 'drizzle-orm';
import { dayOf } from '@/domain/calendar/days';
import type { Occasion } from '@/domain/records/operation';
import { find, type Steps, update } from '@/domain/records/steps';
import type { Day } from '@contracts/stored';
import { prepared } from '../../db/database';
import type { Services } from '../../services';
import { businesses } from '../business/tables';
import { invoices } from './tables';

const BATCH = 200;

/** Answers with whether there may be more. */
function* turnBatch({ business, now }: Occasion): Steps<boolean> {
  const late = { status: 'sent', dueDate: { lt: dayOf(now, business.timeZone) } } as const;
  const turned = yield* find('invoices', late, { limit: BATCH });
  for (const invoice of turned) yield* update('invoices', invoice, { status: 'overdue' });
  return turned.length === BATCH;
}

export async function markOverdue({ database, writer, clock }: Services): Promise<void> {
  const now = clock();
  // No zone is more than a day ahead of UTC, so nothing due later than UTC's today can be late.
  const candidates = await prepared<{ id: string; timeZone: string; firstDue: Day }>(
    database.db,
    sql`select b.id, b.time_zone as "timeZone", min(i.due_date) as "firstDue"
      from ${invoices} i join ${businesses} b using (business_id)
      where i.status = 'sent' and i.due_date <= ${dayOf(now, 'UTC')} group by 1, 2`,
  );
  for (const { id, timeZone, firstDue } of candidates) {
    let more = firstDue < dayOf(now, timeZone);
    while (more) {
      more = await writer.inBusiness(id, { action: 'markOverdue' }, (tx, context) =>
        tx.run(turnBatch(context)),
      );
    }
  }
}
