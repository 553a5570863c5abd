/** The sums here are worked out from the story alone, with none of Crewlark's own arithmetic. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billBatch } from '../support/billing';
import { importFile } from '../support/imports';
import { WEEKLY } from '../support/payroll';
import { cents, rowsOf } from '../support/reports';
import { serverForTests } from '../support/server';

const server = serverForTests();

const SERVICES = ['Standard clean', 'Deep clean', 'Windows'];
const OVERTIME_AFTER = 25 * 60;
const MARCH = 'from=2027-03-01&to=2027-03-31';
/** The month's last invoices are made on 1 April. */
const WITH_CLOSING = 'from=2027-03-01&to=2027-04-30';

const upTo = (count) => Array.from({ length: count }, (_, index) => index);
const halfUp = (top, bottom) => Math.floor((2 * top + bottom) / (2 * bottom));
const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);
const dayOf = (date) => new Date(Date.UTC(2027, 2, date)).toISOString().slice(0, 10);
/** New York's clocks go forward on the 14th. */
const at = (date, minutes) => new Date(Date.UTC(2027, 2, date, date < 14 ? 5 : 4, minutes)).toISOString();

/** `{key: [sums]}` from `[key, ...amounts]`. */
function sums(lines) {
  const byKey = {};
  for (const [key, ...amounts] of lines)
    byKey[key] = amounts.map((amount, n) => amount + (byKey[key]?.[n] ?? 0));
  return byKey;
}

async function setUp() {
  server.setTime(at(1, 0));
  const owner = await server.newOwner();
  await owner.put('/business/payroll', {
    ...WEEKLY,
    startsOn: '2027-02-28',
    weeklyOvertimeMinutes: OVERTIME_AFTER,
  });
  const crew = await Promise.all(
    upTo(12).map(async (n) => {
      const wage = 1625 + 37 * n;
      return { ...(await server.newMember(owner, { name: `Cleaner ${n}`, hourlyWageMinor: wage })), wage };
    }),
  );

  const sheet = upTo(400).map((n) => `Home ${100 + n},${n % 80 ? '' : `home${n}@example.com`}`);
  await importFile(owner, 'customers', ['Name,Email', ...sheet].join('\n'));
  await importFile(
    owner,
    'invoices',
    'Invoice,Customer,Issue date,Due date,Balance\nOLD-1,Home 100,2027-03-01,2027-03-15,45',
  );
  const customers = (await owner.get('/customers?limit=1000')).items.map(({ id, name }, n) => ({
    ...{ id, name, n, price: 6000 + ((n * 791) % 14_000), hourly: n % 9 === 0 },
    monthly: n % 20 === 0,
    taxThousandths: n % 17 === 0 ? 0 : n % 13 === 0 ? 9975 : 8250,
  }));
  for (const { id, monthly, taxThousandths } of customers.filter(
    (home) => home.monthly || home.taxThousandths !== 8250,
  )) {
    const billing = {
      invoicePer: monthly ? 'month' : 'visit',
      taxRate: taxThousandths / 1000,
      termsDays: null,
    };
    await owner.patch(`/customers/${id}`, { billing });
  }
  return { owner, crew, customers };
}

/** Every home has a visit, and one in ten has four. Some are done in pairs, free, or called off for a fee. */
function planVisits({ crew, customers }) {
  const weekdays = upTo(31)
    .filter((n) => n % 7 < 5)
    .map((n) => n + 1);
  const freeFrom = new Map();
  return customers
    .flatMap((customer) =>
      upTo(customer.n % 10 ? 1 : 4).map((round) => ({
        customer,
        date: weekdays[(customer.n + 5 * round) % 23],
      })),
    )
    .map(({ customer, date }, n) => {
      const [cancelled, free] = [n % 41 === 7, n % 53 === 11];
      const team = cancelled ? [] : [crew[n % 12], ...(n % 7 ? [] : [crew[(n + 5) % 12]])];
      const begins = Math.max(360, ...team.map(({ email }) => freeFrom.get(email + date) ?? 0));
      const shifts = team.map((cleaner, place) => {
        const minutes = 85 + ((n * 13) % 90) - 7 * place;
        freeFrom.set(cleaner.email + date, begins + minutes + 15);
        return { cleaner, date, minutes, wage: halfUp(minutes * cleaner.wage, 60) };
      });
      const clocked = total(shifts, ({ minutes }) => minutes);
      const asked = customer.hourly ? halfUp(customer.price * clocked, 60) : customer.price;
      const price = free ? 0 : cancelled ? 2550 : asked;
      return {
        id: crypto.randomUUID(),
        customer,
        date,
        begins,
        shifts,
        cancelled,
        free,
        price,
        service: SERVICES[n % 3],
      };
    });
}

