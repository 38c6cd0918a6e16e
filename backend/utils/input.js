import createError from 'http-errors';

/** Parses part of a request with a Zod schema, or refuses it with a message naming the field. */
export const parseInput = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw createError(400, path.length > 0 ? `${path.join('.')}: ${message}` : message);
};
