import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, JSON, SMALLINT, TEXT } = DataTypes;

const key = (type) => ({ type, primaryKey: true });
const required = (type) => ({ type, allowNull: false });

const TABLES = {
  weather_hours: {
    cell_id: key(TEXT),
    hour: key(DATE),
    wind_mph: DOUBLE,
    wind_dir_deg: SMALLINT,
    gust_mph: DOUBLE,
    air_f: SMALLINT,
    rain_pct: SMALLINT,
    thunder_pct: SMALLINT,
    issued_at: required(DATE),
    is_sample: required(BOOLEAN),
  },
  weather_revisions: {
    region: key(TEXT),
    revision: required(INTEGER),
    revised_at: required(DATE),
  },
  feed_answers: {
    question: key(TEXT),
    value: JSON,
    failure: TEXT,
    is_pending: required(BOOLEAN),
    due_at: required(DATE),
  },
  daily_reports: {
    region: key(TEXT),
    date: key(DATEONLY),
    best_window_start: required(DATE),
    best_window_end: required(DATE),
    body: required(JSON),
    is_sample: required(BOOLEAN),
    generated_at: required(DATE),
  },
};

export const up = async ({ queryInterface, transaction }) => {
  for (const [name, columns] of Object.entries(TABLES)) {
    await queryInterface.createTable(name, columns, { transaction });
  }
};