async function work(owner, { id, customer, date, begins, shifts, cancelled, free, service }) {
  await owner.post('/jobs', {
    ...{ id, customerId: customer.id, title: service, serviceType: service },
    ...{
      start: at(date, begins),
      end: at(date, begins + 90),
      priceMinor: customer.price,
      hourly: customer.hourly,
    },
    assigneeIds: shifts.map(({ cleaner }) => cleaner.member.id),
  });
  if (free) await owner.patch(`/jobs/${id}`, { unbillable: true });
  if (cancelled) return owner.patch(`/jobs/${id}`, { status: 'cancelled', cancellationFeeMinor: 2550 });
  await shifts[0].cleaner.patch(`/jobs/${id}`, { status: 'in_progress' });
  for (const { cleaner, minutes } of shifts) {
    const entry = await cleaner.post('/time-entries/clock-in', { jobId: id, at: at(date, begins) });
    await cleaner.post(`/time-entries/${entry.id}/clock-out`, { at: at(date, begins + minutes) });
  }
  await shifts[0].cleaner.patch(`/jobs/${id}`, { status: 'completed' });
}

/** Bills all that Crewlark proposes, and answers with the invoices that these visits should have got. */
async function bill(owner, visits, date) {
  const { proposals } = await owner.get('/invoices/unbilled');
  const outcomes = await billBatch(owner);
  const keyOf = ({ id, customer }) => (customer.monthly ? customer.id : id);
  return [...new Set(visits.map(keyOf))].map((key) => {
    const billed = visits.filter((visit) => keyOf(visit) === key).sort((a, b) => a.date - b.date);
    const [{ id: jobId, customer }] = billed;
    const net = total(billed, ({ price }) => price);
    const tax = halfUp(net * customer.taxThousandths, 100_000);
    const { id, number } = outcomes[proposals.findIndex(({ lines }) => lines[0].jobId === jobId)].invoice;
    return {
      id,
      number,
      customer,
      visits: billed,
      date,
      net,
      tax,
      gross: net + tax,
      writtenOff: 0,
      payments: [],
    };
  });
}

/** Most are paid. Some are paid in two parts, in part with the rest written off, by a cheque that bounces, or voided. */
async function collect(owner, invoice, n) {
  async function pay(amount, date) {
    const body = { amountMinor: amount, receivedOn: dayOf(date) };
    invoice.payments.push({
      id: (await owner.post(`/invoices/${invoice.id}/payments`, body)).id,
      amount,
      date,
    });
  }
  const part = Math.floor(invoice.gross / 3);
  const fate = ['unpaid', 'void', 'parts', 'written off', 'bounced'][n % 11] ?? 'paid';
  if (fate === 'void') invoice.voided = await owner.post(`/invoices/${invoice.id}/void`);
  if (fate === 'paid' || fate === 'bounced') await pay(invoice.gross, invoice.date + (n % 9));
  if (fate === 'bounced')
    await owner.post(`/payments/${invoice.payments.pop().id}/reverse`, { reason: 'Bounced' });
  if (fate === 'parts' || fate === 'written off') await pay(part, invoice.date);
  if (fate === 'parts') await pay(invoice.gross - part, invoice.date + 8);
  if (fate === 'written off') {
    await owner.post(`/invoices/${invoice.id}/write-off`);
    invoice.writtenOff = invoice.gross - part;
  }
}

