import { group, max } from 'd3-array';
import { z } from 'zod';
import { Refusal } from '../refusal.js';
import { COLUMNS, gridPoint, ROWS } from '../water/grid.js';
import { fromCoordinates, toPosition } from '../water/points.js';
import { boxesMeet, boxOf, cropTo, toShape } from '../water/shapes.js';

/**
 * @typedef {object} Source - a file, or one layer of a service
 * @property {string} where - its path or address
 * @property {string} [title] - its own name, which may hold the survey's year
 * @property {object[]} features
 *
 * @typedef {object} Bed
 * @property {'seagrass' | 'oyster'} kind
 * @property {'continuous' | 'patchy'} [density] - of seagrass
 * @property {?number} year
 * @property {object[][]} shape
 */

export const COAST_BOX = boxOf([[gridPoint(0, 0), gridPoint(COLUMNS, ROWS)]]);

const CONTINUOUS = { kind: 'seagrass', density: 'continuous' };
const PATCHY = { kind: 'seagrass', density: 'patchy' };
const OYSTER = { kind: 'oyster' };
const REEF = { kind: 'artificial_reef' };

// The water district maps every kind of bottom, and land too, in one layer under these codes.
const DISTRICT_CODES = { 6540: OYSTER, 9113: PATCHY, 9115: PATCHY, 9116: CONTINUOUS };

// FWC's wordings, in the order to try them: "Discontinuous" contains "continuous".
const FWC_WORDS = [
  [/oyster/i, OYSTER],
  [/^discontinuous$|patchy.*seagrass/i, PATCHY],
  [/^continuous( seagrass)?$/i, CONTINUOUS],
];

const position = z.array(z.number()).min(2);
const rings = z.array(z.array(position));
const pointSchema = z.object({ type: z.literal('Point'), coordinates: position });
const areaSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);

const habitatOf = ({ DeployID, FLUCCSCODE, SEAGRASS, DESCRIPT }) => {
  if (DeployID) return REEF;
  if (FLUCCSCODE) return DISTRICT_CODES[Number(FLUCCSCODE)];
  const words = [SEAGRASS, DESCRIPT].map((text) => String(text).trim());
  return FWC_WORDS.find(([pattern]) => words.some((text) => pattern.test(text)))?.[1];
};

const latestYearIn = (text) => max(String(text).match(/(?<!\d)(19|20)\d\d(?!\d)/g) ?? [], Number);

/** ArcGIS sends a date field as epoch milliseconds, and its portal's downloads as ISO text. */
const instantOf = (date) => (/^\d{4}/.test(date) && new Date(date).getTime()) || null;

const surveyYearOf = ({ SOURCEDATE, METADATA, DATESTAMP }, title) =>
  latestYearIn(SOURCEDATE) ??
  latestYearIn(METADATA) ??
  latestYearIn(title) ??
  (instantOf(DATESTAMP) && new Date(DATESTAMP).getUTCFullYear());

const toBed = (habitat, { properties, geometry }, title) => {
  const shape = cropTo(toShape(geometry), COAST_BOX);
  return shape.length > 0 ? { ...habitat, year: surveyYearOf(properties, title), shape } : null;
};

const toDeployment = ({ properties, geometry }, inventoryAtMs) => {
  const point = fromCoordinates(geometry.coordinates);
  if (!boxesMeet(boxOf([[point]]), COAST_BOX)) return null;
  const { DeployID, Name, MatCat, Depth, DDate, last_edited_date: editedAt } = properties;
  return {
    ...REEF,
    ...toPosition(point),
    DeployID,
    Name: Name?.trim() || 'Unnamed',
    MatCat: MatCat ?? 'Other',
    Depth: Number(Depth),
    DDate: Number(DDate),
    last_edited_date: instantOf(editedAt) ?? inventoryAtMs,
  };
};

const checkDated = (kind, records, where) => {
  if (records.some((record) => record.year ?? record.last_edited_date)) return;
  throw new Refusal(
    kind === REEF.kind
      ? `${where} needs a last_edited_date such as 2026-05-13, to say how old its reef list is`
      : `${where} gives no survey year. Put it in the name, as in ${kind}-2024.geojson`,
  );
};

/**
 * The beds and reef deployments that a source holds on our coast, in either agency's schema.
 * @param {Source} source
 */
export const recordsOf = ({ where, title, features }) => {
  const inventoryAtMs = max(features, (each) => instantOf(each?.properties?.last_edited_date));
  const found = features.flatMap((feature, i) => {
    const habitat = feature?.geometry && habitatOf(feature.properties ?? {});
    if (!habitat) return [];
    const [schema, form] = habitat === REEF ? [pointSchema, 'point'] : [areaSchema, 'polygon'];
    if (!schema.safeParse(feature.geometry).success) {
      throw new Refusal(`${where}: feature ${i + 1} is not a well-formed ${form}`);
    }
    return habitat === REEF ? toDeployment(feature, inventoryAtMs) : toBed(habitat, feature, title);
  });
  if (found.length === 0) {
    throw new Refusal(
      `${where} holds no seagrass, oysters or reefs, going by its FLUCCSCODE, SEAGRASS, DESCRIPT and DeployID fields`,
    );
  }

  const records = found.filter(Boolean);
  if (records.length === 0) {
    throw new Refusal(
      `${where} holds nothing between Tampa Bay and Naples. Its coordinates must be longitude, latitude (EPSG:4326)`,
    );
  }
  group(records, ({ kind }) => kind).forEach((ofKind, kind) => checkDated(kind, ofKind, where));
  return records;
};
