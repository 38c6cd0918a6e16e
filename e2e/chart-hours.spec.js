import { button, expectAccessible, shownText } from './support/app.js';
import {
  chart,
  hourBar,
  hourStrip,
  rankedRows,
  scorePins,
  spotColours,
  tapMiddleOf,
} from './support/chart.js';
import { expect, test } from './support/fixtures.js';
import { putCatch } from './support/log.js';
import { openAsMember } from './support/members.js';
import { spotsOf } from './support/spots.js';
import { fingersOn } from './support/touch.js';

const HOUR_MS = 3_600_000;
const MIDNIGHT_MS = Date.parse('2027-01-13T00:00:00-05:00');

const chip = (page, name) => page.getByRole('checkbox', { name });

const openChart = async (page, stack, options) => {
  await stack.context.services.weather.refresh();
  const member = await openAsMember(page, stack, { path: '/chart', ...options });
  await expect(scorePins(page).first()).toBeVisible();
  return member;
};

const openedSpot = async (page) => {
  await expect(page).toHaveURL(/\/spot\//);
  return (await spotsOf(page)).find(({ id }) => page.url().includes(`/spot/${id}`));
};

test('Acceptance 4: dragging to slack tide drops the tide factor to 0', async ({ page, stack }) => {
  await openChart(page, stack);
  await expect(hourStrip(page)).toHaveAttribute('aria-valuetext', /^9 AM, score \d+/);
  await expect(shownText(page, /Last updated .* Sample/)).toBeVisible();
  await expectAccessible(page);

  // As a home water the spot is centred and marked, so it can be found again at any hour.
  await tapMiddleOf(page, scorePins(page).first());
  const spot = await openedSpot(page);
  await button(page, 'Set as home water').click();
  await button(page, 'Back').click();
  const home = chart(page).getByTestId('marks-home');
  await expect(chart(page).getByTestId('name-spot').first()).toBeVisible();

  const tides = await page.request.get(`/stations/${spot.nearest_station_id}/tides`);
  const [first, second] = (await tides.json()).turns.map(({ time }) =>
    Math.floor((Date.parse(time) - MIDNIGHT_MS) / HOUR_MS),
  );
  const running = Math.round((first + second) / 2);
  const tideFactor = page.getByRole('img', { name: /^Tide: .* of 30 points/ });

  const fingers = await fingersOn(page);
  await fingers.down(await hourBar(page, running));
  await fingers.up();
  await expect(hourStrip(page)).toHaveAttribute('aria-valuenow', String(running));
  await tapMiddleOf(page, home);
  await expect(tideFactor).toHaveAccessibleName(/\. [1-9]\d? of 30/);
  await button(page, 'Back').click();

  const whileRunning = await spotColours(page);
  await fingers.down(await hourBar(page, running));
  await fingers.slide([await hourBar(page, first)]);
  await expect(hourStrip(page)).toHaveAttribute('aria-valuenow', String(first));
  expect(await spotColours(page)).not.toEqual(whileRunning);
  await fingers.up();

  await tapMiddleOf(page, home);
  expect(await openedSpot(page)).toEqual(spot);
  await expect(tideFactor).toHaveAccessibleName(/Turning.* 0 of 30/);
});

test('a shore angler finds tonight’s best open pier in three taps', async ({ page, stack }) => {
  await openChart(page, stack);

  await chip(page, 'Piers').tap();
  await button(page, 'Tonight').tap();
  await expect(shownText(page, /spots · ([5-9]|1[01]) PM/)).toBeVisible();
  const scores = (await rankedRows(page).allInnerTexts()).map((row) => parseInt(row, 10));
  await rankedRows(page).first().tap();

  expect(scores[0]).toBe(Math.max(...scores));
  expect(await openedSpot(page)).toMatchObject({
    type: 'pier',
    shore_access: true,
    recommended: true,
  });
  await expect(shownText(page, `${scores[0]} of 100`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'On foot' })).toBeVisible();
});

