import { METERS_PER_MILE } from '@grassline/rules/geometry';

const FEET_PER_MILE = 5280;
const LONGEST_BAR_PT = 64;

const LENGTHS = [
  ...[200, 500, 1000].map((feet) => ({ miles: feet / FEET_PER_MILE, label: `${feet} ft` })),
  ...[0.5, 1, 2, 5, 10].map((miles) => ({ miles, label: `${miles} mi` })),
];

/** The longest round distance that fits a scale bar. */
export const scaleBarAt = (mPerPt) =>
  LENGTHS.map(({ miles, label }) => ({
    label,
    widthPt: (miles * METERS_PER_MILE) / mPerPt,
  })).findLast(({ widthPt }) => widthPt <= LONGEST_BAR_PT);
