import { createHash } from 'node:crypto';
import { ADVISORIES_UNAVAILABLE } from '@grassline/rules/advisories';
import { z } from 'zod';
import { parseInput } from '../utils/input.js';
import { createReplyCache, sendPacked } from '../utils/packedReply.js';
import { dateField, regionField } from './forecastInput.js';

const CACHED_REPLY_BYTES = 24 * 2 ** 20;
const GUEST_PROFILE = { homeSpotIds: [], bias: [] };

const regionInput = z.object({ region: regionField });
const dayInput = regionInput.extend({ date: dateField });

// Replies are cached by what shapes them, not by who asked, so anglers with nothing of their own
// share one. The logbook hands back the same profile object until it changes.
const fingerprints = new WeakMap();
const fingerprintOf = (profile) => {
  if (!fingerprints.has(profile)) {
    fingerprints.set(profile, createHash('sha256').update(JSON.stringify(profile)).digest('hex'));
  }
  return fingerprints.get(profile);
};

export const forecastController = ({ services: { advisories, forecast, logbook }, providers }) => {
  const packedReply = createReplyCache({ maxBytes: CACHED_REPLY_BYTES });

  // The key holds the input as it came. Only valid input is ever cached, so a hit needs no check.
  const serve = (product, inputPart) => async (req, res) => {
    const { region, date } = req[inputPart];
    const { user, hasPro } = req.caller;
    const isMember = user !== null;
    const profile = isMember ? await logbook.profileOf(user) : GUEST_PROFILE;
    const edition = await forecast.editionOf(region);

    const key = [product, edition.key, region, date, isMember, hasPro, fingerprintOf(profile)];
    const reply = await packedReply(JSON.stringify(key), () => {
      const asked = parseInput(dayInput, { region, date });
      return forecast[product](edition, { ...asked, isMember, hasPro, ...profile });
    });
    res.set('Cache-Control', isMember ? 'private, no-store' : 'no-cache').vary('Authorization');
    await sendPacked(req, res, reply);
  };

  return {
    scores: serve('scores', 'query'),
    report: serve('report', 'params'),
    outlook: serve('outlook', 'params'),

    advisories: async (req, res) => {
      const { region } = parseInput(regionInput, req.query);
      const { advisories: known, checkedAt } = await advisories.inRegion(region);
      const found = { advisories: known, is_sample: providers.weather?.isSample };
      res.set('Cache-Control', 'no-store');
      if (checkedAt) return res.json({ ...found, checked_at: checkedAt });
      // A warning that we know of still goes out, but an empty list would read as "none".
      return res
        .status(503)
        .json({ message: ADVISORIES_UNAVAILABLE, ...(known.length > 0 && found) });
    },
  };
};
