import { createMember } from '@grassline/dev/logins.js';
import { devices } from '@playwright/test';
import { button, expectAccessible, field, openApp, openTab, shownText } from './support/app.js';
import { hourStrip } from './support/chart.js';
import { expect, test } from './support/fixtures.js';
import { returnToApp, submitLogin } from './support/members.js';
import { spotsOf } from './support/spots.js';

const email = 'pat@example.com';
const password = 'a good password';

test('Acceptance 2: a new account has a 7-day trial and a usable hour strip', async ({ page }) => {
  await openApp(page, '/chart');
  await button(page, 'Unlock every hour with Pro').click();
  await expect(shownText(page, '$4.99 a month')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start 7-day free trial').click();

  await submitLogin(page, { email: 'pat@example', password: 'short' });
  await expect(shownText(page, 'Enter an address like name@example.com')).toBeVisible();
  await expect(shownText(page, 'Use at least 8 characters')).toBeVisible();
  await expect(field(page, 'Password')).toHaveAttribute('autocomplete', 'new-password');
  await expectAccessible(page);
  await submitLogin(page, { email: 'Pat@Example.com', password });

  const strip = hourStrip(page);
  await expect(strip).toHaveAttribute('aria-valuetext', /^9 AM, score \d+/);
  await strip.press('ArrowRight');
  await expect(strip).toHaveAttribute('aria-valuetext', /^10 AM, score \d+/);

  await openTab(page, 'Settings');
  await expect(shownText(page, 'Trial, 7 days left')).toBeVisible();
  await expect(shownText(page, /^pat@example.com$/)).toBeVisible();
  await expectAccessible(page);
});

test('a guest’s save resumes after joining with the code from a real mail', async ({
  page,
  stack,
}) => {
  const [spot] = await spotsOf(page);
  await openApp(page, `/spot/${spot.id}`);
  await button(page, 'Set as home water').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a link instead').click();
  const { code } = await stack.standIns.mail.nextMessageTo(email);

  await field(page, '8-digit code').fill(code.replace(/\d/g, (digit) => 9 - digit));
  await expect(shownText(page, /That code is wrong/)).toBeVisible();
  await expectAccessible(page);
  await field(page, '8-digit code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);

  await field(page, 'New password').fill(password);
  await expectAccessible(page);
  await button(page, 'Save password').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Remove home water')).toBeVisible();
  await expect(page).toHaveURL(`/spot/${spot.id}`);

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, `Remove ${spot.name}`).click();
  await expect(shownText(page, /Mark the spots you fish most/)).toBeVisible();

  await test.step('a refused session steps back a screen, and the new password signs in', async () => {
    await button(page, 'Change password').click();
    await expect(field(page, 'Current password')).toBeVisible();
    await stack.context.models.Session.truncate();
    await returnToApp(page);
    await button(page, 'Sign in again').click();
    await expect(field(page, 'Email')).toHaveValue(email);

    await submitLogin(page, { email, password: 'a wrong password' });
    await expect(shownText(page, 'That email and password don’t match.')).toBeVisible();
    await expectAccessible(page);
    await submitLogin(page, { email, password });
    await expect(shownText(page, 'Trial, 7 days left')).toBeVisible();
  });
});

test.describe('in a phone’s browser', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('a mailed link offers the app, resets a password, and works once', async ({
    page,
    context,
    stack,
  }) => {
    await createMember(stack, { plan: 'pro', email });
    await openApp(page, '/settings');
    await button(page, 'Sign in').click();
    await field(page, 'Email').fill(email);
    await button(page, 'Forgot your password?').click();
    const { link } = await stack.standIns.mail.nextMessageTo(email);
    const token = new URL(link).hash.slice(1);

    const seenByServer = [];
    context.on('request', (request) =>
      seenByServer.push(request.url().split('#')[0], request.headers().referer),
    );
    await page.evaluate(() => localStorage.clear());
    const opened = await context.newPage();
    await opened.goto(link);
    await expect(opened.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
      'href',
      `grassline://sign-in/link?token=${token}`,
    );
    await opened.getByRole('link', { name: 'Continue in this browser' }).click();
    await button(opened, 'Finish signing in').click();
    await field(opened, 'New password').fill(password);
    await opened.keyboard.press('Enter');
    await expect(shownText(opened, 'Password saved')).toBeVisible();
    expect([...seenByServer, opened.url()].join()).not.toContain(token);
    await expect(await page.request.post('/auth/login', { data: { email, password } })).toBeOK();

    await returnToApp(page);
    await expect(shownText(page, 'Pro plan')).toBeVisible();

    await opened.goto(`/sign-in/link?in=browser#${token}`);
    await button(opened, 'Finish signing in').click();
    await expect(shownText(opened, 'This link has expired or was already used.')).toBeVisible();
    await expectAccessible(opened);
  });
});
