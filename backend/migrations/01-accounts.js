export const up = ({ queryInterface, transaction }) =>
  queryInterface.sequelize.query(
    `
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text NOT NULL UNIQUE,
      email_proven_at timestamptz,
      password_hash text,
      region text NOT NULL,
      created_at timestamptz NOT NULL,
      trial_ends_at timestamptz NOT NULL,
      pro_expires_at timestamptz,
      log_revision integer NOT NULL DEFAULT 0
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      opened_by text NOT NULL,
      generation integer NOT NULL,
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE purchases (
      id text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      proof text NOT NULL,
      expires_at timestamptz NOT NULL,
      is_refunded boolean NOT NULL,
      as_of timestamptz NOT NULL
    );
    CREATE INDEX ON purchases (user_id);

    -- Keyed by address, not by user, since a code may come before its account.
    CREATE TABLE mail_codes (
      link_digest text PRIMARY KEY,
      code_digest text NOT NULL,
      email text NOT NULL,
      purpose text NOT NULL,
      region text,
      tries integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON mail_codes (email);

    -- Unlogged: counting waits for no disk, and a crash only resets the counts.
    CREATE UNLOGGED TABLE rate_counters (
      key text PRIMARY KEY,
      hits integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
    `,
    { transaction },
  );
