import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const FOLDER = new URL('../../docs/images/', import.meta.url);
const GROUND = '#DDE4EC';
const GAP_PX = 48;
const CORNER_PX = 56;

/** The screen, once it has stopped changing. */
export const capture = async (page, earlier = null) => {
  const shot = await page.screenshot({ animations: 'disabled' });
  return earlier?.equals(shot) ? shot : capture(page, shot);
};

/** Writes screens of one size side by side, with rounded corners, as `docs/images/<name>.webp`. */
export const writeRow = async (name, shots) => {
  const { width, height } = await sharp(shots[0]).metadata();
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_PX}"/></svg>`,
  );
  const phones = await Promise.all(
    shots.map(async (shot, i) => ({
      input: await sharp(shot)
        .composite([{ input: corners, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP_PX + i * (width + GAP_PX),
      top: GAP_PX,
    })),
  );
  const size = { width: GAP_PX + shots.length * (width + GAP_PX), height: height + 2 * GAP_PX };
  await sharp({ create: { ...size, channels: 3, background: GROUND } })
    .composite(phones)
    .webp({ quality: 78, effort: 6, smartSubsample: true })
    .toFile(fileURLToPath(new URL(`${name}.webp`, FOLDER)));
};
