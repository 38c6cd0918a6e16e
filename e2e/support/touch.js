const FRAME_S = 1 / 60;
const DOUBLE_TAP_GAP_MS = 200;
// The page's clock can only be paused at a time that it has not reached yet.
const PAUSE_AHEAD_MS = 10_000;

export const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Two taps in one place, as far apart as a thumb makes them. */
export const doubleTap = async (page, control) => {
  await control.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_AHEAD_MS);
  for (let taps = 0; taps < 2; taps++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(DOUBLE_TAP_GAP_MS);
  }
  await page.clock.resume();
};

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
