import createError from 'http-errors';

// Some of Zod's messages quote the input, which may be most of a megabyte.
const MESSAGE_MAX_CHARACTERS = 200;

/** Parses part of a request with a Zod schema, or refuses it with a message naming the field. */
export const parseInput = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const named = path.length > 0 ? `${path.join('.')}: ${message}` : message;
  throw createError(400, named.slice(0, MESSAGE_MAX_CHARACTERS));
};
