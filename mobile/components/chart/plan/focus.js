import { project, projectBounds } from '@grassline/chart/drawing.js';
import { boxAround, joinBoxes, loosenBox } from './boxes.js';
import { outlineOf } from './outlines.js';

// The heart of each region, as `[west, south, east, north]`. Its far ends are a short pan away.
const OPENING_BOUNDS = {
  tampa_bay: [-82.86, 27.5, -82.36, 28.02],
  sarasota: [-82.74, 27.08, -82.42, 27.5],
  charlotte_harbor: [-82.37, 26.42, -81.93, 26.99],
  naples: [-81.9, 25.83, -81.5, 26.31],
};

const NEIGHBOURHOOD_M = 6000;
const ROOM_AROUND_HOME = 1.4;

/** What a chart opens on: the given home waters, or with none the heart of the region. */
export const openingFocus = (region, homeFeatures = []) => {
  if (homeFeatures.length === 0) return projectBounds(OPENING_BOUNDS[region]);
  const box = joinBoxes(homeFeatures.map((feature) => outlineOf(feature).box));
  return loosenBox(box, ROOM_AROUND_HOME, NEIGHBOURHOOD_M);
};

export const focusAround = (position) => boxAround(project(position), NEIGHBOURHOOD_M / 2);
