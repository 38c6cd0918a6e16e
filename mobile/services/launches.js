import launches from '@grassline/chart/snapshot/launches.json' with { type: 'json' };

const launchesById = new Map(launches.map((launch) => [launch.id, launch]));

/** A bundled boat ramp or paddle launch, or null. */
export const launchById = (launchId) => launchesById.get(launchId) ?? null;
