import { distanceM } from '@grassline/rules/geometry';
import { least } from 'd3-array';
import { facesGulf } from '../cut/exposure.js';
import { islandOf } from '../cut/strips.js';
import { cellAt, centreOf, nearestCell } from '../water/grid.js';
import { gapM, middleOf, positionOf, toPoint, toPosition } from '../water/points.js';
import { contains, grow, toShape } from '../water/shapes.js';
import { fromRecord } from './records.js';

const OSM = { source: 'OpenStreetMap', as_of: '2026' };
const WATERFRONT_M = 70;
const WALK_TO_WATER_M = 250;
const SAME_SITE_M = 300;
const JETTY_FOOT_M = 500;
const APART_M = { bank: 500, shore: SAME_SITE_M };
const BEACHES_APART_M = 1800;

// Other launches are often a gap in the mangroves, with no bank to fish from.
const PARK_OF_LAUNCH = /^.*? (Park|Beach|Causeway)( Park)?\b/;

// How well each source shows that anglers are welcome. Amenities add to a park's rank.
const RANKS = { lot: 0, park: 1, beach: 2, launch: 2, fishingPark: 4 };
const MOST_AMENITY_RANKS = 2;

const touchesWater = (park) =>
  park.sea_m <= WATERFRONT_M ||
  park.fishing_listed ||
  park.kind !== 'park' ||
  park.amenities.some((amenity) => /ramp|launch|swim/.test(amenity));

const readParks = (sources) =>
  ['access/shore-access', 'access/osm-shore-access']
    .flatMap(sources.points)
    .filter(touchesWater)
    .map((park) => ({
      ...park,
      ...fromRecord(park.id),
      kind: park.kind.startsWith('beach') ? 'beach' : 'park',
      restrooms: park.amenities.includes('restrooms') || null,
      source: park.publisher.replace('OSM', OSM.source),
      rank:
        (park.fishing_listed ? RANKS.fishingPark : RANKS.park) +
        Math.min(MOST_AMENITY_RANKS, park.amenities.length),
    }));

const middleOfBeach = (geometry) => {
  if (geometry.type === 'Point') return positionOf(geometry.coordinates);
  const corners = toShape(geometry).flat();
  const middle = middleOf(corners);
  return toPosition(least(corners, (corner) => gapM(corner, middle)));
};

// Parking is what tells a beach at the end of a road from one on a spoil island.
const readBeaches = (sources) =>
  sources
    .features('access/osm-beaches')
    .filter(
      ({ properties: beach }) =>
        beach.parking_nearby > 0 && !/private|customers/.test(beach.osm_access),
    )
    .map(({ properties: beach, geometry }) => ({
      ...fromRecord(beach.id),
      ...middleOfBeach(geometry),
      name: beach.name ?? (beach.padus_access === 'Open' ? beach.padus_unit : null),
      kind: 'beach',
      parking: true,
      restrooms: beach.toilets_nearby > 0 || null,
      ...OSM,
      rank: RANKS.beach,
    }))
    .filter(({ name }) => name);

const readBeachLots = (sources) =>
  sources.points('access/osm-beach-parking').map(({ id, kind, lat, lon }) => ({
    ...fromRecord(id),
    lat,
    lon,
    kind: 'beach',
    parking: kind === 'parking' || null,
    restrooms: kind === 'toilets' || null,
    ...OSM,
    rank: RANKS.lot,
  }));

const parksOfLaunches = (launches) =>
  launches
    .filter(({ isGovernment, name }) => isGovernment && PARK_OF_LAUNCH.test(name))
    .map((launch) => ({
      ...launch,
      ...fromRecord(`${launch.record}:bank`),
      name: launch.name.match(PARK_OF_LAUNCH)[0],
      kind: 'park',
      // A ramp is often open when its park is not.
      hours: null,
      rank: RANKS.launch,
    }));

const watersideOf = (sea, position) => {
  const cell = nearestCell(cellAt(toPoint(position)), WALK_TO_WATER_M, sea.isWide);
  return cell === undefined ? undefined : centreOf(cell);
};

/**
 * Every place where a source shows that the public can walk to the water, best evidence first.
 * `waterside` is the water nearest to it.
 */
