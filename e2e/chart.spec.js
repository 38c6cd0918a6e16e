import { button, expectAccessible, heading, openApp, shownText } from './support/app.js';
import {
  chart,
  chartAtRest,
  hourStrip,
  rankedList,
  rankedRows,
  scaleBar,
  scorePins,
  spotColours,
  tapMiddleOf,
} from './support/chart.js';
import { expect, test } from './support/fixtures.js';
import { spotsOf } from './support/spots.js';
import { doubleTap, fingersOn, middleOf } from './support/touch.js';

const GREY = '#A7B1BC';

const openChart = async (page, preferences) => {
  await openApp(page, '/chart', preferences);
  await expect(scorePins(page).first()).toBeVisible();
};

/** The spot layer's view, in metres, once the chart has come to rest. */
const restingView = async (page) => {
  await chartAtRest(page);
  const svg = chart(page).getByTestId('spot-layer').locator('svg');
  const [left, top, widthM] = (await svg.getAttribute('viewBox')).split(' ').map(Number);
  const box = await svg.boundingBox();
  const mPerPt = widthM / box.width;
  return {
    mPerPt,
    under: ({ x, y }) => ({ x: left + (x - box.x) * mPerPt, y: top + (y - box.y) * mPerPt }),
  };
};

const slipPt = (before, after, point) => {
  const [a, b] = [before.under(point), after.under(point)];
  return Math.hypot(a.x - b.x, a.y - b.y) / after.mPerPt;
};

const collidingNames = (page) =>
  chart(page)
    .locator('[data-testid^=name-]')
    .evaluateAll((names) => {
      const touch = (a, b) =>
        a.left < b.right && a.right > b.left && a.top < b.bottom && a.bottom > b.top;
      return names
        .filter((name, i) =>
          names
            .slice(0, i)
            .some((other) => touch(name.getBoundingClientRect(), other.getBoundingClientRect())),
        )
        .map((name) => name.textContent);
    });

/** Moves the phone to a place, sends the chart there, and gives that place's point on screen. */
const travelTo = async (page, { lat, lon }) => {
  const dot = chart(page).getByTestId('marks-me');
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
  await button(page, 'My location').click();
  await expect(shownText(page, 'Finding your location')).toBeHidden();
  await expect.poll(async () => (await middleOf(dot)).x).toBeCloseTo(195, 0);
  await chartAtRest(page);
  return middleOf(dot);
};

test('Acceptance 1: a guest gets coloured spots and a locked strip, with no sign-in', async ({
  page,
}) => {
  await page.goto('/');
  await doubleTap(page, button(page, 'Skip'));
  await button(page, 'Browse as guest').click();

  await expect(scorePins(page).first()).toBeVisible();
  const colours = Object.keys(await spotColours(page));
  expect(colours.filter((colour) => colour !== GREY).length).toBeGreaterThan(1);
  await expect(shownText(page, /^Best today .+ – /)).toBeVisible();
  await expect(shownText(page, /^Passed · Tomorrow .+ – /)).toBeVisible();
  await expect(shownText(page, /Last updated 9:\d\d AM/)).toBeVisible();
  await expect(hourStrip(page)).toHaveCount(0);
  await expect(page.getByRole('dialog').or(page.getByRole('textbox'))).toHaveCount(0);
  await expectAccessible(page);

  const lock = button(page, 'Unlock every hour with Pro');
  const heights = await lock
    .getByTestId('hour-bar')
    .evaluateAll((bars) => bars.map((bar) => bar.offsetHeight));
  expect(heights).toEqual(Array(24).fill(heights[0]));
  await lock.click();
  await expect(button(page, 'Not now')).toBeVisible();
});

test('Acceptance 5: the shore filter leaves only what can be fished on foot', async ({ page }) => {
  await openChart(page, { region: 'naples' });
  const onFoot = (await spotsOf(page, 'naples')).filter((spot) => spot.shore_access);
  expect(['bridge', 'pier', 'jetty', 'shoreline']).toEqual(
    expect.arrayContaining(onFoot.map(({ type }) => type)),
  );
  const drawnLength = async () => Object.values(await spotColours(page)).join('').length;
  const unfiltered = await drawnLength();

  await page.getByRole('radio', { name: 'Shore' }).click();
  await expect(chart(page)).toHaveAccessibleName(new RegExp(`with ${onFoot.length} spots`));
  expect(await drawnLength()).toBeLessThan(unfiltered / 2);

  await button(page, 'Best spots').click();
  await expectAccessible(page);
  const listed = new Set();
  await expect
    .poll(
      async () => {
        for (const row of await rankedRows(page).allInnerTexts()) listed.add(row.split('\n')[1]);
        await rankedRows(page)
          .last()
          .evaluate((row) => row.scrollIntoView({ block: 'nearest' }));
        return [...listed].sort();
      },
      { intervals: [100] },
    )
    .toEqual(onFoot.map(({ name }) => name).sort());

  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: 'Bridges' }).click();
  await sheet.getByRole('checkbox', { name: 'Snook' }).press('Space');
  const bridges = onFoot.filter(
    ({ type, species }) => type === 'bridge' && species.includes('snook'),
  );
  await expect(sheet.getByRole('button', { name: `Show ${bridges.length} spot` })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Shore' })).toBeChecked();
});

