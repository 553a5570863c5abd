import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import expected from '../samples/expected.json';
import { addJob, assertRefused } from '../support/callers';
import { samplePdf } from '../support/files';
import { importFile, importForm, sample, workbook } from '../support/imports';
import { serverForTests } from '../support/server';

const server = serverForTests();

const bring = (owner, content, options) => importFile(owner, 'customers', content, options);
const attempt = (owner, content, query = '', headers = {}) =>
  owner.send('POST', `/imports/customers${query}`, importForm(content), headers);
const counts = ({ created, matched, problems }) => [created, matched, problems.map(({ row }) => row)];
const shown = async (owner, content, options) =>
  (await bring(owner, content, { ...options, preview: true })).preview.rows.map(({ cells }) => cells);

/** Each customer by name, with their places, the first one first. */
async function customersOf(owner) {
  const [customers, places] = await Promise.all([
    owner.get('/customers?limit=1000'),
    owner.get('/places?limit=1000'),
  ]);
  const placesOf = ({ id }) =>
    places.items.filter((place) => place.customerId === id).sort((a, b) => (b.id === id) - (a.id === id));
  return Object.fromEntries(customers.items.map((one) => [one.name, { ...one, places: placesOf(one) }]));
}

for (const [file, people] of Object.entries(expected)) {
  test(`${file} gives its customers, and adds nothing the second time`, async () => {
    const owner = await server.newOwner();
    assert.deepEqual(counts(await bring(owner, sample(file), { preview: true })), [people.length, 0, []]);
    assert.deepEqual([await customersOf(owner), (await owner.get('/imports')).items], [{}, []]);

    assert.deepEqual(counts(await bring(owner, sample(file))), [people.length, 0, []]);
    const customers = await customersOf(owner);
    const found = people.map(({ name }) => ({
      name,
      email: customers[name].email,
      phone: customers[name].phone?.replace(/\D/g, '') ?? null,
      addresses: customers[name].places.map(({ address }) => address.split(',')[0]),
    }));
    assert.deepEqual(found, people);
    for (const { address, places } of Object.values(customers))
      assert.equal(address, places[0]?.address ?? null);

    assert.deepEqual(counts(await bring(owner, sample(file))), [0, people.length, []]);
    assert.deepEqual(await customersOf(owner), customers);
  });
}

test('a file reads the same however it was saved', async () => {
  const owner = await server.newOwner();
  for (const file of Object.keys(expected).filter((name) => /(?<!semicolon)\.csv$/.test(name))) {
    const rows = parse(sample(file), { bom: true, relax_column_count: true });
    const header = rows.find((row) => row.filter(Boolean).length > 2);
    const savings = {
      semicolons: stringify(rows, { delimiter: ';', bom: true, record_delimiter: 'windows', quoted: true }),
      tabs: stringify(rows, { delimiter: '\t' }),
      title: stringify([['Customers'], [''], ...rows]),
      gaps: stringify(
        rows.flatMap((row) => [
          ['', ...row],
          ['', ''],
        ]),
      ),
      capitals: stringify(rows.map((row) => (row === header ? row.map((cell) => cell.toUpperCase()) : row))),
      mirrored: stringify([...rows, ['-----']].map((row) => header.map((_, at) => row[at]).reverse())),
      floats: stringify(rows.map((row) => row.map((cell) => cell.replace(/^\d+$/, '$&.0')))),
    };
    const original = await shown(owner, sample(file));
    for (const [saving, content] of Object.entries(savings)) {
      assert.deepEqual(await shown(owner, content), original, `${file} with ${saving}`);
    }
  }
  const book = workbook({ Prices: [['Standard clean', 120]], Clients: parse(sample('own-sheet.csv')) });
  assert.deepEqual(await shown(owner, book), await shown(owner, sample('own-sheet.csv')));
  const cards = String(sample('phone-contacts.vcf'));
  assert.deepEqual(await shown(owner, `\uFEFF\n${cards.replaceAll('\r', '')}`), await shown(owner, cards));
});

