import { METERS_PER_MILE } from '@grassline/rules/geometry';
import { regionAt } from '@grassline/rules/regions';
import stations from '../../sources/stations.json' with { type: 'json' };
import { byId } from '../gazetteer/rows.js';
import { Refusal } from '../refusal.js';
import { toPoint, toPosition } from '../water/points.js';
import { createRoutes } from '../water/routes.js';
import { cautionFor } from './closedWaters.js';
import { facesGulf, fetchAround } from './exposure.js';
import { speciesOf } from './species.js';

const FARTHEST_ROUTE_M = 40 * METERS_PER_MILE;
const FARTHEST_SECOND_RAMP_M = 10 * METERS_PER_MILE;
const FARTHEST_PADDLE_M = 4 * METERS_PER_MILE;
const GULF_GAUGE_M = METERS_PER_MILE;

const WALKABLE_TYPES = ['bridge', 'pier', 'jetty', 'shoreline'];
const BARRED_STATES = ['destroyed', 'closed', 'private', 'military'];

const UNMEASURED = {
  grass_pct: null,
  grass_year: null,
  grass_likely: false,
  oyster_acres: null,
  oyster_year: null,
  depth_ft: null,
  mangroves: null,
  inside: [],
  beside: [],
};

/** The nearest suitable tide station, two ramps and a paddle launch, all by water. */
const nearestByWater = (placesFrom, anchor, suitsStation) => {
  const found = { station: [], ramp: [], paddle: [] };
  const wants = {
    station: () => found.station.length === 0,
    ramp: (distanceM) => found.ramp.length < (distanceM <= FARTHEST_SECOND_RAMP_M ? 2 : 1),
    paddle: (distanceM) => found.paddle.length === 0 && distanceM <= FARTHEST_PADDLE_M,
  };
  for (const { place, distanceM } of placesFrom(anchor, FARTHEST_ROUTE_M)) {
    if (place.kind === 'station' && !suitsStation(place)) continue;
    if (wants[place.kind](distanceM)) found[place.kind].push({ id: place.id, distanceM });
    if (!Object.values(wants).some((isWanted) => isWanted(distanceM))) break;
  }
  if (found.station.length === 0) throw new Refusal('No tide station can be reached by water');

  const launches = [...found.ramp, ...found.paddle]
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ id, distanceM }) => ({
      id,
      miles: Math.ceil((10 * distanceM) / METERS_PER_MILE) / 10,
    }));
  return { stationId: found.station[0].id, launches };
};

const lookUp = (rows, file) => {
  const index = byId(rows);
  return (id) => {
    if (!index.has(id)) throw new Refusal(`${file} has no row ${id}`);
    return index.get(id);
  };
};

/** @returns {(place: object, anchor: object) => object} the properties of a place's spot */
export const createDescriber = (sea, gazetteer) => {
  const [covers, accesses, statuses] = [gazetteer.cover, gazetteer.access, gazetteer.status].map(
    byId,
  );
  const closedWater = lookUp(gazetteer.closedWaters, 'closed-waters.csv');
  const accessRule = lookUp(gazetteer.accessRules, 'access-rules.csv');
  const outlets = byId(gazetteer.outlets);
  const destinations = [
    ...stations.map((station) => ({ ...station, kind: 'station' })),
    ...gazetteer.launches,
  ];
  const placesFrom = createRoutes(
    sea,
    destinations.map((place) => ({ ...place, outlet: outlets.get(place.id) })),
  );

  const isOnGulf = (station) => {
    const from = toPoint(outlets.get(station.id) ?? station);
    for (const { place } of placesFrom(from, GULF_GAUGE_M, (point) => facesGulf(sea, point))) {
      if (!place) return true;
    }
    return false;
  };
  const gulfStations = byId(stations.filter(isOnGulf));

  const statusOf = (place) => {
    const { state = 'open', note, reported } = statuses.get(place.id) ?? {};
    return state === 'open' ? null : { state, note, reported };
  };

  const shoreOf = (place, status) => {
    const { id, ...access } = accesses.get(place.id) ?? { kind: 'none' };
    if (access.kind === 'none' || BARRED_STATES.includes(status?.state)) return null;
    if (!WALKABLE_TYPES.includes(place.type))
      throw new Refusal(`A ${place.type} cannot have shore access`);
    return { ...access, rules: access.rules.map((rule) => accessRule(rule).text) };
  };

  return (place, anchor) => {
    const { id, name, inside, beside, ...cover } = covers.get(place.id) ?? UNMEASURED;
    const water = place.water ?? (facesGulf(sea, anchor, place.type) ? 'gulf' : 'bay');
    // The gauge nearest a beach may be far inside a bay, where the tide is over two hours later.
    const isOutside = water === 'gulf' && place.type !== 'pass';
    const { stationId, launches } = nearestByWater(
      placesFrom,
      anchor,
      (station) => !isOutside || gulfStations.has(station.id),
    );
    const fetchM = fetchAround(sea, anchor);
    const status = statusOf(place);
    const shore = shoreOf(place, status);
    const closure = inside.map(closedWater).find(({ from }) => from);

    return {
      id: place.id,
      name: place.name,
      type: place.type,
      region: regionAt(place),
      shore_access: shore !== null,
      nearest_station_id: stationId,
      species: speciesOf({ ...place, ...cover, water, fetch_m: fetchM }),
      ...toPosition(anchor),
      water,
      ...cover,
      fetch_m: fetchM,
      recommended: status === null || status.state === 'partly_closed',
      closed_season: closure ? { from: closure.from, to: closure.to } : null,
      status,
      cautions: [place.caution, ...[...inside, ...beside].map(closedWater).map(cautionFor)].filter(
        Boolean,
      ),
      shore,
      launches,
    };
  };
};
