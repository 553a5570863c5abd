import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '@/domain/money/amounts';
import { refundsOf } from '@/domain/payments/refunds';
import { holds } from '../support/property';

const refund = fc.record({
  amountMinor: fc.integer({ min: 1, max: 5_000 }),
  failsAfter: fc.option(fc.integer({ min: 0, max: 5 })),
});

/** Refunds are made at even seconds, and fail at odd ones. */
function reportsOf(refunds) {
  const timed = refunds.map(({ amountMinor, failsAfter }, index) => ({
    amountMinor,
    refundId: `re_${index}`,
    madeAt: 2 * index,
    at: failsAfter === null ? Infinity : 2 * (index + failsAfter) + 1,
  }));
  const totalAt = (time) =>
    sum(timed.filter(({ madeAt, at }) => madeAt <= time && at > time).map(({ amountMinor }) => amountMinor));
  return [
    ...timed.map(({ madeAt }) => ({ type: 'refunded', at: madeAt, totalMinor: totalAt(madeAt) })),
    ...timed.filter(({ at }) => at < Infinity).map((failed) => ({ ...failed, type: 'refundFailed' })),
  ];
}

test('the refunded total is that of the refunds which did not fail, in whatever order and however often they are reported', () => {
  holds(
    fc.property(fc.array(refund, { maxLength: 6 }), fc.gen(), (refunds, draw) => {
      const twice = [...reportsOf(refunds), ...reportsOf(refunds)];
      const delivered = draw(fc.shuffledSubarray, twice, { minLength: twice.length });
      const kept = refunds.filter(({ failsAfter }) => failsAfter === null);
      assert.equal(refundsOf(delivered).totalMinor, sum(kept.map(({ amountMinor }) => amountMinor)));
    }),
  );
});
