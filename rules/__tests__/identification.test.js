import fc from 'fast-check';
import {
  confirmedSpecies,
  formatConfidence,
  suggestionsSchema,
  topSuggestions,
} from '../identification/index.js';

test('decoys keep their share of the confidence', () => {
  const odds = [
    ['snook', 1],
    [null, 10],
    ['redfish', 4],
    ['trout', 3],
    ['tarpon', 2],
  ];
  const labels = odds.map(([species, weight]) => ({ species, logit: 900 + Math.log(weight) }));
  expect(topSuggestions(labels)).toEqual([
    { species: 'redfish', confidence: expect.closeTo(0.2, 9) },
    { species: 'trout', confidence: expect.closeTo(0.15, 9) },
    { species: 'tarpon', confidence: expect.closeTo(0.1, 9) },
  ]);
});

test('any logits give a reply that the phone accepts', () => {
  const logits = fc.array(fc.double({ min: -1e4, max: 1e4, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(logits, (values) => {
      const labels = values.map((logit, i) => ({ species: i % 2 ? null : 'snook', logit }));
      return suggestionsSchema.safeParse(topSuggestions(labels)).success;
    }),
    { seed: 7 },
  );
});

test.each([
  [0.5, { species_source: 'ai', ai_confidence: 0.3 }],
  [0.499, { species_source: 'user', ai_confidence: null }],
])('confirming the runner-up to a confidence of %d', (confidence, fields) => {
  const suggestions = [
    { species: 'redfish', confidence },
    { species: 'black_drum', confidence: 0.3 },
  ];
  expect(confirmedSpecies(suggestions[1], suggestions)).toEqual({
    species: 'black_drum',
    ...fields,
  });
});

test('a confidence reads neither as certain nor across the line of doubt', () => {
  const texts = [0, 0.29, 0.499, 0.5, 1].map(formatConfidence);
  expect(texts).toEqual(['<1%', '29%', '49%', '50%', '99%']);
});
