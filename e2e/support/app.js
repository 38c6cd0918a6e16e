import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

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

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

/** A field whose value is chosen in a sheet, such as Time or Gear. */
export const selectField = (page, label) =>
  page.getByRole('button', { name: new RegExp(`^${label}: `) });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Text on the screen in front. Screens behind it stay in the page, hidden from screen readers. */
export const shownText = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });

/** Takes away the signal, while the app's own files still load. Returns the way to restore it. */
export const cutOffApi = async (page) => {
  const refuse = (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.abort('internetdisconnected')
      : route.fallback();
  await page.route('**', refuse);
  return () => page.unroute('**', refuse);
};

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
