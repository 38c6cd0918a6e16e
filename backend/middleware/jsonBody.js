import { promisify } from 'node:util';
import express from 'express';
import createError from 'http-errors';

const MAX_BODY_MB = 1;
const MAX_DEPTH = 16;

// Whatever its Content-Type says. A body that was skipped would lose a sync's changes unnoticed.
const parse = promisify(express.json({ limit: MAX_BODY_MB * 2 ** 20, type: () => true }));

const notAnObject = () => createError(400, 'The body must be a JSON object, in UTF-8.');

const refuseUnread = (error) => {
  throw error.status === 413
    ? createError(413, `The body must be ${MAX_BODY_MB} MB or smaller.`)
    : notAnObject();
};

const isDeeperThan = (levels, value) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner)));

/** Sets `req.body` to the JSON object that was sent, or to an empty one. */
export const jsonBody = async (req, res, next) => {
  await parse(req, res).catch(refuseUnread);
  req.body ??= {};
  if (Array.isArray(req.body)) throw notAnObject();
  if (isDeeperThan(MAX_DEPTH, req.body)) {
    throw createError(400, `The body must be nested ${MAX_DEPTH} levels deep or fewer.`);
  }
  next();
};
