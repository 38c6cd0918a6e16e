import { plainPicture } from '@grassline/dev/pictures.js';
import {
  button,
  choice,
  cutOffApi,
  expectAccessible,
  selectField,
  shownText,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import {
  cameraPhoto,
  catchRows,
  choosePhoto,
  POINT_PINELLAS,
  recordsOnServer,
} from './support/log.js';
import { openAsMember } from './support/members.js';

const JOHNS_PASS = { latitude: 27.7833, longitude: -82.7833 };

test.use({ geolocation: POINT_PINELLAS, permissions: ['geolocation'] });

const openEmptyLog = async (page, stack) => {
  const member = await openAsMember(page, stack, { plan: 'free', path: '/log' });
  await expect(shownText(page, 'No catches yet')).toBeVisible();
  return { member, stored: () => recordsOnServer(stack, member, 'catches') };
};

const lengthField = (page) => page.getByLabel('Length in inches');

const expectPhotoIn = (row) =>
  expect(row.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 320);

for (const restarts of [false, true]) {
  test(`Acceptance 6: a catch logged with no signal gets its conditions${restarts ? ', after a restart' : ''}`, async ({
    page,
    stack,
  }) => {
    const { stored } = await openEmptyLog(page, stack);
    const reconnect = await cutOffApi(page);

    await button(page, 'Log a catch').click();
    await choosePhoto(page, await cameraPhoto({ time: '2027:01:13 08:40:00', place: JOHNS_PASS }));
    await expect(selectField(page, 'Time')).toHaveAccessibleName(
      'Time: Today, 8:40 AM, From photo',
    );
    await expect(selectField(page, 'Place')).toHaveAccessibleName(/John.?s Pass.*, From photo/);
    await choice(page, 'Redfish').click();
    await button(page, 'Save catch').click();

    const row = catchRows(page, 'Redfish');
    await expect(row).toBeVisible();
    if (restarts) await page.reload();
    await expect(row).toContainText('Conditions pending');
    await expect(button(page, '1 waiting to sync')).toBeVisible();
    await expectPhotoIn(row);
    expect(await stored()).toEqual([]);

    await reconnect();
    await page.clock.fastForward(20_000);
    await expect(row).toHaveAccessibleName(
      /tide, −?\d\.\d ft Wind [NESW]+ \d+ mph Waxing crescent/,
    );
    await expect(button(page, 'Synced')).toBeVisible();
    expect(await stored()).toMatchObject([
      {
        caught_at: '2027-01-13T13:40:00.000Z',
        lat: 27.7833,
        lon: -82.7833,
        photo_key: expect.any(String),
      },
    ]);
  });
}

test('Acceptance 10: a length is 1–80 inches, as people type it', async ({ page, stack }) => {
  const { stored } = await openEmptyLog(page, stack);
  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, 'Log a catch').click();
  await choice(page, 'Snook').click();

  for (const typed of ['95', '80,5']) {
    await lengthField(page).fill(typed);
    await page.getByLabel('Notes').fill(`Under the dock at ${typed}`);
    await button(page, 'Save catch').click();
    await expect(page.getByRole('alert')).toHaveText('Length must be 1–80 inches');
    await expect(page.getByRole('alert')).toBeInViewport();
  }
  await expectAccessible(page);
  expect(await stored()).toEqual([]);

  await lengthField(page).fill('7,5');
  await button(page, 'Save catch').click();
  await button(page, 'Dismiss badge').click();
  await expect.poll(stored).toMatchObject([{ length_in: 7.5, notes: 'Under the dock at 80,5' }]);

  await catchRows(page, 'Snook').click();
  for (const [typed, lengthIn] of [
    ['80', 80],
    ['', null],
  ]) {
    await button(page, 'Edit').click();
    await lengthField(page).fill(typed);
    await button(page, 'Save catch').click();
    await expect.poll(stored).toMatchObject([{ length_in: lengthIn }]);
  }
  await expect(page.getByRole('img', { name: /^Predicted tide/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete catch').click();
  await button(page, 'Delete').click();
  await expect(shownText(page, 'No catches yet')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('a draft survives a reload, a full phone and the back button', async ({ page, stack }) => {
  const { stored } = await openEmptyLog(page, stack);
  await button(page, 'Log a catch').click();
  await choosePhoto(page, await cameraPhoto({ place: JOHNS_PASS }));
  await button(page, 'All species').click();
  await choice(page, 'Tripletail').click();
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Notes').fill('On a crab float');

  await page.reload();
  await expect(page.getByLabel('Notes')).toHaveValue('On a crab float');
  await expect(page.getByRole('img', { name: 'Photo of this catch' })).toBeVisible();

  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Finish later').click();
  await page.getByRole('button', { name: /Unfinished catch/ }).click();
  await expect(choice(page, 'Tripletail')).toBeChecked();

  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save catch').click();
  await expect(page.getByRole('alert')).toContainText('Not saved.');
  await setItem.evaluate((original) => void (Storage.prototype.setItem = original));
  await button(page, 'Save catch').click();

  await expect(catchRows(page, 'Tripletail')).toBeVisible();
  await expect(shownText(page, 'Unfinished catch')).toHaveCount(0);
  await expect.poll(stored).toMatchObject([{ notes: 'On a crab float', lat: 27.7833 }]);
});

test('conditions that fail can be retried, and a rejected catch corrected', async ({
  page,
  stack,
}) => {
  const { stored } = await openEmptyLog(page, stack);
  stack.standIns.weather.failWith(500);
  await page.clock.fastForward('30:00');
  await button(page, 'Log a catch').click();
  await choice(page, 'Snook').click();
  await button(page, 'Save catch').click();

  const row = catchRows(page, 'Snook');
  await expect(row).toContainText('Needs a correction');
  await page.getByRole('button', { name: /Correct this catch/ }).click();
  await expect(page.getByRole('alert')).toHaveText('Catch time cannot be in the future');
  await selectField(page, 'Time').click();
  await button(page, '1 hour ago').click();
  await button(page, 'Save catch').click();
  await expect.poll(stored).toHaveLength(1);

  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(row).toContainText('Conditions failed', { timeout: 500 });
  }).toPass();
  await row.click();
  stack.standIns.weather.failWith(null);
  await button(page, 'Retry').click();
  await expect(shownText(page, 'Sample weather')).toBeVisible();
});

test.describe('on a phone in Denver', () => {
  test.use({ timezoneId: 'America/Denver', geolocation: { latitude: 39.74, longitude: -104.99 } });

  test('an old photo keeps its time, asks for a pin and reaches a second phone', async ({
    page,
    stack,
    browser,
  }) => {
    const { member, stored } = await openEmptyLog(page, stack);
    await button(page, 'Log a catch').click();
    await choice(page, 'Seatrout').click();
    await expect(shownText(page, 'More than 20 miles outside Tampa Bay.')).toBeVisible();

    for (const [tags, shown] of [
      [{ time: '2026:12:04 18:05:00' }, 'Dec 4, 2026, 6:05 PM ET'],
      [
        { time: '2026:12:05 07:30:00', place: { latitude: 0, longitude: 0 } },
        'Dec 5, 2026, 7:30 AM ET',
      ],
    ]) {
      await choosePhoto(page, await cameraPhoto(tags));
      await expect(selectField(page, 'Time')).toContainText(shown);
      await expect(shownText(page, 'This photo has no place')).toBeVisible();
      await button(page, 'Save catch').click();
      await expect(page.getByRole('alert')).toHaveText('Pin the location on the chart');
    }

    await selectField(page, 'Place').click();
    await expect(page.getByRole('dialog').locator('svg').first()).toBeVisible();
    await page.getByRole('img', { name: 'Chart. Tap to place the pin.' }).tap();
    await expectAccessible(page);
    await button(page, 'Use this pin').click();
    await button(page, 'Save catch').click();
    await expect(catchRows(page, 'Seatrout')).toHaveAccessibleName(/7:30 AM ET.*Wind not recorded/);
    await expect
      .poll(stored)
      .toMatchObject([{ caught_at: '2026-12-05T12:30:00.000Z', photo_key: expect.any(String) }]);

    const secondPhone = await browser.newPage();
    await openAsMember(secondPhone, stack, { member, path: '/log' });
    await expectPhotoIn(catchRows(secondPhone, 'Seatrout'));
    await secondPhone.close();
  });
});

test('a photo that the first release stored in the browser is shown', async ({ page, stack }) => {
  const { member } = await openEmptyLog(page, stack);
  await cutOffApi(page);
  const thumbnail = await plainPicture('teal', 320, 240).jpeg().toBuffer();

  await page.evaluate(
    ([userId, bytes]) => {
      localStorage[`v1/log/${userId}/catches/c`] = `{"photo":{"name":"1_a"},"edits":[{"id":"e",
        "fields":{"species":"snook","caught_at":"2027-01-02T12:00:00.000Z","lat":27.76,"lon":-82.63}}]}`;
      const opening = indexedDB.open('grassline-photos', 1);
      opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
      return new Promise((resolve) => {
        opening.onsuccess = () => {
          const writing = opening.result.transaction('photos', 'readwrite');
          writing.objectStore('photos').put(new Uint8Array(bytes), [userId, '1_a.thumbnail.jpg']);
          writing.oncomplete = () => resolve();
        };
      });
    },
    [member.user.id, [...thumbnail]],
  );
  await page.reload();
  await expectPhotoIn(catchRows(page, 'Snook'));
});
