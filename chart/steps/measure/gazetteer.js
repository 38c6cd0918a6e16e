import { cutClosedWaters } from '../cut/closedWaters.js';
import { OPEN_FLAT_SHAPES } from '../cut/flats.js';
import { byId, isBlank } from '../gazetteer/rows.js';
import { unlessRefused } from '../refusal.js';
import { findAccess, proposeBanks, readEntrances } from './access.js';
import { createClosureFinder, measureCover } from './cover.js';
import { createDraft } from './draft.js';
import { nameFlats } from './flatNames.js';
import { fitFlat, FLAT_LENGTH_M, proposeFlats } from './flats.js';
import { divideKeys } from './keys.js';
import { readLaunches } from './launches.js';
import { proposeNamedPlaces } from './names.js';
import { mergeRows, northToSouth } from './records.js';
import { proposeReefs, readReefs } from './reefs.js';
import { withSize } from './sizes.js';
import { proposeBridges, proposeJetties, proposePiers, readStatuses } from './structures.js';
import { loadSurveys } from './surveys.js';
import { cutUntilSettled } from './trial.js';

// These are worded by people, so it is no news that they differ from the source.
const REWORDED_COLUMNS = ['name', 'note', 'hours', 'operator'];

const isOpenFlat = ({ shape }) => OPEN_FLAT_SHAPES.includes(shape);

const sizePlaces = ({ sea, draft }) => {
  draft.places = draft.places.flatMap((place) =>
    unlessRefused(
      () => withSize(sea, place),
      (why) => (draft.reject(place, why) ? [] : place),
    ),
  );
};

const addFlats = (context, labels) => {
  const { sea, surveys, draft } = context;
  const cutter = cutUntilSettled(context, (trial, places) => {
    trial.cutNamedWater(places);
    return trial;
  });
  const settled = [
    ...draft.places.filter(isOpenFlat),
    ...draft.leftOut().filter(({ record }) => record.startsWith('grass:')),
  ];
  draft.add(proposeFlats(cutter.water, surveys, settled));

  const unfitted = byId(
    draft.places.filter((place) => isOpenFlat(place) && isBlank(place.reach_m)),
  );
  const places = draft.places.map((place) =>
    unfitted.has(place.id)
      ? { ...place, length_m: place.length_m ?? FLAT_LENGTH_M, reach_m: [0] }
      : place,
  );
  const grounds = cutter.flatGrounds(places);
  const fits = new Map(
    [...grounds]
      .filter(([place]) => unfitted.has(place.id))
      .map(([place, ground]) => [place, fitFlat(sea, surveys, place, ground)]),
  );
  const names = nameFlats(sea, fits, [...places, ...labels]);
  draft.places = places.map((place) => ({
    ...place,
    ...fits.get(place)?.size,
    name: names.get(place) ?? place.name,
  }));
};

/** Every place that the inventories name, before any is sized or cut. */
const proposePlaces = (sea, sources, reefs) => {
  const jetties = proposeJetties(sources);
  return [
    ...divideKeys(sea, proposeNamedPlaces(sources)),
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
  const launches = readLaunches(sources);
  // A reef that is left out as a spot stays in the reef layer.
  const reefs = mergeRows(gazetteer.reefs, readReefs(sources), noteDifference);
  const entrances = readEntrances(sea, sources, launches).filter(draft.isWanted);
  const closedOutlines = cutClosedWaters(sea, gazetteer.closedWaters);
  const context = { sea, surveys, draft, closedOutlines };

  report('Sizing named places');
  draft.add(proposePlaces(sea, sources, reefs));
  draft.add(proposeBanks(sea, entrances, draft.places));
  sizePlaces(context);

  report('Fitting open flats to the grass');
  addFlats(context, gazetteer.labels);
  draft.tellNamesApart();

  report('Measuring each spot');
  const cuts = cutUntilSettled(context, (cutter, places) => {
    cutter.cutNamedWater(places);
    cutter.cutFlats(places);
    return cutter.cutStructures(places);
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
    launches: northToSouth(update(gazetteer.launches, launches)),
    reefs: northToSouth(reefs),
  };
};
