import { median } from 'd3-array';

const GRASSY_PCT = 15;
const OYSTER_BAR_ACRES = 0.25;
const DEEP_FLAT_FT = 4;
const MARSH_GRASS_PCT = 50;
const OPEN_BAY_FETCH_M = 3000;
const MOST_SPECIES = 8;

const GULF_STRUCTURE = ['spanish_mackerel', 'snook', 'sheepshead', 'mangrove_snapper', 'pompano'];
const OPEN_BAY_STRUCTURE = [
  'mangrove_snapper',
  'spanish_mackerel',
  'sheepshead',
  'tarpon',
  'cobia',
  'pompano',
  'gag',
];
const RIVER_STRUCTURE = ['snook', 'black_drum', 'sheepshead', 'jack', 'tarpon'];
const RIVER_BANK = ['snook', 'redfish', 'jack', 'tarpon', 'ladyfish'];
const BAY_REEF = [
  'mangrove_snapper',
  'sheepshead',
  'gag',
  'spanish_mackerel',
  'cobia',
  'tripletail',
];

/** What guides and reports name for each kind of place, most typical first. */
const BY_PLACE = {
  flat: {
    gulf: ['trout', 'redfish', 'spanish_mackerel', 'cobia', 'tarpon', 'snook'],
    bay: ['redfish', 'snook', 'trout', 'jack', 'ladyfish'],
    river: RIVER_BANK,
  },
  shoreline: {
    gulf: ['snook', 'pompano', 'whiting', 'spanish_mackerel', 'tarpon', 'blacktip_shark'],
    bay: ['snook', 'redfish', 'jack', 'sheepshead'],
    river: RIVER_BANK,
  },
  pass: {
    gulf: ['snook', 'tarpon', 'pompano', 'spanish_mackerel', 'redfish', 'sheepshead', 'flounder'],
    bay: ['snook', 'redfish', 'mangrove_snapper', 'trout', 'jack', 'ladyfish'],
    river: RIVER_BANK,
  },
  bridge: {
    gulf: ['snook', 'sheepshead', 'mangrove_snapper', 'tarpon', 'pompano', 'spanish_mackerel'],
    bay: ['sheepshead', 'snook', 'mangrove_snapper', 'black_drum', 'tarpon', 'ladyfish'],
    river: RIVER_STRUCTURE,
  },
  pier: {
    gulf: [...GULF_STRUCTURE, 'king_mackerel', 'tarpon', 'whiting'],
    bay: ['sheepshead', 'mangrove_snapper', 'snook', 'trout', 'black_drum', 'ladyfish'],
    river: RIVER_STRUCTURE,
  },
  jetty: {
    gulf: ['snook', 'sheepshead', ...GULF_STRUCTURE, 'redfish', 'flounder', 'jack'],
    bay: ['sheepshead', 'snook', 'mangrove_snapper', 'redfish', 'flounder', 'jack'],
    river: RIVER_STRUCTURE,
  },
  reef: {
    gulf: ['mangrove_snapper', 'gag', 'king_mackerel', ...BAY_REEF, 'little_tunny'],
    bay: BAY_REEF,
    river: RIVER_STRUCTURE,
  },
};

const usualIn = (spot) => {
  const isStructure = spot.type === 'pier' || spot.type === 'bridge';
  if (isStructure && spot.water === 'bay' && median(spot.fetch_m) >= OPEN_BAY_FETCH_M)
    return OPEN_BAY_STRUCTURE;
  // North of Anclote the Gulf shore is grass and mangrove, and holds no surf fish.
  const isMarsh =
    spot.grass_pct >= MARSH_GRASS_PCT || (spot.mangroves && spot.grass_pct >= GRASSY_PCT);
  return BY_PLACE[spot.type][
    spot.type === 'shoreline' && spot.water === 'gulf' && isMarsh ? 'bay' : spot.water
  ];
};

/** A spot's species, from its type, its water, and the grass, oysters and mangroves in it. */
export const speciesOf = (spot) => {
  const usual = usualIn(spot);
  if (spot.type === 'reef') return [...new Set(usual)];

  const isGrassy = spot.grass_pct >= GRASSY_PCT || spot.grass_likely;
  const isDeepGrass = isGrassy && spot.type === 'flat' && spot.depth_ft >= DEEP_FLAT_FT;
  const codes = [
    isDeepGrass && ['trout'],
    usual.slice(0, 2),
    (isGrassy || spot.shape === 'key') && ['redfish', 'trout'],
    usual,
    spot.oyster_acres >= OYSTER_BAR_ACRES && ['redfish', 'sheepshead', 'black_drum'],
    spot.mangroves && ['snook', 'redfish', 'mangrove_snapper'],
    isDeepGrass && ['spanish_mackerel', 'bluefish', 'cobia'],
    isGrassy && ['flounder'],
  ];
  return [...new Set(codes.filter(Boolean).flat())].slice(0, MOST_SPECIES);
};
