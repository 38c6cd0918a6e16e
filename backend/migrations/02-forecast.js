export const up = ({ queryInterface, transaction }) =>
  queryInterface.sequelize.query(
    `
    CREATE TABLE weather_hours (
      cell_id text,
      hour timestamptz,
      wind_mph double precision,
      wind_dir_deg smallint,
      gust_mph double precision,
      air_f smallint,
      rain_pct smallint,
      thunder_pct smallint,
      issued_at timestamptz NOT NULL,
      is_sample boolean NOT NULL,
      PRIMARY KEY (cell_id, hour)
    );

    CREATE TABLE weather_revisions (
      region text PRIMARY KEY,
      revision integer NOT NULL,
      revised_at timestamptz NOT NULL
    );

    CREATE TABLE feed_answers (
      question text PRIMARY KEY,
      value json,
      failure text,
      is_pending boolean NOT NULL,
      due_at timestamptz NOT NULL
    );

    CREATE TABLE daily_reports (
      region text,
      date date,
      best_window_start timestamptz NOT NULL,
      best_window_end timestamptz NOT NULL,
      body json NOT NULL,
      is_sample boolean NOT NULL,
      generated_at timestamptz NOT NULL,
      PRIMARY KEY (region, date)
    );
    `,
    { transaction },
  );
