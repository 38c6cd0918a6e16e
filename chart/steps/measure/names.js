import { positionOf } from '../water/points.js';
import { fromRecord } from './records.js';

const NAMES_AS_OF = '2026-12';

const BY_CLASS = {
  Channel: ['pass', 'pass'],
  Gap: ['pass', 'pass'],
  Bay: ['flat', 'bay'],
  Lake: ['flat', 'bay'],
  Bar: ['flat', 'shoal'],
  Flat: ['flat', 'shoal'],
  Cape: ['shoreline', 'shore'],
  Beach: ['shoreline', 'shore'],
  Island: ['shoreline', 'key'],
  Stream: ['shoreline', 'mouth'],
  Gut: ['shoreline', 'mouth'],
};

// The name outranks the class: Gordon Pass and Venice Inlet are filed as bays.
const PASS_NAME = / (Pass|Inlet|Cut|Cutoff|Channel|Narrows)$/;

const localSpelling = (name) => name.replace(/^Saint /, 'St. ');

/** Every current name in the federal gazetteer. */
const readNames = (sources) =>
  sources
    .table('places/place-names')
    .filter(({ historical }) => historical === '0')
    .map((row) => ({
      ...fromRecord(`gnis:${row.source_id}`),
      ...positionOf([Number(row.lon), Number(row.lat)]),
      name: localSpelling(row.name),
      class: row.class,
      as_of: NAMES_AS_OF,
    }));

export const proposeNamedPlaces = (sources) =>
  readNames(sources)
    .filter((named) => BY_CLASS[named.class])
    .map((named) => {
      const [type, shape] = BY_CLASS[PASS_NAME.test(named.name) ? 'Channel' : named.class];
      const name = named.class === 'Stream' ? `${named.name} mouth` : named.name;
      return { ...named, name, type, shape };
    });
