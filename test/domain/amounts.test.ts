import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimalText, parseDecimal, scaleAmount } from '@/domain/money/amounts';
import { formatFor } from '@/domain/text/format';
import { holds } from '../support/property';

const amounts = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 });

test('scaling lands within half a unit of the exact fraction, and a half goes away from zero', () => {
  holds(
    fc.property(amounts, fc.nat(50_000), fc.constantFrom(2, 60, 1_000), (amount, times, per) => {
      const twiceTheError =
        2n * (BigInt(scaleAmount(amount, times, per)) * BigInt(per) - BigInt(amount) * BigInt(times));
      const outwards = amount < 0 ? -twiceTheError : twiceTheError;
      assert.ok(outwards > -BigInt(per) && outwards <= BigInt(per));
    }),
  );
});

test('any amount reads back as it was written, with a point or a comma', () => {
  holds(
    fc.property(amounts, fc.constantFrom(0, 2, 3), fc.constantFrom('.', ','), (amount, digits, mark) => {
      assert.equal(parseDecimal(decimalText(amount, digits).replace('.', mark), digits), amount);
    }),
  );
});

test('amounts are read as people type them, and what could mean two things is not guessed', () => {
  const readable = {
    '12,50': 1250,
    '12.5': 1250,
    ' $12 ': 1200,
    '.5': 50,
    '1,234.56': 123456,
    '1.234,56 €': 123456,
    '1 234,5': 123450,
    '₹1,23,456.00': 12345600,
  };
  for (const [typed, minor] of Object.entries(readable)) assert.equal(parseDecimal(typed, 2), minor, typed);
  for (const typed of ['1,234', '1.234', '', '.', '12.5.0', '1e3', 'ten'])
    assert.equal(parseDecimal(typed, 2), null, typed);
  assert.equal(parseDecimal('¥12,345', 0), 12345);
});

test('money has the decimals of ISO 4217, also where Intl thinks otherwise', () => {
  const written = (currency) =>
    formatFor({ country: 'US', currency, timeZone: 'UTC' })
      .money(1234567)
      .replace(/[^\d.,]/g, '');
  assert.deepEqual(['USD', 'JPY', 'KWD', 'HUF'].map(written), [
    '12,345.67',
    '1,234,567',
    '1,234.567',
    '12,345.67',
  ]);
});