test('the layouts of Outlook, Square, older Google and the QuickBooks list are recognised', async () => {
  const owner = await server.newOwner();
  const layouts = [
    `Title,First Name,Last Name,Assistant's Phone,Business Fax,Home Phone,Mobile Phone,E-mail Type,E-mail Display Name,E-mail Address,Business Street,Business City,Home Street,Home Street 2,Home City,Home State,Home Postal Code,Home Country/Region
Ms.,Ada,Quill,202-555-0001,202-555-0002,202-555-0003,202-555-0143,SMTP,Ada (x@example.com),ada@example.com,,,4 Elm St,Apt 2,Salem,MA,01970,United States of America`,
    `Reference ID,First Name,Surname,Email Subscription Status,Email Address,Phone Number,Nickname,Street Address 1,Street Address 2,City,State,Postal Code,Square Customer ID
,Ada,Quill,unknown,ada@example.com,'202-555-0143,Addy,4 Elm St,Apt 2,Salem,MA,="01970",K7Q`,
    `Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Address 1 - Type,Address 1 - Formatted,Address 1 - Street
Ada Quill,Ada,Quill,Home,ada@example.com,Home Fax,202-555-0002,Home,202-555-0143,Home,"4 Elm St\nApt 2\nSalem, MA 01970",`,
    `,Customer,Phone Numbers,Email,Full Name,Billing Address,Shipping Address
,Ada Quill,Fax: 202-555-0002Mobile: 202-555-0143,Ada@Example.com,A. Quill,PO Box 1,"4 Elm St, Apt 2, Salem, MA 01970"
TOTAL,,,,,,`,
  ];
  for (const content of layouts) {
    const { problems, preview } = await bring(owner, content, { preview: true });
    assert.deepEqual(
      [problems, preview.rows.map(({ cells }) => cells.slice(0, 4))],
      [[], [['Ada Quill', '202-555-0143', 'ada@example.com', '4 Elm St, Apt 2, Salem, MA 01970']]],
    );
  }
});

test("Jobber's rows are grouped by client, not by name", async () => {
  const owner = await server.newOwner();
  const content =
    'J-ID,Display Name,Service Street 1\n1_1,Sam Lee,1 Oak St\n2_,Sam Lee,\n1_2,Sam Lee,2 Ash St';
  assert.deepEqual(counts(await bring(owner, content)), [2, 0, []]);
  const { items: places } = await owner.get('/places');
  assert.deepEqual([places.length, places[0].customerId], [2, places[1].customerId]);
  assert.deepEqual(counts(await bring(owner, content)), [0, 2, []]);
});

test('a row matches by email, by phone however it is spelled, or by a name alone, and overwrites nothing', async () => {
  const owner = await server.newOwner();
  const helen = await owner.post('/customers', {
    name: 'Helen Marsh',
    email: 'helen@example.com',
    phone: '(202) 555-0143',
  });
  const report = await bring(
    owner,
    `Name,Email,Phone
H. Marsh,HELEN@example.com,202 555 0100
Helen Marsh,,+1 202 555 0143
"MARSH, helen",,
Helen Marsh,other.helen@example.com,
Tom Marsh,tom@example.com,202-555-0143
Tom Marsh,tom@example.com,`,
  );
  assert.deepEqual(counts(report), [2, 4, []]);
  assert.deepEqual(
    report.remarks.map(({ row }) => row),
    [2],
  );
  assert.deepEqual(await owner.get(`/customers/${helen.id}`), helen);
});

test('problems name their row as a spreadsheet numbers it, and what has no field is kept in the notes', async () => {
  const owner = await server.newOwner();
  const report = await bring(
    owner,
    `Name,Email,Phone,Notes,Do Not Service
Ann,ann@example,n/a,"Two\nlines",false

,nobody@example.com,,,
Bob,,2.02555E+09,,true
${'x'.repeat(201)},,,,
Cy,,,one,two,three`,
  );
  assert.deepEqual(counts(report), [2, 0, [2, 4, 5, 6, 7]]);
  const { Ann, Bob } = await customersOf(owner);
  assert.deepEqual([Ann.email, Ann.notes], [null, 'Two\nlines\nOther email: ann@example']);
  assert.deepEqual([Bob.phone, report.remarks[0].row], [null, 5]);
  assert.match(Bob.notes, /Do not service/);
});

test('notes stay in the office unless they are said to be for the crew', async () => {
  const notesWith = async (options) => {
    const owner = await server.newOwner();
    await bring(owner, sample('housecall-pro-customers.csv'), options);
    const { 'Renata Voss': renata, 'Calvin Oduya': calvin } = await customersOf(owner);
    return [
      /Unscented.*blue pot/s.test(renata.notes),
      renata.places[0].crewNotes,
      calvin.places[1].crewNotes,
    ];
  };
  assert.deepEqual(await notesWith({}), [true, null, null]);
  assert.deepEqual(await notesWith({ notesFor: 'crew' }), [
    false,
    'Unscented products only\nKey under the blue pot',
    'Rental, clean between guests',
  ]);
});

