import { atlas } from '@grassline/chart/atlas.js';
import { badgeProgress } from '@grassline/rules/badges';
import { learnBias } from '@grassline/rules/scoring';
import { toIso } from '@grassline/rules/time';
import { uniq } from 'es-toolkit';
import { literal } from 'sequelize';

const BADGE_COLUMNS = [
  'species',
  'caught_at',
  'spot_id',
  'trip_id',
  'released',
  // Only filled conditions count, since those are all that the phone can see.
  [literal('CASE WHEN weather IS NOT NULL THEN tide_and_sky END'), 'conditions'],
];

const columnsOf = (ledger, table, attributes) => ledger.findAll(table, {}, { attributes });

export const homeSpotIdsOf = async (ledger) => {
  const homeWaters = await ledger.findAll('home_waters', {}, { order: ['created_at', 'id'] });
  return uniq(homeWaters.map((home) => home.spot_id));
};

export const biasOf = async (ledger) => {
  const catches = await columnsOf(ledger, 'catches', ['spot_id', 'tide_and_sky']);
  return learnBias(
    catches.map(({ spot_id: spotId, tide_and_sky: { tide_phase: tidePhase, solunar, light } }) => ({
      spotId,
      tidePhase,
      solunar,
      light,
    })),
  );
};

export const badgesOf = (ledger) =>
  ledger.findAll(
    'user_badges',
    {},
    { attributes: ['code', 'earned_at'], order: ['earned_at', 'code'] },
  );

export const awardBadges = async (writer) => {
  const held = (await badgesOf(writer)).map(({ code }) => code);
  const log = {
    catches: await columnsOf(writer, 'catches', BADGE_COLUMNS),
    trips: await columnsOf(writer, 'trips', ['id']),
    homeSpotIds: await homeSpotIdsOf(writer),
  };
  await writer.insert(
    'user_badges',
    badgeProgress(log, atlas, { except: held })
      .filter(({ progress, goal }) => progress === goal)
      .map(({ code }) => ({ code, earned_at: toIso(writer.nowMs) })),
  );
};
