import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { owedByCustomer, paidToDate } from '@/domain/customers/balances';
import { duplicateFinder } from '@/domain/customers/duplicates';
import { byName } from '@/domain/customers/names';
import { holds } from '../support/property';

test('a likely duplicate shares an email, else a phone number, else a name, and blanks never match', () => {
  const find = duplicateFinder(
    [
      { id: 'name', name: 'Hélène Marsh', email: null, phoneKey: null },
      { id: 'phone', name: 'Walter Kim', email: null, phoneKey: '+12025550143' },
      { id: 'email', name: 'Ivy Chen', email: 'ivy@example.com', phoneKey: null },
    ],
    'US',
  );
  const typed = { name: 'marsh,  helene', phone: '(202) 555-0143', email: ' IVY@example.com' };
  assert.equal(find(typed).customer.id, 'email');
  assert.equal(find({ ...typed, email: '' }).customer.id, 'phone');
  assert.equal(find({ ...typed, email: '', phone: '' }).customer.id, 'name');
  assert.equal(find({ name: 'Helene', email: '', phone: '' }), undefined);
});

test('names are ordered without regard to case or accents', () => {
  const names = ['Ann', 'Ann Lee', 'de Vries', 'Émile', 'Frank', 'Łukasz', 'Zoe'];
  holds(
    fc.property(fc.shuffledSubarray(names, { minLength: names.length }), (shuffled) => {
      assert.deepEqual(
        byName(shuffled.map((name, id) => ({ name, id }))).map(({ name }) => name),
        names,
      );
    }),
    30,
  );
});

test('a customer owes what is left on sent and overdue invoices', () => {
  const invoices = [
    ['a', 'draft', 1],
    ['a', 'sent', 20],
    ['a', 'overdue', 300],
    ['b', 'draft', 4_000],
  ];
  const owed = owedByCustomer(
    invoices.map(([customerId, status, balanceMinor]) => ({ customerId, status, balanceMinor })),
  );
  assert.deepEqual([...owed], [['a', 320]]);
});

test('paid to date leaves out what failed, is pending or was given back', () => {
  const payments = [
    ['succeeded', 0],
    ['succeeded', 25],
    ['refunded', 100],
    ['failed', 0],
    ['pending', 0],
  ];
  assert.equal(
    paidToDate(payments.map(([status, refundedMinor]) => ({ status, refundedMinor, amountMinor: 100 }))),
    175,
  );
});