test('columns that are not recognised are asked about, and can be corrected', async () => {
  const owner = await server.newOwner();
  for (const content of ['Who,Ring\nAnn,202 555 0143', 'Ann,202 555 0143']) {
    assert.equal((await bring(owner, content, { preview: true })).preview.question.option, 'columns');
    assertRefused(await attempt(owner, content), 400);
    assert.deepEqual(await shown(owner, content, { columns: '0:name,1:phone' }), [
      ['Ann', '202 555 0143', '', '', '', ''],
    ]);
  }
  for (const query of ['columns=9:name', 'columns=0:price', 'columns=name', 'sheet=Other', 'preview=yes']) {
    assertRefused(await attempt(owner, 'Name\nAnn', `?${query}`), 400);
  }
});

test('a file that is not UTF-8 is refused with how to save it', async () => {
  const owner = await server.newOwner();
  const files = [
    Buffer.from('Name\nZoë', 'latin1'),
    Buffer.from('\uFEFFName\nZoë', 'utf16le'),
    Buffer.from('Name\nZoe', 'utf16le'),
    'BEGIN:VCARD\nVERSION:2.1\nFN;ENCODING=QUOTED-PRINTABLE:Zo=EB\nEND:VCARD',
  ];
  for (const content of files) {
    const answer = await attempt(owner, content);
    assertRefused(answer, 415);
    assert.match(answer.body.message, /CSV UTF-8/);
  }
});

test('a file that is empty, damaged or of another kind is refused whole', async () => {
  const owner = await server.newOwner();
  const files = [
    [400, /empty/, ',,\n\n'],
    [400, /Row 3 opens a quotation/, 'Name,Address\nAnn,\n"Bob,\nCy,'],
    [400, /Row 2 opens a quotation/, 'Name,Address\n"Bob,\nCy,"1 Oak St, Salem"\n'],
    [400, /Card 2/, sample('phone-contacts.vcf').subarray(0, 600)],
    [415, /workbook/, sample('own-sheet.xlsx').subarray(0, 4000)],
    [415, /PDF/, samplePdf()],
  ];
  for (const [status, words, content] of files) {
    const answer = await attempt(owner, content);
    assertRefused(answer, status);
    assert.match(answer.body.message, words);
  }
  assertRefused(await owner.send('POST', '/imports/customers', {}), 400);
  assert.deepEqual(await customersOf(owner), {});
});

test('one file sent twice at once is added once, and a repeated key gets the first answer', async () => {
  const owner = await server.newOwner();
  const content = `Name\n${Array.from({ length: 450 }, (_, index) => `Customer ${index}`).join('\n')}`;
  const reports = await Promise.all([bring(owner, content), bring(owner, content)]);
  assert.deepEqual(reports.map(({ created }) => created).sort(), [0, 450]);
  const [record, ...others] = (await owner.get('/imports')).items;
  assert.deepEqual([record.status, record.created, record.fileName, others], ['done', 450, 'list.csv', []]);
  await owner.post(`/imports/${record.id}/undo`);
  assert.deepEqual(await customersOf(owner), {});

  const key = { 'Idempotency-Key': randomUUID() };
  for (let time = 0; time < 2; time++)
    assert.equal((await attempt(owner, 'Name\nAnn', '', key)).body.created, 1);
  assertRefused(await attempt(owner, 'Name\nBob', '', key), 409, 'key_reused');
});

test('Undo spares whoever has been used, and the file can then be imported again', async () => {
  const owner = await server.newOwner();
  await owner.post('/customers', { name: 'Ivan Petrakis' });
  const id = randomUUID();
  await bring(owner, sample('own-sheet.csv'), { id });
  const customers = await customersOf(owner);
  await addJob(owner, { customerId: customers['Harriet Bellamy'].id });
  await owner.patch(`/customers/${customers['Omar Siddiqui'].id}`, { notes: 'Has a dog' });
  await owner.patch(`/places/${customers['Zoë Lefèvre'].id}`, { crewNotes: 'Code 4471' });

  const { status, spared } = await owner.post(`/imports/${id}/undo`);
  assert.deepEqual([status, spared], ['undone', 3]);
  const left = ['Harriet Bellamy', 'Ivan Petrakis', 'Omar Siddiqui', 'Zoë Lefèvre'];
  assert.deepEqual(Object.keys(await customersOf(owner)), left);
  assert.equal((await owner.get('/places')).items.length, 3);
  assert.deepEqual(counts(await bring(owner, sample('own-sheet.csv'))), [3, 4, []]);
});
