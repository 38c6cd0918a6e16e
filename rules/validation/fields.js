import { z } from 'zod';
import { toIso } from '../time/index.js';
import { countOf, roundTo } from '../wording/index.js';
import { readTypedMeasure } from './typedMeasure.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair. The `u` flag lets whole pairs by.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const WITHOUT_SECONDS = /T\d\d:\d\d(?=[Z+-])/;

/** The earliest year that a log may hold. */
export const FIRST_YEAR = 1950;
const LAST_YEAR = 2099;

export const orNull = (schema) => schema.nullable().default(null);

export const uuid = (label) => z.guid(`${label} must be a UUID`).toLowerCase();

export const spotId = z.string('Choose a spot').regex(/^[\w-]{1,64}$/, 'Choose a charted spot');

export const text = (label, maxLength) =>
  z.preprocess(
    (value) => value ?? '',
    z
      .string(`${label} must be text`)
      .trim()
      .refine((value) => !UNSTORABLE.test(value), `${label} must not hold control characters`)
      .refine(
        (value) => [...value].length <= maxLength,
        `${label} must be ${countOf(maxLength, 'character')} or fewer`,
      ),
  );

export const name = (maxLength) => text('Name', maxLength).refine(Boolean, 'Enter a name');

/** Blank, a number, or text as `readTypedMeasure` reads it. */
export const length = (least, most, unit) => {
  const message = `Length must be ${least}–${most} ${unit}`;
  return z.preprocess(
    (value) => (typeof value === 'string' ? readTypedMeasure(value, unit) : (value ?? null)),
    z
      .number(message)
      .min(least, message)
      .max(most, message)
      .transform((value) => roundTo(value, 3))
      .nullable(),
  );
};

/** An ISO time with its offset. It comes out in UTC, so that two of them compare as text. */
export const instant = (label) => {
  const error = `${label} must be a date and time with its offset`;
  return z
    .string(error)
    .overwrite((value) => value.replace(WITHOUT_SECONDS, '$&:00'))
    .pipe(z.iso.datetime({ offset: true, error }))
    .transform((value) => toIso(Date.parse(value)))
    .refine(
      (value) => value >= `${FIRST_YEAR}` && value < `${LAST_YEAR + 1}`,
      `${label} must be in the years ${FIRST_YEAR}–${LAST_YEAR}`,
    );
};

export const degrees = (label, limit) => {
  const message = `${label} must be a number from −${limit} to ${limit}`;
  return z
    .number({
      error: ({ input = null }) => (input === null ? 'Pin the location on the chart' : message),
    })
    .min(-limit, message)
    .max(limit, message);
};
