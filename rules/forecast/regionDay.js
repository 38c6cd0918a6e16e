import { nearestTo } from '../geometry/index.js';
import {
  lightPoints,
  seasonPoints,
  solunarPoints,
  tidePoints,
  windPoints,
} from '../scoring/index.js';
import { lightAt, moonEventAt, solunarPeriodOf } from '../sky/index.js';
import { tideDuring } from '../tides/index.js';
import { HOUR_MS, monthOf, slotsOf, toIso } from '../time/index.js';
import { roundTo } from '../wording/index.js';
import { createRegionSky } from './regionSky.js';

/**
 * @typedef {object} RegionDay
 * Everything behind a region's scores for one date. Hundreds of spots share a few dozen tide
 * stations and weather cells, so it holds each factor once per station or cell, as a column with
 * one value per slot. One row per spot and hour would be 7 MB, more than a phone may store.
 *
 * @property {string} date
 * @property {string[]} hours - the slots' start times
 * @property {object[]} stations - columns of `tide`, `solunar` and `light` points and their causes
 * @property {object[]} cells - a column of `wind` points, and one for each of WEATHER_FIELDS
 * @property {string[]} spot_ids
 * @property {number[]} spot_stations - each spot's index in `stations`
 * @property {number[]} spot_cells - each spot's index in `cells`
 * @property {number[]} spot_seasons - each spot's season points
 */

export const WEATHER_FIELDS = [
  'wind_mph',
  'wind_dir_deg',
  'gust_mph',
  'air_f',
  'rain_pct',
  'thunder_pct',
];

const stationColumns = (station, { curve, events }, slotsMs) => {
  const tides = slotsMs.map((startMs) => tideDuring(curve, startMs));
  const moonEvents = slotsMs.map((startMs) => moonEventAt(events, startMs + HOUR_MS / 2));
  const lights = slotsMs.map((startMs) => lightAt(events, startMs + HOUR_MS / 2));
  return {
    id: station.id,
    tide: tides.map(tidePoints),
    height_ft: tides.map(({ heightFt }) => roundTo(heightFt, 2)),
    rate_ft_h: tides.map(({ rateFtPerHour }) => roundTo(rateFtPerHour, 2)),
    phase: tides.map(({ phase }) => phase),
    solunar: moonEvents.map((event) => solunarPoints(solunarPeriodOf(event))),
    moon_event: moonEvents,
    light: lights.map(lightPoints),
    daylight: lights,
  };
};

const cellColumns = ({ hours }, slotsMs) => {
  const column = (field) => slotsMs.map((startMs) => hours.get(startMs)?.[field] ?? null);
  const columns = Object.fromEntries(WEATHER_FIELDS.map((field) => [field, column(field)]));
  return { wind: columns.wind_mph.map(windPoints), ...columns };
};

/**
 * @param {object} inputs
 * @param {string} inputs.date
 * @param {object[]} inputs.spots - the properties of the region's spots
 * @param {ReturnType<import('../tides/index.js').createTideTable>} inputs.tideTable
 * @param {{ lat: number, lon: number, hours: Map<number, object> }[]} inputs.cells - at least one.
 *   `hours` maps a slot's start to its WEATHER_FIELDS; whatever is absent is unknown.
 * @returns {RegionDay}
 */
export const computeRegionDay = ({ date, spots, tideTable, cells }) => {
  const slotsMs = slotsOf(date);
  const stationIds = [...new Set(spots.map((spot) => spot.nearest_station_id))];
  const span = [slotsMs[0], slotsMs.at(-1) + HOUR_MS];
  const skyAt = createRegionSky(spots[0], ...span);
  const causesAt = (station) => ({
    // Scores use no marker, so an hour to spare is enough, and halves the predicting.
    curve: tideTable.curve(station.id, ...span, HOUR_MS),
    events: skyAt(station),
  });
  return {
    date,
    hours: slotsMs.map(toIso),
    stations: stationIds
      .map(tideTable.station)
      .map((station) => stationColumns(station, causesAt(station), slotsMs)),
    cells: cells.map((cell) => cellColumns(cell, slotsMs)),
    spot_ids: spots.map((spot) => spot.id),
    spot_stations: spots.map((spot) => stationIds.indexOf(spot.nearest_station_id)),
    spot_cells: spots.map((spot) => cells.indexOf(nearestTo(spot, cells))),
    spot_seasons: spots.map((spot) => seasonPoints(spot.species, monthOf(date))),
  };
};

/** @returns {{ height_ft: number, rate_ft_h: number, phase: string }} */
export const tideInSlot = (station, slot) => ({
  height_ft: station.height_ft[slot],
  rate_ft_h: station.rate_ft_h[slot],
  phase: station.phase[slot],
});

export const weatherInSlot = (cell, slot) =>
  Object.fromEntries(WEATHER_FIELDS.map((field) => [field, cell[field][slot]]));
