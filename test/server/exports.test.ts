import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { KIND_NAMES } from '@contracts/kinds';
import { assertRefused, newEmail } from '../support/callers';
import { samplePdf, upload } from '../support/files';
import { importFile } from '../support/imports';
import { addInvoice, sentInvoice, USUAL_LINES } from '../support/invoices';
import { rowsOf } from '../support/reports';
import { serverForTests } from '../support/server';
import { payableInvoice } from '../support/stripe';

const server = serverForTests();

const XERO = { accountCode: '200', taxNames: { 8.25: 'Tax on Sales' } };
const DISCOUNTED = [...USUAL_LINES, { description: 'Loyalty', qty: 1, unitPriceMinor: -1050 }];

const exported = (owner, target, query = '') => owner.get(`/exports/invoices?target=${target}${query}`);
const cells = ({ content }, ...titles) =>
  rowsOf(content).map((row) => titles.map((title) => row[title]).join('|'));

test('an invoice is offered until it is marked as exported, and a later void is pointed out', async () => {
  const owner = await server.newOwner();
  const first = await sentInvoice(owner);
  const offered = async (query = '') =>
    (await exported(owner, 'quickbooks', query)).files.flatMap(({ invoiceIds }) => invoiceIds);
  assert.deepEqual([await offered(), await offered()], [[first.id], [first.id]]);

  const draft = await addInvoice(owner);
  assert.deepEqual(await owner.post('/exports/invoices/done', { invoiceIds: [first.id, draft.id] }), {
    marked: 1,
  });
  await owner.post(`/invoices/${draft.id}/payment-link`);
  assert.deepEqual(await offered(), [draft.id]);
  assert.deepEqual(await offered('&include=all'), [first.id, draft.id]);
  assert.deepEqual(await offered('&include=all&to=2020-01-01'), []);

  await owner.post(`/invoices/${first.id}/void`);
  assert.match((await exported(owner, 'quickbooks')).remarks[0].reason, /Voided since its export/);
  const outsider = await server.newOwner();
  assertRefused(await outsider.send('POST', '/exports/invoices/done', { invoiceIds: [draft.id] }), 404);
});

test('QuickBooks gets no discount and no name that it refuses, and the owner is told of both', async () => {
  server.setTime('2027-03-04T15:00:00Z');
  const owner = await server.newOwner();
  const { id: customerId } = await owner.post('/customers', { name: '=Pier 9: "Dental"' });
  await sentInvoice(owner, { customerId, lines: [{ description: 'Oven', qty: 1.15, unitPriceMinor: 750 }] });
  await sentInvoice(owner, { lines: DISCOUNTED });

  const { files, leftOut, remarks } = await exported(owner, 'quickbooks');
  assert.deepEqual(
    cells(files[0], '*Customer', '*InvoiceDate', 'ItemDescription', 'ItemQuantity', '*ItemAmount'),
    [
      "'=Pier 9- 'Dental'|03/04/2027|Oven (1.15 x 7.50)|1|8.63",
      `'=Pier 9- 'Dental'|03/04/2027|${owner.business.taxName} (8.25%)|1|0.71`,
    ],
  );
  assert.deepEqual([remarks[0].number, leftOut[0].number], ['INV-0001', 'INV-0002']);

  await owner.patch('/business/exporting', { quickbooks: { taxNames: { 8.25: 'State' } } });
  assert.deepEqual(cells((await exported(owner, 'quickbooks')).files[0], 'ItemTaxCode', 'ItemTaxAmount'), [
    'State|0.71',
  ]);
});

