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
