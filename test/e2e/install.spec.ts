import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { addJob } from '../support/callers';
import { expect, test, text } from './fixtures';

const keptForOffline = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

test('the web app can be installed, and opens at any address with no network', async ({ server, open }) => {
  const owner = await server.newOwner();
  await addJob(owner);
  const page = await open('/app/customers', { as: owner, serviceWorkers: 'allow' });
  await expect(text(page, 'Helen Marsh')).toBeVisible();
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
  await page.goto('/app/customers');
  await expect(text(page, 'Helen Marsh')).toBeVisible();
  expect(missing).toEqual([]);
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
