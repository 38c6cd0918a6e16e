import { expect } from '@playwright/test';

const FRAME_S = 1 / 60;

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

export const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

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

/** Real touch input, timed as if at 60 frames a second however slowly the machine delivers it. */
export const fingersOn = async (page) => {
  const session = await page.context().newCDPSession(page);
  let timestamp = 0;
  let points = [];
  const send = (type, moved, frames = 1) => {
    points = moved;
    timestamp += frames * FRAME_S;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  };

  return {
    down: (...at) => {
      timestamp = Math.max(timestamp, Date.now() / 1000);
      return send('touchStart', at);
    },
    slide: async (targets, steps = 8) => {
      const starts = points;
      for (let step = 1; step <= steps; step++) {
        const partWay = ({ x, y }, i) => ({
          x: x + ((targets[i].x - x) * step) / steps,
          y: y + ((targets[i].y - y) * step) / steps,
        });
        await send('touchMove', starts.map(partWay));
      }
    },
    up: () => send('touchEnd', []),
  };
};

/** The middle of one of the hour strip's bars. */
export const hourBar = (page, slot) => middleOf(hourStrip(page).getByTestId('hour-bar').nth(slot));

/** The properties of a region's spots, as the server lists them. */
export const spotsOf = async (page, region = 'tampa_bay') => {
  const { features } = await (await page.request.get(`/spots?region=${region}`)).json();
  return features.map(({ properties }) => properties);
};
