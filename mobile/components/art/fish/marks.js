import { range } from 'es-toolkit/math/range';
import { path, smoothly } from './outline.js';

/** Each mark is a function from a body to the props of one Path. */

export const BLACK = '#1F2529';

export const inked = (d, stroke, strokeWidth, strokeOpacity = 1) => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
  strokeOpacity,
});

export const disc = ([x, y], radius) =>
  path`M${x - radius},${y}a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;

// Steps of the golden ratio scatter evenly, and the same way every time.
const scatter = (count, [from, to, top, bottom]) =>
  range(count).map((i) => [
    from + ((to - from) * (i + 0.5 * Math.sin(i * 7))) / count,
    top + (bottom - top) * ((i * 0.618) % 1),
  ]);

/** `places` are `[along, down]`. */
export const dots = (fill, radius, places) => (body) => ({
  d: places.map((place) => disc(body.at(...place), radius)).join(''),
  fill,
});

/** `area` is `[from, to, top, bottom]`. */
export const speckles =
  (fill, radius, count, area, fillOpacity = 0.85) =>
  (body) => ({
    d: scatter(count, area)
      .map((place, i) => disc(body.at(...place), radius * (1 + 0.22 * Math.sin(i * 5))))
      .join(''),
    fill,
    fillOpacity,
  });

export const squiggles = (stroke, count, area, opacity) => (body) =>
  inked(
    scatter(count, area)
      .map((place) => path`M${body.at(...place)}q1.5,-3 4,-1.8t4,-1.8`)
      .join(''),
    stroke,
    1.4,
    opacity,
  );

/** Upright bars that taper towards the belly. */
export const bars = (fill, width, alongs, fillOpacity) => (body) => ({
  d: alongs
    .map((along) => {
      const at = (across, down) => body.at(along + across * width, down);
      return path`M${at(-0.4, 0)}Q${at(-0.9, 0.5)} ${at(-0.1, 0.93)}L${at(0.1, 0.93)}Q${at(0.3, 0.5)} ${at(0.6, 0)}Z`;
    })
    .join(''),
  fill,
  fillOpacity,
});

export const stripe = (stroke, width, places, opacity) => (body) => {
  const points = places.map((place) => body.at(...place));
  return inked(path`M${points[0]}${smoothly(points)}`, stroke, width, opacity);
};

/** A stripe from behind the gill to `end`. `downs` are its heights at even steps. */
export const lateralLine =
  (stroke, width, { downs = [0.3, 0.26, 0.36, 0.48, 0.5, 0.5], end = 100, opacity } = {}) =>
  (body, { head }) => {
    const places = downs.map((down, i) => [head + ((end - head) * i) / (downs.length - 1), down]);
    return stripe(stroke, width, places, opacity)(body);
  };

export const faintLine = (downs) => lateralLine(BLACK, 0.7, { downs, opacity: 0.4 });

export const scales =
  (stroke, rows, opacity) =>
  (body, { head }) => {
    const arcs = range(Math.floor(((96 - head) * rows) / 20)).flatMap((column) =>
      range(rows - (column % 2)).map((row) => {
        const along = head + 3 + (column * 20) / rows;
        const top = (row + (column % 2) / 2) / rows;
        const [[x, y], end] = [body.at(along, top), body.at(along, top + 1 / rows)];
        return path`M${x},${y}Q${x + 36 / rows},${(y + end[1]) / 2} ${end}`;
      }),
    );
    return inked(arcs.join(''), stroke, 0.6, opacity);
  };
