import { z } from 'zod';
import { REGION_CODES } from '../regions/index.js';

export const CODE_DIGITS = 8;
export const CODE_LIFE_MINUTES = 15;
export const PASSWORD_MIN_CHARACTERS = 8;
export const DELETION_WORD = 'DELETE';

/** Where a mailed link leads, under the server's public address and under the app's scheme. */
export const MAIL_LINK_PATH = 'sign-in/link';

// bcrypt reads no further.
const PASSWORD_MAX_BYTES = 72;
const EMAIL_MAX_CHARACTERS = 254;
const TOKEN_MAX_CHARACTERS = 1000;
const PROOF_MAX_CHARACTERS = 20_000;

const filled = (hint) => z.string(hint).min(1, hint);
const opaque = (maxCharacters) => filled('is required').max(maxCharacters, 'is too long');

const email = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(EMAIL_MAX_CHARACTERS, 'That address is too long')
  .pipe(z.email('Enter an address like name@example.com'));

const region = z.enum(REGION_CODES, `must be one of ${REGION_CODES.join(', ')}`);

const TOO_LONG = `Use at most ${PASSWORD_MAX_BYTES} characters, or fewer with accents or emoji`;

// Keyboards differ in whether an accent is its own character, so passwords are normalised. That
// takes minutes for a megabyte of accents, so what is far too long is refused first.
const password = (hint) =>
  filled(hint)
    .max(10 * PASSWORD_MAX_BYTES, TOO_LONG)
    .transform((text) => text.normalize())
    .refine((text) => new TextEncoder().encode(text).length <= PASSWORD_MAX_BYTES, TOO_LONG);

const newPassword = password('Choose a password').refine(
  (text) => [...text].length >= PASSWORD_MIN_CHARACTERS,
  `Use at least ${PASSWORD_MIN_CHARACTERS} characters`,
);

const CODE_HINT = `Enter the ${CODE_DIGITS} digits from the email`;
const code = z
  .string(CODE_HINT)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_HINT);

export const addressInput = z.object({ email });
export const regionInput = z.object({ region: region.optional() });
export const registrationInput = z.object({ email, password: newPassword, region });
export const loginInput = z.object({ email, password: password('Enter your password') });
export const refreshInput = z.object({ refresh_token: opaque(TOKEN_MAX_CHARACTERS) });

export const mailRequestInput = z
  .object({
    email,
    purpose: z.enum(['sign_in', 'reset_password', 'create_account']).default('sign_in'),
    region: region.optional(),
  })
  .refine((request) => request.purpose !== 'create_account' || request.region, {
    path: ['region'],
    error: 'is required to create an account',
  });
export const mailCodeInput = z.object({ email, code });
export const mailLinkInput = z.object({ token: opaque(TOKEN_MAX_CHARACTERS) });

export const passwordChangeInput = z.object({
  current_password: password('Enter your current password'),
  password: newPassword,
});
/** Someone who has just proved their address, or has no password, need not give the old one. */
export const passwordResetInput = passwordChangeInput.partial({ current_password: true });

export const purchaseInput = z.object({ proof: opaque(PROOF_MAX_CHARACTERS) });

export const confirmsDeletion = (typed) => typed.trim().toUpperCase() === DELETION_WORD;