test('a boater finds a sheltered flat and its ramp in four taps', async ({ page, stack }) => {
  stack.standIns.weather.setWind({ mph: 18, fromDeg: 315 });
  await openChart(page, stack, { preferences: { access: 'boat' } });

  await chip(page, 'Flats').tap();
  await chip(page, 'Sheltered').tap();
  await expect(rankedRows(page).filter({ hasNotText: 'Sheltered' })).toHaveCount(0);
  await rankedRows(page).first().tap();
  const flat = await openedSpot(page);
  expect(flat.type).toBe('flat');
  await expect(page.getByRole('img', { name: /^Wind: NW 18 mph, sheltered/ })).toBeVisible();
  await page
    .getByRole('button', { name: /lanes?\b/ })
    .first()
    .tap();

  await expect(page).toHaveURL(new RegExp(`/(${flat.launches.map(({ id }) => id).join('|')})$`));
});

test('on a Wednesday a Pro member scrubs Saturday, and finds a catch on the chart', async ({
  page,
  stack,
}) => {
  const member = await openChart(page, stack, {
    plan: 'pro',
    preferences: { layers: ['catches'] },
  });
  const wednesday = await spotColours(page);

  await button(page, 'Day: Today').click();
  await page.getByRole('radio', { name: /Saturday/ }).click();
  await expect(hourStrip(page)).toHaveAttribute('aria-valuetext', /^9 AM, score/);
  const saturdayMorning = await spotColours(page);
  expect(saturdayMorning).not.toEqual(wednesday);

  const changes = await chart(page).evaluateHandle((frame) => {
    const touched = new Set();
    new MutationObserver((records) =>
      records.forEach(({ target }) => touched.add(target.closest('[data-testid]')?.dataset.testid)),
    ).observe(frame, { subtree: true, attributes: true });
    return touched;
  });
  const fingers = await fingersOn(page);
  await fingers.down(await hourBar(page, 9));
  await fingers.slide([await hourBar(page, 17)]);
  await fingers.up();
  await expect(hourStrip(page)).toHaveAttribute('aria-valuetext', /^5 PM/);
  expect(await spotColours(page)).not.toEqual(saturdayMorning);
  expect(await changes.evaluate((touched) => [...touched].sort())).toEqual([
    'score-pin',
    'spot-layer',
  ]);

  await hourStrip(page).press('ArrowRight');
  await expect(hourStrip(page)).toHaveAttribute('aria-valuetext', /^6 PM/);
  await expect(button(page, 'Day: Saturday')).toBeVisible();
  await button(page, 'Now').click();
  await expect(button(page, 'Day: Today')).toBeVisible();
  expect(await spotColours(page)).toEqual(wednesday);

  const catchId = await putCatch(page, member, {
    species: 'cobia',
    caught_at: '2027-01-12T15:00:00Z',
    lat: 27.66,
    lon: -82.82,
  });
  await page.reload();
  await tapMiddleOf(page, chart(page).getByTestId('marks-catch'));
  await expect(page).toHaveURL(new RegExp(catchId));
});

test.describe('the day the clocks go back', () => {
  test.use({ now: '2027-11-07T00:20:00-04:00' });

  test('has 25 hours on the strip', async ({ page, stack }) => {
    await openChart(page, stack);
    await expect(hourStrip(page).getByTestId('hour-bar')).toHaveCount(25);
    for (const hour of [/^1 AM EDT/, /^1 AM EST/, /^2 AM/]) {
      await hourStrip(page).press('ArrowRight');
      await expect(hourStrip(page)).toHaveAttribute('aria-valuetext', hour);
    }
    const last = await hourBar(page, 24);
    await page.touchscreen.tap(last.x, last.y);
    await expect(hourStrip(page)).toHaveAttribute('aria-valuetext', /^11 PM/);
  });
});
