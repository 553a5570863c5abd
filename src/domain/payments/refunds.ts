import { sum } from '../money/amounts';
import type { Adjustment } from './events';

interface Refunds {
  totalMinor: number;
  /** A refund failed, and no later one has made up for it. */
  fellShort: boolean;
}

/**
 * Stripe reports a running total with each refund, and takes a refund out of it again if it fails. With the
 * refunds that went on to fail taken off, the totals only ever rise, so the greatest of them is the latest.
 */
export function refundsOf(adjustments: Adjustment[]): Refunds {
  const reports = adjustments.filter((adjustment) => adjustment.type === 'refunded');
  const failureEvents = adjustments.filter((adjustment) => adjustment.type === 'refundFailed');
  const failures = [...new Map(failureEvents.map((failure) => [failure.refundId, failure])).values()];

  const doomedAt = (time: number): number =>
    sum(
      failures.filter(({ madeAt, at }) => madeAt <= time && time <= at).map(({ amountMinor }) => amountMinor),
    );
  const totalMinor = Math.max(0, ...reports.map((report) => report.totalMinor - doomedAt(report.at)));
  return { totalMinor, fellShort: reports.some((report) => report.totalMinor > totalMinor) };
}
