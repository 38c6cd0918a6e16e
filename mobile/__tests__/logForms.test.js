import { badgeProgress } from '@grassline/rules/badges';
import { SPECIES_CODES } from '@grassline/rules/species';
import {
  fieldsWithPhoto,
  isTouchedBy,
  newCatchValues,
  placed,
  resumedFields,
  timed,
} from '../app/log/editor/catchValues.js';
import { tripRoster } from '../app/log/trips/tripRoster.js';
import { BADGE_EMBLEMS } from '../components/art/badgeEmblems.js';
import { fishDrawing } from '../components/art/fish/drawing.js';

const OPENED = '2027-01-13T14:10:00.000Z';
const TAKEN = '2026-12-05T12:30:00.000Z';
const HOME = { lat: 27.77, lon: -82.64 };
const PASS = { lat: 27.78, lon: -82.78 };
const TAGS = { takenAtMs: Date.parse(TAKEN), position: PASS };

describe('a catch form', () => {
  const atHome = { ...newCatchValues(Date.parse(OPENED), null), ...placed(HOME, 'gps') };
  const withPhoto = (values, ...photo) => ({ ...values, ...fieldsWithPhoto(values, ...photo) });

  test('takes a library photo’s time and place, and gives them up with the photo', () => {
    const fromPhoto = withPhoto(atHome, 'a', TAGS);
    expect(fromPhoto).toMatchObject({ caught_at: TAKEN, ...PASS });

    const asOpened = { caught_at: OPENED, lat: null, place_source: 'locating' };
    expect(withPhoto(fromPhoto, null)).toMatchObject(asOpened);
    expect(withPhoto(fromPhoto, 'from the camera')).toMatchObject(asOpened);
  });

  test('keeps its position for a camera photo, and never overwrites what the angler set', () => {
    expect(withPhoto(atHome, 'from the camera')).toMatchObject({ caught_at: OPENED, ...HOME });

    const own = { ...timed('2027-01-12T22:00:00.000Z', 'angler'), ...placed(HOME, 'angler') };
    expect(withPhoto({ ...atHome, ...own }, 'a', TAGS)).toMatchObject(own);
    expect(
      withPhoto({ ...atHome, ...own }, 'a', { takenAtMs: null, position: null }),
    ).toMatchObject(own);
  });

  test('keeps the spot of "Log catch here" when a photo has no place', () => {
    const here = placed(PASS, 'spot');
    expect(withPhoto({ ...atHome, ...here }, 'a', { ...TAGS, position: null })).toMatchObject(here);
  });

  test('stops crediting photo ID once the photo is another', () => {
    const named = { ...atHome, species: 'redfish', species_source: 'ai', ai_confidence: 0.9 };
    expect(withPhoto(named, 'b')).toMatchObject({
      species: 'redfish',
      species_source: 'user',
      ai_confidence: null,
    });
  });

  test('counts a pin as work to keep, but not a fix that came by itself', () => {
    const isTouched = (changes) => isTouchedBy(changes, { ...atHome, ...changes });
    expect(isTouched(placed(PASS, 'gps'))).toBe(false);
    expect(isTouched(placed(PASS, 'angler'))).toBe(true);
    expect(isTouched({ notes: 'Tailing' })).toBe(true);
  });

  test('does not give a draft the place where it was finished', () => {
    expect(resumedFields(placed(null, 'locating')).place_source).toBe('unavailable');
    expect(resumedFields(atHome)).toBe(atHome);
  });
});

describe('a trip form', () => {
  const at = (hour) => `2027-01-09T${hour}:00:00.000Z`;
  const trip = { id: 'morning', started_at: at(11), ended_at: at(14) };
  const log = {
    trips: [trip, { id: 'another' }],
    catches: [
      ['early', 10, 'morning'],
      ['taken off', 12, null],
      ['loose', 15, null],
      ['orphaned', 15, 'deleted'],
      ['spoken for', 15, 'another'],
      ['late', 20, null],
    ].map(([id, hour, tripId]) => ({ id, caught_at: at(hour), trip_id: tripId })),
  };
  const ticksOf = (original, ticks) =>
    Object.fromEntries(
      tripRoster(log, original, { ...trip, ended_at: at(16), ticks }).map(({ fish, isOnTrip }) => [
        fish.id,
        isOnTrip,
      ]),
    );

  test('takes in the free catches that its hours newly cover', () => {
    const afternoon = { loose: true, orphaned: true, 'spoken for': false };
    expect(ticksOf(trip, {})).toEqual({ early: true, 'taken off': false, ...afternoon });
    expect(ticksOf(null, {})).toEqual({ 'taken off': true, ...afternoon });
  });

  test('leaves the last word to the angler', () => {
    const ticks = { early: false, 'spoken for': true };
    expect(ticksOf(trip, ticks)).toMatchObject(ticks);
  });
});

test('every species and badge has a drawing of its own, with no broken number in it', () => {
  const badges = badgeProgress({ catches: [], trips: [], homeSpotIds: [] });
  const drawings = [
    ...SPECIES_CODES.map((code) => fishDrawing(code)),
    ...badges.map(({ code }) => BADGE_EMBLEMS[code].layers),
  ].map((drawing) => JSON.stringify(drawing));

  expect(new Set(drawings).size).toBe(SPECIES_CODES.length + badges.length);
  // Android's path parser throws on these, where a browser's only stops drawing.
  expect(drawings.join()).not.toMatch(/NaN|undefined|Infinity/);
});
