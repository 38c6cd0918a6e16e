import { z } from 'zod';
import { NAMED_BY_ANGLER } from '../logbook/index.js';
import { SPECIES_CODES } from '../species/index.js';

/** How long the phone waits for an answer, the photo's upload included. */
export const IDENTIFICATION_LIMIT_MS = 10_000;

export const SUGGESTION_COUNT = 3;
const LEAST_CONFIDENT = 0.5;

/** The reply of `POST /ai/species`, likeliest first. Only a stand-in sets `is_sample`. */
export const suggestionsSchema = z
  .array(
    z.object({
      // A newer server may know a fish that this phone does not.
      species: z.string().transform((code) => (SPECIES_CODES.includes(code) ? code : 'other')),
      confidence: z.number().min(0).max(1),
      is_sample: z.boolean().optional(),
    }),
  )
  .min(1);

/**
 * The likeliest species, by a softmax over every label. Decoys (`species: null`) are left out but
 * keep their share, which is what makes a photo of something else "Not sure".
 *
 * @param {{ species: ?string, logit: number }[]} labels
 */
export const topSuggestions = (labels) => {
  const highest = Math.max(...labels.map(({ logit }) => logit));
  const weights = labels.map(({ logit }) => Math.exp(logit - highest));
  const total = weights.reduce((sum, weight) => sum + weight);
  return labels
    .map(({ species }, i) => ({ species, confidence: weights[i] / total }))
    .filter(({ species }) => species !== null)
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, SUGGESTION_COUNT);
};

export const isConfident = ([likeliest]) => likeliest.confidence >= LEAST_CONFIDENT;

/** A catch's fields once one of the suggestions is tapped. After "Not sure" the angler decided. */
export const confirmedSpecies = ({ species, confidence }, suggestions) =>
  isConfident(suggestions)
    ? { species, species_source: 'ai', ai_confidence: confidence }
    : { species, ...NAMED_BY_ANGLER };

/** `86%`. It never claims certainty, nor reads 50% beside "Not sure". */
export const formatConfidence = (confidence) => {
  const percent = Math.min(Math.round(confidence * 100), confidence < LEAST_CONFIDENT ? 49 : 99);
  return percent === 0 ? '<1%' : `${percent}%`;
};
