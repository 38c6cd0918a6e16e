import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readCsv } from '../gazetteer/tables.js';
import { Refusal } from '../refusal.js';
import { positionOf } from '../water/points.js';

/** Readers for the folder of surveys and inventories that docs/data.md lays out. */
export const openSources = (folder) => {
  const locate = (path) => {
    const file = join(folder, path);
    if (!existsSync(file)) throw new Refusal(`${file} is missing, so nothing was changed`);
    return file;
  };
  const json = (path) => JSON.parse(readFileSync(locate(path), 'utf8'));
  const features = (path) => json(`${path}.geojson`).features;

  return {
    json,
    features,
    table: (path) => readCsv(locate(`${path}.csv`)),
    /** The properties of each point, with its `lat` and `lon`. */
    points: (path) =>
      features(path)
        .filter(({ geometry }) => geometry.type === 'Point')
        .map(({ properties, geometry }) => ({
          ...properties,
          ...positionOf(geometry.coordinates),
        })),
  };
};
