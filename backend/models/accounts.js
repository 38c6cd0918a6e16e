import { DataTypes } from 'sequelize';
import { key, randomKey } from './columns.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

const counter = () => ({ type: INTEGER, defaultValue: 0 });

export const defineAccounts = (database) => {
  database.define(
    'User',
    {
      id: randomKey(),
      email: TEXT,
      email_proven_at: DATE,
      password_hash: TEXT,
      region: TEXT,
      created_at: DATE,
      trial_ends_at: DATE,
      pro_expires_at: DATE,
      log_revision: counter(),
    },
    { tableName: 'users' },
  );

  database.define(
    'Session',
    {
      id: randomKey(),
      user_id: UUID,
      opened_by: TEXT,
      generation: counter(),
      created_at: DATE,
      expires_at: DATE,
    },
    { tableName: 'sessions' },
  );

  database.define(
    'Purchase',
    {
      id: key(TEXT),
      user_id: UUID,
      proof: TEXT,
      expires_at: DATE,
      is_refunded: BOOLEAN,
      as_of: DATE,
    },
    { tableName: 'purchases' },
  );

  database.define(
    'MailCode',
    {
      link_digest: key(TEXT),
      code_digest: TEXT,
      email: TEXT,
      purpose: TEXT,
      region: TEXT,
      tries: counter(),
      expires_at: DATE,
    },
    { tableName: 'mail_codes' },
  );

  database.define(
    'RateCounter',
    { key: key(TEXT), hits: counter(), expires_at: DATE },
    { tableName: 'rate_counters' },
  );
};
