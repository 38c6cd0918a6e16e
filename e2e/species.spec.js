import { installTinyModel, photoOf } from '@grassline/dev/stand-ins/species/tiny-model.js';
import { button, choice, cutOffApi, expectAccessible, shownText } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { POINT_PINELLAS, choosePhoto } from './support/log.js';
import { openAsMember } from './support/members.js';

test.use({ geolocation: POINT_PINELLAS, permissions: ['geolocation'] });

const suggestions = (page) =>
  page.getByRole('radiogroup', { name: 'Suggested species' }).getByRole('radio');

const picker = (page) => page.getByRole('dialog', { name: 'Choose the species' });

const openCatchForm = (page, stack, plan) =>
  openAsMember(page, stack, { plan, path: '/catch-editor' });

const expectSavedAs = async (page, stack, fields) => {
  await button(page, 'Use my location').click();
  await button(page, 'Save catch').click();
  await expect
    .poll(() => stack.context.models.Catch.findAll({ raw: true }))
    .toMatchObject([fields]);
};

test.describe('through the real provider, on a tiny model that knows colours', () => {
  test.use({
    // Playwright reads a fixture's needs from this pattern, even when it has none.
    // eslint-disable-next-line no-empty-pattern
    stackOptions: async ({}, provide, testInfo) => {
      const folder = testInfo.outputPath('model');
      await installTinyModel(folder);
      await provide({ env: { SPECIES_MODEL_FOLDER: folder } });
    },
  });

  test.beforeEach(async ({ page, stack }) => {
    await openCatchForm(page, stack, 'pro');
    await stack.context.providers.species.whenReady();
  });

  test('Acceptance 7: confirming a suggested redfish sets species_source to ai', async ({
    page,
    stack,
  }) => {
    await choosePhoto(page, await photoOf('fog'));
    await expect(shownText(page, 'Not sure')).toBeVisible();

    await choosePhoto(page, await photoOf('redfish'));
    await expect(suggestions(page)).toHaveText([/Redfish\d\d%/, /Mangrove snapper/, /Gag grouper/]);
    await expect(shownText(page, /^Sample$/)).toBeHidden();
    await expect(suggestions(page).first()).not.toBeChecked();
    await suggestions(page).first().click();
    await expect(choice(page, 'Redfish')).toBeChecked();
    await expectAccessible(page);

    await expectSavedAs(page, stack, {
      species: 'redfish',
      species_source: 'ai',
      ai_confidence: expect.closeTo(0.92, 1),
    });
  });
});

test('Acceptance 8: the species picker opens when photo ID takes 10 seconds', async ({
  page,
  stack,
}) => {
  stack.standIns.species.failWith('hang');
  await openCatchForm(page, stack, 'pro');
  const asked = page.waitForRequest('**/ai/species', { timeout: 0 });
  await choosePhoto(page, await photoOf('redfish'));
  await asked;

  await expect(shownText(page, 'Identifying your fish…')).toBeVisible();
  await page.getByLabel('Length in inches').fill('27');
  await expect(picker(page)).toBeHidden();

  await page.clock.fastForward(10_000);
  await expect(picker(page)).toContainText('Photo ID took too long.');
  await choice(picker(page), 'Tripletail').click();
  await expectSavedAs(page, stack, {
    species: 'tripletail',
    species_source: 'user',
    length_in: 27,
  });
});

test('with no signal the picker opens, and a retry lists suggestions', async ({ page, stack }) => {
  await openCatchForm(page, stack, 'trial');
  const restoreSignal = await cutOffApi(page);
  await choosePhoto(page, await photoOf('redfish'));
  await expect(picker(page)).toContainText('Photo ID needs a signal.');
  await choice(picker(page), 'Cobia').click();

  await restoreSignal();
  await button(page, 'Retry photo ID').click();
  await expect(suggestions(page)).toHaveCount(3);
  await expect(shownText(page, /^Sample$/)).toBeVisible();
  await expect(choice(page, 'Cobia')).toBeChecked();
});

test('a free member sees a lock, which opens the paywall', async ({ page, stack }) => {
  await openCatchForm(page, stack, 'free');
  await choosePhoto(page, await photoOf('redfish'));
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Unlock photo ID with Pro').click();
  await expect(shownText(page, 'Species from a photo')).toBeVisible();
});
