// npm run chart:sheets [-- --at 27.61,-82.73 --km 6 --under grass.geojson]
import { mkdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { REGION_CODES } from '@grassline/rules/regions';
import sharp from 'sharp';
import { runCommand, typedPath } from '../command.js';
import { Refusal } from '../refusal.js';
import { drawSheet, withBoxes } from './sheetDrawing.js';

const SHEET_DEG = 0.125;
const FOLDER = fileURLToPath(new URL('../../generated/sheets', import.meta.url));

const readFeatures = (file) => withBoxes(JSON.parse(readFileSync(file, 'utf8')).features);

const readChart = (path) => readFeatures(new URL(`../../${path}`, import.meta.url));

const sheetMiddle = (degrees) => ((Math.floor(degrees / SHEET_DEG) + 0.5) * SHEET_DEG).toFixed(3);

/** The middle of every sheet that has a spot on it, as `lat,lon`. */
const sheetsCovering = (spots) =>
  new Set(spots.map(({ properties: { lat, lon } }) => `${sheetMiddle(lat)},${sheetMiddle(lon)}`));

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      at: { type: 'string', multiple: true },
      km: { type: 'string', default: '15' },
      under: { type: 'string', multiple: true, default: [] },
    },
  });
  const layers = {
    land: readChart('sources/land.geojson'),
    closed: readChart('snapshot/closed-waters.json'),
    spots: REGION_CODES.flatMap((region) => readChart(`snapshot/spots/${region}.json`)),
    under: values.under.map(typedPath).flatMap(readFeatures),
  };

  mkdirSync(FOLDER, { recursive: true });
  for (const middle of values.at ?? sheetsCovering(layers.spots)) {
    const [lat, lon] = middle.split(',').map(Number);
    const widthM = 1000 * Number(values.km);
    if (!(lat && lon && widthM > 0)) throw new Refusal('Write a sheet as --at 27.61,-82.73 --km 6');
    const file = `${FOLDER}/${lat}_${-lon}.png`;
    await sharp(Buffer.from(drawSheet(layers, { lat, lon }, widthM))).toFile(file);
    console.log(file);
  }
});
