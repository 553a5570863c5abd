import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inCalls } from '@/domain/billing/proposals';
import { sum } from '@/domain/money/amounts';
import { oldestFirst, sharesOf } from '@/domain/payments/spread';
import { holds } from '../support/property';

test('a spread sum loses no cent, and reaches an invoice only once all before it are paid', () => {
  const balances = fc.array(fc.integer({ min: 1, max: 20_000 }));
  holds(
    fc.property(balances, fc.nat(100_000), (owed, amountMinor) => {
      const shares = sharesOf(
        amountMinor,
        owed.map((balanceMinor) => ({ balanceMinor })),
      ).map((share) => share.amountMinor);
      assert.equal(sum(shares), Math.min(amountMinor, sum(owed)));
      assert.ok(
        shares.every((share, index) =>
          index < shares.length - 1 ? share === owed[index] : share <= owed[index],
        ),
      );
    }),
  );
});

test('of two invoices from one day, the lower number is the older', () => {
  const invoices = ['INV-10000', 'INV-9999'].map((number) => ({
    number,
    issueDate: '2027-01-04',
    dueDate: '2027-01-18',
  }));
  assert.equal(oldestFirst(invoices)[0].number, 'INV-9999');
});

test('a batch is dealt into calls of at most 200 visits, with every invoice whole and in order', () => {
  holds(
    fc.property(fc.array(fc.integer({ min: 1, max: 200 })), (sizes) => {
      const orders = sizes.map((size, index) => ({ jobIds: Array(size).fill(index) }));
      const calls = inCalls(orders);
      assert.deepEqual(calls.flat(), orders);
      assert.ok(calls.every((call) => call.length > 0 && call.flatMap(({ jobIds }) => jobIds).length <= 200));
    }),
  );
});
