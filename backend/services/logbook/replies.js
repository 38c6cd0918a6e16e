export const conditionsOf = (row) => row.weather && { ...row.tide_and_sky, ...row.weather };

/** A stored row as the API gives it. */
export const presentRecord = (kind, row) => {
  if (kind !== 'catches') return row;
  const { tide_and_sky: _, weather, ...fields } = row;
  return {
    ...fields,
    conditions: conditionsOf(row),
    conditions_status: weather ? 'filled' : 'pending',
    sync_status: 'synced',
  };
};

export const tombstoneOf = (id) => ({ id, deleted: true });
