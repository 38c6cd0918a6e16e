import { PHOTO_SIDES_PX } from '@grassline/rules/logbook';
import createError from 'http-errors';
import pLimit from 'p-limit';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 50;
const JPEG_QUALITY = 82;

// Checked before sharp sees the bytes, since it would also parse SVG, TIFF and more.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

const refuseDamaged = () => {
  throw createError(400, 'photo: The image is damaged and cannot be read');
};

// Node has four threads for images, files and gzip together. Replies need some of them.
const inTurn = pLimit(2);

const shrink = (bytes, sidePx) =>
  inTurn(() =>
    sharp(bytes, { failOn: 'error' })
      .autoOrient()
      .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );

/** An upload as upright JPEGs, one for each size, with none of its metadata and so no position. */
export const toPhotoSizes = async (bytes) => {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) {
    throw createError(415, 'photo: Send a JPEG, PNG or WebP image');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw createError(413, `photo: The image must be ${MAX_MEGAPIXELS} megapixels or fewer`);
  }
  const full = await shrink(bytes, PHOTO_SIDES_PX.full).catch(refuseDamaged);
  return { full, thumbnail: await shrink(full, PHOTO_SIDES_PX.thumbnail) };
};
