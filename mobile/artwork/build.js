// Draws the icon and the onboarding pictures into assets/, so that a first launch has no chart
// data to load and no paths to draw.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { REGION_CODES } from '@grassline/rules/regions';
import sharp from 'sharp';
import { PALETTES } from '../config/theme.js';
import { regionTile, tampaBayPanel } from './coasts.js';
import { adaptiveIcon, roundedIcon, squareIcon } from './emblem.js';
import { tidePanel } from './tide-scene.js';

const SVG_DPI = 72;
const PIXELS_PER_POINT = 2.5;

const asset = (name) => path.join(import.meta.dirname, '../assets', name);

const drawPicture = (name, drawing) =>
  sharp(Buffer.from(drawing), { density: SVG_DPI * PIXELS_PER_POINT })
    .webp({ quality: 80, smartSubsample: true })
    .toFile(asset(`onboarding/${name}.webp`));

await mkdir(asset('onboarding'), { recursive: true });
await Promise.all([
  sharp(Buffer.from(squareIcon())).removeAlpha().toFile(asset('icon.png')),
  sharp(Buffer.from(adaptiveIcon())).toFile(asset('adaptive-icon.png')),
  sharp(Buffer.from(roundedIcon())).toFile(asset('emblem.png')),
  ...Object.entries(PALETTES).flatMap(([scheme, colors]) => [
    drawPicture(`chart-${scheme}`, tampaBayPanel(colors)),
    drawPicture(`tide-${scheme}`, tidePanel(colors, scheme)),
    ...REGION_CODES.map((region) => drawPicture(`${region}-${scheme}`, regionTile(region, colors))),
  ]),
]);
