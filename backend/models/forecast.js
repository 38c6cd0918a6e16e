import { DataTypes } from 'sequelize';
import { key } from './columns.js';

const { BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, JSON, SMALLINT, TEXT } = DataTypes;

export const defineForecast = (database) => {
  /** The last forecast of each hour at each weather cell. Past hours are kept for good. */
  database.define(
    'WeatherHour',
    {
      cell_id: key(TEXT),
      hour: key(DATE),
      wind_mph: DOUBLE,
      wind_dir_deg: SMALLINT,
      gust_mph: DOUBLE,
      air_f: SMALLINT,
      rain_pct: SMALLINT,
      thunder_pct: SMALLINT,
      issued_at: DATE,
      is_sample: BOOLEAN,
    },
    { tableName: 'weather_hours' },
  );

  /** Counts changes to a region's hours, which tells every API process to score it again. */
  database.define(
    'WeatherRevision',
    { region: key(TEXT), revision: INTEGER, revised_at: DATE },
    { tableName: 'weather_revisions' },
  );

  /** What the feed last said to a question, and when it may be asked again. */
  database.define(
    'FeedAnswer',
    { question: key(TEXT), value: JSON, failure: TEXT, is_pending: BOOLEAN, due_at: DATE },
    { tableName: 'feed_answers' },
  );

  /** A region's report. `body` holds its tide story, species, lures and other parts. */
  database.define(
    'DailyReport',
    {
      region: key(TEXT),
      date: key(DATEONLY),
      best_window_start: DATE,
      best_window_end: DATE,
      body: JSON,
      is_sample: BOOLEAN,
      generated_at: DATE,
    },
    { tableName: 'daily_reports' },
  );
};
