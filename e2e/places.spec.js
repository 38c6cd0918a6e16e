import { createMember } from '@grassline/dev/logins.js';
import {
  button,
  choice,
  expectAccessible,
  heading,
  openApp,
  openTab,
  shownText,
} from './support/app.js';
import { chartTab, hourStrip } from './support/chart.js';
import { expect, test } from './support/fixtures.js';
import { catchRows, putCatch } from './support/log.js';
import { openAsMember } from './support/members.js';
import { findSpot } from './support/spots.js';
import { doubleTap } from './support/touch.js';

// By NOAA's constants, St. Petersburg is at 0.14 ft at 7 AM, and falls to −0.53 ft at 9:29.
const ST_PETERSBURG = '8726520';
test.use({ now: '2027-01-09T07:00:00-05:00' });

const factor = (page, name) => page.getByRole('img', { name });
const isCityFlat = (spot) => spot.type === 'flat' && spot.nearest_station_id === ST_PETERSBURG;

test('Pro sees what is behind a flat’s score, then where to launch', async ({ page, stack }) => {
  stack.standIns.weather.setWind({ mph: 18, fromDeg: 90 });
  await stack.context.services.weather.refresh();
  const flat = await findSpot(page, isCityFlat);
  const member = await createMember(stack);
  for (const minute of [10, 20, 30]) {
    await putCatch(page, member, {
      species: 'trout',
      caught_at: `2027-01-09T10:${minute}:00Z`,
      lat: flat.lat,
      lon: flat.lon,
      spot_id: flat.id,
    });
  }
  await openAsMember(page, stack, { member, path: `/spot/${flat.id}` });

  await expect(heading(page, flat.name)).toBeVisible();
  await expect(factor(page, /^Wind: E 18 mph, (sheltered|exposed)\. 11 of 20/)).toBeVisible();
  await expect(factor(page, '3 of your catches here came on a falling tide. 6 of')).toBeVisible();
  await expect(catchRows(page, 'Seatrout')).toHaveCount(3);

  await hourStrip(page).press('ArrowRight');
  await hourStrip(page).press('ArrowRight');
  await expect(factor(page, 'Tide: Turning, −0.5 ft. 0 of 30 points')).toBeVisible();
  await expect(shownText(page, 'The predicted tide is below 0 ft')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Score now/ }).click();
  await expect(heading(page, 'This hour')).toBeVisible();
  await expect(shownText(page, /^Low in 2 h 2\d min/)).toBeVisible();

  const nearestLaunch = page.getByRole('button', { name: /Boat ramp|Paddle launch/ }).first();
  await expect(nearestLaunch).toContainText(`${flat.launches[0].miles.toFixed(1)} mi`);
  await nearestLaunch.click();
  await expect(heading(page, 'Best spots nearby')).toBeVisible();
  await expect(shownText(page, /^Source: FWC/)).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('button', { name: /^Score \d+/ })
    .first()
    .click();
  await expect(heading(page, 'By boat')).toBeVisible();

  await test.step('a double tap neither undoes itself nor presses the next screen', async () => {
    await doubleTap(page, button(page, 'Set as home water'));
    await doubleTap(page, button(page, 'Log catch here'));
    await expect(button(page, 'Save catch')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await choice(page, 'Snook').click();
    await doubleTap(page, button(page, 'Save catch'));
    await expect(catchRows(page, 'Snook')).toHaveCount(1);
    await expect(button(page, 'Remove home water')).toBeVisible();
  });
});

test('a guest learns how to reach a pier, and that another is gone', async ({ page, stack }) => {
  await stack.context.services.weather.refresh();
  const open = await findSpot(page, ({ type, shore }) => type === 'pier' && shore?.parking);
  await openApp(page, `/spot/${open.id}`, { access: 'shore', region: 'naples' });

  await expect(heading(page, 'On foot')).toBeVisible();
  await expect(shownText(page, /^Parking/)).toBeVisible();
  await expect(shownText(page, `Source: ${open.shore.source}`)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Score \d+$/ })).toBeVisible();
  await expect(button(page, 'Unlock with Pro: Hour by hour')).toBeVisible();
  await expect(factor(page, /points$/)).toHaveCount(0);
  await expectAccessible(page);

  const gone = await findSpot(page, ({ status }) => status?.state === 'destroyed');
  await page.goto(`/spot/${gone.id}`);
  await expect(page.getByRole('alert')).toContainText(/Last reported destroyed.+20\d\d/);
  await expect(shownText(page, 'No open public access from land')).toBeVisible();

  await page.goto('/spot/atlantis');
  await expect(shownText(page, 'That spot isn’t on the chart')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open the chart').click();
  await expect(chartTab(page)).toBeVisible();
});

test('a home water set as a guest times the window, and follows the account to another browser', async ({
  page,
  browser,
  stack,
}) => {
  const flat = await findSpot(page, isCityFlat);
  const login = { email: 'wader@example.com', password: 'knee deep at dawn' };
  const basis = `For your home waters: ${flat.name}`;

  await openApp(page, `/spot/${flat.id}`);
  await button(page, 'Set as home water').click();
  await page.getByLabel('Email', { exact: true }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await button(page, 'Create account').click();
  await expect(button(page, 'Remove home water')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
  await expect(shownText(page, basis)).toBeVisible();
  await expectAccessible(page);

  const member = await (await page.request.post('/auth/login', { data: login })).json();
  const other = await browser.newPage();
  await other.clock.install({ time: stack.clock.nowMs() });
  await openAsMember(other, stack, { member });
  await expect(shownText(other, basis)).toBeVisible();

  await other.getByRole('button', { name: flat.name }).first().click();
  await button(other, 'Remove home water').click();
  await button(other, 'Back').click();
  await expect(shownText(other, 'Pick a home water')).toBeVisible();
  await expect(shownText(other, 'Across all of Tampa Bay')).toBeVisible();
  await other.close();
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a tide station reads in Eastern time, by touch and by key', async ({ page }) => {
    await openApp(page, `/tide/${ST_PETERSBURG}`);
    const curve = page.getByRole('slider', { name: 'Predicted tide' });
    const expectReading = (text) => expect(curve).toHaveAttribute('aria-valuetext', text);

    await expectReading('Now, 7:00 AM ET: 0.1 ft, falling');
    await expect(shownText(page, 'Low in 2 h 29 min')).toBeVisible();
    await expect(shownText(page, 'Low at 9:29 AM ET')).toBeVisible();

    const { width, height } = await curve.boundingBox();
    await curve.tap({ position: { x: (width * 9.5) / 48, y: height / 2 } });
    await expectReading(/^Sat, 9:[234]0 AM ET: −0\.5 ft, turning$/);
    await expectAccessible(page);

    await curve.press('ArrowRight');
    await expectReading(/^Sat, 10:[234]0 AM ET: .+ rising$/);
    await curve.press('End');
    await expectReading(/^Mon, 12:00 AM ET/);
  });
});
