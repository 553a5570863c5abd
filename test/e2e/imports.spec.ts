import { addDays } from '@/domain/calendar/days';
import { addJob } from '../support/callers';
import { importFile, samplePath } from '../support/imports';
import { button, choose, DESK, expect, test, text } from './fixtures';

async function chooseFile(page, file, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

const csv = (content, encoding = 'utf8') => ({
  name: 'list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content, encoding),
});

test('an owner brings customers, a schedule and open invoices, and undoes the last', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const page = await open('/app/customers', { as: owner });
  await button(page, 'Import from a file').click();

  await chooseFile(page, csv('Name\nZoë', 'latin1'));
  await expect(text(page, /not UTF-8.*CSV UTF-8/)).toBeVisible();
  await chooseFile(page, samplePath('own-sheet.xlsx'), 'Change');
  await expect(text(page, 'Zoë Lefèvre')).toBeVisible();
  await page.getByRole('radio', { name: 'The crew' }).click();
  await button(page, 'Import 7 customers').click();
  await expect(text(page, '7 customers added')).toBeVisible();
  expect(JSON.stringify(await owner.get('/places'))).toContain('Key in the lockbox');

  await button(page, 'Next: repeat schedules').click();
  const day = addDays(new Date().toISOString().slice(0, 10), 3);
  await chooseFile(
    page,
    csv(`Who;Date;Time;Hours;Repeats;Cleaner\nOmar Siddiqui;${day};9:00;1,5;weekly;Mateo`),
  );
  await expect(text(page, /No column was recognised as “Customer”/)).toBeVisible();
  await choose(page, 'Who', /^Customer$/);
  await expect(text(page, /“Mateo” is not on your team/)).toBeVisible();
  await button(page, 'Add to team').click();
  await expect(text(page, /“Mateo” is not on your team/)).toBeHidden();
  await button(page, 'Import 1 schedule').click();
  await button(page, 'Next: open invoices').click();
  expect((await owner.get('/series')).items[0].assigneeIds).toHaveLength(1);

  await chooseFile(page, csv('Invoice,Customer,Due date,Balance\n1044,Omar Siddiqui,01/02/2026,45'));
  await expect(text(page, 'Say which day is meant.')).toBeVisible();
  await page.getByRole('radio', { name: 'Feb 1, 2026' }).click();
  await expect(button(page, 'Import 1 invoice')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(text(page, 'Importing needs a connection.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Import 1 invoice').click();
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(text(page, /^Undone$/)).toBeVisible();
  expect((await owner.get('/invoices')).items).toMatchObject([{ dueDate: '2026-02-01', status: 'void' }]);
});

test('two customers are merged, the other found by a phone typed as one run of digits', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { customerId } = await addJob(owner);
  await importFile(owner, 'customers', ['Name', ...'ABCDEFGH'].join('\n'));
  const nell = await owner.post('/customers', { name: 'Nell Marsh', email: 'nell@example.com' });
  const page = await open(`/app/customers/${nell.id}`, { as: owner, viewport: DESK });
  await page.getByRole('button', { name: /^More/ }).click();
  await button(page, 'Merge with another').click();
  await page.getByRole('button', { name: /^Merge with: / }).click();
  await page.getByRole('searchbox').fill('3615550117');
  await page.getByRole('radio', { name: /Helen Marsh.*Driftwood/ }).click();
  await page.getByRole('radio', { name: 'Helen Marsh', exact: true }).click();
  await button(page, 'Merge customers').click();
  await button(page, 'Merge').click();

  await expect(page).toHaveURL(new RegExp(`/customers/${customerId}$`));
  for (const words of ['nell@example.com', 'Also: Nell Marsh', 'Standard clean']) {
    await expect(text(page, words)).toBeVisible();
  }
});
