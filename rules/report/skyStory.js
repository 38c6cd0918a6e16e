import { isLowLight, lightAt, MOON_EVENTS, moonPhaseName } from '../sky/index.js';
import { formatClock, toIso } from '../time/index.js';
import { roundTo } from '../wording/index.js';
import { listed, paragraph } from './phrases.js';

const PHASE_NOTES = {
  'Full moon': 'They can feed all night under the full moon, so the morning may start slowly.',
  'New moon': 'The new moon leaves the night dark, which draws bait to dock and bridge lights.',
};

export const skyStory = ({ sky: { events, moon } }) => {
  const majors = events.filter(({ kind }) => MOON_EVENTS[kind]?.period === 'major');
  const times = majors.map(({ kind, atMs }) => `${kind} at ${formatClock(atMs)}`);
  const lowLights = majors.map(({ atMs }) => lightAt(events, atMs)).filter(isLowLight);
  const one = majors.length === 1 ? 'That lines up' : 'One of those lines up';
  const which = lowLights.length === 2 ? 'Those line up' : one;
  return paragraph(
    `Fish tend to feed hardest within an hour of the moon passing ${listed(times)}.`,
    lowLights.length > 0 && `${which} with ${listed(lowLights)}, when they hunt anyway.`,
    PHASE_NOTES[moonPhaseName(moon.phase)],
  );
};

export const skyTable = ({ sky: { events, moon } }) => {
  const timeOf = (wanted) => {
    const event = events.find(({ kind }) => kind === wanted);
    return event ? toIso(event.atMs) : null;
  };
  const periodOf = ({ kind, atMs }) => {
    const { period, reachMs } = MOON_EVENTS[kind];
    return { event: kind, period, start: toIso(atMs - reachMs), end: toIso(atMs + reachMs) };
  };
  return {
    sunrise: timeOf('sunrise'),
    sunset: timeOf('sunset'),
    moonrise: timeOf('moonrise'),
    moonset: timeOf('moonset'),
    moon_phase: roundTo(moon.phase, 3),
    moon_name: moonPhaseName(moon.phase),
    moon_lit_pct: Math.round(100 * moon.fraction),
    periods: events.filter(({ kind }) => kind in MOON_EVENTS).map(periodOf),
  };
};
