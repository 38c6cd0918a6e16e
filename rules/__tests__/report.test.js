import fc from 'fast-check';
import { computeRegionDay, scoresReply } from '../forecast/index.js';
import { createRegionSky } from '../forecast/regionSky.js';
import { REGION_CODES, REGIONS } from '../regions/index.js';
import { gatherFacts, writeOutlook, writeOverlay, writeReportBody } from '../report/index.js';
import { skyEvents } from '../sky/index.js';
import { SPECIES } from '../species/index.js';
import { addDays, DAY_MS, formatClock, HOUR_MS, monthOf, slotsOf } from '../time/index.js';
import { formatFeet } from '../wording/index.js';
import { aSpot, et, tideTable } from './support/coast.js';

const FORT_MYERS = '8725520';
const EAST_BREEZE = { wind_mph: 7, wind_dir_deg: 90, air_f: 70 };

/** One spot at one station, so that a report can be held against that station's own columns. */
const factsFor = ({
  date,
  region = 'tampa_bay',
  homeStation,
  weatherAt = () => EAST_BREEZE,
  bias,
}) => {
  const { id, lat, lon } = tideTable.station(homeStation ?? REGIONS[region].mainStationId);
  const spots = [aSpot({ lat, lon, nearest_station_id: id, species: Object.keys(SPECIES) })];
  const hours = new Map(slotsOf(date).map((atMs, slot) => [atMs, weatherAt(slot)]));
  const day = computeRegionDay({ date, spots, tideTable, cells: [{ lat, lon, hours }] });
  return gatherFacts(
    { region, day, spots, tideTable },
    { homeSpotIds: homeStation ? ['spot'] : [], bias },
  );
};

const reportOf = (facts, nowMs = 0) => ({
  ...writeOverlay(facts, { nowMs, isMember: true, hasPro: true }),
  ...writeReportBody(facts),
});
const reportFor = (options) => reportOf(factsFor(options));

describe('days that must read right', () => {
  test('a one-tide day with a very low winter tide', () => {
    const { tide_story: story, lures } = reportFor({ date: '2027-01-21' });
    expect(story).toMatch(
      /^A one-tide day at St\. Petersburg.*low of −1\.0 ft at 7:5\d AM.*empty the flats/,
    );
    expect(lures).toContain(
      'Seatrout: soft-plastic jig through the potholes that still hold water.',
    );
  });

  test('a weak tide up the river', () => {
    const report = reportFor({
      date: '2027-04-14',
      region: 'charlotte_harbor',
      homeStation: FORT_MYERS,
    });
    expect(report.tide_story).toMatch(
      /^A weak tide at Fort Myers.*passes, bridges and narrow cuts/,
    );
    expect(report.tide_story).not.toMatch(/fastest/);
  });

  test('a summer day of sea breeze and thunder', () => {
    const weatherAt = (slot) =>
      slot < 12
        ? EAST_BREEZE
        : {
            wind_mph: 11,
            wind_dir_deg: 260,
            air_f: 91,
            thunder_pct: slot >= 15 && slot < 18 ? 70 : 0,
          };
    const report = reportFor({ date: '2027-07-15', weatherAt });
    expect(report.weather_story).toMatch(
      /^East wind 7 mph in the morning, then giving way to a sea breeze of 11 mph.*likely between 3 PM and 6 PM \(up to 70%\).*70° to 91°/,
    );
    expect(report.headline).toMatch(/storms (are )?likely/);
  });

  test('a wind that wavers about north is not averaged into south', () => {
    const weatherAt = (slot) => ({ wind_mph: 20, wind_dir_deg: slot % 2 ? 350 : 10 });
    const report = reportFor({ date: '2027-02-02', weatherAt });
    expect(report.weather_story).toMatch(/^North wind 20 mph all day/);
    expect(report.tide_story).toMatch(/north wind may leave the water lower/);
  });

  test('the angler’s log is credited when it counts', () => {
    const bias = [{ spot_id: null, factor: 'solunar_major', weight: 10, catches: 5 }];
    expect(reportFor({ date: '2027-03-18', bias }).window.why).toMatch(
      /Your log agrees: 5 of your catches came in a major period\.$/,
    );
  });

  test('a gale is never the pick of the week, whatever its tide', () => {
    const river = { region: 'charlotte_harbor', homeStation: FORT_MYERS };
    const { best_date: bestDate, days } = writeOutlook([
      factsFor({ date: '2027-03-01', region: 'naples', weatherAt: () => ({ wind_mph: 45 }) }),
      factsFor({ ...river, date: '2027-12-07', weatherAt: () => ({ wind_mph: 24 }) }),
    ]);
    expect(days[0].score).toBeGreaterThan(days[1].score);
    expect(bestDate).toBe('2027-12-07');
  });
});

