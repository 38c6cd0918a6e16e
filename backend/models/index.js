import { readdir } from 'node:fs/promises';

/** Every other file here exports, by default, a function that defines its models. */
export const defineModels = async (database) => {
  const files = await readdir(new URL('.', import.meta.url));
  for (const file of files.filter((name) => name.endsWith('.js') && name !== 'index.js')) {
    const { default: define } = await import(`./${file}`);
    define(database);
  }
  return database.models;
};
