import { PALETTES } from './theme.js';

/** What the chart adds to the palette. No layer is a flat green or amber, which would read as a score. */
export const CHART_COLORS = {
  light: {
    ...PALETTES.light,
    outerFringe: '#CDE9F5',
    innerFringe: '#DAEFF8',
    offChart: '#E7E9EA',
    spotEdge: '#FFFFFF',
    raisedEdge: '#22303C',
    halo: '#F7FBFC',
    townName: '#4A5568',
    islandName: '#5C5638',
    grass: '#0B3D2E',
    grassHalo: '#FFFFFF',
    oyster: '#6B3FA0',
    closed: '#B0186B',
  },
  dark: {
    ...PALETTES.dark,
    outerFringe: '#123345',
    innerFringe: '#173C51',
    offChart: '#0E161F',
    spotEdge: '#0B1F2B',
    raisedEdge: '#EDF2F7',
    halo: '#101C24',
    townName: '#CBD5E0',
    islandName: '#D2CBA8',
    grass: '#D9FBE8',
    grassHalo: '#06251B',
    oyster: '#C9A7F5',
    closed: '#FF8AC6',
  },
};

/** Each symbol's disc, and its white glyph as path data that starts from the disc's middle. */
export const MARK_SYMBOLS = {
  closed: { fill: '#B0186B', glyph: 'm-4.5 -0.6h9v1.2h-9z' },
  reef: { fill: '#5A4632', glyph: 'm-5 3l3 -7l2.5 5l1.7 -2.5l2.8 4.5z' },
  paddle: {
    fill: '#0B7285',
    glyph: 'm-4 -4l6 6l2 0.4l0.4 2l-2 -0.4l-0.4 -2m2 -6l-6 6l-2 0.4l-0.4 2l2 -0.4l0.4 -2',
  },
  ramp: { fill: '#2D3748', glyph: 'm-5 0h10l-2.5 3.5h-6.5zm2.5 0v-3h3l1.5 3' },
  station: { fill: '#0077B6', glyph: 'm-5 0q2.5 -6.5 5 0q2.5 6.5 5 0' },
  catch: { fill: '#5B3FC4', glyph: 'm5.2 0q-4 -6.5 -10 2.5v-5q6 9 10 2.5z' },
  home: { fill: '#023E66', glyph: 'm-3.8 3.8v-4.6l3.8 -3.6l3.8 3.6v4.6z' },
  me: { fill: '#1A73E8', glyph: 'm-1 0a1 1 0 0 0 2 0a1 1 0 0 0 -2 0z' },
};