export const readEntrances = (sea, sources, launches) =>
  [
    ...readParks(sources),
    ...readBeaches(sources),
    ...parksOfLaunches(launches),
    ...readBeachLots(sources),
  ]
    .flatMap((entrance) => {
      const waterside = watersideOf(sea, entrance);
      return waterside ? { ...entrance, waterside } : [];
    })
    .sort((a, b) => b.rank - a.rank);

const accessBy = ({ name, kind, parking, restrooms, hours, source, as_of: asOf }) => ({
  via: name,
  kind,
  parking,
  restrooms,
  hours,
  source,
  as_of: asOf,
});

const isOnGulf = (sea, place) => {
  const waterside = watersideOf(sea, place);
  return waterside !== undefined && facesGulf(sea, waterside, 'shoreline');
};

/** A shoreline for each named entrance that has none close by. */
export const proposeBanks = (sea, entrances, places) => {
  const shorelines = places.filter(({ shape }) => shape === 'shore' || shape === 'bank');
  return entrances
    .filter(({ name }) => name)
    .flatMap((entrance) => {
      const { id, record, name, waterside, as_of: asOf } = entrance;
      const isGulfBeach = isOnGulf(sea, entrance);
      const shape = isGulfBeach ? 'shore' : 'bank';
      const bank = {
        id,
        record,
        name,
        type: 'shoreline',
        shape,
        ...toPosition(waterside),
        as_of: asOf,
      };
      const isServedBy = (other) =>
        distanceM(bank, other) < (isGulfBeach ? BEACHES_APART_M : APART_M[other.shape]);
      if (shorelines.some((other) => isServedBy(other) && isOnGulf(sea, other) === isGulfBeach))
        return [];
      shorelines.push(bank);
      return bank;
    });
};

/** A Gulf beach can be walked from end to end. Other shores are private but for their parks. */
const entranceToShoreline = (sea, place, cut, entrances) => {
  const own = entrances.find(({ id }) => id === place.id);
  if (own || place.shape !== 'shore') return own;
  const opensOnIt = ({ name, waterside }) => name && contains(cut.shape, waterside);
  if (!facesGulf(sea, cut.anchor, place.type)) {
    return entrances.find(
      (entrance) => distanceM(place, entrance) <= SAME_SITE_M && opensOnIt(entrance),
    );
  }
  const hinterland = grow(cut.shape, WALK_TO_WATER_M);
  const lots = entrances.filter(
    (lot) => !lot.name && lot.parking && contains(hinterland, toPoint(lot)),
  );
  const nearestOf = (ways) => least(ways, (way) => distanceM(place, way));
  return nearestOf(entrances.filter(opensOnIt)) ?? nearestOf(lots);
};

const entranceTo = (sea, place, cut, entrances) => {
  if (place.type === 'shoreline') return entranceToShoreline(sea, place, cut, entrances);
  if (place.type !== 'jetty') return undefined;
  // Rocks are reached from the side of the pass that they start on.
  const isAtFoot = (entrance) =>
    distanceM(place, entrance) <= JETTY_FOOT_M && islandOf(sea, place) === islandOf(sea, entrance);
  return entrances.find(isAtFoot);
};

/** How to reach a place on foot, as a row of access.csv; undefined where no source shows a way. */
export const findAccess = (sea, place, cut, entrances) => {
  const entrance = entranceTo(sea, place, cut, entrances);
  const access = place.access ?? (entrance && accessBy(entrance));
  if (!access) return undefined;

  const site =
    place.type === 'bridge'
      ? []
      : entrances.filter((other) => distanceM(entrance ?? place, other) <= SAME_SITE_M);
  const isOwnPark = ({ name, hours }) => hours && access.via?.startsWith(name);
  const isRecorded = (amenity) => access[amenity] ?? (site.some((other) => other[amenity]) || null);
  return {
    id: place.id,
    ...access,
    via: entrance?.id === place.id ? place.name : (access.via ?? place.name),
    hours: access.hours ?? site.find(isOwnPark)?.hours,
    parking: isRecorded('parking'),
    restrooms: isRecorded('restrooms'),
  };
};
