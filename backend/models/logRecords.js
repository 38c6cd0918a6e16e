import { DataTypes } from 'sequelize';
import { key } from './columns.js';

const { ARRAY, BOOLEAN, DATE, DOUBLE, JSONB, TEXT, UUID } = DataTypes;

/** What an angler writes. Each table is named after its kind in the sync protocol. */
export const defineLogRecords = (database) => {
  const defineRecord = (name, tableName, columns) =>
    database.define(
      name,
      {
        user_id: key(UUID),
        id: key(UUID),
        ...columns,
        created_at: DATE,
        updated_at: DATE,
      },
      { tableName },
    );

  defineRecord('Boat', 'boats', { name: TEXT, length_ft: DOUBLE });
  defineRecord('Gear', 'gear', { name: TEXT, kind: TEXT });
  defineRecord('HomeWater', 'home_waters', { spot_id: TEXT });
  defineRecord('Trip', 'trips', {
    started_at: DATE,
    ended_at: DATE,
    boat_id: UUID,
    spot_ids: ARRAY(TEXT),
    notes: TEXT,
  });
  defineRecord('Catch', 'catches', {
    species: TEXT,
    species_source: TEXT,
    ai_confidence: DOUBLE,
    length_in: DOUBLE,
    caught_at: DATE,
    lat: DOUBLE,
    lon: DOUBLE,
    spot_id: TEXT,
    trip_id: UUID,
    gear_id: UUID,
    released: BOOLEAN,
    notes: TEXT,
    photo_key: UUID,
    // The two halves of its conditions: computed with every write, and null until back-filled.
    tide_and_sky: JSONB,
    weather: JSONB,
  });
};
