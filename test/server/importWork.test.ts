import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { importFile, importForm, sample, workbook } from '../support/imports';
import { addInvoice } from '../support/invoices';
import { serverForTests } from '../support/server';

const server = serverForTests();

const counts = ({ created, matched, problems }) => [created, matched, problems.map(({ row }) => row)];
const all = async (owner, list) => (await owner.get(`/${list}?limit=1000`)).items;
const shown = async (owner, subject, content, options) =>
  (await importFile(owner, subject, content, { ...options, preview: true })).preview.rows.map(
    ({ cells }) => cells,
  );

/** On 15 January 2027 in New York, with the sample's customers and one of its two cleaners. */
async function arrived() {
  server.setTime('2027-01-15T17:00:00Z');
  const owner = await server.newOwner();
  const customersImport = randomUUID();
  await importFile(owner, 'customers', sample('own-sheet.csv'), { id: customersImport });
  const rosalind = await server.newMember(owner, { name: 'Rosalind Ames' });
  const ids = Object.fromEntries(
    (await all(owner, 'customers')).map(({ name, id }) => [name.split(' ')[0], id]),
  );
  const visitsOf = async (name) => (await owner.get(`/jobs?customerId=${ids[name]}`)).items;
  return { owner, rosalind, ids, visitsOf, customersImport };
}

test('a schedule gives series and single visits from the chosen day on, and adds nothing the second time', async () => {
  const { owner, rosalind, visitsOf } = await arrived();
  const bring = (options) => importFile(owner, 'schedules', sample('own-schedule.csv'), options);
  assert.deepEqual((await bring({ preview: true })).preview.unknownCrew, ['Mateo Brisco']);
  assert.deepEqual(counts(await bring({ from: '2027-01-20' })), [6, 0, [4, 5, 6]]);

  const expected = {
    Harriet: [['2027-01-25T14:00', '2027-02-01T14:00'], 120, 12000, [rosalind.member.id]],
    Omar: [['2027-02-02T18:30', '2027-02-16T18:30'], 90, 9500, [rosalind.member.id]],
    Zoë: [['2027-01-20T13:30', '2027-02-17T13:30'], 210, 24000, []],
    Frank: [['2027-01-21T15:00', '2027-02-21T15:00'], 150, 14750, []],
    Lakeglass: [['2027-01-22T23:00', '2027-01-29T23:00'], 180, 26500, []],
    Celeste: [['2027-02-01T14:00'], 300, 38500, []],
  };
  for (const [name, facts] of Object.entries(expected)) {
    const visits = await visitsOf(name);
    const [{ start, end, priceMinor, assigneeIds, placeId, customerId }] = visits;
    const starts = visits.slice(0, 2).map((visit) => visit.start.slice(0, 16));
    assert.deepEqual(
      [starts, (Date.parse(end) - Date.parse(start)) / 60_000, priceMinor, assigneeIds],
      facts,
    );
    assert.equal(placeId, customerId);
  }
  assert.deepEqual(counts(await bring()), [0, 6, []]);
  assert.equal((await all(owner, 'series')).length, 5);
});

test('what was moved or retimed since its import is not added again, but what was deleted is', async () => {
  const { owner, visitsOf } = await arrived();
  const bring = () => importFile(owner, 'schedules', sample('own-schedule.csv'));
  await bring();
  const [[single], [first]] = [await visitsOf('Celeste'), await visitsOf('Harriet')];
  await owner.patch(`/jobs/${single.id}`, { start: '2027-02-03T16:00:00Z', end: '2027-02-03T20:00:00Z' });
  await owner.post(`/series/${first.seriesId}/edit`, { from: '2027-01-18', startTime: '11:00' });
  assert.equal((await visitsOf('Harriet'))[0].start, '2027-01-18T16:00:00.000Z');
  assert.deepEqual(counts(await bring()), [0, 6, []]);

  await owner.delete(`/jobs/${single.id}`);
  assert.deepEqual(counts(await bring()), [1, 5, []]);
});

