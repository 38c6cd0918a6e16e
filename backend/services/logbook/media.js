import { createHash, randomUUID } from 'node:crypto';
import { PHOTO_SIZES } from '@grassline/rules/logbook';
import { DAY_MS, toIso } from '@grassline/rules/time';
import { recordIdSchema } from '@grassline/rules/validation';
import createError from 'http-errors';
import { literal, Op } from 'sequelize';
import { toPhotoSizes } from './photoSizes.js';

const UNCLAIMED_LIFE_MS = 2 * DAY_MS;

const UNCLAIMED = {
  [Op.and]: literal('NOT EXISTS (SELECT FROM catches WHERE photo_key = "Photo".key)'),
};

const fileNameOf = (photoKey, size) => `${photoKey}.${size}.jpg`;

/** Files change only while the owner's log is held, so none is lost to a sweep or outlives them. */
export const createMedia = ({ clock, models, providers }, { logs }) => {
  const removeUnclaimed = (userId, where) =>
    logs.write(userId, async (writer) => {
      for (const { key } of await writer.findAll('photos', { ...where, ...UNCLAIMED })) {
        await writer.destroy('photos', { key });
        for (const size of PHOTO_SIZES) {
          await providers.photos.remove(userId, fileNameOf(key, size));
        }
      }
    });

  const sweep = async () => {
    const old = { uploaded_at: { [Op.lt]: toIso(clock.nowMs() - UNCLAIMED_LIFE_MS) } };
    const owners = await models.Photo.findAll({
      attributes: ['user_id'],
      where: { ...old, ...UNCLAIMED },
      group: 'user_id',
      raw: true,
    });
    for (const owner of owners) await removeUnclaimed(owner.user_id, old);
  };

  return {
    jobs: [{ name: 'sweep_photos', schedule: '40 8 * * *', run: sweep }],

    /** @returns {Promise<string>} the photo's key, which is the same whenever the bytes are */
    store: async (userId, bytes) => {
      const sizes = await toPhotoSizes(bytes);
      const digest = createHash('sha256').update(bytes).digest('hex');
      return logs.write(userId, async (writer) => {
        const key = (await writer.find('photos', { digest }))?.key ?? randomUUID();
        await writer.destroy('photos', { key });
        await writer.insert('photos', [{ key, digest, uploaded_at: toIso(writer.nowMs) }]);
        for (const size of PHOTO_SIZES) {
          await providers.photos.write(userId, fileNameOf(key, size), sizes[size]);
        }
        return key;
      });
    },

    /** A JPEG. Someone else's photo gets the same 404 as one that never existed. */
    readOwned: async (userId, photoKey, size = 'full') => {
      const { data: key } = recordIdSchema.safeParse(photoKey);
      const photo = key && (await logs.read(userId).find('photos', { key }));
      const bytes = photo && (await providers.photos.read(userId, fileNameOf(key, size)));
      if (!bytes) throw createError(404, 'There is no such photo.');
      return bytes;
    },

    /** Removes those of these photos that no catch shows any longer. */
    release: (userId, photoKeys) => removeUnclaimed(userId, { key: photoKeys }),

    /** Call it while holding the user's row, so that no upload can follow. */
    erase: (userId) => providers.photos.removeAll(userId),
  };
};
