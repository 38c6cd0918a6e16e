import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { SPECIES } from '@grassline/rules/species';
import { SetupError } from '../config/settings.js';

const PHOTO_FILE = /^[^.].*\.(jpe?g|png|webp|avif|tiff?|hei[cf])$/i;

const lettersOf = (name) => name.toLowerCase().replace(/[^a-z]/g, '');

const SPECIES_BY_NAME = new Map(
  Object.entries(SPECIES).flatMap(([code, { name, scientificName, otherNames }]) =>
    [code, name, scientificName, ...otherNames].map((each) => [lettersOf(each), code]),
  ),
);

/**
 * The photos under `<folder>/<any name of a species>/`. In a folder that names none of ours, such
 * as `not_fish`, `species` is null and the right answer is "Not sure".
 *
 * @returns {Promise<{ file: string, group: string, species: ?string }[]>}
 */
export const findLabelledPhotos = async (folder) => {
  const files = await readdir(folder, { recursive: true }).catch(() => {
    throw new SetupError(`${folder} is not a folder that can be read.`);
  });
  const photos = files
    .filter((file) => file.includes(path.sep) && PHOTO_FILE.test(path.basename(file)))
    .sort()
    .map((file) => {
      const [group] = file.split(path.sep);
      return { file, group, species: SPECIES_BY_NAME.get(lettersOf(group)) ?? null };
    });
  if (photos.length === 0) {
    throw new SetupError(`${folder} holds no photos sorted by species, such as redfish/1.jpg.`);
  }
  return photos;
};
