import { rulerAt } from '@grassline/rules/geometry';
import { ticks } from 'd3-array';
import { fromCoordinates } from '../water/points.js';
import { boxesMeet, boxOf } from '../water/shapes.js';

const SIZE_PX = 1400;
const LETTER_PX = 6.2;
const LINE_PX = 13;

const COLOURS = {
  flat: '#e9c400',
  pass: '#2455e6',
  shoreline: '#f0702a',
  reef: '#00a0a0',
  bridge: '#8d35c9',
  jetty: '#111111',
  pier: '#111111',
};
const ON_FOOT_COLOUR = '#e6209b';

/** How many lists deep each kind of GeoJSON geometry holds its positions. */
const NESTING = { Point: 0, LineString: 1, MultiLineString: 2, Polygon: 2, MultiPolygon: 3 };

const linesOf = ({ type, coordinates }) => [[coordinates]].flat(NESTING[type]);

export const withBoxes = (features) =>
  features.map((feature) => ({
    ...feature,
    box: boxOf(linesOf(feature.geometry).map((line) => line.map(fromCoordinates))),
  }));

const label = (text, x, y, colour) => {
  const words = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const at = `x="${x}" y="${y}"`;
  return `<text ${at} stroke="#fff" stroke-width="2.5" stroke-opacity=".7">${words}</text><text ${at} fill="${colour}">${words}</text>`;
};

/** Names each spot beside its anchor, moving down or up a few lines to keep clear of the others. */
const spotLabels = (spots, project) => {
  const placed = [];
  return spots.map(({ properties: { name, lat, lon } }) => {
    const [x, y] = project([lon, lat]);
    const boxAt = (lines) => [
      x,
      y + (lines - 1) * LINE_PX + 1,
      x + name.length * LETTER_PX,
      y + lines * LINE_PX,
    ];
    const lines =
      [0, 1, -1, 2, -2].find((n) => !placed.some((box) => boxesMeet(box, boxAt(n)))) ?? 0;
    placed.push(boxAt(lines));
    return `<circle cx="${x}" cy="${y}" r="2"/>${label(name, x + 3, y + lines * LINE_PX, '#000')}`;
  });
};

/** A proof sheet in SVG: spots coloured by type, and pink where they can be fished on foot. */
export const drawSheet = (layers, { lat, lon }, widthM) => {
  const [west, south, east, north] = rulerAt(lat).bufferPoint([lon, lat], widthM / 2);
  const view = boxOf([
    [
      [west, south],
      [east, north],
    ].map(fromCoordinates),
  ]);
  const inView = (features) => features.filter(({ box }) => boxesMeet(box, view));
  const project = ([x, y]) =>
    [(x - west) / (east - west), (north - y) / (north - south)].map(
      (share) => Math.round(share * SIZE_PX * 10) / 10,
    );

  const draw = ({ geometry }, colour, opacity, edge = colour) => {
    const paths = linesOf(geometry)
      .map((line) => `M${line.map(project).join('L')}`)
      .join('');
    return geometry.type.endsWith('Polygon')
      ? `<path d="${paths}" fill="${colour}" fill-opacity="${opacity}" stroke="${edge}" stroke-width=".8"/>`
      : `<path d="${paths}h.1" fill="none" stroke="${colour}" stroke-width="7" stroke-linecap="round"/>`;
  };
  const drawSpot = (spot) => {
    const { type, shore_access: isOnFoot } = spot.properties;
    return draw(spot, isOnFoot && type !== 'bridge' ? ON_FOOT_COLOUR : COLOURS[type], 0.5, '#333');
  };
  const spots = inView(layers.spots);

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}" font-family="sans-serif" font-size="12" fill-rule="evenodd">`,
    `<rect width="${SIZE_PX}" height="${SIZE_PX}" fill="#e2f2fa"/>`,
    inView(layers.under).map((feature) => draw(feature, '#2f9e57', 0.5, 'none')),
    inView(layers.land).map((feature) => draw(feature, '#d9d5c9', 1, '#8c866e')),
    Object.keys(COLOURS).map((type) =>
      spots.filter(({ properties }) => properties.type === type).map(drawSpot),
    ),
    inView(layers.closed).map((feature) => draw(feature, '#d00000', 0.35)),
    ticks(south, north, 10).map((tick) =>
      label(`– ${tick}`, 0, project([west, tick])[1] + 4, '#036'),
    ),
    ticks(west, east, 10).map((tick) =>
      label(`|${tick}`, project([tick, north])[0] - 2, LINE_PX, '#036'),
    ),
    spotLabels(spots, project),
    '</svg>',
  ]
    .flat(2)
    .join('\n');
};
