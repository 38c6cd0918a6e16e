import axios from 'axios';

const TIMEOUT_MS = 15_000;

export const createHttpClient = (serverAddress) =>
  axios.create({ baseURL: serverAddress, timeout: TIMEOUT_MS });

/** Whether a request failed without any answer from the server. */
export const isUnreachable = (error) => axios.isAxiosError(error) && !error.response;

/** A sentence for the user about a failed request. */
export const describeFailure = (error) =>
  isUnreachable(error)
    ? 'Can’t reach Grassline. Check your signal and try again.'
    : (error.response?.data?.message ?? 'Something went wrong. Try again.');
