import retry from 'p-retry';

/** For the whole of a call: both tries, redirects and the body. */
const DEADLINE_MS = 8000;
const RETRY_DELAY_MS = 250;
// The feed's 500s come and go. Its 503s last minutes, and 403 and 429 mean "slow down".
const PASSING_STATUSES = [500, 502, 504];

/** JSON over HTTP from the feed's address. */
export const createFeedClient = ({ WEATHER_FEED_URL, PUBLIC_URL }) => {
  // The feed refuses callers that don't name themselves and a way to reach them.
  const headers = { 'User-Agent': `Grassline (${PUBLIC_URL})`, Accept: 'application/geo+json' };
  const calls = new Set();
  let isClosed = false;

  const getOnce = async (path, signal) => {
    const response = await fetch(`${WEATHER_FEED_URL}${path}`, { headers, signal });
    const { ok, status } = response;
    const text = await response.text();
    if (!ok) throw Object.assign(new Error(`${path} answered ${status}`), { status });
    return { body: JSON.parse(text), ageMs: Number(response.headers.get('Age')) * 1000 };
  };

  return {
    /** @returns {Promise<{ body: object, ageMs: number }>} `ageMs` is how long a cache held it */
    get: async (path) => {
      if (isClosed) throw new Error('The server is stopping');
      const call = new AbortController();
      const timer = setTimeout(() => call.abort(new Error(`${path} timed out`)), DEADLINE_MS);
      calls.add(call);
      try {
        return await retry(() => getOnce(path, call.signal), {
          retries: 1,
          minTimeout: RETRY_DELAY_MS,
          shouldRetry: ({ status }) => PASSING_STATUSES.includes(status),
        });
      } finally {
        clearTimeout(timer);
        calls.delete(call);
      }
    },

    close: () => {
      isClosed = true;
      for (const call of calls) call.abort();
    },
  };
};