async function playMonth() {
  const { owner, ...people } = await setUp();
  const visits = planVisits(people);
  const made = [];
  let waiting = [];
  for (const date of upTo(32).map((n) => n + 1)) {
    server.setTime(at(date, 23 * 60 + 59));
    const today = visits.filter((visit) => visit.date === date);
    for (const visit of today) await work(owner, visit);
    waiting.push(...today.filter(({ free }) => !free));
    if (date % 7 !== 5 && date !== 32) continue;
    const due = waiting.filter(({ customer }) => date === 32 || !customer.monthly);
    made.push(...(await bill(owner, due, date)));
    waiting = waiting.filter((visit) => !due.includes(visit));
  }
  server.setTime(at(45, 720));
  for (const [n, invoice] of made.entries()) await collect(owner, invoice, n);
  return { owner, visits, invoices: made.filter(({ voided }) => !voided), made };
}

const paidOn = ({ payments }) => total(payments, ({ amount }) => amount);

async function checkInvoicesAndReports({ owner, visits, invoices, made }) {
  const stored = (await owner.get('/invoices?limit=1000')).items.filter(({ importId }) => !importId);
  assert.deepEqual(
    sums(
      stored.map(({ number, taxMinor, totalMinor, balanceMinor }) => [
        number,
        taxMinor,
        totalMinor,
        balanceMinor,
      ]),
    ),
    sums(
      made.map((it) => [it.number, it.tax, it.gross, it.voided ? 0 : it.gross - paidOn(it) - it.writtenOff]),
    ),
  );

  /** The report and its CSV must both give these sums. `columns` pairs each figure with its heading. */
  async function check(report, columns, lines) {
    const { rows, total: all } = await owner.get(`/reports/${report}?${WITH_CLOSING}`);
    const sheet = rowsOf(await owner.get(`/exports/spreadsheet.csv?of=${report}&${WITH_CLOSING}`));
    const expected = sums(
      lines.flatMap(([key, ...amounts]) => [
        [key, ...amounts],
        ['Total', ...amounts],
      ]),
    );
    const answered = [...rows, { ...all, name: 'Total' }];
    assert.deepEqual(
      sums(answered.map((row) => [row.name, ...Object.keys(columns).map((name) => row[name])])),
      expected,
    );
    const headings = Object.values<string>(columns);
    assert.deepEqual(
      sums(sheet.map((row) => [Object.values(row)[0], ...headings.map((name) => cents(row[name]))])),
      expected,
    );
  }

  const billing = {
    subtotalMinor: 'Before tax',
    billedMinor: 'Billed',
    writtenOffMinor: 'Written off',
    collectedMinor: 'Collected',
  };
  const monthOf = ({ date }) => dayOf(date).slice(0, 7);
  await check(
    'months',
    billing,
    invoices.flatMap((it) => [
      [monthOf(it), it.net, it.gross, it.writtenOff, 0],
      ...it.payments.map((payment) => [monthOf(payment), 0, 0, 0, payment.amount]),
    ]),
  );
  await check(
    'customers',
    billing,
    invoices.map((it) => [it.customer.name, it.net, it.gross, it.writtenOff, paidOn(it)]),
  );
  await check(
    'services',
    billing,
    invoices.flatMap((it) =>
      it.visits.map(({ service, price }, place) => {
        const before = total(it.visits.slice(0, place), (visit) => visit.price);
        const share = (whole) => halfUp(whole * (before + price), it.net) - halfUp(whole * before, it.net);
        return [
          service,
          price,
          share(it.gross),
          share(it.writtenOff),
          total(it.payments, ({ amount }) => share(amount)),
        ];
      }),
    ),
  );
  await check(
    'tax',
    {
      subtotalMinor: 'Before tax',
      taxMinor: 'Tax billed',
      taxWrittenOffMinor: 'Tax written off',
      taxCollectedMinor: 'Tax collected',
    },
    invoices.map((it) => [
      `${it.customer.taxThousandths / 1000}%`,
      it.net,
      it.tax,
      ...[it.writtenOff, paidOn(it)].map((amount) => halfUp(it.tax * amount, it.gross)),
    ]),
  );
  await check(
    'wages',
    { priceMinor: 'Price', wageMinor: 'Wages' },
    visits
      .filter(({ cancelled }) => !cancelled)
      .map(({ customer, price, shifts }) => [customer.name, price, total(shifts, ({ wage }) => wage)]),
  );
}

