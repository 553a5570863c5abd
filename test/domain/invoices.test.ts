import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';
import { invoiceHtml } from '@/domain/invoices/paper/html';
import { qrSvg } from '@/domain/invoices/paper/page';
import { sendInvoice } from '@/domain/invoices/sending';
import { talliesOf } from '@/domain/invoices/tallies';
import { lineAmount, totalsOf } from '@/domain/invoices/totals';
import { invoiceView } from '@/domain/invoices/view';
import { OPERATIONS } from '@/domain/operations';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { Refusal } from '@contracts/refusal';
import { holds } from '../support/property';

const line = (qty, unitPriceMinor, description = 'Clean') => ({ description, qty, unitPriceMinor });
const figures = (lines, taxRate) => Object.values(totalsOf(lines, taxRate));

test('amounts that floats get wrong come out right', () => {
  assert.deepEqual(figures([line(1.15, 750)], 0), [863, 0, 863]);
  assert.deepEqual(figures([line(1, 5500)], 5.1), [5500, 281, 5781]);
  assert.deepEqual(figures([line(1, 14000)], 9.975), [14000, 1397, 15397]);
  assert.deepEqual(figures(Array(3).fill(line(1.25, 3333)), 8.25), [12498, 1031, 13529]);
  assert.deepEqual(figures([line(1, 12345)], 10), [12345, 1235, 13580]);
  assert.deepEqual(figures([line(1, 1000), line(1.15, -750)], 0), [137, 0, 137]);
});

/** Whether `rounded` is the fraction's nearest whole number, a half going away from zero. */
function isNearest(rounded, numerator, denominator) {
  const twiceTheError = 2n * (BigInt(rounded) * denominator - numerator) * (numerator < 0n ? -1n : 1n);
  return twiceTheError > -denominator && twiceTheError <= denominator;
}

test('each line and the tax are their exact fractions, rounded once', () => {
  // Multiples of 50 land on exact halves often, which is where floats go astray.
  const thousandths = (max) =>
    fc.oneof(
      fc.nat(max),
      fc.nat(max / 50).map((count) => count * 50),
    );
  const lines = fc.array(fc.tuple(thousandths(1_000_000), fc.integer({ min: -99_999_999, max: 99_999_999 })));
  holds(
    fc.property(lines, thousandths(100_000), (exact, rate) => {
      const priced = exact.map(([qty, price]) => line(qty / 1000, price));
      const amounts = priced.map(lineAmount);
      const { subtotalMinor, taxMinor, totalMinor } = totalsOf(priced, rate / 1000);
      assert.ok(
        exact.every(([qty, price], at) => isNearest(amounts[at], BigInt(qty) * BigInt(price), 1000n)),
      );
      assert.equal(
        BigInt(subtotalMinor),
        amounts.reduce((sum, amount) => sum + BigInt(amount), 0n),
      );
      assert.ok(isNearest(taxMinor, BigInt(subtotalMinor) * BigInt(rate), 100_000n));
      assert.equal(totalMinor, subtotalMinor + taxMinor);
    }),
    2_000,
  );
});

/** A device that holds one customer and one draft. */
function deviceWithDraft({ name = 'Helen Marsh', ...fields } = {}) {
  const region = { country: 'US', currency: 'USD', timeZone: 'UTC' };
  const business = { id: 'b', name, taxName: name, paymentInstructions: name, defaultTaxRate: 0, ...region };
  const context = { business, actor: { id: 'dana' }, now: '2027-01-14T12:00:00.000Z', newId: randomUUID };
  const customer = { id: 'c', name };
  let tables = { ...emptyTables(), customers: new Map([['c', customer]]) };
  const run = (steps) => ({ tables } = runInMemory(steps, tables, context));
  const change = (operation, input) => run(OPERATIONS[operation].run({ id: 'i', ...input }, context));
  change('createInvoice', { customerId: 'c', lines: [line(1, 100)], dueDate: '2027-01-28', ...fields });
  const invoice = () => tables.invoices.get('i');
  return {
    change,
    invoice,
    send: () => run(sendInvoice('i', context)),
    payments: () => [...tables.payments.values()],
    view: () => invoiceView({ invoice: invoice(), business, customer, publicUrl: 'https://example.com' }),
  };
}

