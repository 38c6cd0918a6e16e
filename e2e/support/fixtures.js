import { fileURLToPath } from 'node:url';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { test as base, expect } from '@playwright/test';

const WEB_BUILD_FOLDER = fileURLToPath(import.meta.resolve('@grassline/dev/dist'));

/** Each test has its own API and database, and the server and the browser agree on the time. */
export const test = base.extend({
  /** A Wednesday morning. Change it with `test.use({ now })`. */
  now: ['2027-01-13T09:10:00-05:00', { option: true }],

  /** Options for `startTestStack`. */
  stackOptions: [{}, { option: true }],

  stack: async ({ now, stackOptions }, provide) => {
    const stack = await startTestStack({
      ...stackOptions,
      now,
      env: { WEB_BUILD_FOLDER, ...stackOptions.env },
    });
    await provide(stack);
    await stack.stop();
  },

  baseURL: ({ stack }, provide) => provide(stack.address),

  page: async ({ page, stack }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await page.clock.install({ time: stack.clock.nowMs() });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
