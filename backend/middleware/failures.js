import createError from 'http-errors';
import { isDatabaseOutage } from '../config/database.js';

// Some messages quote the input, which may be most of a megabyte.
const MESSAGE_MAX_CHARACTERS = 800;

export const answerUnknownPath = (req) => {
  throw createError(404, `There is no ${req.method} ${req.path}`);
};

/** The one place that turns an error into a reply. Only messages written for callers go out. */
export const answerFailure = (log) => {
  const refusalFor = (error, route) => {
    if (createError.isHttpError(error)) return error;
    if (error instanceof URIError) return createError(400, 'The path has a broken % escape.');
    // A database error's other fields hold the query's values, which may be positions.
    const { message, stack } = error;
    if (isDatabaseOutage(error)) {
      log.error(`PostgreSQL is not answering: ${message}`, { route });
      return createError(503, 'The server is busy. Try again in a moment.');
    }
    log.error(message, { route, stack });
    return createError(500, 'Something went wrong on our side.');
  };

  return (error, req, res, next) => {
    if (res.headersSent) return next(error);
    const { status, headers = {}, message } = refusalFor(error, req.route?.path);
    res.status(status).set(headers).type('json');
    return res.json({ message: message.slice(0, MESSAGE_MAX_CHARACTERS) });
  };
};
