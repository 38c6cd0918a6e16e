import { atlas } from '@grassline/chart/atlas.js';
import { badgeProgress } from '@grassline/rules/badges';
import { learnBias } from '@grassline/rules/scoring';
import { toIso } from '@grassline/rules/time';
import { uniq } from 'es-toolkit';
import { conditionsOf } from './replies.js';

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
  const rows = await columnsOf(writer, 'catches', [
    'species',
    'caught_at',
    'spot_id',
    'trip_id',
    'released',
    'tide_and_sky',
    'weather',
  ]);
  const log = {
    catches: rows.map((row) => ({ ...row, conditions: conditionsOf(row) })),
    trips: await columnsOf(writer, 'trips', ['id']),
    homeSpotIds: await homeSpotIdsOf(writer),
  };
  const held = new Set((await badgesOf(writer)).map(({ code }) => code));
  await writer.insert(
    'user_badges',
    badgeProgress(log, atlas)
      .filter(({ code, progress, goal }) => progress === goal && !held.has(code))
      .map(({ code }) => ({ code, earned_at: toIso(writer.nowMs) })),
  );
};
