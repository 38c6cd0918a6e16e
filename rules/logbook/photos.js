import { parseCoastTime } from '../time/index.js';
import { roundTo } from '../wording/index.js';

/** The longer side of each size that a photo is kept in. */
export const PHOTO_SIDES_PX = { full: 1600, thumbnail: 320 };
export const PHOTO_SIZES = Object.keys(PHOTO_SIDES_PX);

const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET = /^[+-]\d\d:\d\d/;

const timeOf = ({ DateTimeOriginal: time, OffsetTimeOriginal: offsetTag }) => {
  const [, year, month, day, clock] = EXIF_TIME.exec(time) ?? [];
  const [offset] = EXIF_OFFSET.exec(offsetTag) ?? [''];
  return parseCoastTime(`${year}-${month}-${day}T${clock}${offset}`) || null;
};

// A file holds degrees, minutes and seconds. iOS hands over plain degrees, and Android signs them.
const degreesOf = (value, hemisphere) => {
  const [degrees, minutes = 0, seconds = 0] = [value ?? NaN].flat();
  const angle = degrees + minutes / 60 + seconds / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(angle) : Number(angle);
};

const positionOf = (tags) => {
  const lat = degreesOf(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lon = degreesOf(tags.GPSLongitude, tags.GPSLongitudeRef);
  // Cameras without a fix, and pickers that hide the place, write 0,0.
  const isPlace = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isPlace ? { lat: roundTo(lat, 6), lon: roundTo(lon, 6) } : null;
};

/**
 * When and where a photo was taken. A time with no offset is read on the coast's clock, wherever
 * the phone is now.
 *
 * @param {object} tags - EXIF tags by name
 * @returns {{ takenAtMs: number | null, position: { lat: number, lon: number } | null }}
 */
export const photoFactsOf = (tags) => ({ takenAtMs: timeOf(tags), position: positionOf(tags) });
