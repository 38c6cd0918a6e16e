import { mode } from 'd3-array';
import { createScoreSheet, surveyDay, windowBasis } from '../forecast/index.js';
import { REGIONS } from '../regions/index.js';
import { lightAt, moonAt, skyEvents } from '../sky/index.js';
import { bitingSpecies, SPECIES } from '../species/index.js';
import { HOUR_MS, monthOf } from '../time/index.js';
import { tideFacts } from './tideFacts.js';
import { weatherFacts } from './weatherFacts.js';

const skyFacts = (station, slotsMs) => {
  const [startMs, endMs] = [slotsMs[0], slotsMs.at(-1) + HOUR_MS];
  const nearby = skyEvents(station, startMs, endMs);
  const events = nearby.filter(({ atMs }) => atMs >= startMs && atMs < endMs);
  const timeOf = (wanted) => events.find(({ kind }) => kind === wanted).atMs;
  const [sunriseMs, sunsetMs] = ['sunrise', 'sunset'].map(timeOf);
  return {
    events,
    sunriseMs,
    sunsetMs,
    isSunUp: (atMs, spareMs = 0) => atMs >= sunriseMs - spareMs && atMs <= sunsetMs + spareMs,
    lights: slotsMs.map((slotMs) => lightAt(nearby, slotMs + HOUR_MS / 2)),
    moon: moonAt((startMs + endMs) / 2),
  };
};

/**
 * Everything that a report may say about one day, for one angler. Sentences are written from
 * these figures and nothing else. Without home waters they describe the whole region.
 *
 * @param {object} inputs
 * @param {string} inputs.region
 * @param {import('../forecast/regionDay.js').RegionDay} inputs.day
 * @param {object[]} inputs.spots - the properties of the region's spots
 * @param {object} inputs.tideTable
 * @param {{ homeSpotIds?: string[], bias?: object[] }} [angler]
 */
export const gatherFacts = ({ region, day, spots, tideTable }, { homeSpotIds = [], bias } = {}) => {
  const sheet = createScoreSheet(day, bias);
  const { basis, spots: basisSpots } = windowBasis(day, homeSpotIds);
  const stationId =
    basis === 'region'
      ? REGIONS[region].mainStationId
      : mode(basisSpots, (spot) => sheet.stationOf(spot).id);
  const slotsMs = day.hours.map(Date.parse);
  const sky = skyFacts(tideTable.station(stationId), slotsMs);
  const month = monthOf(day.date);
  const isListed = (code) => spots.some((spot) => spot.species.includes(code));

  return {
    day,
    month,
    sheet,
    basis,
    basisSpots,
    survey: surveyDay(sheet, basisSpots),
    sky,
    tide: tideFacts(tideTable, stationId, { slotsMs, sky }),
    weather: weatherFacts(day, basisSpots),
    species: bitingSpecies(Object.keys(SPECIES).filter(isListed), month),
  };
};
