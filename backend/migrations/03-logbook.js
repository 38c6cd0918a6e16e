const OWNER = 'user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE';

// Phones make the ids, so an id names a record only within one user's log.
const recordTable = (name, columns) => `
  CREATE TABLE ${name} (
    ${OWNER},
    id uuid NOT NULL,
    ${columns},
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
  )`;

// trip_id, gear_id and boat_id have no foreign key: a catch must not wait for a rejected trip.
const STATEMENTS = [
  recordTable('boats', 'name text NOT NULL, length_ft double precision'),
  recordTable('gear', 'name text NOT NULL, kind text NOT NULL'),
  recordTable('home_waters', 'spot_id text NOT NULL'),
  recordTable(
    'trips',
    `started_at timestamptz NOT NULL,
    ended_at timestamptz,
    boat_id uuid,
    spot_ids text[] NOT NULL,
    notes text NOT NULL`,
  ),
  recordTable(
    'catches',
    `species text NOT NULL,
    species_source text NOT NULL,
    ai_confidence double precision,
    length_in double precision,
    caught_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    spot_id text,
    trip_id uuid,
    gear_id uuid,
    released boolean NOT NULL,
    notes text NOT NULL,
    photo_key uuid,
    tide_and_sky jsonb NOT NULL,
    weather jsonb`,
  ),
  'CREATE INDEX ON catches (photo_key) WHERE photo_key IS NOT NULL',

  `CREATE TABLE log_changes (
    ${OWNER},
    revision integer NOT NULL,
    cursor uuid NOT NULL UNIQUE,
    kind text NOT NULL,
    record_id uuid NOT NULL,
    is_deletion boolean NOT NULL,
    is_latest boolean NOT NULL,
    PRIMARY KEY (user_id, revision)
  )`,
  'CREATE UNIQUE INDEX ON log_changes (user_id, kind, record_id) WHERE is_latest',

  `CREATE TABLE applied_edits (${OWNER}, id uuid NOT NULL, PRIMARY KEY (user_id, id))`,

  `CREATE TABLE user_badges (
    ${OWNER},
    code text NOT NULL,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, code)
  )`,

  `CREATE TABLE photos (
    key uuid PRIMARY KEY,
    ${OWNER},
    digest text NOT NULL,
    uploaded_at timestamptz NOT NULL,
    UNIQUE (user_id, digest)
  )`,
];

export const up = ({ queryInterface, transaction }) =>
  queryInterface.sequelize.query(STATEMENTS.join(';'), { transaction });
