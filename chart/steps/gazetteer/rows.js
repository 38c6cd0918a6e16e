import { regionAt } from '@grassline/rules/regions';

export const isBlank = (value) => value === null || value === undefined || value.length === 0;

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Two places may share a name only in different regions, so this tells any two spots apart. */
export const regionalNameOf = (place) => `${regionAt(place)} ${place.name.toLowerCase()}`;

/** `Gandy Bridge (07auk5)`, for a message that asks someone to mend the row. */
export const describeRow = ({ id, name }) => `${name} (${id})`;
