import { sql } from 'drizzle-orm';
import { CASH_TO_RECORD, NOT_DELIVERED, PAYMENTS_TO_REVIEW } from '@/domain/billing/attention';
import { unbilledVisits } from '@/domain/billing/unbilled';
import type { Occasion } from '@/domain/records/operation';
import type { Where } from '@/domain/records/query';
import { payPeriodsToApprove, unfinishedBy } from '@/domain/reports/monthEnd';
import { flagsAt, needsReview } from '@/domain/time/flags';
import type { AnswerOf } from '@contracts/endpoint';
import type { Kind } from '@contracts/kinds';
import type { monthEndEndpoint } from '@contracts/reports';
import type { Day } from '@contracts/stored';
import { prepared } from '../../db/database';
import { runSteps } from '../../records/runSteps';
import { allOf, findRecords, notDeleted, toConditions } from '../../records/select';
import { type Scope, STORAGE } from '../../records/storage';

/** Drafts and money count whatever their date, since a month's invoices are mostly made after it. */
export async function readMonthEnd(
  scope: Scope,
  lastDay: Day,
  occasion: Occasion,
): Promise<AnswerOf<typeof monthEndEndpoint>> {
  async function count<K extends Kind>(kind: K, where: Where<K>): Promise<number> {
    const [row] = await prepared<{ count: number }>(
      scope.db,
      sql`select count(*) from ${STORAGE[kind].table}
        where business_id = ${scope.businessId} and ${allOf([notDeleted(kind), ...toConditions(kind, where)])}`,
    );
    return row.count;
  }

  const day = { lte: lastDay };
  const running = await findRecords(scope, 'timeEntries', { where: { clockOut: null, day } });
  const turnedLong = running.filter(
    (entry) => !needsReview(entry) && flagsAt(entry, occasion.now).length > 0,
  );
  const flagged = turnedLong.length + (await count('timeEntries', { day, flags: { not: [] } }));
  const unbilled = await runSteps({ ...scope, stamp: occasion.now }, unbilledVisits(occasion, lastDay), []);
  return {
    open: {
      unfinished: await count('jobs', unfinishedBy(lastDay, occasion)),
      hours: flagged + (await count('timeClaims', { day, status: 'waiting' })),
      unbilled: unbilled.jobs.length,
      payments: (await count('payments', PAYMENTS_TO_REVIEW)) + (await count('cashReports', CASH_TO_RECORD)),
      drafts: await count('invoices', { status: 'draft' }),
      undelivered: await count('invoices', NOT_DELIVERED),
      payPeriods: payPeriodsToApprove(lastDay, occasion),
    },
    waiting: unbilled.waiting,
  };
}
