import createError from 'http-errors';
import { z } from 'zod';
import { parseInput } from '../utils/input.js';

const KEY_HINT = 'send the key that POST /media gave';
const photoInput = z.object({ photo_key: z.string(KEY_HINT).min(1, KEY_HINT) });

export const speciesController = ({ services, providers }) => ({
  identify: async (req, res) => {
    const { photo_key: photoKey } = parseInput(photoInput, req.body);
    const photo = await services.media.readOwned(req.caller.user.id, photoKey);
    if (!providers.species) throw createError(503, 'Photo ID is not set up on this server.');
    res.json(await providers.species.identify(photo));
  },
});
