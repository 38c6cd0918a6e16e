import { button, heading, openTab, shownText } from './support/app.js';
import { hourStrip } from './support/chart.js';
import { expect, test } from './support/fixtures.js';
import { openAsMember } from './support/members.js';

test('Acceptance 3: after the trial, a relaunch is on the free plan', async ({ page, stack }) => {
  const { user } = await openAsMember(page, stack, { plan: 'trial' });
  const stored = () => page.evaluate(() => Object.values(localStorage).join());
  await expect(heading(page, 'What to throw')).toBeVisible();
  await expect.poll(stored).toContain('"hours"');

  await stack.context.models.User.update(
    { trial_ends_at: new Date(stack.clock.nowMs() - 1) },
    { where: { id: user.id } },
  );
  await page.reload();

  await expect(button(page, 'Unlock with Pro: The full morning report')).toBeVisible();
  await expect(heading(page, 'Best window today')).toBeVisible();
  await expect(heading(page, 'What to throw')).toBeHidden();
  await expect.poll(stored).not.toMatch(/"hours"|"tide_story"/);

  await openTab(page, 'Chart');
  await expect(button(page, 'Unlock every hour with Pro')).toBeVisible();
  await expect(hourStrip(page)).toBeHidden();
  await openTab(page, 'Settings');
  await expect(heading(page, 'Free plan')).toBeVisible();
});

test('a refusal, a purchase, a refund and an expiry each leave the right plan', async ({
  page,
  stack,
}) => {
  await openAsMember(page, stack, { plan: 'free', path: '/settings' });
  const tap = async (...names) => {
    for (const name of names) await button(page, name).click();
  };

  await tap('Subscribe', 'Subscribe', 'Decline the payment');
  await expect(shownText(page, /Your plan hasn’t changed/)).toBeVisible();
  await tap('Not now');
  await expect(heading(page, 'Free plan')).toBeVisible();

  await openTab(page, 'Today');
  // These two arrive above the lock, and move it.
  await expect(heading(page, 'Morning report')).toBeVisible();
  await expect(shownText(page, 'Pick a home water')).toBeVisible();
  await tap('Unlock with Pro: The full morning report', 'Subscribe', 'Approve the payment', 'Done');
  await expect(heading(page, 'What to throw')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(shownText(page, 'Paid through Feb 12, 2027.')).toBeVisible();

  await tap('Manage subscription', 'Refund it');
  await expect(heading(page, 'Free plan')).toBeVisible();
  await tap('Restore purchases');
  await expect(shownText(page, /no active subscription/)).toBeVisible();

  await tap('Subscribe', 'Subscribe', 'Approve the payment', 'Done');
  await expect(heading(page, 'Pro plan')).toBeVisible();
  await expect(shownText(page, /no active subscription/)).toBeHidden();
  await tap('Restore purchases');
  await expect(shownText(page, 'Your subscription is restored.')).toBeVisible();

  await tap('Manage subscription', 'Let it expire');
  await expect(heading(page, 'Free plan')).toBeVisible();
});