test('a row that gives only the street matches a visit at the whole address', async () => {
  const { owner, ids } = await arrived();
  await addJob(owner, {
    customerId: ids.Omar,
    start: '2027-02-01T14:00:00Z',
    address: '4 Gull Rd, Rockport',
  });
  const content =
    'Customer,Date,Time,Duration,Repeats,Address\nOmar Siddiqui,2027-02-01,9:00,2 h,once,4 Gull Rd';
  assert.deepEqual(counts(await importFile(owner, 'schedules', content)), [0, 1, []]);
});

test('a schedule reads the same with decimal commas, the day first, or as a workbook', async () => {
  const { owner } = await arrived();
  const [, , zoe] = await shown(owner, 'schedules', sample('own-schedule.csv'));
  const header = ['CLIENT', 'Job', 'Next visit', 'Time', 'Hours', 'How often', 'Rate'];
  const files = [
    `Rota\n\n${header.join(';')}\nLEFEVRE, Zoe;Deep clean;20.01.27;8.30;3,5;4-weekly;240,00`,
    `${header.join('\t')}\nZoë Lefèvre\tDeep clean\tWed, 20th Jan 2027\t08:30:00\t3h30\tEvery four weeks\tUSD 240`,
    workbook({
      Rota: [
        header,
        [
          'Zoë Lefèvre',
          'Deep clean',
          { days: 46407 },
          { days: 8.5 / 24 },
          { days: 3.5 / 24 },
          '4 weeks',
          240,
        ],
      ],
    }),
  ];
  for (const content of files) assert.deepEqual(await shown(owner, 'schedules', content), [zoe]);
});

test('each row of a schedule that is not clear is named with its fault', async () => {
  const { owner } = await arrived();
  await owner.post('/customers', { name: 'Ivan Petrakis' });
  const faults = {
    'Nobody,1/18/2027,9:00,2 h,weekly,90': /not among your customers/,
    'Ivan Petrakis,1/18/2027,9:00,2 h,weekly,90': /More than one/,
    'Omar Siddiqui,2/30/2027,9:00,2 h,weekly,90': /not a date/,
    'Omar Siddiqui,1/18/2207,9:00,2 h,weekly,90': /year/,
    'Omar Siddiqui,1/14/2027,9:00,2 h,once,90': /no visit from Jan 15/,
    'Omar Siddiqui,1/18/2027,1:30,2 h,weekly,90': /AM or PM/,
    'Omar Siddiqui,1/18/2027,9:00,a while,weekly,90': /duration/,
    'Omar Siddiqui,1/18/2027,9:00,0,weekly,90': /duration/,
    'Omar Siddiqui,1/18/2027,9:00,2 h,bimonthly,90': /not clear as a repeat/,
    'Omar Siddiqui,1/18/2027,9:00,2 h,2x weekly,90': /not clear as a repeat/,
    'Omar Siddiqui,1/18/2027,9:00,2 h,every 99 weeks,90': /1 to 52/,
    'Omar Siddiqui,1/18/2027,9:00,2 h,weekly,1.200': /not clear as an amount/,
    'Omar Siddiqui,1/18/2027,9:00,2 h,weekly,-90': /negative/,
  };
  const content = ['Customer,Date,Time,Duration,Repeats,Price', ...Object.keys(faults)].join('\n');
  const { created, problems } = await importFile(owner, 'schedules', content);
  assert.equal(created, 0);
  Object.values(faults).forEach((words, index) => assert.match(problems[index].message, words));
});

test('open invoices keep their number and balance, get no tax, and add nothing the second time', async () => {
  const { owner, ids } = await arrived();
  assert.deepEqual(counts(await importFile(owner, 'invoices', sample('open-invoices.csv'))), [5, 0, []]);
  const invoices = (await all(owner, 'invoices')).map((one) => [
    one.number,
    one.customerId,
    one.issueDate,
    one.dueDate,
    one.status,
    one.balanceMinor,
    one.taxMinor,
  ]);
  assert.deepEqual(invoices.sort(), [
    ['1038', ids.Frank, '2026-11-21', '2026-12-05', 'overdue', 14750, 0],
    ['1044', ids.Omar, '2026-12-22', '2027-01-05', 'overdue', 4500, 0],
    ['1045', ids.Zoë, '2026-12-23', '2027-01-06', 'overdue', 24000, 0],
    ['1049', ids.Lakeglass, '2026-12-31', '2027-01-30', 'sent', 53000, 0],
    ['1051', ids.Harriet, '2027-01-04', '2027-01-18', 'sent', 12000, 0],
  ]);
  assert.deepEqual(counts(await importFile(owner, 'invoices', sample('open-invoices.csv'))), [0, 5, []]);
});

