import { distanceM, METERS_PER_NAUTICAL_MILE } from '@grassline/rules/geometry';
import { toIso } from '@grassline/rules/time';
import { greatest, least, max, median, mode, rollups, sum } from 'd3-array';
import { cellAt } from '../water/grid.js';
import { toPoint } from '../water/points.js';
import { fromRecord } from './records.js';

const SAME_SITE_M = 700;
const CORE_M = 450;
const NEAR_SHORE_M = 3 * METERS_PER_NAUTICAL_MILE;
const LOW_ACCURACY = 1;

/** Deployments that a chain of short hops joins are one site. */
const sitesOf = (deployments) => {
  const unplaced = new Set(deployments);
  const sites = [];
  for (const first of unplaced) {
    const site = new Set([first]);
    for (const member of site) {
      unplaced.delete(member);
      unplaced.forEach((other) => distanceM(member, other) <= SAME_SITE_M && site.add(other));
    }
    sites.push([...site]);
  }
  return sites.sort((a, b) => b.length - a.length);
};

/** "Egmont Key Reef (Bay),#25" and "Port Manatee Site" name a site and then a pile on it. */
const siteName = ({ Name: name }) =>
  `${name
    .split(/\s+(?:Reef|Site)|\s*[(,#]|\s+-|-\s/i)[0]
    .replace(/\s+/g, ' ')
    .trim()} Reef`;

const materialsOf = (site) =>
  rollups(
    site,
    ({ length }) => length,
    ({ MatCat }) => MatCat,
  )
    .sort((a, b) => b[1] - a[1])
    .map(([material], i) => (i === 0 ? material : material.toLowerCase()))
    .join(', ');

// Dates are yyyymmdd, but 0 is unknown and 19919999 is any time before 1991.
const yearDeployed = ({ DDate }) =>
  DDate && DDate !== 19_919_999 ? Math.floor(DDate / 10_000) : null;

const toReef = (site) => {
  const wellPlaced = site.filter(({ LocAccuracy }) => LocAccuracy > LOW_ACCURACY);
  const trusted = wellPlaced.length > 0 ? wellPlaced : site;
  const heart = least(trusted, (deployment) =>
    sum(trusted, (other) => distanceM(deployment, other)),
  );
  const core = trusted.filter((deployment) => distanceM(heart, deployment) <= CORE_M);
  const oneEnd = greatest(core, (deployment) => distanceM(heart, deployment));
  const otherEnd = greatest(core, (deployment) => distanceM(oneEnd, deployment));
  const depthFt = median(site, ({ Depth }) => Depth || null);
  return {
    // Deployments are numbered as they are made, so new ones do not change a site's lowest.
    ...fromRecord(`fwc-reef-${site.map(({ DeployID }) => DeployID).sort()[0]}`),
    name: mode(site, siteName),
    lat: heart.lat,
    lon: heart.lon,
    depth_ft: depthFt && Math.round(depthFt),
    relief_ft: max(site, ({ Relief }) => Relief || null),
    materials: materialsOf(site),
    deployments: site.length,
    last_deployed_year: max(site, yearDeployed),
    source_updated: toIso(max(site, (row) => row.last_edited_date)).slice(0, 10),
    line: [...new Set([oneEnd, otherEnd])].map((end) => ({ lat: end.lat, lon: end.lon })),
    isWellPlaced: wellPlaced.length > 0,
  };
};

/** @param {object[]} deployments - the inventory's fields, with `lat` and `lon` */
export const reefSitesOf = (deployments) => sitesOf(deployments).map(toReef);

export const readReefs = (sources) => reefSitesOf(sources.points('habitat/artificial-reefs'));

/** Reefs within three nautical miles of land, unless the state doubts where they are. */
export const proposeReefs = (sea, reefs) =>
  reefs
    .filter((reef) => reef.isWellPlaced && sea.clearanceM(cellAt(toPoint(reef))) <= NEAR_SHORE_M)
    .map((reef) => ({ ...reef, type: 'reef', shape: 'reef', as_of: reef.source_updated }));
