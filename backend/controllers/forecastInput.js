import { REGION_CODES } from '@grassline/rules/regions';
import { z } from 'zod';

const QUOTED_LENGTH = 40;

const refusal =
  (wanted) =>
  ({ input }) =>
    input === undefined
      ? `give ${wanted}`
      : `“${String(input).slice(0, QUOTED_LENGTH)}” is not ${wanted}`;

export const oneOf = (values) => z.enum(values, { error: refusal(`one of ${values.join(', ')}`) });

export const regionField = oneOf(REGION_CODES);

const dateRefusal = { error: refusal('a date from 1900 to 2099, written as 2027-01-09') };

/** A date may be left out, or left blank. */
export const dateField = z.preprocess(
  (text) => text || undefined,
  z.iso
    .date(dateRefusal)
    .regex(/^(19|20)/, dateRefusal)
    .optional(),
);