test('an invoice is left out if it is paid, impossible, or has the number of another', async () => {
  const { owner, ids } = await arrived();
  const { number } = await addInvoice(owner, { customerId: ids.Omar });
  const content = `Invoice;Customer;Date;Due;Total;Balance
${number};Omar Siddiqui;2027-01-04;;90;90
1;Omar Siddiqui;2027-01-04;;90;0
2;Omar Siddiqui;2027-01-04;;90;95
3;Omar Siddiqui;2027-01-04;2027-01-03;90;90
4;Omar Siddiqui;2027-01-04;;1.060;530,50
4;Harriet Bellamy;2027-01-04;;90;90
Total;;;;1.510;895,50`;
  const report = await importFile(owner, 'invoices', content, { preview: true });
  assert.deepEqual(counts(report), [1, 0, [2, 3, 4, 5, 7]]);
  assert.deepEqual([report.preview.rows[0].cells[4], report.preview.balanceMinor], ['$1,060.00', 53050]);
});

test('a date that could be read two ways is asked about', async () => {
  const { owner } = await arrived();
  const content = 'Invoice,Customer,Due date,Balance\n7,Omar Siddiqui,01/02/2027,45';
  const answer = await owner.send('POST', '/imports/invoices', importForm(content));
  assertRefused(answer, 400);
  assert.match(answer.body.fields.dateOrder, /“01\/02\/2027” in row 2 could be Jan 2, 2027 or Feb 1, 2027/);
  await importFile(owner, 'invoices', content, { dateOrder: 'day-first' });
  assert.equal((await all(owner, 'invoices'))[0].dueDate, '2027-02-01');
});

test('Undo voids invoices and removes schedules but for those in use, and no customer is mailed', async () => {
  const { owner, rosalind, ids, visitsOf, customersImport } = await arrived();
  const on = { visitConfirmed: true, visitCancelled: true };
  await owner.patch('/business/messaging', { on });
  server.setTime('2027-01-17T17:00:00Z');
  const [schedules, invoices] = [randomUUID(), randomUUID()];
  await importFile(owner, 'schedules', sample('own-schedule.csv'), { id: schedules });
  await importFile(owner, 'invoices', sample('open-invoices.csv'), { id: invoices });

  await rosalind.post('/time-entries/clock-in', { jobId: (await visitsOf('Harriet'))[0].id });
  await owner.patch(`/jobs/${(await visitsOf('Zoë'))[2].id}`, { notes: 'Oven too' });
  const [owed] = (await owner.get(`/invoices?customerId=${ids.Frank}`)).items;
  await owner.post(`/invoices/${owed.id}/payments`, { amountMinor: 100 });

  const spared = [];
  for (const id of [invoices, schedules, customersImport])
    spared.push((await owner.post(`/imports/${id}/undo`)).spared);
  assert.deepEqual(spared, [1, 2, 3]);
  const whose = async (list) => new Set((await all(owner, list)).map(({ customerId }) => customerId));
  for (const list of ['series', 'jobs']) assert.deepEqual(await whose(list), new Set([ids.Harriet, ids.Zoë]));
  assert.equal((await owner.get('/invoices?status=void')).items.length, 4);
  assert.deepEqual(await all(owner, 'messages'), []);

  await importFile(owner, 'customers', sample('own-sheet.csv'));
  assert.deepEqual(counts(await importFile(owner, 'invoices', sample('open-invoices.csv'))), [4, 1, []]);
});
