import { addDays, dayOf } from '@/domain/calendar/days';
import { addJob, newEmail } from '../support/callers';
import { samplePhoto, upload } from '../support/files';
import { addInvoice, pdfPages, sentInvoice } from '../support/invoices';
import { button, choose, DESK, expect, field, test, text } from './fixtures';
import { downloadPdf } from './invoicePdf';

const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const rowOf = (page, number) => page.getByRole('button', { name: number });

async function fromMenu(page, item) {
  await button(page, 'More actions').click();
  await button(page, item).click();
}

test('an invoice made from a job shows its figures live and in the PDF, and is sent', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { id: customerId, email } = await owner.post('/customers', {
    name: 'Helen Marsh',
    email: newEmail(),
  });
  const job = await addJob(owner, { customerId, priceMinor: 4000 });
  const page = await open(`/app/invoices/new?jobId=${job.id}`, {
    as: owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await expect(field(page, 'Description')).toHaveValue('Standard clean');
  await field(page, 'Qty').fill('2');
  await button(page, 'Add line').click();
  await button(page, 'Add line').click();
  await field(page, 'Description').last().fill('Inside fridge');
  await field(page, 'Unit price').last().fill('-99');
  await button(page, 'Remove line 2').click();
  await button(page, 'Save draft').click();
  await expect(text(page, 'The total cannot be negative.')).toBeVisible();
  await field(page, 'Unit price').last().fill('15,50');
  for (const figure of ['$95.50', '$7.88', '$103.38']) await expect(text(page, figure)).toBeVisible();
  await button(page, 'Save draft').click();

  await expect(text(page, 'INV-0001')).toBeVisible();
  const pdf = await downloadPdf(page);
  expect(pdf.name).toBe('INV-0001.pdf');
  expect(pdf.words).toContain('Standard clean 2 $40.00 $80.00 Inside fridge 1 $15.50 $15.50');
  expect(pdf.words).toContain('Subtotal $95.50 Tax (8.25%) $7.88 Total due (USD) $103.38');

  const [{ id, publicToken }] = (await owner.get('/invoices')).items;
  await owner.patch(`/invoices/${id}`, { notes: 'From another admin' });
  await expect(field(page, 'Notes')).toHaveValue('From another admin');
  await field(page, 'Notes').fill('Thank you, Helen.');
  await button(page, 'Send invoice').click();
  await button(page, 'Copy link').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/pay/${publicToken}`);
  await button(page, 'Email with the PDF').click();
  await expect(text(page, `Emailed to ${email}`).first()).toBeVisible();
  expect((await pdfPages(server.mailsTo(email)[0].attachments[0].content))[0]).toContain('Thank you, Helen.');
});

test('an invoice that was due yesterday is listed as Overdue until it is paid', async ({ server, open }) => {
  const owner = await server.newOwner();
  await sentInvoice(owner, {
    dueDate: addDays(dayOf(new Date().toISOString(), owner.business.timeZone), -1),
  });
  await sentInvoice(owner);
  const page = await open('/app/invoices', { as: owner });

  await chip(page, 'Overdue 1').click();
  await expect(rowOf(page, 'INV-0002')).toBeHidden();
  await expect(rowOf(page, 'INV-0001')).toContainText('Overdue');
  await rowOf(page, 'INV-0001').click();

  await button(page, 'Mark paid').click();
  await field(page, 'Amount').fill('200');
  await button(page, 'Record payment').click();
  await expect(text(page, 'That is more than the balance of $103.38.')).toBeVisible();
  await field(page, 'Amount').fill('100');
  await chip(page, 'Check').click();
  await button(page, 'Record payment').click();
  await fromMenu(page, 'Write off the balance');
  await expect(text(page, 'Write off $3.38?')).toBeVisible();
  await button(page, 'Write off').click();
  await expect(button(page, 'Mark paid')).toBeHidden();

  await page.getByRole('button', { name: /^Check/ }).click();
  await field(page, 'Reason to reverse it').fill('Bounced');
  await button(page, 'Reverse payment').click();
  await button(page, 'Back').click();
  await expect(text(page, '$100.00 owed')).toBeVisible();

  await chip(page, 'Sent 1').click();
  await rowOf(page, 'INV-0002').click();
  await fromMenu(page, 'Edit');
  await field(page, 'Tax rate').fill('10');
  await button(page, 'Save changes').click();
  await fromMenu(page, 'Void');
  await button(page, 'Void invoice').click();
  await fromMenu(page, 'Duplicate');
  await expect(text(page, 'INV-0003')).toBeVisible();
  await fromMenu(page, 'Mark paid');
  await button(page, 'Record payment').click();
  await expect
    .poll(async () =>
      (await owner.get('/invoices')).items.map(({ status, paidMinor }) => `${status} ${paidMinor}`),
    )
    .toEqual(['paid 10505', 'void 0', 'overdue 0']);
});

test('the list counts and finds old invoices that the device does not hold', async ({ server, open }) => {
  const owner = await server.newOwner();
  const { id: customerId } = await owner.post('/customers', { name: 'Pier 9 Dental' });
  await owner.post(`/invoices/${(await sentInvoice(owner, { customerId })).id}/payments`);
  await addInvoice(owner);
  const page = await open('about:blank', { as: owner, viewport: DESK });
  // As for an invoice of long ago: neither the first sync nor the list's first page brings it.
  await page.route(/\/(sync|invoices)(\?(?!.*q=).*)?$/, async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    const body = await (await route.fetch()).text();
    const json = JSON.parse(body, (_, value) =>
      Array.isArray(value) ? value.filter((row) => row?.status !== 'paid') : value,
    );
    await route.fulfill({ json });
  });
  await page.goto('/app/invoices');

  await expect(chip(page, 'All 2')).toBeVisible();
  await expect(chip(page, 'Paid 1')).toBeVisible();
  await expect(rowOf(page, 'INV-0001')).toBeHidden();
  await page.getByRole('searchbox').fill('dental');
  await expect(rowOf(page, 'INV-0001')).toContainText('Pier 9 Dental');
  await expect(rowOf(page, 'INV-0002')).toBeHidden();
  await expect(chip(page, 'Paid 1')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('with no network an invoice is drafted and its PDF made, and it is numbered later', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  await owner.patch('/business', { logoKey: await upload(owner, await samplePhoto()) });
  await owner.post('/customers', { name: 'Nguyễn Thị Hồng' });
  const page = await open('/app/invoices', { as: owner, serviceWorkers: 'allow' });
  await expect(text(page, 'No invoices yet')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await page.context().setOffline(true);

  await button(page, 'New invoice').click();
  await choose(page, 'Customer', 'Nguyễn Thị Hồng');
  await field(page, 'Description').fill('Уборка');
  await field(page, 'Unit price').fill('95.50');
  await expect(button(page, 'Send invoice')).toBeDisabled();
  await button(page, 'Save draft').click();
  const pdf = await downloadPdf(page);
  expect(pdf.words).toMatch(/Not numbered yet.*Nguyễn Thị Hồng.*Уборка.*\$103\.38/);
  expect(pdf.bytes.includes('/Subtype /Image')).toBe(true);

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
});
