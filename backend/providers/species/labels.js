import { createHash } from 'node:crypto';
import { SPECIES } from '@grassline/rules/species';

// Each says "fish", since a name such as "mango" or "gag" means something else on its own.
const fishPhrases = (name) => [
  `a photo of a ${name}, a type of fish.`,
  `a photo of an angler holding a ${name} fish.`,
  `a photo of a ${name} fish lying on a boat deck.`,
];

const scenePhrases = (scene) => [`a photo of ${scene}.`, `a phone snapshot of ${scene}.`];

// Without these, a fish that the log has no code for would be forced on to the nearest that it has.
const OTHER_FISH = ['catfish', 'pinfish', 'lizardfish', 'puffer', 'stingray', 'largemouth bass'];

const NOT_FISH = [
  'a person',
  'a boat',
  'a sunset',
  'open water',
  'a dog',
  'a bird',
  'a crab',
  'a fishing rod and reel',
  'a plate of food',
  'a page of text',
];

/** What a photo is compared with. A label without a species is a decoy. */
export const LABELS = [
  ...Object.entries(SPECIES).map(([species, { name, otherNames, scientificName }]) => ({
    species,
    phrases: [name, ...otherNames, scientificName].flatMap(fishPhrases),
  })),
  ...OTHER_FISH.map((name) => ({ species: null, phrases: fishPhrases(name) })),
  ...NOT_FISH.map((scene) => ({ species: null, phrases: scenePhrases(scene) })),
];

/** Tells whether stored label vectors were computed from today's labels. */
export const LABELS_DIGEST = createHash('sha256').update(JSON.stringify(LABELS)).digest('hex');