test('the chart pinches, double-taps, wheels and flings, and leads on to the next region', async ({
  page,
}) => {
  await openChart(page);
  const fingers = await fingersOn(page);
  const point = { x: 130, y: 430 };
  const apart = (gapPt) => [-gapPt, gapPt].map((dy) => ({ x: point.x, y: point.y + dy / 2 }));
  const opening = await restingView(page);
  await expect(chart(page)).toContainText('ST. PETERSBURG');
  expect(await collidingNames(page)).toEqual([]);

  await fingers.down(...apart(60));
  await fingers.slide(apart(360), 20);
  await fingers.up();
  const pinched = await restingView(page);
  expect(opening.mPerPt / pinched.mPerPt).toBeGreaterThan(2.5);
  expect(slipPt(opening, pinched, point)).toBeLessThan(15);

  await page.mouse.move(point.x, point.y);
  await page.mouse.wheel(0, -300);
  const wheeled = await restingView(page);
  expect(pinched.mPerPt / wheeled.mPerPt).toBeCloseTo(2, 2);
  expect(slipPt(pinched, wheeled, point)).toBeLessThan(1);

  await Promise.all([fingers.down(point), fingers.up(), fingers.down(point), fingers.up()]);
  await expect
    .poll(async () => wheeled.mPerPt / (await restingView(page)).mPerPt)
    .toBeCloseTo(2, 2);
  await expect(chart(page).getByTestId('name-spot').first()).toBeVisible();
  expect(await collidingNames(page)).toEqual([]);
  await expect(scaleBar(page)).toHaveAccessibleName(/ft|0\.5 mi/);

  await page.mouse.wheel(0, 1000);
  const wide = await restingView(page);
  await fingers.down({ x: 150, y: 560 });
  await fingers.slide([{ x: 150, y: 360 }], 12);
  await fingers.up();
  expect(slipPt(wide, await restingView(page), point)).toBeGreaterThan(250);

  await button(page, 'Show Sarasota spots').click();
  await expect(chart(page)).toHaveAccessibleName(/Sarasota/);
  expect((await restingView(page)).mPerPt).toBeCloseTo(wide.mPerPt, 2);

  await page.getByRole('button', { name: /^Region/ }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Charlotte Harbor' }).click();
  await expect(chart(page)).toContainText('Pine Island Sound');
  await tapMiddleOf(page, scorePins(page).first());
  await expect(button(page, 'Set as home water')).toBeVisible();
});

test('layers, my location, and taps on a station and on closed water', async ({
  page,
  context,
}) => {
  await openChart(page);
  await button(page, 'Layers and legend').click();
  for (const name of [
    'Seagrass',
    'Oyster beds',
    'Artificial reefs',
    'Tide stations',
    'Boat ramps',
  ]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(shownText(page, /Seagrass: Survey.*20\d\d/)).toBeVisible();
  for (const drawn of ['oysters', 'marks-reef', 'marks-station', 'marks-ramp']) {
    await expect(chart(page).getByTestId(drawn)).toBeVisible();
  }

  await context.grantPermissions([]);
  await button(page, 'My location').click();
  await expect(shownText(page, 'Location is off.')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 39.7, longitude: -105 });
  await button(page, 'My location').click();
  await expect(shownText(page, 'You are off the chart.')).toBeVisible();

  const offMacDill = await travelTo(page, { lat: 27.82, lon: -82.48 });
  await page.touchscreen.tap(offMacDill.x, offMacDill.y);
  await expect(page.getByRole('dialog', { name: /MacDill/ })).toContainText('No entry');
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Best spots').click();
  await expect(rankedRows(page).first()).toContainText(/\d mi/);
  await button(page, 'Stations, launches, reefs and closed water').click();
  await page.getByRole('radio', { name: 'Reefs' }).click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: /Reef/ }).first().click();
  const reefNote = page.getByRole('dialog', { name: /Reef/ });
  await expect(reefNote).toContainText('Depth');
  await button(reefNote, 'Close').click();
  await button(page, 'Close').click();
  await button(page, 'Close the list').click();

  const station = await travelTo(page, { lat: 26.1317, lon: -81.8075 });
  await expect(chart(page)).toHaveAccessibleName(/Naples/);
  await page.touchscreen.tap(station.x, station.y);
  await expect(page).toHaveURL(/8725110/);
  await expect(heading(page, /Naples/)).toBeVisible();
});

test('with no scores the spots are grey and the chart says why, in a wide window too', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.route('**/scores?*', (route) => route.abort());
  await openApp(page, '/chart');
  const retry = page.getByRole('button', { name: /No scores are saved for this day/ });
  await expect(retry).toBeVisible();
  await expect(rankedRows(page).first()).toHaveAccessibleName(/No score/);
  await expect.poll(async () => Object.keys(await spotColours(page))).toEqual([GREY]);

  await page.unrouteAll();
  await retry.click();
  await expect(scorePins(page).first()).toBeVisible();
  await expect(heading(rankedList(page), 'Best spots')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shownText(page, /No signal · Last updated/)).toBeVisible();
  await expect(shownText(page, 'Advisories unavailable')).toBeVisible();
  await expect(scorePins(page).first()).toBeVisible();
  await expectAccessible(page);
});
