import {
  postLogin,
  postMailCode,
  postMailLink,
  postMailRequest,
  postRegistration,
  putPassword,
} from '../../services/http/account.js';
import { selectRegion } from '../preferences.js';
import { openSession, receiveUser } from './keeping.js';
import { entryChanged } from './slice.js';

const enterWith =
  (post) =>
  (input) =>
  async (dispatch, _, { http }) => {
    dispatch(openSession(await post(http, input)));
  };

export const register = enterWith(postRegistration);
export const logIn = enterWith(postLogin);
export const spendMailLink = enterWith(postMailLink);
export const spendMailCode = enterWith(postMailCode);

/** @param {{ email: string, purpose: 'sign_in' | 'reset_password' | 'create_account' }} entry */
export const requestMail =
  (entry) =>
  async (dispatch, getState, { http }) => {
    await postMailRequest(http, { ...entry, region: selectRegion(getState()) });
    dispatch(entryChanged(entry));
  };

export const setPassword =
  (input) =>
  async (dispatch, _, { http }) => {
    dispatch(receiveUser(await putPassword(http, input)));
  };
