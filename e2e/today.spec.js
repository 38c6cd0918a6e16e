import {
  button,
  cutOffApi,
  expectAccessible,
  heading,
  openApp,
  openTab,
  shownText,
} from './support/app.js';
import { hourStrip } from './support/chart.js';
import { expect, test } from './support/fixtures.js';
import { openAsMember } from './support/members.js';

const UNAVAILABLE = 'Advisories unavailable — check official sources';
const NONE = 'No advisories in effect';
const PRO_CARDS = [
  'The tide',
  'Best spots',
  'Wind and weather',
  'Sun and moon',
  'Usually biting now',
  'What to throw',
];

const scores = (page) => page.getByRole('img', { name: /^Score \d+$/ });

/** Moves the server's clock and the phone's, with the app left open. */
const passTime = async ({ page, stack }, time) => {
  const byMs = Date.parse(time) - stack.clock.nowMs();
  stack.clock.advance(byMs);
  await page.clock.fastForward(byMs);
};

test('Acceptance 9: a feed that answers 500 shows "Advisories unavailable"', async ({
  page,
  stack,
}) => {
  stack.standIns.weather.failWith(500);
  await openApp(page, '/today');

  await expect(shownText(page, UNAVAILABLE)).toBeVisible();
  await expect(shownText(page, NONE)).toHaveCount(0);

  await test.step('a guest still gets the window, and nothing more', async () => {
    await expect(heading(page, 'Best window today')).toBeVisible();
    await expect(shownText(page, 'Across all of Tampa Bay')).toBeVisible();
    await expect(heading(page, 'Morning report')).toHaveCount(0);
    await expect(shownText(page, 'not a safety or navigation device')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('the banner clears by itself once the feed is back', async () => {
    stack.standIns.weather.failWith(null);
    await passTime({ page, stack }, '2027-01-13T09:12:30-05:00');
    await expect(shownText(page, NONE)).toBeVisible();
  });
});

test('advisories come most severe first, open to their text, and last until the hazard ends', async ({
  page,
  stack,
}) => {
  const at = (time) => `2027-01-13T${time}:00-05:00`;
  stack.standIns.weather.setAlerts([
    { event: 'Dense Fog Advisory', ends: at('11:00') },
    {
      event: 'Gale Warning',
      effective: at('04:00'),
      expires: at('12:00'),
      onset: at('14:00'),
      ends: at('22:00'),
      description: 'Northwest winds 30 to 35 knots.',
    },
  ]);
  await openApp(page, '/today');

  const banners = page.getByRole('button', { name: /Warning|Advisory/ });
  await expect(banners).toContainText(['Gale Warning from 2 PM', 'Dense Fog Advisory until 11 AM']);
  await banners.first().click();
  await expect(page.getByRole('dialog')).toContainText('Northwest winds 30 to 35 knots.');
  await expectAccessible(page);
  await button(page, 'Close').click();

  await passTime({ page, stack }, at('15:01'));
  await expect(banners).toHaveText([/Gale Warning until 10 PM/]);
  await passTime({ page, stack }, at('22:01'));
  await expect(banners).toHaveCount(0);
});

test('a free member gets the headline, tomorrow once the window has passed, and a new day at midnight', async ({
  page,
  stack,
}) => {
  await openAsMember(page, stack, { plan: 'free' });
  await expect(heading(page, 'Morning report')).toBeVisible();
  for (const card of PRO_CARDS) await expect(heading(page, card)).toHaveCount(0);
  await expect(shownText(page, 'Passed')).toBeVisible();
  const tomorrow = shownText(page, 'Best window tomorrow').locator('+ *');
  const tomorrowsHours = await tomorrow.textContent();

  await passTime({ page, stack }, '2027-01-14T00:01:00-05:00');
  await expect(heading(page, 'Thursday, January 14')).toBeVisible();
  await expect(shownText(page, 'Passed')).toHaveCount(0);
  await expect(shownText(page, tomorrowsHours)).toBeVisible();

  await button(page, 'Unlock with Pro: The full morning report').click();
  await expect(heading(page, 'Grassline Pro')).toBeVisible();
});

test('on a Wednesday, Pro reads the whole report and scrubs Saturday', async ({ page, stack }) => {
  await stack.context.services.weather.refresh();
  await openAsMember(page, stack, { preferences: { access: 'shore' } });
  for (const card of PRO_CARDS) await expect(heading(page, card)).toBeVisible();
  await expect(shownText(page, 'Biting does not mean legal to keep.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /best day/ })).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole('radio', { name: /^Saturday/ }).click();
  await expect(heading(page, 'Best window Saturday')).toBeVisible();
  const bestSpots = page.getByRole('button', { name: /^Score \d+/ });
  await expect(bestSpots).toHaveText(Array(5).fill(/· Shore/));

  await bestSpots.first().click();
  await expect(button(page, 'Day: Saturday')).toBeVisible();
  await hourStrip(page).press('End');
  await expect(heading(page, 'At Sat 11 PM')).toBeVisible();

  await button(page, 'Day: Saturday').click();
  await expect(page.getByRole('dialog')).toContainText('Best day');
  await expectAccessible(page);
  await page.getByRole('radio', { name: /Tomorrow/ }).click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Thursday, January 14')).toBeVisible();
  await openTab(page, 'Chart');
  await expect(button(page, 'Day: Tomorrow')).toBeVisible();
});

test('with no signal Today opens on what it has, and after a day keeps only tide, sun and moon', async ({
  page,
  stack,
}) => {
  await openAsMember(page, stack);
  await expect(shownText(page, NONE)).toBeVisible();
  await page.waitForFunction(
    () =>
      Object.keys(localStorage).filter((key) => /forecast.+\/pro\/.+2027/.test(key)).length === 4,
  );

  const restoreSignal = await cutOffApi(page);
  await passTime({ page, stack }, '2027-01-13T12:40:00-05:00');
  await page.reload();
  await expect(
    shownText(page, /No signal\. Last updated 9:\d\d AM, 3 h \d+ min ago/),
  ).toBeVisible();
  await expect(shownText(page, UNAVAILABLE)).toBeVisible();
  await expect(heading(page, 'What to throw')).toBeVisible();

  await passTime({ page, stack }, '2027-01-14T05:00:00-05:00');
  await expect(heading(page, 'Thursday, January 14')).toBeVisible();
  await expect(heading(page, 'Best spots')).toBeVisible();

  await passTime({ page, stack }, '2027-01-14T09:30:00-05:00');
  await expect(shownText(page, 'Scores are over a day old.')).toBeVisible();
  await expect(scores(page)).toHaveCount(0);
  await expect(page.getByRole('img', { name: /^Predicted tide\. Low/ })).toBeVisible();
  await expect(shownText(page, '7:22 AM')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: /^Sunday/ }).click();
  await expect(page.getByRole('alert')).toContainText('isn’t saved on your phone');
  await restoreSignal();
  await button(page, 'Try again').click();
  await expect(heading(page, 'Best window Sunday')).toBeVisible();
});
