import XmlBuilder from 'fast-xml-builder';
import Papa from 'papaparse';
import { speciesName } from '../species/index.js';
import { coastTime } from '../time/index.js';

// Without it Excel reads UTF-8 as the system's own encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r]/;
const NOT_ALLOWED_IN_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const CSV_COLUMNS = [
  'date_et',
  'time_et',
  'species',
  'length_in',
  'released',
  'spot',
  'lat',
  'lon',
  'gear',
  'notes',
  'tide_ft',
  'tide_phase',
  'wind_mph',
  'wind_dir_deg',
  'air_f',
  'moon_phase',
  'solunar',
  'light',
  'photo_file',
  'caught_at',
  'trip_id',
  'id',
];

/**
 * @typedef {object} NamedCatch - a catch, with words in place of its ids
 * @property {string} [spot]
 * @property {string} [gear]
 * @property {string} [photo_file]
 */

const csvRowOf = (fish) => {
  const time = coastTime(Date.parse(fish.caught_at));
  return {
    ...fish,
    ...fish.conditions,
    date_et: time.toISODate(),
    time_et: time.toFormat('HH:mm'),
    species: speciesName(fish.species),
    released: fish.released ? 'yes' : 'no',
  };
};

/**
 * One row for each catch. Text that a spreadsheet would run as a formula gets an apostrophe.
 * @param {NamedCatch[]} catches
 */
export const catchesAsCsv = (catches) =>
  BYTE_ORDER_MARK +
  Papa.unparse(
    { fields: CSV_COLUMNS, data: catches.map(csvRowOf) },
    { escapeFormulae: FORMULA_START },
  );

const waypointOf = (fish) => ({
  '@_lat': fish.lat.toFixed(6),
  '@_lon': fish.lon.toFixed(6),
  time: fish.caught_at,
  name: `${speciesName(fish.species)}${fish.length_in ? ` ${fish.length_in} in` : ''}`,
  desc: [fish.spot, fish.notes].filter(Boolean).join('. ').replace(NOT_ALLOWED_IN_XML, ''),
  sym: 'Fishing Area',
});

/**
 * GPX 1.1, with a waypoint for each catch.
 * @param {NamedCatch[]} catches
 */
export const catchesAsGpx = (catches) =>
  new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Grassline',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      wpt: catches.map(waypointOf),
    },
  });
