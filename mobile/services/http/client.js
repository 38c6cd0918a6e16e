import axios from 'axios';

const TIMEOUT_MS = 15_000;

/**
 * @typedef {object} Keeper - holds the sign-in that requests are sent under
 * @property {() => { userId: string, access: string } | null} tokens
 * @property {() => Promise<void>} renew - replaces the tokens or, if refused, drops them. Throws
 *   when the server gave no verdict.
 */

const bearer = ({ access }) => `Bearer ${access}`;

/**
 * An axios instance that sends requests as whoever is signed in, once `actFor` has given it a
 * Keeper. A request with `isAnonymous` carries no token.
 */
export const createHttpClient = (serverAddress) => {
  const http = axios.create({ baseURL: serverAddress, timeout: TIMEOUT_MS });
  const renewals = new Map();
  let keeper = null;

  const tokensOf = (userId) => {
    const tokens = keeper.tokens();
    return tokens?.userId === userId ? tokens : null;
  };

  const renewOnce = ({ access }) => {
    if (!renewals.has(access)) {
      const renewal = keeper.renew().finally(() => renewals.delete(access));
      renewals.set(access, renewal);
    }
    return renewals.get(access);
  };

  const addToken = (request) => {
    const tokens = request.isAnonymous ? null : keeper?.tokens();
    if (tokens) {
      request.ownerId = tokens.userId;
      request.headers.Authorization = bearer(tokens);
    }
    return request;
  };

  const retryRenewed = async (error) => {
    const request = error.config;
    if (error.response?.status !== 401 || !request?.ownerId || request.isRetry) throw error;

    const held = tokensOf(request.ownerId);
    if (held && bearer(held) === request.headers.Authorization) await renewOnce(held);
    if (!tokensOf(request.ownerId)) throw error;
    return http.request({ ...request, isRetry: true });
  };

  // Synchronous, so that nobody else can sign in between a call and the choice of its token.
  http.interceptors.request.use(addToken, null, { synchronous: true });
  http.interceptors.response.use(null, retryRenewed);

  /** @param {Keeper} sessionKeeper */
  http.actFor = (sessionKeeper) => {
    keeper = sessionKeeper;
  };
  return http;
};

/** Whether a request failed without any answer from the server. */
export const isUnreachable = (error) => axios.isAxiosError(error) && !error.response;

/** A sentence for the user about a failed request. */
export const describeFailure = (error) =>
  isUnreachable(error)
    ? 'Can’t reach Grassline. Check your signal and try again.'
    : (error.response?.data?.message ?? 'Something went wrong. Try again.');
