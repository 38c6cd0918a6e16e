import { greatest } from 'd3-array';
import { speciesName } from '../species/index.js';
import { HOUR_MS, toIso } from '../time/index.js';
import { roundTo } from '../wording/index.js';
import { headlineOf } from './headline.js';
import { lureTactics } from './lures.js';
import { capitalised } from './phrases.js';
import { skyStory, skyTable } from './skyStory.js';
import { speciesStory } from './speciesStory.js';
import { tideStory } from './tideStory.js';
import { WIND_MPH } from './weatherFacts.js';
import { weatherStory } from './weatherStory.js';
import { describeWindow, findWindow } from './windowStory.js';

const tideTableOf = ({ station, rangeFt, turns }) => ({
  station_id: station.id,
  station_name: station.name,
  range_ft: roundTo(rangeFt, 1),
  turns: turns.map(({ atMs, heightFt, kind }) => ({
    time: toIso(atMs),
    height_ft: roundTo(heightFt, 1),
    kind,
  })),
});

export const bestWindowOf = (facts, isAllowed) =>
  describeWindow(facts, findWindow(facts, isAllowed));

/** The parts of a report that name no window, and so can be stored and shared. */
export const writeReportBody = (facts) => {
  const tactics = lureTactics(facts);
  return {
    tide_story: tideStory(facts),
    tide: tideTableOf(facts.tide),
    weather_story: weatherStory(facts),
    weather: facts.weather.parts,
    sky_story: skyStory(facts),
    sky: skyTable(facts),
    species_story: speciesStory(facts),
    species: facts.species,
    lure_advice: tactics.map(({ species, tactic }) => ({
      species,
      advice: `${capitalised(tactic)}.`,
    })),
    lures: tactics.map(({ species, tactic }) => `${speciesName(species)}: ${tactic}.`),
  };
};

const otherWindows = (facts, window, nowMs) => {
  const isLeft = (slot) => Date.parse(facts.day.hours[slot]) + HOUR_MS > nowMs;
  const isAtNight = window.slots.some((slot) => facts.sky.lights[slot] === 'night');
  // Dusk will not do, since its last slot can end an hour and a half after sunset.
  const isSunUp = (slot) => facts.sky.isSunUp(Date.parse(facts.day.hours[slot]) + HOUR_MS / 2);
  return {
    remaining_window: window.slots.some(isLeft) ? null : bestWindowOf(facts, isLeft),
    daylight_window: isAtNight
      ? bestWindowOf(facts, (slot) => isSunUp(slot) && isLeft(slot))
      : null,
  };
};

/** One caller's windows and headline, which are laid over the body of a report. */
export const writeOverlay = (facts, { nowMs, isMember, hasPro }) => {
  const { day, basis, basisSpots } = facts;
  const found = findWindow(facts);
  const window = describeWindow(facts, found);
  const homeSpots = basis === 'home_waters' ? basisSpots : [];
  return {
    best_window_start: window.start,
    best_window_end: window.end,
    window: { ...window, basis, home_spot_ids: homeSpots.map((spot) => day.spot_ids[spot]) },
    ...(isMember && { headline: headlineOf(facts, found) }),
    ...(hasPro && otherWindows(facts, found, nowMs)),
  };
};

/** @param {object[]} week - each day's facts */
export const writeOutlook = (week) => {
  const days = week.map((facts) => {
    const window = findWindow(facts);
    const { wind_mph: windMph, wind_dir_deg: fromDeg } = window.weather;
    return { ...describeWindow(facts, window), wind_mph: windMph, wind_dir_deg: fromDeg };
  });
  // Wind is only a fifth of the score, so a good tide could otherwise make a gale the week's pick.
  const fishable = days.filter((day) => (day.wind_mph ?? 0) < WIND_MPH.strong);
  const best = greatest(fishable.length > 0 ? fishable : days, (day) => day.score);
  return { best_date: best.date, days };
};
