import { button, expectAccessible } from './support/app.js';
import { chartTab } from './support/chart.js';
import { expect, test } from './support/fixtures.js';
import { doubleTap, fingersOn } from './support/touch.js';

const step = (page, number) => page.getByRole('img', { name: `Step ${number} of 3` });

const swipeLeft = async (page) => {
  const finger = await fingersOn(page);
  await finger.down({ x: 310, y: 200 });
  await finger.slide([{ x: 10, y: 200 }], 15);
  await finger.up();
};

test('onboarding paints first, survives being closed half-way, and never returns', async ({
  page,
}) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(request.resourceType()));
  await page.goto('/');
  await expect(page.getByRole('heading', { name: /Know where the bite is/ })).toBeVisible();
  await expectAccessible(page);
  expect(fetched.filter((type) => ['script', 'xhr', 'fetch'].includes(type))).toEqual(['script']);

  await swipeLeft(page);
  await expect(page.getByRole('heading', { name: /Fish the best window/ })).toBeInViewport({
    ratio: 1,
  });
  await page.reload();
  await expect(step(page, 2)).toBeVisible();
  await expectAccessible(page);
  await doubleTap(page, button(page, 'Next'));
  await expect(page.getByRole('radio', { name: 'Both' })).toBeChecked();
  await page.getByRole('radio', { name: /^Naples/ }).click();
  await page.getByRole('radio', { name: 'Shore' }).click();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('radio', { name: /^Naples/, checked: true })).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Shore' })).toBeChecked();
  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/join');
  await page.goBack();
  await expect(chartTab(page)).toBeVisible();

  await page.goto('/');
  await expect(chartTab(page)).toBeVisible();
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the safety notice and both ways on are in view, with no signal', async ({
    page,
    context,
  }) => {
    await page.goto('/', { waitUntil: 'networkidle' });
    await context.setOffline(true);
    await button(page, 'Next').dblclick();
    await expect(page.getByText(/not a safety or navigation device/)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Create account')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Browse as guest')).toBeInViewport({ ratio: 1 });
  });
});
