const UNIT_SUFFIXES = {
  inches: /\s*(?:["”“]|['’′]{2}|in\.?|inch(?:es)?)$/i,
  feet: /\s*(?:['’′]|ft\.?|foot|feet)$/i,
};

// Three digits after a comma may be thousands, so only one or two are read as decimals.
const DECIMAL = /^\d+(?:\.\d*|,\d{0,2})?$/;
const MIXED_NUMBER = /^(\d+)[\s-]+(\d+)\s*[/⁄]\s*(\d+)$/;
const FRACTION_SIGN = /[¼-¾⅐-⅞]/;
// Normalising and matching both take time that grows with the square of a text's length.
const MAX_CHARACTERS = 100;

/**
 * A measurement as people type it: `27.5`, `27,5`, `27 1/2`, `27½`, `27"` or `27 in`.
 *
 * @param {keyof UNIT_SUFFIXES} unit
 * @returns {number | null} null for a blank, NaN for anything that is no measurement in that unit
 */
export const readTypedMeasure = (typed, unit) => {
  if (typed.length > MAX_CHARACTERS) return NaN;
  // Normalising spells ½ as 1⁄2, which needs a space to keep it apart from the whole number.
  const text = typed.replace(FRACTION_SIGN, ' $&').normalize('NFKC').trim();
  if (text === '') return null;

  const figure = text.replace(UNIT_SUFFIXES[unit], '');
  if (DECIMAL.test(figure)) return Number(figure.replace(',', '.'));
  const [, whole, parts, outOf] = MIXED_NUMBER.exec(figure)?.map(Number) ?? [];
  return parts < outOf ? whole + parts / outOf : NaN;
};
