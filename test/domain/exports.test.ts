import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bookLines } from '@/domain/exports/books';
import { csvText } from '@/domain/exports/csv';
import { totalsOf } from '@/domain/invoices/totals';
import { sum } from '@/domain/money/amounts';
import { holds } from '../support/property';
import { cents } from '../support/reports';

const anyLine = fc.record({
  description: fc.constant('Clean'),
  qty: fc.oneof(
    fc.integer({ min: 1, max: 9 }),
    fc.integer({ min: 1, max: 9_000 }).map((n) => n / 1000),
  ),
  unitPriceMinor: fc.integer({ min: -2_000, max: 50_000 }),
});

test("an invoice's exported lines multiply out exactly, and add up to its subtotal and its tax", () => {
  holds(
    fc.property(fc.array(anyLine, { minLength: 1 }), fc.nat(30_000), (lines, rate) => {
      const totals = totalsOf(lines, rate / 1000);
      fc.pre(totals.subtotalMinor >= 0);
      const written = bookLines({ lines, ...totals } as never, { currency: 'USD' } as never);
      const products = written.map(({ qty, rate: price }) => Math.round(Number(qty) * 1000) * cents(price));
      assert.equal(sum(products), totals.subtotalMinor * 1000);
      assert.equal(sum(written.map(({ tax }) => cents(tax))), totals.taxMinor);
    }),
  );
});

test('a formula in the middle of a cell is escaped, and a list or a phone number is not', () => {
  const cell = (text) => csvText([[text]], { bom: false }).slice(1, -3);
  assert.equal(cell('a;=1\n-2+cmd|x; +SUM(1)'), "a;'=1\n'-2+cmd|x;' +SUM(1)");
  assert.equal(cell('Do:\n- oven (inside); +1 202 555 0143'), 'Do:\n- oven (inside); +1 202 555 0143');
});
