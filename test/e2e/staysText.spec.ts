/** What people type or upload is never run: not by a browser, a mail program or a spreadsheet. */
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { invoiceHtml } from '@/domain/invoices/paper/html';
import { invoiceView } from '@/domain/invoices/view';
import { eventually } from '../support/callers';
import { drawRoom, samplePdf, upload } from '../support/files';
import { pdfPages } from '../support/invoices';
import { day, describedRoutes, validCalls } from '../support/validCalls';
import { button, DESK, expect, test, text } from './fixtures';

const TAG = '<img src=x id=ran>';
/** A formula, a way out of an attribute, an entity, a replacement pattern, a mail's header, and more formulas. */
const TYPED = `=1+1"'>${TAG} &amp; $& =?utf-8?q?x?=\r\nBcc: x@example.com\r\n=2+2;@A1;</title></script>`;
const oneLine = (words) => words.replace(/\s+/g, ' ');

/** A business in which TYPED has gone into every text field of every route, with all its mail turned on. */
async function markedBusiness(server) {
  const routes = await describedRoutes(server);
  const { owner, succeed, make } = await validCalls(server, routes, TYPED);
  const topics = routes.find(({ name }) => name === 'PATCH /business/messaging').input.properties.on
    .propertyNames.enum;
  await owner.patch('/business/messaging', { on: Object.fromEntries(topics.map((topic) => [topic, true])) });

  for (const { name, method, input } of routes) {
    if (method !== 'GET' && JSON.stringify(input)?.includes('maxLength')) await succeed(name);
  }
  for (const { id } of (await owner.get('/cash-reports?status=open')).items)
    await owner.post(`/cash-reports/${id}/dismiss`, { reason: TYPED });
  const { id } = await make('/invoices');
  await owner.post(`/invoices/${id}/email`);
  await owner.post(`/invoices/${id}/payments`, { amountMinor: 100, note: TYPED });
  const invoice = await owner.get(`/invoices/${id}`);
  await owner.post(`/customers/${invoice.customerId}/statement/email`);
  return { routes, invoice, owner: { ...owner, ...(await owner.get('/me')) } };
}

async function spreadsheetsOf({ owner, routes }, server) {
  const range = `from=${day(-50)}&to=${day(50)}`;
  const reports = routes.find(({ name }) => name === 'GET /exports/spreadsheet.csv').input.properties.of.enum;
  const files = {};
  for (const path of [
    `/timesheets.csv?${range}`,
    `/payroll/gusto.csv?day=${day(-40)}`,
    ...reports.map((report) => `/exports/spreadsheet.csv?of=${report}&${range}`),
  ]) {
    const { headers, body } = await owner.send('GET', path);
    expect(headers.get('Content-Disposition'), path).toMatch(/^attachment; filename="[\w-]+\.csv"$/);
    files[path] = String(body);
  }
  for (const target of ['quickbooks', 'xero'])
    files[target] = (
      await owner.get(`/exports/invoices?target=${target}&include=all&${range}`)
    ).files[0].content;
  const archive = unzipSync(await server.stranger().get((await owner.post('/exports/archive')).path));
  for (const [name, bytes] of Object.entries(archive)) {
    expect(name).toMatch(/^(\w+\/)?[\w-]+\.\w+$/);
    if (name.endsWith('.csv')) files[name] = strFromU8(bytes);
  }
  return files;
}

