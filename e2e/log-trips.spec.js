import { createMember } from '@grassline/dev/logins.js';
import { seedSampleLog } from '@grassline/dev/sample-log.js';
import {
  button,
  choice,
  cutOffApi,
  expectAccessible,
  openApp,
  openTab,
  selectField,
  shownText,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { catchRows, POINT_PINELLAS, recordsOnServer } from './support/log.js';
import { openAsMember } from './support/members.js';

test.describe('on the water', () => {
  test.use({ geolocation: POINT_PINELLAS, permissions: ['geolocation'] });

  test('Acceptance 12: a snook, a redfish and a trout on one trip earn the Slam', async ({
    page,
    stack,
  }) => {
    const member = await openAsMember(page, stack, { plan: 'free', path: '/log?section=trips' });
    const stored = (kind) => recordsOnServer(stack, member, kind);
    const slam = page.getByRole('listitem', { name: /^Slam/ });
    const logInThreeTaps = async (species) => {
      await button(page, 'Log a catch').tap();
      await choice(page, species).tap();
      await button(page, 'Save catch').tap();
      await expect(catchRows(page, species)).toContainText('Pinellas');
    };

    await button(page, 'Start a trip').click();
    await selectField(page, 'Boat').click();
    await button(page, 'Add boat').click();
    await page.getByLabel('Name').fill('Mullet Run');
    const [question] = await Promise.all([
      page.waitForEvent('dialog'),
      page.evaluate(() => void setTimeout(() => location.reload())),
    ]);
    expect(question.type()).toBe('beforeunload');
    await question.dismiss();
    await expectAccessible(page);
    await button(page, 'Save boat').click();
    await expect(selectField(page, 'Boat')).toContainText('Mullet Run');
    await button(page, 'Add spots').click();
    await page.getByLabel('Find a spot').fill('johns pass bridge');
    await page.getByRole('checkbox', { name: /^John.s Pass Bridge/ }).click();
    await button(page, 'Done').click();
    await expectAccessible(page);
    await button(page, 'Save trip').click();

    await openTab(page, 'Catches');
    await logInThreeTaps('Snook');
    await button(page, 'Dismiss badge').click();
    await logInThreeTaps('Redfish');
    await button(page, 'Same again: Redfish').tap();
    await button(page, 'Save catch').tap();
    await expect(catchRows(page, 'Redfish')).toHaveCount(2);
    await openTab(page, 'Badges');
    await expect(slam).toContainText('2 of 3');

    await openTab(page, 'Catches');
    await logInThreeTaps('Seatrout');
    await button(page, /Badge earned Slam/i).click();
    await expect(slam).toContainText('Earned Jan 13, 2027');
    await expectAccessible(page);
    await page.reload();
    await expect(button(page, 'Synced')).toBeVisible();
    await expect(button(page, 'Dismiss badge')).toHaveCount(0);

    await openTab(page, 'Trips');
    await expectAccessible(page);
    await button(page, /Under way 4 catches/).click();
    await expect(button(page, /John.s Pass Bridge Bridge · 0 catches/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'End trip').click();
    await expect.poll(() => stored('trips')).toMatchObject([{ ended_at: expect.any(String) }]);

    await button(page, 'Edit trip').click();
    await page.getByRole('checkbox', { name: /^Snook/ }).click();
    await button(page, 'Save trip').click();
    await expect(shownText(page, '3 released')).toBeVisible();

    await button(page, 'Delete trip').click();
    await button(page, 'Delete').click();
    await expect(shownText(page, 'No trips yet')).toBeVisible();
    await expect.poll(() => stored('trips')).toEqual([]);
    expect(await stored('catches')).toHaveLength(4);
  });
});

test('a guest reaches the form through Create account, and without location is asked for a pin', async ({
  page,
}) => {
  await openApp(page, '/log');
  await expect(shownText(page, 'No catches yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Log a catch').click();
  await page.getByLabel('Email', { exact: true }).fill('new@example.com');
  await page.getByLabel('Password', { exact: true }).fill('tight-lines');
  await button(page, 'Create account').click();

  await expect(shownText(page, /so pin the catch on the chart/)).toBeVisible();
  await button(page, 'Save catch').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a species',
    'Pin the location on the chart',
  ]);

  await selectField(page, 'Time').click();
  for (const key of ['6', ':45', 'PM']) await choice(page, key).click();
  await button(page, 'Done').click();
  await expect(shownText(page, 'Catch time cannot be in the future')).toBeVisible();
  await selectField(page, 'Time').click();
  await choice(page, 'Jan 13, 2027').click();
  await button(page, 'January 2027').click();
  for (const key of ['2019', 'Jul', 'Jul 4, 2019']) await choice(page, key).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(selectField(page, 'Time')).toHaveAccessibleName('Time: Jul 4, 2019, 6:45 PM');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(shownText(page, 'No catches yet')).toBeVisible();
  await expect(shownText(page, 'Unfinished catch')).toHaveCount(0);
});

test('a long log reaches a new phone, filters, and shows its gear and patterns', async ({
  page,
  stack,
}) => {
  const member = await createMember(stack);
  await seedSampleLog(stack, member, { catches: 100 });
  const catches = await recordsOnServer(stack, member, 'catches');
  const redfish = catches.filter(({ species }) => species === 'redfish');

  const reconnect = await cutOffApi(page);
  await openAsMember(page, stack, { member, path: '/log' });
  await expect(page.getByRole('alert')).toContainText('Your log has not reached this phone yet');
  await reconnect();
  await page.clock.fastForward(20_000);
  await expect(shownText(page, '100 catches')).toBeVisible();
  await expectAccessible(page);
  expect(await button(page, / tide, /).count()).toBeLessThan(40);

  await button(page, 'Species').click();
  await page.getByRole('radio', { name: /^Redfish/ }).click();
  await expect(shownText(page, `${redfish.length} of 100 catches`)).toBeVisible();
  await button(page, 'Date').click();
  await choice(page, 'Jan 13, 2027').click();
  await button(page, 'Show Jan 13').click();
  await button(page, 'Clear filters').click();
  await button(page, 'Spot').click();
  await page
    .getByRole('radio', { name: /catches$/ })
    .first()
    .click();
  const mostAtOneSpot = Math.max(
    ...catches.map((fish) => catches.filter((other) => other.spot_id === fish.spot_id).length),
  );
  await expect(shownText(page, `${mostAtOneSpot} of 100 catches`)).toBeVisible();

  await openTab(page, 'Gear');
  await button(page, /^Gold spoon/).click();
  await page.getByLabel('Name').fill('Weedless spoon');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expectAccessible(page);
  await button(page, 'Save gear').click();
  await button(page, /^Skinny Dipper/).click();
  await button(page, 'Delete boat').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Weedless spoon/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => recordsOnServer(stack, member, 'boats')).toEqual([]);

  await openTab(page, 'Patterns');
  await choice(page, 'Redfish').click();
  const onRising = redfish.filter(({ conditions }) => conditions.tide_phase === 'rising');
  await expect(page.getByRole('img', { name: `Rising: ${onRising.length} catch` })).toBeVisible();
  await expect(button(page, /^Redfish/)).toContainText(
    `${Math.max(...redfish.map((fish) => fish.length_in))} in`,
  );
  await expectAccessible(page);
});
