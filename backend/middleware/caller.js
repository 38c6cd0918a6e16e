import createError from 'http-errors';
import { sessionEnded } from '../utils/refusals.js';

const GUEST = Object.freeze({ user: null, plan: 'guest', hasPro: false });
const BEARER = /^Bearer +/i;

const requireMember = ({ user }) => {
  if (!user) throw createError(401, 'Sign in to do that.');
};

const requirePro = (caller) => {
  requireMember(caller);
  if (!caller.hasPro) throw createError(403, 'That is part of Grassline Pro.');
};

/**
 * Middleware that sets `req.caller`, a {@link import('../services/accounts/sessions.js').Caller}.
 * A bad token is refused even where guests are welcome, so that its holder knows to refresh it.
 */
export const callerGuards = ({ services: { sessions } }) => {
  const guard = (check) => async (req, res, next) => {
    const { authorization } = req.headers;
    req.caller = authorization ? await sessions.callerOf(authorization.replace(BEARER, '')) : GUEST;
    if (!req.caller) throw sessionEnded();
    check?.(req.caller);
    next();
  };
  return { anyone: guard(), member: guard(requireMember), pro: guard(requirePro) };
};

/** Keeps a reply that holds tokens or personal data out of every cache. */
export const neverCache = (req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
};
