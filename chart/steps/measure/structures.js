import { greatest, groups, least, range } from 'd3-array';
import {
  fromCoordinates,
  gapM,
  middleOf,
  pointAlong,
  toPoint,
  toPosition,
} from '../water/points.js';
import { thinLine } from '../water/shapes.js';
import { fromRecord } from './records.js';

const PIERS = { source: 'FWC fishing pier inventory', as_of: '2026' };
const BRIDGES = { source: 'National Bridge Inventory', as_of: '2025' };
const MAJOR_BRIDGE_M = 100;
const BEND_M = 30;
const SPAN_SLACK_M = 120;

const NOTES = {
  destroyed: 'Last reported destroyed.',
  closed: 'Last reported closed.',
  partly_closed: 'Last reported partly closed.',
  doubtful: 'May be closed. Check before you go.',
  private: 'Privately owned, with no public right to fish from it.',
  military: 'On a military base, and closed to the public.',
};

/** A structure's two ends and any real bend, and the middle of it. */
const placed = (points) => {
  const line = thinLine(points, BEND_M);
  const half = Math.floor(line.length / 2);
  return { ...toPosition(middleOf(line.slice(half - 1, half + 1))), line: line.map(toPosition) };
};

/** A structure drawn in several parts runs between the two of their ends that are farthest apart. */
const endToEnd = ({ type, coordinates }) => {
  if (type === 'LineString') return coordinates.map(fromCoordinates);
  const points = coordinates.flat().map(fromCoordinates);
  if (coordinates.length === 1) return points;
  const farthestFrom = (from) => greatest(points, (point) => gapM(from, point));
  const end = farthestFrom(points[0]);
  return [farthestFrom(end), end];
};

export const proposeJetties = (sources) =>
  sources
    .features('access/jetty-lines')
    .filter(({ properties }) => properties.kind === 'inlet_jetty')
    .map(({ properties, geometry }) => ({
      ...fromRecord(properties.id),
      ...placed(endToEnd(geometry)),
      name: properties.name.replace(/ \(.*?\)| and .*/g, ''),
      type: 'jetty',
      shape: 'line',
      as_of: PIERS.as_of,
      access: properties.fwc_name && { via: properties.fwc_name, kind: 'jetty', ...PIERS },
    }));

const tidalPiers = (sources) => sources.points('access/piers-jetties').filter(({ tidal }) => tidal);

/** The state's piers, and the jetties and fishing bridges that it lists with them. */
export const proposePiers = (sources, jetties) =>
  tidalPiers(sources)
    .filter(({ name }) => !jetties.some(({ access }) => access?.via === name))
    .map(({ id, name, type, lat, lon }) => ({
      ...fromRecord(id),
      name: /pier|jetty|bridge|dock/i.test(name) ? name : `${name} ${type}`,
      type,
      shape: 'point',
      lat,
      lon,
      as_of: PIERS.as_of,
      access: { via: name, kind: type, ...PIERS },
    }));

/** What was last reported of each pier that is not simply open. */
export const readStatuses = (sources) => {
  const reports = new Map(sources.table('access/pier-status').map((row) => [row.pier_id, row]));
  return tidalPiers(sources).flatMap((pier) => {
    const report = reports.get(pier.id);
    const state = report?.reported_status ?? pier.operator_kind;
    if (!NOTES[state]) return [];
    const { id } = fromRecord(pier.id);
    return {
      id,
      name: pier.name,
      state,
      reported: report?.reported,
      note: NOTES[state],
      source: report?.url ?? PIERS.source,
    };
  });
};

/** Where no deck is mapped: the shore-to-shore line through the bridge that is shortest. */
const spanFromCoast = (sea, bridge) => {
  const middle = toPoint(bridge);
  const limitM = bridge.length_m + SPAN_SLACK_M;
  const shoreToward = (headingDeg) =>
    pointAlong(middle, headingDeg, Math.min(limitM, sea.sightM(middle, headingDeg, limitM)));
  const spans = range(0, 180, 0.25).map((headingDeg) =>
    [headingDeg, headingDeg + 180].map(shoreToward),
  );
  return least(spans, (ends) => gapM(...ends));
};

const titleCase = (text) =>
  text.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/** One for each crossing, since the inventory lists each carriageway on its own. */
export const proposeBridges = (sea, sources) => {
  const decks = sources.features('access/bridge-decks');
  return groups(sources.points('access/bridges'), (bridge) => bridge.crossing_id).flatMap(
    ([record, carriageways]) => {
      const bridge = greatest(carriageways, (carriageway) => carriageway.length_m);
      if (bridge.length_m < MAJOR_BRIDGE_M) return [];
      const deck = greatest(
        decks.filter(({ properties }) => properties.crossing_id === record),
        ({ properties }) => Number(properties.deck_fit === 'good'),
      );
      const hasWalkway = carriageways.some(({ walkway }) => walkway === 'sidewalk');
      return {
        ...fromRecord(record),
        ...placed(deck ? endToEnd(deck.geometry) : spanFromCoast(sea, bridge)),
        name: `${titleCase(bridge.crosses)} bridge`,
        type: 'bridge',
        shape: 'span',
        as_of: BRIDGES.as_of,
        access: hasWalkway ? { kind: 'bridge', rules: ['bridge-walkway'], ...BRIDGES } : null,
      };
    },
  );
};
