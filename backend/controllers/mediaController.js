import { promisify } from 'node:util';
import { PHOTO_SIZES } from '@grassline/rules/logbook';
import createError from 'http-errors';
import multer from 'multer';
import { z } from 'zod';
import { parseInput } from '../utils/input.js';

const MAX_UPLOAD_MB = 10;
const HOW_TO_SEND = 'photo: Send one image as the multipart part named photo';

const sizeInput = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

// Text parts are not used, but a few plain ones are no reason to refuse a photo.
const limits = {
  fileSize: MAX_UPLOAD_MB * 2 ** 20,
  parts: 5,
  fieldSize: 1024,
  fieldNestingDepth: 0,
};
const readParts = promisify(multer({ limits }).single('photo'));

const refuseUpload = (error) => {
  throw error.code === 'LIMIT_FILE_SIZE'
    ? createError(413, `photo: The file must be ${MAX_UPLOAD_MB} MB or smaller`)
    : createError(400, HOW_TO_SEND);
};

export const mediaController = ({ services: { media } }) => ({
  upload: async (req, res) => {
    await readParts(req, res).catch(refuseUpload);
    if (!req.file) throw createError(400, HOW_TO_SEND);
    res.json({ photo_key: await media.store(req.caller.user.id, req.file.buffer) });
  },

  download: async (req, res) => {
    const { size } = parseInput(sizeInput, req.query);
    const jpeg = await media.readOwned(req.caller.user.id, req.params.key, size);
    res.type('jpeg').send(jpeg);
  },
});
