import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { pastVisit } from '../support/billing';
import { addJob } from '../support/callers';
import { samplePath } from '../support/imports';
import { addInvoice } from '../support/invoices';
import { rowsOf } from '../support/reports';
import { button, expect, field, row, test, text } from './fixtures';

async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return buffer(await download.createReadStream());
}

test('an owner imports customers, batch-invoices a month of long ago, closes it and takes the files', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const page = await open('/app/imports/customers', { as: owner });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles(samplePath('own-sheet.csv'));
  await button(page, 'Import 7 customers').click();
  await expect(text(page, '7 customers added')).toBeVisible();

  const [first, second, third] = (await owner.get('/customers')).items.filter(({ email }) => email);
  await pastVisit(owner, { customerId: first.id });
  await pastVisit(owner, { customerId: second.id });
  await addJob(owner, { customerId: third.id, start: '2025-02-12T14:00:00Z' });
  await addJob(owner, { customerId: second.id, start: '2025-03-20T14:00:00Z' });
  const draft = await addInvoice(owner, { customerId: first.id });

  // A device that has never held those visits.
  const phone = await open('/app/close-month?day=2025-03-01', { as: owner });
  await expect(text(phone, '3 steps to go')).toBeVisible();
  await button(phone, 'Settle visits').click();
  await phone.getByRole('checkbox', { name: third.name }).check();
  await button(phone, 'Complete 1 visit').click();
  await phone.getByRole('checkbox', { name: second.name }).check();
  await expect(button(phone, 'Complete 1 visit')).toBeEnabled();
  await button(phone, 'Not done').click();
  await button(phone, 'Cancel visits').click();
  await button(phone, 'Go on closing').click();

  await expect(text(phone, '3 visits to invoice')).toBeVisible();
  await button(phone, 'Invoice visits').click();
  await button(phone, 'Create and send').click();
  await button(phone, 'Send invoices').click();
  await button(phone, 'Done').click();
  await expect(button(phone, 'Open drafts')).toBeVisible();
  await owner.post(`/invoices/${draft.id}/void`);
  await expect(text(phone, 'Ready to export')).toBeVisible();

  await row(phone, 'Xero').click();
  await button(phone, 'Set account and tax rates').click();
  await field(phone, 'Sales account code').fill('200');
  await button(phone, 'Save').click();
  await expect(text(phone, /^Fill this in/)).toBeVisible();
  await field(phone, 'Name of the 8.25% tax rate').fill('Tax on Sales');
  await button(phone, 'Save').click();
  const invoices = rowsOf(await downloaded(phone, row(phone, '3 invoices · $259.80')));
  expect(invoices).toMatchObject(
    Array(3).fill({ '*UnitAmount': '80.00', TaxAmount: '6.60', '*AccountCode': '200' }),
  );
  await expect(row(phone, 'Saved · 3 invoices')).toBeVisible();
  await button(phone, 'Close').click();
  await row(phone, 'QuickBooks Online').click();
  await expect(text(phone, 'No invoices to export')).toBeVisible();
  await button(phone, 'Close').click();

  await row(phone, 'Download everything').click();
  const archive = unzipSync(await downloaded(phone, button(phone, 'Download')));
  expect(rowsOf(Buffer.from(archive['spreadsheets/customers.csv']))).toHaveLength(7);

  await button(phone, 'Back').click();
  await expect(phone.getByLabel(/Billed \$259\.80, Collected \$0\.00/)).toBeVisible();
  await phone.getByRole('radio', { name: 'By customer' }).click();
  await expect(row(phone, first.name)).toContainText('$86.60');
  expect(rowsOf(await downloaded(phone, button(phone, 'Download CSV'))).at(-1)).toMatchObject({
    Customer: 'Total',
    Billed: '259.80',
  });
  await phone.context().setOffline(true);
  await expect(text(phone, 'This may be out of date')).toBeVisible();
});
