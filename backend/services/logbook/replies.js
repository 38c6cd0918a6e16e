/** A stored row as the API gives it. */
export const presentRecord = (kind, row) => {
  if (kind !== 'catches') return row;
  const { tide_and_sky: tideAndSky, weather, ...fields } = row;
  return {
    ...fields,
    conditions: weather && { ...tideAndSky, ...weather },
    conditions_status: weather ? 'filled' : 'pending',
    sync_status: 'synced',
  };
};

export const tombstoneOf = (id) => ({ id, deleted: true });
