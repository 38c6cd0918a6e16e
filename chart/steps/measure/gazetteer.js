import { cutClosedWaters } from '../cut/closedWaters.js';
import { createBoard } from '../cut/board.js';
import { createCutter } from '../cut/outlines.js';
import { unlessRefused } from '../gazetteer/refusal.js';
import { byId } from '../gazetteer/tables.js';
import { areaM2 } from '../water/shapes.js';
import { findAccess, proposeBanks, readEntrances } from './access.js';
import { createClosureFinder, measureCover } from './cover.js';
import { createDraft } from './draft.js';
import { FLAT_LENGTH_M, fitFlat, proposeFlats } from './flats.js';
import { readLaunches } from './launches.js';
import { proposeNamedPlaces } from './names.js';
import { mergeRows } from './records.js';
import { proposeReefs, readReefs } from './reefs.js';
import { sidesOf } from './sides.js';
import { withSize } from './sizes.js';
import { proposeBridges, proposeJetties, proposePiers, readStatuses } from './structures.js';
import { loadSurveys } from './surveys.js';

const DEEPEST_BARE_FLAT_FT = 8;
const LEAST_GRASS_PCT = 10;
const SHOAL_FT = 4;
const SMALLEST_OPEN_FLAT_M2 = 60_000;

// These are worded by people, so it is no news that they differ from the source.
const REWORDED_COLUMNS = ['name', 'note', 'hours'];

const isOpenFlat = ({ shape }) => shape === 'grass' || shape === 'shoal';

// The build cuts in the table's order, so the trial cuts here must be in that order too.
const northToSouth = (rows) => rows.toSorted((a, b) => b.lat - a.lat || a.lon - b.lon);

const whyNoFlat = (sea, surveys, place, cut) => {
  if (isOpenFlat(place))
    return areaM2(cut.shape) < SMALLEST_OPEN_FLAT_M2 && 'Too little grass or shoal water';
  if (place.type !== 'flat') return false;
  const { depth_ft: depthFt, grass_pct: grassPct } = measureCover(sea, surveys, place, cut);
  return (
    depthFt > DEEPEST_BARE_FLAT_FT && grassPct < LEAST_GRASS_PCT && `${depthFt} ft deep, so no flat`
  );
};

const addFlats = (cutter, surveys, draft) => {
  const settled = [
    ...draft.places.filter(isOpenFlat),
    ...draft.leftOut().filter(({ record }) => record.startsWith('grass:')),
  ];
  draft.add(proposeFlats(cutter.board, surveys, draft.places, settled));
  const isUnfitted = (place) => isOpenFlat(place) && place.reach_m.length === 0;
  const places = draft.places.map((place) =>
    isUnfitted(place) ? { ...place, length_m: place.length_m ?? FLAT_LENGTH_M } : place,
  );
  const grounds = cutter.flatGrounds(places);
  const isShoal = (cell) => surveys.isFlat(cell) || (surveys.depthFt(cell) ?? Infinity) <= SHOAL_FT;
  draft.places = places.map((place) => {
    if (!isUnfitted(place) || !grounds.has(place)) return place;
    const isFlat = place.shape === 'shoal' ? isShoal : surveys.isFlat;
    return { ...place, ...fitFlat(cutter.board.sea, place, grounds.get(place), isFlat) };
  });
};

/** Cuts the draft over and over, until no new place fails. */
const settle = (context, cut) => {
  const { sea, surveys, draft, closedOutlines } = context;
  const cutter = createCutter(sea, closedOutlines);
  draft.places = northToSouth(draft.places);
  cut(cutter, draft.places);
  const misfits = [...cutter.cuts].map(([place, outline]) => [
    place,
    whyNoFlat(sea, surveys, place, outline),
  ]);
  const rejected = [...cutter.refusals, ...misfits].filter(
    ([place, why]) => why && draft.reject(place, why),
  );
  return rejected.length > 0 ? settle(context, cut) : cutter;
};

/** Every place that the inventories name, before any is sized or cut. */
export const proposePlaces = (sea, sources, reefs) => {
  const jetties = proposeJetties(sources);
  return [
    ...proposeNamedPlaces(sources),
    ...jetties,
    ...proposePiers(sources, jetties),
    ...proposeBridges(sea, sources),
    ...proposeReefs(sea, reefs),
  ];
};

/** The gazetteer brought up to date with the sources. Only cover.csv is measured afresh. */
export const measureGazetteer = (sea, sources, gazetteer, report) => {
  const noteDifference = (row, column, value) =>
    REWORDED_COLUMNS.includes(column) ||
    report(`${row.name}: kept ${column} ${row[column]}; the source has ${value}`);
  const draft = createDraft(gazetteer, report);
  const update = (kept, found) => mergeRows(kept, found.filter(draft.isWanted), noteDifference);

  report('Reading the surveys and inventories');
  const surveys = loadSurveys(sources);
  const launches = update(gazetteer.launches, readLaunches(sources));
  const reefs = update(gazetteer.reefs, readReefs(sources));
  const entrances = readEntrances(sea, sources, launches).filter(draft.isWanted);
  const closedOutlines = cutClosedWaters(sea, gazetteer.closedWaters);
  const context = { sea, surveys, draft, closedOutlines };

  report('Sizing named places');
  const known = byId(gazetteer.places);
  const proposals = proposePlaces(sea, sources, reefs).filter(draft.isWanted);
  draft.add(proposals.flatMap((place) => (known.has(place.id) ? place : sidesOf(sea, place))));
  draft.add(proposeBanks(sea, entrances, draft.places));
  const openSea = createBoard(sea);
  draft.places = draft.places.flatMap((place) =>
    unlessRefused(
      () => withSize(openSea, place),
      (why) => (draft.reject(place, why) ? [] : place),
    ),
  );

  report('Fitting open flats to the grass');
  addFlats(
    settle(context, (cutter, places) => cutter.cutNamedWater(places)),
    surveys,
    draft,
  );
  draft.tellNamesApart();

  report('Measuring each spot');
  const { cuts } = settle(context, (cutter, places) => {
    cutter.cutNamedWater(places);
    cutter.cutFlats(places);
    cutter.cutStructures(places);
  });
  const spots = draft.places
    .filter((place) => cuts.has(place))
    .map((place) => [place, cuts.get(place)]);
  const closuresOf = createClosureFinder(sources, gazetteer.closedWaters, closedOutlines);

  return {
    ...gazetteer,
    places: draft.places,
    leftOut: northToSouth(draft.leftOut()),
    cover: spots.map(([place, cut]) => ({
      ...measureCover(sea, surveys, place, cut),
      ...closuresOf(cut),
    })),
    access: mergeRows(
      gazetteer.access,
      spots.flatMap(([place, cut]) => findAccess(sea, place, cut, entrances) ?? []),
    ),
    status: update(gazetteer.status, readStatuses(sources)),
    launches: northToSouth(launches),
    reefs: northToSouth(reefs),
  };
};
