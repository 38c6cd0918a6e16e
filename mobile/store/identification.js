import { IDENTIFICATION_LIMIT_MS, isConfident } from '@grassline/rules/identification';
import { describeFailure, isUnreachable } from '../services/http/client.js';
import { fetchSuggestions } from '../services/http/species.js';
import { withinTime } from '../services/timeLimit.js';
import { selectIsOnline } from './lifecycle.js';
import { uploadPhoto } from './logbook/index.js';

/**
 * @typedef {object} Identification
 * @property {'suggested' | 'unsure' | 'failed'} status
 * @property {{ species: string, confidence: number, is_sample?: boolean }[]} [suggestions]
 * @property {string} [reason] - why it failed, as a sentence
 */

const NO_SIGNAL = 'Photo ID needs a signal.';
const TOO_SLOW = 'Photo ID took too long.';

const failed = (reason) => ({ status: 'failed', reason });

const askServer =
  (photoName, signal) =>
  async (dispatch, getState, { http }) => {
    try {
      const photoKey = await dispatch(uploadPhoto(photoName, { signal }));
      const suggestions = await fetchSuggestions(http, photoKey, { signal });
      return { status: isConfident(suggestions) ? 'suggested' : 'unsure', suggestions };
    } catch (error) {
      return failed(isUnreachable(error) ? NO_SIGNAL : describeFailure(error));
    }
  };

/**
 * Uploads a photo from app storage and asks what fish it shows. It always gives an
 * `Identification` within the time limit, and drops an answer that comes later.
 */
export const identifyPhoto = (photoName) => async (dispatch, getState) => {
  if (!selectIsOnline(getState())) return failed(NO_SIGNAL);
  const requests = new AbortController();
  const answer = dispatch(askServer(photoName, requests.signal));
  const outcome = await withinTime(IDENTIFICATION_LIMIT_MS, answer, failed(TOO_SLOW));
  requests.abort();
  return outcome;
};
