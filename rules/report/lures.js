import { timeOfDay } from './phrases.js';
import { COLD_F, WIND_MPH } from './weatherFacts.js';

const ADVISED_SPECIES = 5;
const WINTER_MONTHS = [12, 1, 2];
const BEACH_MONTHS = [5, 6, 7, 8];

const cuesOf = ({ month, tide, weather, sky }) => {
  const isCalmAt = (light) =>
    weather.hours.every(
      ({ wind_mph: mph }, slot) =>
        sky.lights[slot] !== light || (mph !== null && mph < WIND_MPH.steady),
    );
  return {
    isWinter: WINTER_MONTHS.includes(month),
    isBeachSeason: BEACH_MONTHS.includes(month),
    isCold: weather.lowF !== null && weather.lowF <= COLD_F,
    isWindy: weather.daytime.wind_mph >= WIND_MPH.chop,
    calmLight: ['dawn', 'dusk'].find(isCalmAt),
    lowWater: tide.veryLow && timeOfDay(tide.veryLow.atMs, sky),
    flow: tide.bestRun?.phase,
    flowTime: tide.bestRun && timeOfDay(tide.bestRun.atMs, sky),
  };
};

/** Each species' choices, of which the first that holds is given. docs/scoring.md has sources. */
const TACTICS = {
  snook: ({ isCold, isWindy, isBeachSeason, calmLight, flow, flowTime }) => [
    isCold && 'plastic shrimp crawled past deep docks, once the sun has warmed them',
    isWindy && 'shad-tail jig across windblown points, where bait piles up',
    calmLight && `topwater plug along the mangroves at ${calmLight}, while the wind is down`,
    !flow && 'plastic shrimp skipped well back under docks and mangroves',
    isBeachSeason &&
      `scaled sardine in the passes and beach troughs, on the ${flow} tide ${flowTime}`,
    `shad-tail jig swung past mangrove points on the ${flow} tide ${flowTime}`,
  ],
  redfish: ({ isCold, isWindy, lowWater, flow, flowTime }) => [
    isWindy && 'cut bait on the bottom along a sheltered shore, where scent beats stirred-up water',
    isCold && 'shrimp on the bottom in creeks and under docks',
    lowWater && `weedless paddle tail cast to tailing fish when the tide bottoms out ${lowWater}`,
    flow === 'rising' && `gold spoon along the mangrove edge as it floods ${flowTime}`,
    flow === 'falling' && `paddle tail off the ends of oyster bars as the water drops ${flowTime}`,
    'cut bait soaked beside an oyster bar, since slow water leaves them lazy',
  ],
  trout: ({ isCold, isWinter, isWindy, calmLight, lowWater }) => [
    isCold && 'soft-plastic jig inched along the bottom of canals and deep holes',
    isWindy && 'live shrimp under a popping cork, loud enough to find in the chop',
    lowWater && 'soft-plastic jig through the potholes that still hold water',
    isWinter && 'suspending plug over deep grass, with long pauses',
    calmLight && `suspending plug twitched over shallow grass at ${calmLight}`,
    'soft-plastic jig on a drift over grass in 3 to 5 ft',
  ],
  tarpon: ({ isWindy, calmLight, flow, flowTime }) => [
    isWindy && 'cut bait on the bottom by a bridge, since the chop hides rolling fish',
    flow === 'falling' && `small crab drifted through a pass on the outgoing tide ${flowTime}`,
    calmLight && `herring cast well ahead of fish rolling off the beach at ${calmLight}`,
    'swimbait along the shadow lines of the bridges',
  ],
  sheepshead: ({ isWindy, flow }) => [
    isWindy && 'shrimp beside sheltered docks, where you can still feel the bite',
    flow && 'fiddler crab tight behind the pilings, with just enough weight to hold',
    'fiddler crab on a split shot, straight down the pilings',
  ],
  mangrove_snapper: ({ isWinter, flow }) => [
    isWinter && 'shrimp on a light leader around deep rock and bridge pilings',
    flow && 'small sardine drifted back to bridges and rock piles with the tide',
    'small jig on a light leader under docks and bridges',
  ],
  spanish_mackerel: ({ isWindy, flow }) => [
    isWindy && 'white jig heavy enough for the wind, wherever the water stays clean',
    flow === 'rising' && 'silver spoon reeled fast through the passes as clean water comes in',
    'silver spoon reeled fast around bait schools and diving birds',
  ],
  king_mackerel: ({ isWindy }) => [
    isWindy && 'live sardine from the end of a Gulf pier, rather than a rough run outside',
    'spoon trolled around bait schools off the passes',
  ],
  pompano: ({ isWindy }) => [
    isWindy && 'sand flea on the bottom inside the passes, out of the surf',
    'small jig bounced to puff the sand in passes and surf troughs',
  ],
  black_drum: () => ['shrimp or half a crab left still on the bottom by docks and bridges'],
  jack: () => ['spoon reeled as fast as you can past canal mouths and bait schools'],
};

/** What to throw for the leading species, given the month, tide, light and wind. */
export const lureTactics = (facts) => {
  const cues = cuesOf(facts);
  return facts.species
    .filter((code) => code in TACTICS)
    .slice(0, ADVISED_SPECIES)
    .map((code) => ({ species: code, tactic: TACTICS[code](cues).find(Boolean) }));
};