test('whatever is done to an invoice, its balance and status agree with its payments', () => {
  const ACTS = {
    send: (device) => device.send(),
    edit: (device, amount) => device.change('updateInvoice', { lines: [line(1, amount)] }),
    pay: (device) => device.change('recordPayment'),
    payPart: (device, amountMinor) => device.change('recordPayment', { amountMinor }),
    reverse: (device, pick) =>
      device.change('reversePayment', { id: device.payments().at(-1 - (pick % 2))?.id, reason: 'Bounced' }),
    writeOff: (device, amountMinor) => device.change('writeOffInvoice', { amountMinor }),
    undoWriteOff: (device) => device.change('undoWriteOff'),
    void: (device, pick) => pick < 40 && device.change('voidInvoice'),
  };
  const acts = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTS)), fc.nat(120)), { minLength: 20 });
  holds(
    fc.property(acts, (done) => {
      const device = deviceWithDraft();
      for (const [act, amount] of done) {
        const before = device.invoice();
        try {
          ACTS[act](device, amount);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        const { status, lines, totalMinor, paidMinor, writtenOffMinor, balanceMinor, paidAt } =
          device.invoice();
        const kept = device.payments().filter((payment) => payment.status === 'succeeded');
        assert.equal(
          paidMinor,
          kept.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
        );
        assert.ok(paidMinor <= (status === 'void' || status === 'draft' ? 0 : totalMinor));
        assert.equal(
          balanceMinor,
          status === 'void' ? 0 : Math.max(0, totalMinor - paidMinor - writtenOffMinor),
        );
        if (status !== 'void' && status !== 'draft') assert.equal(status === 'paid', balanceMinor === 0);
        assert.equal(paidAt !== null, status === 'paid');
        if (before.status === 'paid' || before.paidMinor > 0) assert.deepEqual(lines, before.lines);
        if (before.status === 'void') assert.deepEqual(device.invoice(), before);
      }
    }),
  );
});

test('a draft made on a device has no number and no link', () => {
  const { number, link, stamp } = deviceWithDraft().view();
  assert.deepEqual([number, link, stamp.label], ['Not numbered yet', null, 'Draft']);
});

test('the page that a phone prints has the figures, and what people typed stays text', () => {
  const typed = '<u>Mops & "Co"</u>';
  const device = deviceWithDraft({ name: typed, notes: typed, lines: [line(2, 4775, typed)], taxRate: 8.25 });
  device.send();
  const html = invoiceHtml([device.view()], {});
  assert.match(html, /\$95\.50.*\$7\.88.*\$103\.38.*<svg/s);
  assert.match(html, /&#60;u&#62;Mops &#38; &#34;Co/);
  assert.doesNotMatch(html, /<u>/);
});

test('the QR code on an invoice is square for square the one that the library draws', async () => {
  const url = 'https://example.com/pay/0123456789abcdef0123456789abcdef';
  const squares = (image) => sharp(image).flatten({ background: 'white' }).threshold().raw().toBuffer();
  assert.deepEqual(
    await squares(Buffer.from(qrSvg(url))),
    await squares(await toBuffer(url, { margin: 0, scale: 1 })),
  );
});

test('paid invoices are counted once, whether the server, the device or both know of them', () => {
  const held = [
    { status: 'paid', totalMinor: 100, updatedAt: '2027-01-10' },
    { status: 'paid', totalMinor: 200, updatedAt: '2027-01-12' },
    { status: 'overdue', totalMinor: 400, balanceMinor: 300, updatedAt: '2026-05-01' },
  ];
  const counted = { paid: { count: 40_000, amountMinor: 5_000 }, void: { count: 7, amountMinor: 70 } };
  const tallies = talliesOf(held, { ...counted, upTo: '2027-01-10' });
  assert.deepEqual(tallies.paid, { count: 40_001, amountMinor: 5_200 });
  assert.deepEqual(tallies.overdue, { count: 1, amountMinor: 300 });
  assert.deepEqual(talliesOf(held).paid, { count: 2, amountMinor: 300 });
});
