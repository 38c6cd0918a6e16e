import { DataTypes } from 'sequelize';
import { key } from './columns.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID, UUIDV4 } = DataTypes;

/** What the server keeps about a log. */
export const defineLogLedgers = (database) => {
  database.define(
    'LogChange',
    {
      user_id: key(UUID),
      revision: key(INTEGER),
      cursor: { type: UUID, defaultValue: UUIDV4 },
      kind: TEXT,
      record_id: UUID,
      is_deletion: BOOLEAN,
      is_latest: BOOLEAN,
    },
    { tableName: 'log_changes' },
  );
  database.define(
    'AppliedEdit',
    { user_id: key(UUID), id: key(UUID) },
    { tableName: 'applied_edits' },
  );
  database.define(
    'UserBadge',
    { user_id: key(UUID), code: key(TEXT), earned_at: DATE },
    { tableName: 'user_badges' },
  );
  database.define(
    'Photo',
    {
      key: key(UUID),
      user_id: UUID,
      digest: TEXT,
      uploaded_at: DATE,
    },
    { tableName: 'photos' },
  );
};
