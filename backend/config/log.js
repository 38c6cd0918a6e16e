import winston from 'winston';

const { combine, errors, json, timestamp } = winston.format;

/** One JSON line per event on standard output. Never pass it a token, code or position. */
export const createLog = ({ LOG_LEVEL }) =>
  winston.createLogger({
    level: LOG_LEVEL,
    silent: LOG_LEVEL === 'silent',
    format: combine(timestamp(), errors({ stack: true }), json()),
    transports: [new winston.transports.Console()],
  });
