import { Refusal } from '../refusal.js';
import { UNITS_PER_DEGREE } from '../water/points.js';
import { COAST_BOX } from './records.js';

const PAGE_SIZE = 1000;
const REPLY_LIMIT_MS = 120_000;
const MOST_IDLE_PAGES = 5;

const ON_OUR_COAST = {
  where: '1=1',
  geometry: COAST_BOX.map((side) => side / UNITS_PER_DEGREE).join(),
  geometryType: 'esriGeometryEnvelope',
  spatialRel: 'esriSpatialRelIntersects',
  inSR: 4326,
};

// The server drops detail finer than about a metre, which the chart would not keep.
const AS_GEOJSON = {
  f: 'geojson',
  outFields: '*',
  returnGeometry: true,
  outSR: 4326,
  geometryPrecision: 6,
  maxAllowableOffset: 0.00001,
};

const ask = async (address, query) => {
  const reply = await fetch(`${address}?${new URLSearchParams({ f: 'json', ...query })}`, {
    signal: AbortSignal.timeout(REPLY_LIMIT_MS),
  });
  if (!reply.ok) throw new Error(`it answered HTTP ${reply.status}`);
  const body = await reply.json().catch(() => {
    throw new Error('its answer was cut short or is not JSON');
  });
  // ArcGIS sends its failures with status 200, in two forms.
  if (body.error) throw new Error(`it answered "${body.error.message}"`);
  if (body.status === 'error') throw new Error(`it answered "${body.messages}"`);
  return body;
};

/**
 * A page can be short or even empty with more to come, and servers differ in where they say so.
 * Paging therefore ends on the layer's own count of records.
 */
const pullFeatures = async (address, { fields, maxRecordCount }, onPage) => {
  const idField = fields?.find(({ type }) => type === 'esriFieldTypeOID')?.name ?? 'OBJECTID';
  const pageSize = Math.min(PAGE_SIZE, maxRecordCount ?? PAGE_SIZE);
  const { count } = await ask(`${address}/query`, { ...ON_OUR_COAST, returnCountOnly: true });
  if (!Number.isInteger(count)) throw new Error('it gave no count of its records');

  const featuresById = new Map();
  let offset = 0;
  let idlePages = 0;
  while (featuresById.size < count) {
    const { features } = await ask(`${address}/query`, {
      ...ON_OUR_COAST,
      ...AS_GEOJSON,
      orderByFields: idField,
      resultOffset: offset,
      resultRecordCount: pageSize,
    });
    if (!Array.isArray(features)) throw new Error('its answer holds no list of features');

    const sizeBefore = featuresById.size;
    features.forEach((each) => featuresById.set(each.id ?? each.properties[idField], each));
    const isIdle = featuresById.size === sizeBefore;
    offset += isIdle ? pageSize : features.length;
    idlePages = isIdle ? idlePages + 1 : 0;
    if (idlePages === MOST_IDLE_PAGES) {
      throw new Error(`it sent only ${featuresById.size} of its ${count} records`);
    }
    if (!isIdle) onPage(featuresById.size, count);
  }
  return [...featuresById.values()];
};

/**
 * Everything that an ArcGIS REST layer holds for our coast, or a refusal: never a part of it.
 * @returns {Promise<import('./records.js').Source>}
 */
export const readService = async (address, report) => {
  report(`Asking ${address}`);
  try {
    const layer = await ask(address);
    const features = await pullFeatures(address, layer, (received, count) =>
      report(`  ${received} of ${count} records`),
    );
    return { where: address, title: layer.name, features };
  } catch (error) {
    throw new Refusal(`${address} could not be read: ${error.cause?.message ?? error.message}`);
  }
};
