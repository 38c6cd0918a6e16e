import { z } from 'zod';

const required = (hint) => z.string({ error: `is not set. ${hint}` });
const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = (example) =>
  address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ''));

const SECRET_HINT = 'Make one with: openssl rand -base64 48';

const settingsSchema = z.object({
  DATABASE_URL: required('Give PostgreSQL’s address.').regex(
    /^postgres(ql)?:\/\//,
    'must be an address such as postgres://user:password@host/grassline',
  ),
  TOKEN_SECRET: required(SECRET_HINT).min(32, `must be 32 characters or more. ${SECRET_HINT}`),
  PUBLIC_URL: webAddress('https://grassline.example'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: required('Give the address that sign-in mail comes from.'),
  MEDIA_FOLDER: required('Name the folder that keeps catch photos.'),
  WEATHER_FEED_URL: webAddress('https://weather.example').optional(),
  SPECIES_MODEL_FOLDER: z.string().optional(),
  WEB_BUILD_FOLDER: z.string().optional(),
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  TRUSTED_PROXY_HOPS: z.coerce.number('must be a whole number').int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'http']).default('info'),
});

/** A fault in how the server was set up, whose message is all that its operator needs. */
export class SetupError extends Error {}

/** Checks the environment once, and names every setting that is missing or wrong. */
export const readSettings = (env) => {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SetupError(error.issues.map(({ path, message }) => `${path} ${message}`).join('\n'));
  }
  return data;
};
