import { HABITAT_KINDS } from '@grassline/rules/spots';
import { roundTo } from '@grassline/rules/wording';
import { greatest, groups, sum } from 'd3-array';
import { readHabitatLayer } from '../habitat/layers.js';
import { fromCoordinates, middleOf } from '../water/points.js';
import { readIslands } from '../water/sea.js';
import { subtract, toShape } from '../water/shapes.js';
import { cutTileSet, toPlane } from './tileSet.js';

const OYSTER_CELL_M = 250;

const hasOutline = ({ geometry }) => geometry.type !== 'Point';

// A survey follows a finer shore than the chart's, and would otherwise spill on to its land.
const cutOutlines = (features, land) => {
  const beds = features.filter(hasOutline).flatMap(({ geometry }) => toShape(geometry));
  return cutTileSet(toPlane(subtract(beds, land)), { overlaps: false });
};

const middleOfBed = (bed) => {
  const { geometry } = bed;
  const shape = hasOutline(bed) ? toShape(geometry) : [[fromCoordinates(geometry.coordinates)]];
  return middleOf(toPlane(shape)[0]);
};

/** Most beds are too small to see, so neighbours share a mark: `[x, y, acres]`, largest first. */
const oysterMarks = (features) =>
  groups(
    features.map((bed) => ({ ...middleOfBed(bed), acres: bed.properties.acres })),
    ({ x, y }) => `${Math.floor(x / OYSTER_CELL_M)} ${Math.floor(y / OYSTER_CELL_M)}`,
  )
    .map(([, beds]) => {
      const { x, y } = greatest(beds, (bed) => bed.acres);
      const acres = sum(beds, (bed) => bed.acres);
      return [x, y, roundTo(acres, 1)];
    })
    .sort((a, b) => b[2] - a[2]);

const reefSite = ({ properties: { kind, ...site }, geometry }) => {
  const [lon, lat] = geometry.coordinates;
  return { ...site, lat, lon };
};

const provenanceOf = ({ type, features, ...provenance }) => provenance;

/** The habitat layers as the phone draws them, and apart from them what the legend says of each. */
export const buildFiles = async () => {
  const [seagrass, oysters, reefs] = await Promise.all(
    HABITAT_KINDS.map((kind) => readHabitatLayer(kind)),
  );
  const land = readIslands().flat();
  const grassThatIs = (density) =>
    cutOutlines(
      seagrass.features.filter(({ properties }) => properties.density === density),
      land,
    );
  return {
    'habitat.json': {
      continuousGrass: grassThatIs('continuous'),
      patchyGrass: grassThatIs('patchy'),
      oysterBeds: cutOutlines(oysters.features, land),
      oysterMarks: oysterMarks(oysters.features),
      reefs: reefs.features.map(reefSite),
    },
    'surveys.json': {
      seagrass: provenanceOf(seagrass),
      oysters: provenanceOf(oysters),
      reefs: provenanceOf(reefs),
    },
  };
};