test("Xero's file waits for the account and each rate's name, and keeps a discount as a number", async () => {
  server.setTime('2027-03-04T15:00:00Z');
  const owner = await server.newOwner({ timeZone: 'Europe/London', currency: 'GBP', country: 'GB' });
  await sentInvoice(owner, { lines: DISCOUNTED });
  const { files, needsSettings, taxRates } = await exported(owner, 'xero');
  assert.deepEqual([files, needsSettings, taxRates], [[], true, [8.25]]);
  assertRefused(
    await owner.send('PATCH', '/business/exporting', { xero: { ...XERO, accountCode: ' ' } }),
    400,
  );

  await owner.patch('/business/exporting', { xero: XERO });
  assert.deepEqual(
    cells(
      (await exported(owner, 'xero')).files[0],
      '*InvoiceDate',
      '*Quantity',
      '*UnitAmount',
      'TaxAmount',
      '*AccountCode',
      '*TaxType',
    ),
    [
      '04/03/2027|2|40.00|6.60|200|Tax on Sales',
      '04/03/2027|1|15.50|1.28|200|Tax on Sales',
      '04/03/2027|1|-10.5|-0.87|200|Tax on Sales',
    ],
  );
});

test("files stay within each target's rows, and no invoice is split between two", async () => {
  const owner = await server.newOwner();
  await owner.patch('/business/exporting', { xero: XERO });
  for (const length of [200, 200, 100, 200, 200, 95])
    await sentInvoice(owner, { lines: Array(length).fill(USUAL_LINES[0]) });
  const rowsIn = async (target) =>
    (await exported(owner, target)).files.map(({ content }) => rowsOf(content).length);
  assert.deepEqual(await rowsIn('xero'), [400, 300, 295]);
  assert.deepEqual(await rowsIn('quickbooks'), [905, 96]);
});

async function archiveOf(owner) {
  const { path } = await owner.post('/exports/archive');
  const entries = Object.entries(unzipSync(await server.stranger().get(path)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

test("the archive holds every kind of record and the files, but no secret and nothing of another business's", async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  await owner.patch(`/customers/${invoice.customerId}`, { email: newEmail() });
  await owner.post(`/customers/${invoice.customerId}/statement/email`);
  await server.tasksDone();
  await importFile(
    owner,
    'customers',
    ['Name', ...Array.from({ length: 600 }, (_, n) => `Home ${n}`)].join('\n'),
  );
  const fileKey = await upload(owner, samplePdf());
  await owner.post('/documents', { title: '=Contract', fileKey });
  const outsider = await server.newOwner();
  await outsider.post('/documents', {
    title: 'Theirs',
    fileKey: await upload(outsider, samplePdf('Theirs')),
  });

  const archive = await archiveOf(owner);
  assert.equal(Object.keys(archive).length, 2 * KIND_NAMES.length + 2);
  assert.equal(archive[`files/${fileKey}.pdf`], String(samplePdf()));
  assert.equal(new Set(rowsOf(archive['spreadsheets/customers.csv']).map(({ id }) => id)).size, 601);
  assert.equal(rowsOf(archive['spreadsheets/documents.csv'])[0].title, "'=Contract");
  assert.deepEqual(JSON.parse(archive['records/invoices.jsonl']).lines, USUAL_LINES);
  assert.match(archive['records/messages.jsonl'], /\/pay\/\.\.\./);
  for (const secret of [
    stripe.secretKey,
    stripe.endpoint.secret,
    invoice.publicToken,
    owner.business.inviteCode,
    owner.token,
    'Theirs',
  ]) {
    assert.ok(secret && !Object.values(archive).join().includes(secret), secret);
  }

  await rm(`${server.surroundings.environment.MEDIA_DIR}/${owner.business.id}`, { recursive: true });
  assert.equal((await archiveOf(owner))['FILES THAT COULD NOT BE READ.txt'], `files/${fileKey}.pdf\n`);
});

test("the archive's link works for no other business, no former admin, and not for long", async () => {
  server.setTime('2027-03-04T15:00:00Z');
  const [owner, outsider] = [await server.newOwner(), await server.newOwner()];
  const partner = await server.newMember(owner, { role: 'admin' });
  const [own, partners] = [await owner.post('/exports/archive'), await partner.post('/exports/archive')];
  const refused = async (path) => assertRefused(await server.stranger().send('GET', path), 404, 'not_found');

  await refused(
    own.path.replace(owner.business.id, outsider.business.id).replace(owner.member.id, outsider.member.id),
  );
  await refused('/public/archive?ticket=é');
  await owner.patch(`/members/${partner.member.id}`, { role: 'staff' });
  await refused(partners.path);
  server.setTime('2027-03-04T15:02:01Z');
  await refused(own.path);
});