test('markup, formulas and line breaks in every text field stay text', async ({ server, open }) => {
  const marked = await markedBusiness(server);
  const { owner, invoice } = marked;
  const { business } = owner;

  await test.step('in every CSV, also for a spreadsheet that splits at semicolons', async () => {
    const files = await spreadsheetsOf(marked, server);
    for (const [name, content] of Object.entries(files)) {
      const cells = [...parse(content, { bom: true }).flat(), ...content.split(/[;\t\r\n]/)];
      expect(
        cells.filter((cell) => /^["\s]*([=+@]|-\D)/.test(cell)),
        name,
      ).toEqual([]);
    }
    for (const name of ['quickbooks', 'xero', 'spreadsheets/customers.csv'])
      expect(files[name]).toContain(TAG);
  });

  await test.step('in the PDF and its name, and in the page that a phone prints', async () => {
    const imported = (await owner.get('/invoices')).items.find(({ importId }) => importId);
    for (const { id } of [invoice, imported]) {
      const { headers, body } = await owner.send('GET', `/invoices/${id}/pdf`);
      expect(headers.get('Content-Disposition')).toMatch(/^attachment; filename="[\w-]+\.pdf"$/);
      expect((await pdfPages(body)).join(' ')).toContain(`${TAG} &amp; $&`);
    }
    const page = await open('about:blank');
    await page.setContent(
      invoiceHtml(
        [imported, invoice].map((one) => invoiceView({ invoice: one, business, publicUrl: server.url })),
        {},
      ),
    );
    await expect(page.locator('td').filter({ hasText: TAG })).toHaveCount(2);
    await expect(page.locator('#ran')).toHaveCount(0);
  });

  await test.step("in every mail's headers and body", async () => {
    const ours = () => server.standIns.mailbox.mails.filter((mail) => mail.text.includes(TAG));
    for (const subject of [/^Invoice /, /^New booking request/, /statement/i])
      await eventually(() => ours().some((mail) => subject.test(mail.subject)), `the mail ${subject}`);
    for (const { recipients, headers, html, from, subject, attachments } of ours()) {
      expect([recipients.length, headers.has('bcc'), html]).toEqual([1, false, false]);
      expect(from.value.map(({ address }) => address)).toEqual(['mail@crewlark.example']);
      if (subject.includes(TAG)) expect(subject.replaceAll('\u2060', '')).toContain(oneLine(TYPED));
      for (const { filename } of attachments) expect(filename).toMatch(/^[\w-]+\.pdf$/);
    }
  });

  await test.step('in the public pages and the app, whose policies block nothing of their own', async () => {
    const page = await open('about:blank', { as: owner, viewport: DESK });
    const blocked = [];
    await page.exposeFunction('noteBlocked', (what) => blocked.push(what));
    await page.addInitScript(() =>
      addEventListener('securitypolicyviolation', (event) =>
        window.noteBlocked(
          `${event.effectiveDirective} ${event.blockedURI} in ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
        ),
      ),
    );
    async function expectText(path) {
      await expect(text(page, TAG).last(), path).toBeVisible();
      await expect(page.locator('#ran'), path).toHaveCount(0);
    }
    const first = async (list) => `${list}/${(await owner.get(list)).items[0].id}`;
    for (const path of [
      `/book/${business.slug}`,
      `/pay/${invoice.publicToken}`,
      `/app${await first('/requests')}`,
      `/app/jobs/${invoice.jobId}`,
      `/app/invoices/${invoice.id}`,
      '/app/assistant',
    ]) {
      await page.goto(path);
      await expectText(path);
    }
    expect(blocked).toEqual([]);
  });
});

test('a script that got into a page all the same would not run', async ({ server, page }) => {
  const { business } = await server.newOwner();
  // Not a page from `open`, which would take the browser's complaints for a fault.
  await page.route(/\/(app|book\/.*)$/, async (route) => {
    const response = await route.fetch();
    const injected = `<body><script>ran = true</script><img src=x onerror="ran = true"><script src="data:,ran=true"></script><p id="injected">`;
    await route.fulfill({ response, body: (await response.text()).replace('<body>', injected) });
  });
  for (const path of [`/book/${business.slug}`, '/app']) {
    await page.goto(server.url + path);
    await expect(page.locator('#injected')).toHaveCount(1);
    expect(await page.evaluate(() => window.ran), path).toBeUndefined();
  }
  const policyOf = async (path) =>
    (await server.stranger().send('GET', path)).headers.get('Content-Security-Policy');
  expect(await policyOf(`/book/${business.slug}`)).not.toContain('unsafe');
  for (const path of [`/public/${business.slug}`, '/jobs', '/nowhere'])
    expect(await policyOf(path)).toMatch(/^default-src 'none'(; [\w-]+ 'none')+$/);
});

test('a page hidden in an upload comes out as a picture or a download, never as a page', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const hidden = '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>';
  for (const [start, name, type] of [
    ['', 'photo.png', 'image/png'],
    ['<html>', 'contract.pdf', 'application/pdf'],
    ['\xFF\xD8\xFF', 'photo.svg', 'image/svg+xml'],
    ['\x89PNG\r\n\x1A\n', 'page.html', 'text/html'],
    ['<!--ftypheic-->', 'photo.heic', 'image/heic'],
  ]) {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(start + hidden, 'latin1')], { type }), name);
    expect((await owner.send('POST', '/media', form)).status, name).toBe(415);
  }

  const photo = Buffer.concat([await drawRoom().png().toBuffer(), Buffer.from(hidden)]);
  const [photoKey, pdfKey] = [await upload(owner, photo), await upload(owner, samplePdf(hidden))];
  expect(String(await owner.get(`/media/${photoKey}`))).not.toContain('<script>');
  const { id } = await owner.post('/documents', { title: '../a"\r\n\u202Epage.html', fileKey: pdfKey });

  const page = await open('about:blank', { as: owner });
  await page.addInitScript(() => {
    const create = URL.createObjectURL;
    window.blobTypes = new Set();
    URL.createObjectURL = (blob) => (window.blobTypes.add(blob.type), create(blob));
  });
  await page.goto(`/app/documents/${id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^(Open|Download)/).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^[\w-]+page\.html\.pdf$/);
  expect(await page.evaluate(() => [...window.blobTypes])).toEqual(['application/pdf']);
  expect(page.context().pages()).toHaveLength(1);
});
