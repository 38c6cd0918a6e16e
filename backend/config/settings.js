import { z } from 'zod';

/** A fault in how the server was set up, whose message is all that its operator needs. */
export class SetupError extends Error {}

const SECRET_HINT = 'Make one with: openssl rand -base64 48';
const SECRET_LEAST_LENGTH = 32;
const SECRET_LEAST_VARIETY = 8;

const required = (hint) => z.string(`is not set. ${hint}`);

const address = (protocol, example) =>
  required(`Give an address such as ${example}`).refine(
    (url) => protocol.test(url) && URL.canParse(url),
    `must be an address such as ${example}`,
  );

const webAddress = (example) =>
  address(/^https?:\/\//, example).transform((url) => url.replace(/\/+$/, ''));

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/grassline'),
  TOKEN_SECRET: required(SECRET_HINT),
  PUBLIC_URL: webAddress('https://grassline.example'),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: required('Give the address that sign-in mail comes from.').regex(
    /\S@\S/,
    'must hold an email address, such as Grassline <hello@grassline.example>',
  ),
  MEDIA_FOLDER: required('Name the folder that keeps catch photos.'),
  WEATHER_FEED_URL: webAddress('https://weather.example').optional(),
  SPECIES_MODEL_FOLDER: z.string().optional(),
  WEB_BUILD_FOLDER: z.string().optional(),
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  TRUSTED_PROXY_HOPS: z.coerce.number('must be a whole number').int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
});

// A phrase, such as the one that development uses, is something that a person wrote down.
const looksRandom = (secret) =>
  secret.length >= SECRET_LEAST_LENGTH &&
  new Set(secret).size >= SECRET_LEAST_VARIETY &&
  !/\s/.test(secret);

const productionSchema = settingsSchema.extend({
  TOKEN_SECRET: settingsSchema.shape.TOKEN_SECRET.refine(
    looksRandom,
    `must be ${SECRET_LEAST_LENGTH} or more random characters, with no spaces. ${SECRET_HINT}`,
  ),
});

const readerOf = (schema) => (env) => {
  const given = Object.entries(env)
    .map(([name, value = '']) => [name, String(value).trim()])
    .filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SetupError(error.issues.map(({ path, message }) => `${path} ${message}`).join('\n'));
  }
  return data;
};

/** Checks the environment once, and names every setting that is missing or wrong. */
export const readSettings = readerOf(settingsSchema);

/** Also refuses a secret that could be guessed. */
export const readProductionSettings = readerOf(productionSchema);
