import { createMember } from '@grassline/dev/logins.js';
import { expect } from '@playwright/test';
import { field, openApp } from './app.js';

/** Signs the page in once, so that a sign-out still holds after a reload. */
const seedSession = (page, { token, refresh_token, user: { checked_at: checkedAt, ...user } }) =>
  page.addInitScript(
    ([mark, entries]) => {
      if (localStorage[mark]) return;
      localStorage[mark] = 'true';
      for (const [key, value] of Object.entries(entries)) localStorage[key] = JSON.stringify(value);
    },
    [
      `seeded/${token.slice(-8)}`,
      {
        'v1/account': { user, serverTimeMs: Date.parse(checkedAt), phoneAheadMs: 0 },
        'v1.tokens': { userId: user.id, access: token, refresh: refresh_token, savedAtMs: 0 },
      },
    ],
  );

/**
 * Opens the app signed in, without going through the form.
 * @returns the member: the one given, or a new one on `plan`
 */
export const openAsMember = async (page, stack, { plan, path, preferences, member } = {}) => {
  const angler = member ?? (await createMember(stack, { plan, region: preferences?.region }));
  await seedSession(page, angler);
  await openApp(page, path, { region: angler.user.region, ...preferences });
  return angler;
};

/** Fills in Create account or Sign in, whichever is showing, with the keyboard alone. */
export const submitLogin = async (page, { email, password }) => {
  await field(page, 'Email').fill(email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
};

/** What the app sees when the user comes back to it. */
export const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
