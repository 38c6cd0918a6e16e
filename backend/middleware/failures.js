import createError from 'http-errors';
import { ConnectionError } from 'sequelize';

export const answerUnknownPath = (req) => {
  throw createError(404, `There is no ${req.method} ${req.path}`);
};

/** The one place that turns an error into a reply. Only messages written for callers go out. */
export const answerFailure = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  if (createError.isHttpError(error) || error.status < 500) {
    return res
      .status(error.status)
      .set(error.headers ?? {})
      .json({ message: error.message });
  }

  // A database error's other fields hold the query's values, which may be positions.
  log.error(error.message, { route: req.route?.path, stack: error.stack });
  return error instanceof ConnectionError
    ? res.status(503).json({ message: 'The server is busy. Try again in a moment.' })
    : res.status(500).json({ message: 'Something went wrong on our side.' });
};
