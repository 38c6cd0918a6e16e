import { SPOT_TYPES } from '@grassline/rules/spots';
import { z } from 'zod';
import { EXTENT } from '../../extent.js';

const words = (cell) => cell.split(/\s+/).filter(Boolean);

/** A cell that reads into `type` and writes back the same. A blank one is null. */
const cellOf = (type, decode = String, encode = String) =>
  z.codec(z.string(), type, {
    decode: (cell) => (cell === '' ? null : decode(cell)),
    encode: (value) => (value === null ? '' : encode(value)),
  });

const listOf = (type, decode = String) =>
  z.codec(z.string(), z.array(type), {
    decode: (cell) => words(cell).map(decode),
    encode: (values) => values.join(' '),
  });

const LAT = z.number().min(EXTENT.south).max(EXTENT.north);
const LON = z.number().min(EXTENT.west).max(EXTENT.east);
const ANSWERS = { yes: true, no: false };

const id = cellOf(z.string().regex(/^[a-z0-9-]+$/));
const text = cellOf(z.string());
const oneOf = (values) => cellOf(z.enum(values));
const position = { lat: cellOf(LAT, Number), lon: cellOf(LON, Number) };
const optionalText = cellOf(z.string().nullable());
const figure = cellOf(z.number().nonnegative().nullable(), Number);
const date = cellOf(
  z
    .string()
    .regex(/^\d{4}(-\d\d){0,2}$/, 'Write 2026, 2026-08 or 2026-08-03')
    .nullable(),
);
const day = cellOf(
  z
    .string()
    .regex(/^\d\d-\d\d$/, 'Write 11-15 for November 15')
    .nullable(),
);
const answer = cellOf(
  z.boolean('Write yes or no').nullable(),
  (cell) => ANSWERS[cell.toLowerCase()],
  (value) => (value ? 'yes' : 'no'),
);
const line = cellOf(
  z.array(z.object({ lat: LAT, lon: LON })).nullable(),
  (cell) =>
    cell.split(';').map((pair) => {
      const [lat, lon] = words(pair.replace(',', ' ')).map(Number);
      return { lat, lon };
    }),
  (positions) => positions.map(({ lat, lon }) => `${lat} ${lon}`).join('; '),
);

/** The figures that each shape of place needs, besides its position. */
export const SHAPE_FIGURES = {
  pass: ['reach_m', 'line'],
  bank: ['length_m', 'reach_m'],
  bay: ['reach_m'],
  mouth: ['length_m', 'reach_m'],
  shore: ['length_m', 'reach_m'],
  key: ['length_m', 'reach_m'],
  grass: ['length_m', 'reach_m'],
  shoal: ['length_m', 'reach_m'],
  span: ['reach_m', 'line'],
  reef: ['reach_m', 'line'],
  line: ['line'],
  point: [],
};

/** Each table's file name and columns. docs/data.md says what they mean. */
export const TABLES = {
  places: [
    'places',
    {
      id,
      name: text,
      type: oneOf(Object.keys(SPOT_TYPES)),
      shape: oneOf(Object.keys(SHAPE_FIGURES)),
      ...position,
      length_m: figure,
      reach_m: listOf(z.number().nonnegative(), Number),
      line,
      water: cellOf(z.enum(['gulf', 'bay', 'river']).nullable()),
      caution: optionalText,
      record: text,
      as_of: date,
    },
  ],
  leftOut: ['left-out', { id, name: text, ...position, reason: text, record: text }],
  cover: [
    'cover',
    {
      id,
      name: text,
      grass_pct: figure,
      grass_year: figure,
      grass_likely: answer,
      oyster_acres: figure,
      oyster_year: figure,
      depth_ft: figure,
      mangroves: answer,
      inside: listOf(z.string()),
      beside: listOf(z.string()),
    },
  ],
  access: [
    'access',
    {
      id,
      via: text,
      kind: oneOf(['park', 'pier', 'beach', 'jetty', 'bridge', 'none']),
      parking: answer,
      restrooms: answer,
      hours: optionalText,
      rules: listOf(z.string()),
      source: text,
      as_of: date,
    },
  ],
  accessRules: ['access-rules', { id, text, citation: text }],
  status: [
    'status',
    {
      id,
      name: text,
      state: oneOf([
        'destroyed',
        'closed',
        'partly_closed',
        'doubtful',
        'private',
        'military',
        'open',
      ]),
      reported: date,
      note: text,
      source: text,
    },
  ],
  launches: [
    'launches',
    {
      id,
      name: text,
      kind: oneOf(['ramp', 'paddle']),
      ...position,
      lanes: figure,
      hours: optionalText,
      fee: optionalText,
      trailer_spaces: figure,
      restrooms: answer,
      operator: optionalText,
      source: text,
      as_of: date,
      record: text,
    },
  ],
  reefs: [
    'reefs',
    {
      id,
      name: text,
      ...position,
      depth_ft: figure,
      relief_ft: figure,
      materials: optionalText,
      deployments: figure,
      last_deployed_year: figure,
      source_updated: date,
      record: text,
    },
  ],
  closedWaters: [
    'closed-waters',
    {
      id,
      name: text,
      rule: oneOf(['no_entry', 'no_entry_where_posted', 'no_stopping', 'no_landing']),
      from: day,
      to: day,
      summary: text,
      citation: text,
      shape: oneOf(['area', 'band', 'key', 'bay', 'point']),
      ...position,
      reach_m: listOf(z.number().positive(), Number),
      line,
      records: listOf(z.string()),
    },
  ],
  outlets: ['outlets', { id: text, name: text, ...position, reason: text }],
  labels: [
    'labels',
    {
      id,
      name: text,
      kind: oneOf(['water', 'town', 'island']),
      ...position,
      rank: cellOf(z.literal([1, 2, 3]), Number),
      record: text,
    },
  ],
};
