import { HABITAT_KINDS } from '@grassline/rules/spots';
import { dateOf } from '@grassline/rules/time';
import { z } from 'zod';
import { parseInput } from '../utils/input.js';
import { createReplyCache, sendPacked } from '../utils/packedReply.js';
import { dateField, oneOf, regionField } from './forecastInput.js';

const CACHED_REPLY_BYTES = 16 * 2 ** 20;

const spotsInput = z.object({ region: regionField });
const habitatInput = z.object({ kind: oneOf(HABITAT_KINDS) });
const tidesInput = z.object({ date: dateField });

export const chartController = ({ services: { chart }, clock }) => {
  const packedReply = createReplyCache({ maxBytes: CACHED_REPLY_BYTES });

  /** For what changes only with a release. */
  const sendFixed = async (req, res, key, build) => {
    const reply = await packedReply(key, build);
    res.set('Cache-Control', 'public, max-age=3600');
    await sendPacked(req, res, reply);
  };

  return {
    spots: (req, res) => {
      const { region } = parseInput(spotsInput, req.query);
      return sendFixed(req, res, `spots ${region}`, () => chart.spots(region));
    },

    habitat: (req, res) => {
      const { kind } = parseInput(habitatInput, req.query);
      return sendFixed(req, res, `habitat ${kind}`, () => chart.habitat(kind));
    },

    stations: (req, res) => sendFixed(req, res, 'stations', chart.stations),

    tides: (req, res) => {
      const { date = dateOf(clock.nowMs()) } = parseInput(tidesInput, req.query);
      res.set('Cache-Control', 'no-cache').json(chart.tides(req.params.id, date));
    },
  };
};
