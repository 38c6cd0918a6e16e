import { atlas } from '@grassline/chart/atlas.js';
import { tideTable } from '@grassline/chart/stations.js';
import { pointsBetween } from '@grassline/rules/tides';
import { dayBounds } from '@grassline/rules/time';
import { bandOf } from '../config/scoreBands.js';
import { picturedForecast } from './pictured-day.js';
import { blade, fadingOut, gradient, svg } from './shapes.js';

const WIDTH = 480;
const HEIGHT = 560;
const PICTURED_DATE = '2027-04-17';
const ST_PETERSBURG = '8726520';

const SKIES = {
  light: { top: '#BFE6F5', horizon: '#FFF1D6', orb: '#FFC65C' },
  dark: { top: '#0A1626', horizon: '#24486B', orb: '#E9EEF2' },
};

const REDFISH = `
  <path fill="#A8532B" d="M-34 -27 L-14 -48 L-6 -40 L2 -44 L8 -35 L16 -36 L20 -29 C30 -42 58 -32 74 -13Z
    M42 17 L58 38 L68 12Z M-30 25 L-12 44 L-6 26Z M84 -9 L122 -31 C119 -10 119 10 122 29 L84 9Z"/>
  <path fill="url(#copper)" d="M-108 6 C-92 -16 -54 -33 -14 -32 C28 -31 62 -14 92 -10 L92 10
    C62 12 28 28 -18 29 C-56 30 -92 22 -108 6Z"/>
  <path fill="#B9622F" d="M-54 10 L-22 12 C-28 22 -42 22 -54 14Z"/>
  <path fill="none" stroke="#8A4220" stroke-width="1.6" stroke-linecap="round" d="M-64 -16 C-54 -4 -55 12 -66 23 M-106 9 L-92 11"/>
  <circle cx="-86" cy="-2" r="4.4" fill="#FFF3D9"/><circle cx="-86" cy="-2" r="2.6" fill="#1B1B1B"/>
  <circle cx="79" cy="-4" r="6" fill="#F6D9B0"/><circle cx="79" cy="-4" r="4.6" fill="#1B1B1B"/>`;

/** The day's tide curve is the surface of the water. */
const surface = () => {
  const { startMs, endMs } = dayBounds(PICTURED_DATE);
  const points = pointsBetween(tideTable.curve(ST_PETERSBURG, startMs, endMs), startMs, endMs);
  return `M${points.map(({ heightFt }, i) => `${(WIDTH * i) / (points.length - 1)} ${350 - 36 * heightFt}`).join('L')}`;
};

const hourBars = (colors) => {
  const nearby = atlas.spots.filter((spot) => spot.nearest_station_id === ST_PETERSBURG);
  const scores = picturedForecast(PICTURED_DATE).hourly.shapeOf(nearby.map(({ id }) => id));
  const box = (slot, margin) => {
    const height = scores[slot] * 0.78;
    return `x="${98 + slot * 12 - margin}" y="${244 - height - margin}" width="${9 + 2 * margin}" height="${height + 2 * margin}" rx="${3 + margin}"`;
  };
  return `<rect x="84" y="162" width="313" height="96" rx="14" fill="${colors.surface}"/>
    ${scores.map((score, slot) => `<rect ${box(slot, 0)} fill="${bandOf(score).fill}"/>`).join('')}
    <rect ${box(scores.indexOf(Math.max(...scores)), 3)} fill="none" stroke="${colors.ink}" stroke-width="2"/>`;
};

const meadow = (count, tallest, fill) =>
  Array.from({ length: count }, (_, i) =>
    blade({
      x: (WIDTH * i) / (count - 1) + 7 * Math.sin(i * 2.1),
      y: HEIGHT,
      height: tallest * (0.72 + 0.28 * Math.sin(i * 1.7 + count)),
      lean: 14 + 20 * Math.sin(i * 0.9),
      width: 10,
      fill,
    }),
  ).join('');

export const tidePanel = (colors, scheme) => {
  const sky = SKIES[scheme];
  const waterline = surface();
  const body = `
    ${gradient('sky', [
      [0, sky.top],
      [0.6, sky.horizon],
    ])}
    ${gradient('sea', [
      [0, '#22B4D6'],
      [0.55, colors.blue],
      [1, colors.deepBlue],
    ])}
    ${gradient('copper', [
      [0, '#B85C2B'],
      [0.5, '#E39A5B'],
      [1, '#FCEBD5'],
    ])}
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    ${[
      [96, 0.14],
      [68, 0.22],
      [42, 1],
    ]
      .map(
        ([r, opacity]) =>
          `<circle cx="150" cy="116" r="${r}" fill="${sky.orb}" opacity="${opacity}"/>`,
      )
      .join('')}
    <path d="${waterline}V${HEIGHT}H0Z" fill="url(#sea)"/>
    <path d="${waterline}" fill="none" stroke="#fff" stroke-width="3"/>
    ${meadow(31, 170, '#0B7053')}
    <g transform="translate(236 392) rotate(-10)">${REDFISH}</g>
    ${meadow(24, 135, '#2FA352')}
    ${hourBars(colors)}`;
  return svg(WIDTH, HEIGHT, fadingOut(WIDTH, HEIGHT, 0.82, body));
};
