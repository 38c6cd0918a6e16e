import { groupBy } from 'es-toolkit/array/groupBy';
import { nearestQuarterOf } from '../sky/index.js';
import { dateOf, monthOf } from '../time/index.js';

const SLAM_SPECIES = ['snook', 'redfish', 'trout'];

const howMany = (holds) => (catches) => catches.filter(holds).length;

const howManyKinds = (kindOf) => (catches) =>
  new Set(catches.map(kindOf).filter((kind) => kind !== null && kind !== undefined)).size;

const bestWithin = (groupOf, count) => (catches) =>
  Math.max(0, ...Object.values(groupBy(catches.filter(groupOf), groupOf)).map(count));

const spotsInOneRegion = bestWithin(
  ({ spot }) => spot?.region,
  howManyKinds(({ spot }) => spot.id),
);

const seasonOf = ({ fish: { caught_at: time } }) => {
  // Zone arithmetic is slow over a whole log, and the coast's month differs only on UTC's first.
  const date = time.slice(8, 10) === '01' ? dateOf(Date.parse(time)) : time;
  return Math.floor((monthOf(date) % 12) / 3);
};

/** Codes are stored with each award, so they never change. */
const BADGES = [
  {
    code: 'first_catch',
    title: 'First catch',
    rule: 'Log your first fish.',
    goal: 1,
    count: (catches) => catches.length,
  },
  {
    code: 'five_spots',
    title: '5 spots fished in one region',
    rule: 'Catch fish at 5 charted spots in one region.',
    goal: 5,
    count: spotsInOneRegion,
  },
  {
    code: 'slam',
    title: 'Slam',
    rule: 'Catch a snook, a redfish and a seatrout on one trip.',
    goal: SLAM_SPECIES.length,
    count: bestWithin(
      ({ fish, isOnTrip }) => isOnTrip && SLAM_SPECIES.includes(fish.species) && fish.trip_id,
      howManyKinds(({ fish }) => fish.species),
    ),
  },
  {
    code: 'home_advantage',
    title: 'Home advantage',
    rule: 'Catch 10 fish in your home waters.',
    goal: 10,
    count: howMany(({ isAtHome }) => isAtHome),
  },
  {
    code: 'honey_hole',
    title: 'Honey hole',
    rule: 'Catch 4 species at one spot.',
    goal: 4,
    count: bestWithin(
      ({ spot }) => spot?.id,
      howManyKinds(({ fish }) => fish.species),
    ),
  },
  {
    code: 'water_reader',
    title: 'Water reader',
    rule: 'Catch fish at 4 kinds of spot, such as a flat, a pass, a bridge and a pier.',
    goal: 4,
    count: howManyKinds(({ spot }) => spot?.type),
  },
  {
    code: 'every_tide',
    title: 'Every tide',
    rule: 'Catch fish on a rising tide, on a falling tide and at the turn.',
    goal: 3,
    count: howManyKinds(({ fish }) => fish.conditions?.tide_phase),
  },
  {
    code: 'dawn_patrol',
    title: 'Dawn patrol',
    rule: 'Catch 5 fish within an hour of sunrise.',
    goal: 5,
    count: howMany(({ fish }) => fish.conditions?.light === 'dawn'),
  },
  {
    code: 'night_shift',
    title: 'Night shift',
    rule: 'Catch 5 fish after dark.',
    goal: 5,
    count: howMany(({ fish }) => fish.conditions?.light === 'night'),
  },
  {
    code: 'feeding_time',
    title: 'Feeding time',
    rule: 'Catch 5 fish in major solunar periods.',
    goal: 5,
    count: howMany(({ fish }) => fish.conditions?.solunar === 'major'),
  },
  {
    code: 'moon_watcher',
    title: 'Moon watcher',
    rule: 'Catch fish around the new moon, the full moon and both quarters.',
    goal: 4,
    count: howManyKinds(
      ({ fish }) => fish.conditions && nearestQuarterOf(fish.conditions.moon_phase),
    ),
  },
  {
    code: 'mixed_bag',
    title: 'Mixed bag',
    rule: 'Catch 10 species.',
    goal: 10,
    count: howManyKinds(({ fish }) => fish.species),
  },
  {
    code: 'let_them_grow',
    title: 'Let them grow',
    rule: 'Release 25 fish.',
    goal: 25,
    count: howMany(({ fish }) => fish.released),
  },
  {
    code: 'four_seasons',
    title: 'Four seasons',
    rule: 'Catch fish in winter, spring, summer and fall.',
    goal: 4,
    count: howManyKinds(seasonOf),
  },
  {
    code: 'local_knowledge',
    title: 'Local knowledge',
    rule: 'Catch fish at 25 charted spots in one region.',
    goal: 25,
    count: spotsInOneRegion,
  },
  {
    code: 'whole_coast',
    title: 'The whole coast',
    rule: 'Catch fish in all four regions, from Tampa Bay to Naples.',
    goal: 4,
    count: howManyKinds(({ spot }) => spot?.region),
  },
];

/**
 * Every badge, and how far a log has come towards it. The server awards one when `progress`
 * reaches `goal` and never takes it back, so an earned badge may later show less.
 *
 * @param {{ catches: object[], trips: { id: string }[], homeSpotIds: string[] }} log
 * @param {{ spot: (spotId: string) => object | null }} atlas - of the whole coast
 * @param {{ except?: string[] }} [options] - the codes of badges that need no counting
 * @returns {{ code: string, title: string, rule: string, goal: number, progress: number }[]}
 */
export const badgeProgress = ({ catches, trips, homeSpotIds }, atlas, { except = [] } = {}) => {
  const tripIds = new Set(trips.map(({ id }) => id));
  const homeIds = new Set(homeSpotIds);
  const placed = catches.map((fish) => ({
    fish,
    spot: atlas.spot(fish.spot_id),
    isOnTrip: tripIds.has(fish.trip_id),
    isAtHome: homeIds.has(fish.spot_id),
  }));
  return BADGES.filter(({ code }) => !except.includes(code)).map(({ count, ...badge }) => ({
    ...badge,
    progress: Math.min(badge.goal, count(placed)),
  }));
};
