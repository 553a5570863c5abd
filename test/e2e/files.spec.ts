import { readFile } from 'node:fs/promises';
import { addJob, eventually } from '../support/callers';
import { sampleHeic, samplePdf, samplePhoto, upload } from '../support/files';
import { button, DESK, expect, field, test, text } from './fixtures';

async function pick(page, label, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files);
}

async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return [download.suggestedFilename(), await readFile(await download.path())];
}

const pdf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });
const drawnWidths = (area) =>
  area.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));

const fetchedFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('crewlark-fetched'));
    return result(database.transaction('files').objectStore('files').count());
  });

test('a PDF linked to a job shows in Documents and in the job, until it is deleted', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  await addJob(owner);
  const page = await open('/app/documents', { as: owner, viewport: DESK });
  const row = page.getByRole('button', { name: /Floor plan/ });

  await button(page, 'Add a document').click();
  await pick(page, 'Choose a file', pdf('notes.pdf', Buffer.from('Only text')));
  await expect(text(page, 'This kind of file cannot be added')).toBeVisible();
  await page.context().setOffline(true);
  await pick(page, 'Choose a file', pdf('Floor_plan.pdf', samplePdf()));
  await expect(field(page, 'Title')).toHaveValue('Floor plan');
  await button(page, 'Job: No job').click();
  await page.getByRole('radio', { name: /Standard clean/ }).click();
  await button(page, 'Save document').click();
  await expect(row).toContainText('Waiting');
  await page.context().setOffline(false);
  await expect(row).toContainText('PDF · 1 KB');

  await row.click();
  expect(await downloadFrom(page, button(page, 'Open'))).toEqual(['Floor plan.pdf', samplePdf()]);
  await page.getByRole('button', { name: /Standard clean/ }).click();
  await row.click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Add a document')).toBeVisible();
  await expect(row).toBeHidden();
  await page.goto('/app/documents');
  await expect(text(page, 'No documents yet')).toBeVisible();
  await eventually(async () => (await owner.get('/documents')).items.length === 0);
});

test('with no network a cleaner sees today’s photos and documents, and adds photos that arrive later', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const attachmentKeys = [
    await upload(owner, samplePhoto()),
    await upload(owner, samplePhoto({ width: 800 })),
  ];
  const job = await addJob(owner, { assigneeIds: [ana.member.id], attachmentKeys });
  await owner.post('/documents', {
    title: 'Alarm',
    fileKey: await upload(owner, samplePdf()),
    jobId: job.id,
    showToCrew: true,
  });

  const page = await open(`/app/jobs/${job.id}`, { as: ana });
  await expect.poll(() => drawnWidths(button(page, 'Photo 1'))).toEqual([480]);
  await expect.poll(() => fetchedFiles(page)).toBe(5);
  await page.context().setOffline(true);

  await button(page, 'Photo 1').click();
  await expect.poll(() => drawnWidths(page.getByRole('dialog'))).toEqual([640]);
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => drawnWidths(page.getByRole('dialog'))).toEqual([800]);
  await button(page, 'Close').click();
  expect(await downloadFrom(page, page.getByRole('button', { name: /Alarm/ }))).toEqual([
    'Alarm.pdf',
    samplePdf(),
  ]);

  await pick(page, 'Add photo', [
    { name: 'huge.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat([await samplePhoto()], 10_500_000) },
    { name: 'oven.heic', mimeType: 'image/heic', buffer: await sampleHeic() },
  ]);
  await expect(text(page, /huge\.jpg.*10 MB/)).toBeVisible();
  await expect(button(page, 'Remove photo 3')).toBeVisible();
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(`/app/jobs/${job.id}`);
  await expect.poll(() => drawnWidths(button(page, 'Photo 3'))).toEqual([128]);
  expect((await owner.get(`/jobs/${job.id}`)).attachmentKeys).toHaveLength(3);

  await ana.post('/auth/sign-out');
  await page.reload();
  await expect(field(page, 'Email')).toBeVisible();
  await expect.poll(() => fetchedFiles(page)).toBe(0);
});
