import { readFileSync } from 'node:fs';
import { atlas } from '@grassline/chart/atlas.js';
import { geoPath, geoTransform } from 'd3-geo';
import { bandOf } from '../config/scoreBands.js';
import { picturedForecast } from './pictured-day.js';
import { fadingOut, svg } from './shapes.js';

const land = JSON.parse(
  readFileSync(new URL(import.meta.resolve('@grassline/chart/sources/land.geojson'))),
);

const goodMorning = picturedForecast('2027-10-06').window;

/** The part of each region that its anglers know at a glance. */
const LANDMARKS = {
  tampa_bay: { lat: 27.76, lon: -82.62, spanDeg: 0.56 },
  sarasota: { lat: 27.37, lon: -82.62, spanDeg: 0.24 },
  charlotte_harbor: { lat: 26.69, lon: -82.14, spanDeg: 0.58 },
  naples: { lat: 25.99, lon: -81.72, spanDeg: 0.32 },
};

const chart = ({ lat, lon, spanDeg }, width, height, colors) => {
  const perDegree = height / spanDeg;
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const path = geoPath(
    geoTransform({
      point(x, y) {
        this.stream.point(
          width / 2 + (x - lon) * perDegree * squeeze,
          height / 2 - (y - lat) * perDegree,
        );
      },
    }),
  ).pointRadius(1);
  const shore = path(land);
  const spots = atlas.features.map((feature) => {
    const { fill } = bandOf(goodMorning.scoreOf(feature.properties.id));
    return `<path d="${path(feature)}" fill="${fill}" stroke="${fill}" stroke-width="0.8"/>`;
  });
  return `<g fill-rule="evenodd" stroke-linejoin="round">
    <rect width="${width}" height="${height}" fill="${colors.water}"/>
    <path d="${shore}" stroke="${colors.shallows}" stroke-width="${perDegree / 60}"/>
    ${spots.join('')}
    <path d="${shore}" fill="${colors.land}" stroke="${colors.landEdge}" stroke-width="0.35"/>
  </g>`;
};

export const tampaBayPanel = (colors) =>
  svg(
    480,
    560,
    fadingOut(480, 560, 0.72, chart({ lat: 27.7, lon: -82.63, spanDeg: 0.6 }, 480, 560, colors)),
  );

export const regionTile = (region, colors) =>
  svg(280, 190, chart(LANDMARKS[region], 280, 190, colors));