async function checkExports({ owner, invoices }) {
  const taxNames = { 0: 'Exempt', 8.25: 'State', 9.975: 'City' };
  await owner.patch('/business/exporting', { xero: { accountCode: '200', taxNames } });
  const filesFor = async (target) =>
    (await owner.get(`/exports/invoices?target=${target}`)).files.map(({ content }) => rowsOf(content));
  const [quickbooks, xero] = [await filesFor('quickbooks'), await filesFor('xero')];

  const expected = sums(invoices.map(({ number, gross }) => [number, gross]));
  assert.deepEqual(
    sums(quickbooks.flat().map((row) => [row['*InvoiceNo'], cents(row['*ItemAmount'])])),
    expected,
  );
  assert.deepEqual(
    sums(
      xero
        .flat()
        .map((row) => [
          row['*InvoiceNumber'],
          (Math.round(row['*Quantity'] * 1000) * cents(row['*UnitAmount'])) / 1000 + cents(row.TaxAmount),
        ]),
    ),
    expected,
  );
  assert.deepEqual(
    quickbooks.map((rows) => new Set(rows.map((row) => row['*InvoiceNo'])).size),
    upTo(Math.ceil(invoices.length / 100)).map((n) => Math.min(100, invoices.length - 100 * n)),
  );

  const payments = rowsOf(await owner.get(`/exports/spreadsheet.csv?of=payments&${WITH_CLOSING}`));
  assert.deepEqual(
    sums(
      payments
        .filter((row) => cents(row.Collected))
        .map((row) => [row.Invoice + row.Date, cents(row.Collected)]),
    ),
    sums(invoices.flatMap((it) => it.payments.map(({ date, amount }) => [it.number + dayOf(date), amount]))),
  );
}

async function checkHours({ owner, visits }) {
  const shifts = visits.flatMap((visit) => visit.shifts);
  const weeks = [...new Set<(typeof shifts)[0]>(shifts.map(({ cleaner }) => cleaner))].flatMap((cleaner) =>
    [6, 13, 20, 27].map((saturday) => {
      const inWeek = (shift) =>
        shift.cleaner === cleaner && shift.date <= saturday && shift.date > saturday - 7;
      const minutes = total(shifts.filter(inWeek), (shift) => shift.minutes);
      const over = Math.max(0, minutes - OVERTIME_AFTER);
      return {
        cleaner,
        saturday,
        regular: minutes - over,
        over,
        minutes: 0,
        wage: halfUp(over * cleaner.wage, 120),
      };
    }),
  );
  assert.ok(weeks.some(({ over }) => over > 0));
  const payBy = (field) =>
    sums([...shifts, ...weeks].map(({ cleaner, minutes, wage }) => [cleaner.member[field], minutes, wage]));

  const { members } = await owner.get(`/timesheets?${MARCH}`);
  const worked = members.filter(({ minutes }) => minutes > 0);
  assert.deepEqual(
    sums(worked.map(({ memberId, minutes, wageMinor }) => [memberId, minutes, wageMinor])),
    payBy('id'),
  );
  const sheet = rowsOf(await owner.get(`/timesheets.csv?${MARCH}`));
  assert.deepEqual(sums(sheet.map((row) => [row.Name, Number(row.Minutes), cents(row.Wage)])), payBy('name'));

  const gusto = rowsOf(await owner.get('/payroll/gusto.csv?day=2027-03-20'));
  assert.deepEqual(
    sums(
      gusto.map((row) => [
        `${row.first_name} ${row.last_name}`,
        cents(row.regular_hours),
        cents(row.overtime_hours),
      ]),
    ),
    sums(
      weeks
        .filter(({ saturday }) => saturday === 20)
        .map(({ cleaner, regular, over }) => [
          cleaner.member.name,
          halfUp(regular * 100, 60),
          halfUp(over * 100, 60),
        ]),
    ),
  );
}

test('after a month of 12 cleaners and 400 customers, every figure agrees to the cent', async () => {
  const month = await playMonth();
  await checkInvoicesAndReports(month);
  await checkExports(month);
  await checkHours(month);
});
