/** `npm run screenshots`: walks through the app and writes the pictures of the README and the guide. */
import { createMember } from '@grassline/dev/logins.js';
import { seedSampleLog } from '@grassline/dev/sample-log.js';
import { button, choice, heading, openTab } from '../support/app.js';
import { chartAtRest, rankedRows, scorePins } from '../support/chart.js';
import { test } from '../support/fixtures.js';
import { catchRows, POINT_PINELLAS } from '../support/log.js';
import { openAsMember } from '../support/members.js';
import { findSpot } from '../support/spots.js';
import { capture, writeRow } from './pictures.js';

const SPOT_NAME = 'Pinellas Point flat';
const BOCA_CIEGA_BAY_ON_SCREEN = { x: 118, y: 440 };
const UNDER_TITLE_BAR_PT = 84;

test.use({
  now: '2027-04-14T08:10:00-04:00',
  geolocation: POINT_PINELLAS,
  permissions: ['geolocation'],
});

/** Opens a screen from the one in view, captures it once `ready` shows, and comes back. */
const visit = async (page, way, ready, wayBack = 'Back') => {
  await way.first().click();
  await ready.first().waitFor();
  const shot = await capture(page);
  await button(page, wayBack).click();
  return shot;
};

const captureFrom = async (page, title) => {
  await heading(page, title).evaluate((element, marginPt) => {
    element.style.scrollMarginTop = `${marginPt}px`;
    element.scrollIntoView();
  }, UNDER_TITLE_BAR_PT);
  return capture(page);
};

const captureChart = async (page) => {
  await scorePins(page).first().waitFor();
  await chartAtRest(page);
  return capture(page);
};

const firstLaunch = async (page) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  const welcome = await capture(page);
  await button(page, 'Skip').click();
  await heading(page, 'Where do you fish?').waitFor();
  const waters = await capture(page);
  await button(page, 'Browse as guest').click();
  return [welcome, waters, await captureChart(page)];
};

const today = async (page) => {
  await heading(page, 'Best spots').waitFor();
  await page.getByRole('radio', { name: /best day/ }).waitFor();
  return [
    await capture(page),
    await captureFrom(page, 'Best spots'),
    await captureFrom(page, 'Usually biting now'),
  ];
};

const chart = async (page) => {
  await openTab(page, 'Chart');
  await scorePins(page).first().waitFor();
  await chartAtRest(page);
  await page.mouse.move(BOCA_CIEGA_BAY_ON_SCREEN.x, BOCA_CIEGA_BAY_ON_SCREEN.y);
  await page.mouse.wheel(0, -480);
  return [
    await captureChart(page),
    await visit(page, button(page, 'Best spots'), rankedRows(page), 'Close the list'),
    await visit(page, button(page, 'Layers and legend'), heading(page, 'Layers'), 'Close'),
  ];
};

const places = async (page, spot) => {
  await page.goto(`/spot/${spot.id}`, { waitUntil: 'networkidle' });
  return [
    await capture(page),
    await visit(page, button(page, /Boat ramp/), heading(page, 'Best spots nearby')),
    await visit(page, button(page, /tide station/), heading(page, '48 hours')),
  ];
};

const catches = async (page) => {
  await page.goto('/log', { waitUntil: 'networkidle' });
  await button(page, 'Dismiss badge').click();
  const list = await capture(page);
  const detail = await visit(page, catchRows(page, 'Snook'), heading(page, 'At that moment'));
  await button(page, 'Log a catch').click();
  await choice(page, 'Redfish').click();
  await button(page, /^Place: .*Pinellas/).waitFor();
  const form = await capture(page);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  return [list, form, detail];
};

const learning = async (page) => {
  const shots = [];
  for (const section of ['Trips', 'Badges', 'Patterns']) {
    await openTab(page, section);
    shots.push(await capture(page));
  }
  return shots;
};

test('the pictures in the docs', async ({ page, stack }) => {
  test.slow();
  await stack.context.services.weather.refresh();
  const member = await createMember(stack);
  const rows = { 'first-launch': await firstLaunch(page) };

  await openAsMember(page, stack, { member });
  rows.today = await today(page);
  rows.chart = await chart(page);
  rows.places = await places(page, await findSpot(page, ({ name }) => name === SPOT_NAME));

  // The log comes last, so that the scores pictured have no personal points in them.
  await seedSampleLog(stack, member);
  rows.catches = await catches(page);
  rows.learning = await learning(page);

  rows.overview = ['first-launch', 'chart', 'places', 'catches'].map((name) => rows[name][0]);
  for (const [name, shots] of Object.entries(rows)) await writeRow(name, shots);
});