describe('a year of reports in any weather', () => {
  const maybe = (max) => fc.option(fc.nat(max), { freq: 6 });
  const anyDay = fc.constantFrom(4, 12, 24, 50).chain((mostMph) => {
    const spell = fc.record({
      wind_mph: maybe(mostMph),
      wind_dir_deg: maybe(359),
      gust_mph: maybe(60),
      air_f: maybe(99),
      rain_pct: maybe(100),
      thunder_pct: fc.constantFrom(null, 0, 0, 0, 0, 0, 0, 10, 20, 70),
    });
    return fc.array(fc.option(spell, { freq: 8 }), { minLength: 1, maxLength: 4 });
  });
  const WEATHER = fc.sample(anyDay, { seed: 2027, numRuns: 365, unbiased: true });
  const numbersIn = (text, pattern) =>
    [...text.matchAll(pattern)].map(([number]) => Number(number));
  const known = (column) => column.filter((value) => value !== null);

  /** Each claim that a report makes, and whether the day's own columns bear it out. */
  const claimsOf = (report, day, nowMs) => {
    const [[station], [cell]] = [day.stations, day.cells];
    const { window, headline, tide_story: tide, weather_story: weather } = report;
    const during = ({ start }, column) => column.slice(day.hours.indexOf(start)).slice(0, 2);
    const inWindow = (column) => during(window, column);
    const prose = [
      headline,
      window.why,
      window.caution,
      tide,
      weather,
      report.sky_story,
      report.species_story,
      ...report.lures,
    ];
    const [winds, rates] = [known(cell.wind_mph), station.rate_ft_h];
    const lead = `${headline} ${window.why}`;
    const onlyIf = (pattern, text, isSo) => !pattern.test(text) || isSo;
    const isAll = (phase) => inWindow(station.phase).every((each) => each === phase);
    const scored = scoresReply(day, { nowMs }).window;

    return {
      'is clean prose': !/null|undefined|NaN|false|Infinity| {2}| [,.]|-\d|−0\.0|\ba [aeiu]/.test(
        prose.join('|'),
      ),
      'has a short headline': headline.length <= 110,
      'has the window that was scored':
        window.start === scored.start && window.score === scored.score,
      'tells each turn': report.tide.turns.every(
        (turn) =>
          tide.includes(formatClock(Date.parse(turn.time))) &&
          tide.includes(formatFeet(turn.height_ft)),
      ),
      'one tide': onlyIf(/one-tide/, tide, report.tide.turns.length <= 2),
      'weak tide': onlyIf(/weak tide/, tide, Math.max(...station.tide) <= 20),
      'strong tide': onlyIf(/strong/i, tide, Math.max(...rates) >= 0.4),
      'very low': onlyIf(/very low/, tide, Math.min(...station.height_ft) < -0.25),
      rising: onlyIf(/rising|slow rise|incoming|pours in|refill/i, lead, isAll('rising')),
      falling: onlyIf(/fall|outgoing|pours out/i, lead, isAll('falling')),
      major: /major/.test(window.why) === inWindow(station.solunar).includes(20),
      'low light': /(first|last) light/i.test(window.why) === inWindow(station.light).includes(10),
      'wind speeds': numbersIn(`${headline} ${weather}`, /\d+(?=(–\d+)? mph)/g).every((mph) =>
        winds.includes(mph),
      ),
      air: numbersIn(weather, /\d+(?=°)/g).every((airF) => cell.air_f.includes(airF)),
      gale: /gale-force/.test(weather) === winds.some((mph) => mph >= 39),
      'no cheer in a blow': onlyIf(
        /bite/,
        headline,
        inWindow(cell.wind_mph).every((mph) => mph < 25),
      ),
      thunder: /Thunderstorms/.test(weather) === cell.thunder_pct.some((pct) => pct >= 20),
      'thunder in the window':
        /Thunderstorms/.test(window.caution) ===
        inWindow(cell.thunder_pct).some((pct) => pct >= 20),
      'missing wind is owned up to':
        /no wind forecast/.test(weather) === cell.wind_mph.includes(null),
      'unknown is never calm': onlyIf(
        /mph|breeze|ripple|slick|wind is down/i,
        prose.join(),
        winds.length > 0,
      ),
      species: Object.entries(SPECIES).every(
        ([code, { months }]) =>
          report.species.includes(code) === months.includes(monthOf(day.date)),
      ),
      lures:
        report.lures.length >= 3 &&
        report.lure_advice.every(({ species }) => report.species.includes(species)),
      'daylight window': report.daylight_window
        ? !during(report.daylight_window, station.daylight).includes('night') &&
          Date.parse(report.daylight_window.start) >= nowMs &&
          Date.parse(report.daylight_window.end) <= Date.parse(report.sky.sunset) + HOUR_MS / 2
        : !inWindow(station.daylight).includes('night'),
      'hours left':
        Date.parse(window.end) <= nowMs
          ? Date.parse(report.remaining_window.start) >= nowMs
          : report.remaining_window === null,
    };
  };

  test.each(REGION_CODES)('%s says only what its numbers say', (region) => {
    const faults = [];
    const headlines = new Set();
    // The regions take the dates in turn, so that between them they cover every one.
    for (let days = REGION_CODES.indexOf(region); days < 365; days += REGION_CODES.length) {
      const date = addDays('2027-01-01', days);
      const spells = WEATHER[days];
      const weatherAt = (slot) => spells[Math.floor((slot / 25) * spells.length)];
      const facts = factsFor({ date, region, weatherAt });
      const nowMs = Date.parse(facts.day.hours[14]);
      const report = reportOf(facts, nowMs);
      headlines.add(report.headline);
      for (const [claim, holds] of Object.entries(claimsOf(report, facts.day, nowMs))) {
        if (!holds) faults.push(`${date}: ${claim}`);
      }
    }
    expect(faults).toEqual([]);
    expect(headlines.size).toBeGreaterThan(60);
  });
});

test('sun and moon read across a region are within two seconds of those found in place', () => {
  const [west, south, east, north] = REGIONS.tampa_bay.bounds;
  const corner = { lat: south, lon: east };
  for (let startMs = et('2027-01-01'); startMs < et('2028-01-01'); startMs += 11 * DAY_MS) {
    const span = [startMs, startMs + DAY_MS];
    const read = createRegionSky({ lat: north, lon: west }, ...span)(corner);
    const isRead = (event) =>
      read.some(({ kind, atMs }) => kind === event.kind && Math.abs(atMs - event.atMs) < 2000);
    const matters = ({ atMs }) => atMs > span[0] - HOUR_MS && atMs < span[1] + HOUR_MS;
    expect(skyEvents(corner, ...span).filter((event) => matters(event) && !isRead(event))).toEqual(
      [],
    );
  }
});
