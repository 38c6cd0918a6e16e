import { REGION_CODES, regionAt } from '@grassline/rules/regions';
import { byId, describeRow, regionalNameOf } from '../gazetteer/rows.js';
import { Refusal, unlessRefused } from '../refusal.js';
import { closedWaterFeature, cutClosedWaters } from './closedWaters.js';
import { createDescriber } from './describe.js';
import { createCutter } from './outlines.js';

// One row to a line, so that a diff shows which spots changed.
const listText = (rows) => `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;

const collectionText = (features) =>
  `{"type":"FeatureCollection","features":${listText(features)}}`;

const namingFaults = ({ places, leftOut }) => {
  const retired = byId(leftOut);
  const names = new Set();
  return places.flatMap((place) => {
    const name = regionalNameOf(place);
    const isRepeat = names.has(name);
    names.add(name);
    if (retired.has(place.id)) return [[place, 'Its id is in left-out.csv, and is never reused']];
    return isRepeat ? [[place, 'Another spot in its region has this name']] : [];
  });
};

const refuse = (faults) => {
  if (faults.length === 0) return;
  throw new Refusal(faults.map(([place, why]) => `Cannot cut ${describeRow(place)}: ${why}`));
};

const cutSpots = (sea, gazetteer, closedOutlines, report) => {
  const { places } = gazetteer;
  const cutter = createCutter(sea, closedOutlines);
  report('Cutting passes, bays and shorelines');
  cutter.cutNamedWater(places);
  report('Cutting open flats');
  cutter.cutFlats(places);
  report('Cutting bridges, reefs, piers and jetties');
  const cuts = cutter.cutStructures(places);
  refuse([...namingFaults(gazetteer), ...cutter.refusals]);

  report('Finding tide stations, launches and shelter');
  const describe = createDescriber(sea, gazetteer);
  const faults = [];
  const spots = places.map((place) => {
    const { anchor, geometry } = cuts.get(place);
    const properties = unlessRefused(
      () => describe(place, anchor),
      (why) => faults.push([place, why]),
    );
    return { type: 'Feature', properties, geometry };
  });
  refuse(faults);
  return spots;
};

/** The text of each file of the snapshot, by its path there. Refuses what it cannot cut. */
export const buildSnapshot = (sea, gazetteer, report) => {
  const closedOutlines = cutClosedWaters(sea, gazetteer.closedWaters);
  const spots = cutSpots(sea, gazetteer, closedOutlines, report);
  const places = byId(gazetteer.places);

  const regionFiles = REGION_CODES.map((region) => {
    const features = spots.filter(({ properties }) => properties.region === region);
    const onFoot = features.filter(({ properties }) => properties.shore_access);
    report(`${region}: ${features.length} spots, ${onFoot.length} with shore access`);
    return [`spots/${region}.json`, collectionText(features)];
  });

  return {
    ...Object.fromEntries(regionFiles),
    'launches.json': listText(
      gazetteer.launches.map(({ record, ...launch }) => ({ ...launch, region: regionAt(launch) })),
    ),
    'closed-waters.json': collectionText(
      gazetteer.closedWaters.map((water) => closedWaterFeature(water, closedOutlines.get(water))),
    ),
    'reefs.json': listText(
      gazetteer.reefs.map(({ record, ...reef }) => ({
        ...reef,
        spot_id: places.get(reef.id)?.id ?? null,
      })),
    ),
    'labels.json': listText(gazetteer.labels.map(({ id, record, ...label }) => label)),
  };
};
