// What becomes of a request between a phone and the server, as axios adapters.
import axios, { AxiosError } from 'axios';

export const ONLINE = axios.getAdapter('http');

export const OFFLINE = async (request) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
};

export const LOSES_REPLIES = (request) => ONLINE(request).then(() => OFFLINE(request));

export const answering = (status) => async (request) => {
  throw new AxiosError('Failed', AxiosError.ERR_BAD_RESPONSE, request, null, { status });
};
