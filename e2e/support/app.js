import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const DOUBLE_TAP_GAP_MS = 200;
// The page's clock can only be paused at a time that it has not reached yet.
const PAUSE_AHEAD_MS = 10_000;

/** Opens the app as someone who has been through onboarding. */
export const openApp = async (page, path = '/', preferences = {}) => {
  await page.addInitScript(
    (stored) => {
      localStorage['v1/preferences'] ??= stored;
    },
    JSON.stringify({ isOnboarded: true, ...preferences }),
  );
  await page.goto(path);
};

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Two taps in one place, as far apart as a thumb makes them. */
export const doubleTap = async (page, control) => {
  await control.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_AHEAD_MS);
  for (let taps = 0; taps < 2; taps++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(DOUBLE_TAP_GAP_MS);
  }
  await page.clock.resume();
};

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Text on the screen in front. Screens behind it stay in the page, hidden from screen readers. */
export const shownText = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });

export const expectAccessible = async (page) => {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
};
