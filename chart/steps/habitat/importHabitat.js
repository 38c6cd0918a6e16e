import { countOf, formatYears } from '@grassline/rules/wording';
import { groups, sum } from 'd3-array';
import { Refusal } from '../refusal.js';
import { toShape } from '../water/shapes.js';
import { writeImported } from './imported.js';
import { recordsOf } from './records.js';
import { readFolder, readServices } from './sources.js';
import { acresOf, shapeOf, SURVEY_LAYERS } from './surveyLayers.js';

const wholeAcres = (acres) => countOf(Math.round(acres), 'acre');

const amountIn = ({ features }, records) => {
  if (!records[0].shape) {
    return `${countOf(features.length, 'site')} from ${countOf(records.length, 'deployment')}`;
  }
  const kept = sum(features, (each) => each.properties.acres ?? acresOf(toShape(each.geometry)));
  return `${wholeAcres(kept)} from ${wholeAcres(acresOf(shapeOf(records)))} surveyed`;
};

const buildLayer = (kind, records, report) => {
  report(`Generalising ${countOf(records.length, `${kind} record`)}`);
  const layer = SURVEY_LAYERS[kind](records);
  if (layer.features.length === 0) throw new Refusal(`No ${kind} bed is large enough to chart`);
  const years = formatYears(layer.survey_years);
  const sizeMb = (JSON.stringify(layer).length / 1e6).toFixed(2);
  report(`  ${amountIn(layer, records)}, ${years}, ${sizeMb} MB`);
  return layer;
};

/**
 * Replaces each kind of habitat that the sources hold. Nothing is written until all are read.
 *
 * @param {object} options
 * @param {string} [options.from] - a folder of GeoJSON; without it, the services that `env` names
 * @param {object} [options.env]
 * @param {string} options.into
 * @param {(line: string) => void} options.report
 */
export const importHabitat = async ({ from, env, into, report }) => {
  const sources = from ? await readFolder(from) : await readServices(env, report);
  const records = sources.flatMap((source) => {
    const found = recordsOf(source);
    report(`${source.where}: using ${found.length} of ${source.features.length} records`);
    return found;
  });
  const layers = groups(records, ({ kind }) => kind).map(([kind, ofKind]) => [
    kind,
    buildLayer(kind, ofKind, report),
  ]);
  await writeImported(into, Object.fromEntries(layers));
};
