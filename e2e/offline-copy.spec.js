import { button, openTab, shownText } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test.use({ serviceWorkers: 'allow' });

test('after one visit, the web app reloads and opens the chart with no signal', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.reload();
  await button(page, 'Skip').click();
  await page.getByRole('radio', { name: /^Sarasota/ }).click();
  await button(page, 'Browse as guest').click();
  await expect(shownText(page, /Advisories unavailable/)).toBeVisible();
  await expect(shownText(page, /No signal/)).toBeVisible();

  await openTab(page, 'Settings');
  await page.reload();
  await expect(shownText(page, 'Sarasota')).toBeVisible();
});
