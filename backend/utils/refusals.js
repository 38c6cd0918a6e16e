import createError from 'http-errors';

export const sessionEnded = () => createError(401, 'Your sign-in has ended. Sign in again.');
