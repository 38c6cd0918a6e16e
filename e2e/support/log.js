import { randomUUID } from 'node:crypto';
import { plainPicture } from '@grassline/dev/pictures.js';
import { button } from './app.js';

/** On the grass off Point Pinellas, as Playwright's `geolocation`. */
export const POINT_PINELLAS = { latitude: 27.6985, longitude: -82.645 };

const exifDegrees = (degrees) => `${Math.round(Math.abs(degrees) * 10_000)}/10000 0/1 0/1`;

/**
 * A JPEG as a camera writes it.
 * @param {{ time?: string, place?: typeof POINT_PINELLAS }} tags - `time` is such as `2026:12:05 07:30:00`
 */
export const cameraPhoto = ({ time, place } = {}) =>
  plainPicture('#C8743C', 800, 600)
    .withExif({
      IFD2: time ? { DateTimeOriginal: time } : {},
      IFD3: place
        ? {
            GPSLatitudeRef: 'N',
            GPSLatitude: exifDegrees(place.latitude),
            GPSLongitudeRef: 'W',
            GPSLongitude: exifDegrees(place.longitude),
          }
        : {},
    })
    .jpeg()
    .toBuffer();

/** Adds a JPEG from the library to the open catch form. */
export const choosePhoto = async (page, buffer) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose photo').click(),
  ]);
  await chooser.setFiles({ name: 'catch.jpg', mimeType: 'image/jpeg', buffer });
};

export const catchRows = (page, species) =>
  page.getByRole('button', { name: new RegExp(`^(Photo )?(Personal best )?${species} `) });

/** The first page of a member's records of one kind, as the API gives them. */
export const recordsOnServer = async (stack, { token }, kind) => {
  const reply = await fetch(`${stack.address}/${kind}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  return (await reply.json()).items.filter((record) => !record.deleted);
};

/** Logs a catch through the API, as another phone would. Returns its id. */
export const putCatch = async (page, { token }, fields) => {
  const id = randomUUID();
  await page.request.put(`/catches/${id}`, {
    headers: { authorization: `Bearer ${token}` },
    data: fields,
    failOnStatusCode: true,
  });
  return id;
};
