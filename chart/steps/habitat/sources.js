import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '../refusal.js';
import { readService } from './arcgis.js';

const FWC = 'https://gis.myfwc.com';

/** The settings that name the state's layers, and where it publishes them. */
const PUBLISHED_ADDRESSES = {
  HABITAT_SEAGRASS_URL: `${FWC}/hosting/rest/services/Open_Data/Seagrass_Statewide/MapServer/15`,
  HABITAT_OYSTER_URL: `${FWC}/hosting/rest/services/Open_Data/Oyster_Beds_Statewide/MapServer/17`,
  HABITAT_REEF_URL: `${FWC}/mapping/rest/services/Open_Data/Artificial_Reef_Locations_in_Florida/MapServer/12`,
};

// An address copied from a browser often ends in `/query?…` or `?f=pjson`.
const LAYER_ADDRESS = /^(https?:\/\/[^/?]+\/[^?]*?\d+)(?:\/|\/query)?(?:\?.*)?$/;

const addressesIn = (env) =>
  Object.entries(PUBLISHED_ADDRESSES).flatMap(([setting, published]) =>
    (env[setting]?.trim() || published).split(/\s+/).map((text) => {
      const address = text.match(LAYER_ADDRESS)?.[1];
      if (!address) throw new Refusal(`${setting} must be a layer's address, such as ${published}`);
      return address;
    }),
  );

/** One at a time, to go easy on a public server. A layer that two settings name is read once. */
export const readServices = async (env, report) => {
  const sources = [];
  for (const address of new Set(addressesIn(env))) sources.push(await readService(address, report));
  return sources;
};

const readGeoJson = async (folder, title) => {
  const where = join(folder, title);
  try {
    const { features } = JSON.parse(new TextDecoder().decode(await readFile(where)));
    if (!Array.isArray(features)) throw new Error('it holds no list of features');
    return { where, title, features };
  } catch (error) {
    throw new Refusal(`${where} is not a GeoJSON FeatureCollection in UTF-8: ${error.message}`);
  }
};

export const readFolder = async (folder) => {
  const names = await readdir(folder).catch(() => {
    throw new Refusal(`${folder} is not a folder that can be read`);
  });
  const titles = names.filter((name) => /^[^.].*\.(geo)?json$/i.test(name)).sort();
  if (titles.length === 0) throw new Refusal(`${folder} holds no .geojson file`);
  return Promise.all(titles.map((title) => readGeoJson(folder, title)));
};
