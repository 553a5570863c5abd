import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { samplePhoto } from '../support/files';
import { middayBusiness } from '../support/midday';
import { button, expect, keptForOffline, test, text } from './fixtures';

test('installed, the web app takes a cleaner through a day of restarts with no network', async ({
  server,
  open,
}) => {
  const { owner, at, book } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  const job = await book('Helen Marsh', at(0, '09:00'), { assigneeIds: [ana.member.id] });
  const page = await open('/app', { as: ana, serviceWorkers: 'allow' });
  await expect(text(page, 'Helen Marsh').first()).toBeVisible();
  await keptForOffline(page);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  const missing = [];
  page.on('requestfailed', (request) => {
    if (request.url().includes('/app/') && !request.failure().errorText.includes('ABORTED'))
      missing.push(request.url());
  });
  await page.goto('/app');
  await expect(text(page, /^Offline/)).toBeVisible();
  await page.clock.setFixedTime(at(0, '09:00'));
  await page.getByRole('button', { name: /^Start job/ }).click();
  await expect(text(page, '2 changes waiting')).toBeVisible();

  await page.goto(`/app/jobs/${job.id}`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').click()]);
  await chooser.setFiles({ name: 'oven.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await page.clock.setFixedTime(at(0, '11:30'));
  await button(page, 'Complete job and clock out').click();
  await expect(text(page, '5 changes waiting')).toBeVisible();
  await page.goto('/app/unsent');
  await expect(text(page, '1 photo added')).toBeVisible();
  expect(missing).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, 'Everything has been sent')).toBeVisible();
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'completed',
    attachmentKeys: [expect.any(String)],
  });
  expect((await owner.get('/time-entries')).items).toMatchObject([
    { jobId: job.id, minutes: 150, wageMinor: 5000 },
  ]);
});

test('an open app notices a new release, and reloads into it', async ({ server, open }) => {
  let released = false;
  const EDITS = {
    '/app/sw.js': (script) => script.replace(/(index\.html",revision:")\w+/, '$1next'),
    '/app/index.html': (html) => html.replace('<body>', '<body id="next">'),
  };
  const site = createServer(async (request, response) => {
    const { url, method, headers } = request;
    if (!released || !EDITS[url]) {
      const onward = forward(server.url + url, { method, headers }, (answer) =>
        answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
      );
      return request.pipe(onward).on('error', () => response.destroy());
    }
    const file = await fetch(server.url + url);
    response.writeHead(200, {
      'Content-Type': file.headers.get('Content-Type'),
      'Service-Worker-Allowed': '/app',
    });
    response.end(EDITS[url](await file.text()));
  });
  await once(site.listen(0, '127.0.0.1').unref(), 'listening');

  const signedIn = await open('/health', { as: await server.newOwner() });
  const page = await open(`http://127.0.0.1:${site.address().port}/health`, { serviceWorkers: 'allow' });
  await page.evaluate(
    (session) => Object.assign(localStorage, session),
    await signedIn.evaluate(() => ({ ...localStorage })),
  );
  await page.goto(new URL('/app', page.url()).href);
  await keptForOffline(page);
  const offer = page.getByRole('button', { name: 'A new version is ready' });
  await expect(offer).toBeHidden();

  released = true;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await offer.click();
  await expect(page.locator('body#next')).toBeVisible();
  site.close();
});
