import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID, UUIDV4 } = DataTypes;

const keyPart = (type) => ({ type, primaryKey: true });

/** What the server keeps about a log. */
export default (database) => {
  database.define(
    'LogChange',
    {
      user_id: keyPart(UUID),
      revision: keyPart(INTEGER),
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
    { user_id: keyPart(UUID), id: keyPart(UUID) },
    { tableName: 'applied_edits' },
  );
  database.define(
    'UserBadge',
    { user_id: keyPart(UUID), code: keyPart(TEXT), earned_at: DATE },
    { tableName: 'user_badges' },
  );
  database.define(
    'Photo',
    {
      key: { ...keyPart(UUID), defaultValue: UUIDV4 },
      user_id: UUID,
      digest: TEXT,
      uploaded_at: DATE,
    },
    { tableName: 'photos' },
  );
};
