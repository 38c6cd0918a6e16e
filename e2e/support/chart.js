import { expect } from '@playwright/test';
import { middleOf } from './touch.js';

export const chartTab = (page) => page.getByRole('tab', { name: 'Chart', selected: true });
export const chart = (page) => page.getByRole('img', { name: /^Chart of .* with \d/ });
export const hourStrip = (page) => page.getByRole('slider', { name: 'Hour' });
export const scorePins = (page) => chart(page).getByTestId('score-pin');
export const rankedList = (page) => page.getByRole('region', { name: 'Ranked spots' });
export const scaleBar = (page) => page.getByRole('img', { name: /^Scale/ });

export const rankedRows = (page) =>
  rankedList(page)
    .getByRole('button')
    .filter({ has: page.getByRole('img', { name: /score/i }) });

/** The path data drawn in each score colour that is in use. */
export const spotColours = (page) =>
  chart(page)
    .locator('[data-testid=spot-layer] path:not([d=""])')
    .evaluateAll((paths) =>
      paths.reduce((drawn, path) => {
        const fill = path.getAttribute('fill');
        return { ...drawn, [fill]: (drawn[fill] ?? '') + path.getAttribute('d') };
      }, {}),
    );

/** Waits until the chart has stopped, and has been drawn afresh for where it stopped. */
export const chartAtRest = (page) =>
  expect
    .poll(() =>
      chart(page).evaluate(async (frame) => {
        const pane = frame.querySelector('[data-testid=spot-layer]');
        const isSettled = () => {
          const [outer, inner] = [frame, pane].map((element) => element.getBoundingClientRect());
          const slips = [
            inner.left - outer.left - pane.offsetLeft,
            inner.top - outer.top - pane.offsetTop,
            inner.width - pane.offsetWidth,
          ];
          return slips.every((slip) => Math.abs(slip) < 0.1);
        };
        for (let frames = 0; frames < 4; frames++) {
          await new Promise(requestAnimationFrame);
          if (!isSettled()) return false;
        }
        return true;
      }),
    )
    .toBe(true);

/** The middle of one of the hour strip's bars. */
export const hourBar = (page, slot) => middleOf(hourStrip(page).getByTestId('hour-bar').nth(slot));

export const tapMiddleOf = async (page, locator) => {
  await chartAtRest(page);
  const { x, y } = await middleOf(locator);
  await page.touchscreen.tap(x, y);
};
