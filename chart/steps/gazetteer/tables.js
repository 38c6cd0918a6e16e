import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { Refusal } from '../refusal.js';
import { TABLES } from './columns.js';
import { isBlank } from './rows.js';

const GAZETTEER_FOLDER = fileURLToPath(new URL('../../sources/gazetteer', import.meta.url));

export const readCsv = (file) => {
  const text = readFileSync(file);
  try {
    return parse(text, { columns: true, bom: true, trim: true, skip_empty_lines: true });
  } catch (error) {
    throw new Refusal(`${basename(file)}: ${error.message}`);
  }
};

const readTable = (folder, [file, columns]) => {
  const schema = z.object(columns);
  const faults = [];
  const ids = new Set();
  const rows = readCsv(join(folder, `${file}.csv`)).map((cells) => {
    const { data, error } = schema.safeDecode(cells);
    const where = `${file}.csv, ${cells.name ?? cells.id}`;
    error?.issues.forEach(({ path, message }) => faults.push(`${where}: ${path[0]}: ${message}`));
    if (ids.has(cells.id)) faults.push(`${where}: the id ${cells.id} is used twice`);
    ids.add(cells.id);
    return data;
  });
  if (faults.length > 0) throw new Refusal(faults);
  return rows;
};

/** Every table of the gazetteer, checked, by its key in TABLES. */
export const readGazetteer = (folder = GAZETTEER_FOLDER) =>
  Object.fromEntries(Object.entries(TABLES).map(([key, table]) => [key, readTable(folder, table)]));

export const writeGazetteer = (gazetteer, folder = GAZETTEER_FOLDER) => {
  // Every table is encoded before any is written, so that a bad value leaves them all as they were.
  const files = Object.entries(TABLES).map(([key, [file, columns]]) => {
    const cells = gazetteer[key].map((row) =>
      Object.entries(columns).map(([name, column]) =>
        column.encode(isBlank(row[name]) ? column.decode('') : row[name]),
      ),
    );
    return [join(folder, `${file}.csv`), stringify([Object.keys(columns), ...cells])];
  });
  files.forEach(([file, text]) => writeFileSync(file, text));
};
