import { createHash, randomUUID } from 'node:crypto';
import { atlas } from '@grassline/chart/atlas.js';
import { tideTable } from '@grassline/chart/stations.js';
import { tideAndSkyOf } from '@grassline/rules/logbook';
import { bitingSpecies } from '@grassline/rules/species';
import {
  addDays,
  dateOf,
  dayBounds,
  HOUR_MS,
  MINUTE_MS,
  monthOf,
  toIso,
} from '@grassline/rules/time';
import times from 'es-toolkit/compat/times';

const MOST_TRIPS = 100;
const CATCHES_PER_TRIP = 4;
const DAYS_BETWEEN_TRIPS = 4;
const TRIP_MINUTES = 240;
const START_HOURS = [6, 6, 7, 10, 15, 17];
const FAVOURITE_SPOTS = 9;

const GEAR = [
  { name: 'Gold spoon', kind: 'lure' },
  { name: 'White paddle tail', kind: 'lure' },
  { name: 'Bone topwater plug', kind: 'lure' },
  { name: 'Live shrimp', kind: 'bait' },
  { name: '7 ft medium spinning rod', kind: 'rod' },
];

const USUAL_LENGTH_IN = { snook: 26, redfish: 23, tarpon: 55, cobia: 34, blacktip_shark: 40 };
const OTHER_LENGTH_IN = 16;
const RELEASED_SHARE = 0.85;

/** A number from 0 to 1 that depends only on its label, so that every sample log is alike. */
const chance = (...label) =>
  createHash('md5').update(label.join()).digest().readUInt32BE() / 2 ** 32;
const oneOf = (choices, ...label) => choices[Math.floor(chance(...label) * choices.length)];
const between = (least, most, ...label) => least + (most - least) * chance(...label);

const toHalves = (value) => Math.round(2 * value) / 2;
const withId = (record) => ({ ...record, id: randomUUID() });

const sampleTrip = (i, { today, spots, boat }) => {
  const date = addDays(today, -1 - i * DAYS_BETWEEN_TRIPS);
  const startMs = dayBounds(date).startMs + oneOf(START_HOURS, 'start', i) * HOUR_MS;
  const spot = oneOf(spots, 'water', i);
  return withId({
    started_at: toIso(startMs),
    ended_at: toIso(startMs + TRIP_MINUTES * MINUTE_MS),
    boat_id: spot.shore_access ? null : boat.id,
    spot_ids: [spot.id],
    notes: '',
  });
};

const sampleCatch = (i, trip, gear) => {
  const spot = atlas.spot(trip.spot_ids[0]);
  const atMs =
    Date.parse(trip.started_at) + Math.floor(chance('time', i) * TRIP_MINUTES) * MINUTE_MS;
  const biting = bitingSpecies(spot.species, monthOf(trip.started_at));
  const species = oneOf(biting, 'species', i) ?? spot.species[0];
  const usualIn = USUAL_LENGTH_IN[species] ?? OTHER_LENGTH_IN;
  const fish = withId({
    species,
    species_source: 'user',
    length_in: toHalves(usualIn * between(0.75, 1.25, 'length', i)),
    caught_at: toIso(atMs),
    lat: spot.lat,
    lon: spot.lon,
    spot_id: spot.id,
    trip_id: trip.id,
    gear_id: oneOf(gear, 'gear', i).id,
    released: chance('released', i) < RELEASED_SHARE || species === 'tarpon',
    notes: '',
  });
  return {
    ...fish,
    tide_and_sky: tideAndSkyOf(fish, { atlas, tideTable }),
    weather: {
      wind_mph: Math.round(between(3, 15, 'wind', trip.started_at)),
      wind_dir_deg: Math.floor(between(0, 360, 'direction', trip.started_at)),
      air_f: Math.round(between(66, 82, 'air', trip.started_at)),
      is_sample: true,
    },
  };
};

/**
 * Gives a member with no catches a made-up log on real spots of their region: a boat, gear, trips
 * up to yesterday, and catches with computed tides and sample weather. It sets no home waters.
 *
 * @param {{ user: { id: string, region: string } }} member
 */
export const seedSampleLog = async ({ context }, { user }, { catches = 48 } = {}) => {
  const waters = atlas.spots.filter((spot) => spot.region === user.region && spot.recommended);
  const spots = times(FAVOURITE_SPOTS, (i) => oneOf(waters, 'favourite', i));
  const boat = withId({ name: 'Skinny Dipper', length_ft: 17 });
  const gear = GEAR.map(withId);
  const today = dateOf(context.clock.nowMs());
  const trips = times(Math.min(MOST_TRIPS, Math.ceil(catches / CATCHES_PER_TRIP)), (i) =>
    sampleTrip(i, { today, spots, boat }),
  );
  const fish = times(catches, (i) =>
    sampleCatch(i, trips[Math.floor((i * trips.length) / catches)], gear),
  );

  await context.services.logbook.write(user.id, async (writer) => {
    if (await writer.find('catches')) return;
    for (const [kind, records] of Object.entries({ boats: [boat], gear, trips, catches: fish })) {
      await writer.createRecords(kind, records);
    }
  });
};
