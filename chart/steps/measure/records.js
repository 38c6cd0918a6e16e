import { createHash } from 'node:crypto';
import { byId, isBlank } from '../gazetteer/rows.js';

const ID_LENGTH = 6;

/** A row's id follows from the source record that it began as, so a rename or a move keeps it. */
export const fromRecord = (record) => {
  const hash = createHash('sha256').update(record).digest().readUIntBE(0, 6);
  return { id: hash.toString(36).slice(-ID_LENGTH), record };
};

/**
 * Adds the rows that a table lacks and fills its blank cells. A filled cell may be somebody's
 * correction, so it stays; `onDifference` hears where the source now says otherwise.
 */
export const mergeRows = (kept, found, onDifference = () => {}) => {
  const [keptById, foundById] = [byId(kept), byId(found)];
  const filled = kept.map((row) => {
    const cells = Object.entries(foundById.get(row.id) ?? {}).filter(
      ([, value]) => !isBlank(value),
    );
    cells
      .filter(([column, value]) => !isBlank(row[column]) && String(row[column]) !== String(value))
      .forEach(([column, value]) => onDifference(row, column, value));
    return { ...row, ...Object.fromEntries(cells.filter(([column]) => isBlank(row[column]))) };
  });
  return [...filled, ...found.filter(({ id }) => !keptById.has(id))];
};

export const northToSouth = (rows) => rows.toSorted((a, b) => b.lat - a.lat || a.lon - b.lon);
