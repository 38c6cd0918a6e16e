import { readFile } from 'node:fs/promises';
import { createMember } from '@grassline/dev/logins.js';
import { seedSampleLog } from '@grassline/dev/sample-log.js';
import JSZip from 'jszip';
import { button, expectAccessible, field, openTab, shownText } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { openAsMember, submitLogin } from './support/members.js';
import { spotsOf } from './support/spots.js';

test('Acceptance 11: after an export, deletion empties the log and ends the login', async ({
  page,
  stack,
}) => {
  const member = await createMember(stack, { plan: 'free' });
  await seedSampleLog(stack, member, { catches: 3 });
  await openAsMember(page, stack, { member, path: '/settings' });

  const downloading = page.waitForEvent('download');
  await button(page, /^Export data/).click();
  const download = await downloading;
  const zip = await JSZip.loadAsync(await readFile(await download.path()));
  const exported = JSON.parse(await zip.file('grassline.json').async('string'));
  expect(download.suggestedFilename()).toBe('grassline-2027-01-13.zip');
  expect(Object.keys(zip.files)).toEqual(['grassline.json', 'catches.csv', 'catches.gpx']);
  expect([exported.user.email, exported.catches.length]).toEqual([member.email, 3]);

  await button(page, 'Delete account').click();
  await expect(shownText(page, '3 catches')).toBeVisible();
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await button(page, 'Done').click();

  await expect(shownText(page, 'Browsing as a guest')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp([member.user.id, member.email, exported.catches[0].id].join('|')));
  await openTab(page, 'Log');
  await expect(shownText(page, 'No catches yet')).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, 'Sign in').click();
  await submitLogin(page, member);
  await expect(shownText(page, 'That email and password don’t match.')).toBeVisible();
});

test('signing out warns of unsent work, and Settings still serves the guest', async ({
  page,
  stack,
}) => {
  const [spot] = await spotsOf(page);
  await page.route('/sync', (route) => route.abort());
  const { user } = await openAsMember(page, stack, { path: `/spot/${spot.id}` });
  await button(page, 'Set as home water').click();
  await button(page, 'Back').click();
  await openTab(page, 'Settings');

  const { Session, User } = stack.context.models;
  await button(page, 'Region Tampa Bay').click();
  await page.getByRole('radio', { name: /^Naples/ }).click();
  await expect.poll(async () => (await User.findByPk(user.id)).region).toBe('naples');
  await expect(button(page, `Remove ${spot.name}`)).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(shownText(page, '1 change not sent yet.')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  const behind = page.getByRole('button', { name: 'Sign out', includeHidden: true });
  await behind.focus();
  await expect(behind).not.toBeFocused();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeInViewport();
  await expect.poll(() => Session.count()).toBe(0);

  await page.getByRole('radio', { name: 'Shore' }).check();
  await expect(shownText(page, /not a safety or navigation device/)).toBeVisible();
  for (const [screen, words] of [
    ['What we store', 'Your position'],
    ['Data credits', /OpenStreetMap contributors, ODbL/],
  ]) {
    await button(page, screen).click();
    await expect(shownText(page, words)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  }
});
