import { tideTable } from '@grassline/chart/stations.js';

/**
 * Weather is read at these tide stations, chosen so that Gulf, bay and river each have their own
 * wind. Beside each are the nearest airports, whose observations stand in for a missing hour.
 */
const AIRPORTS_BY_STATION = {
  tampa_bay: {
    8726917: ['KCLW', 'KPIE'], // Anclote Key
    8726706: ['KCLW', 'KPIE'], // Clearwater
    8726533: ['KSPG', 'KPIE'], // Johns Pass
    8726364: ['KSPG', 'KSRQ'], // Mullet Key Channel
    8726273: ['KSRQ', 'KSPG'], // Desoto Point
    8726468: ['KMCF', 'KSPG'], // Shell Point
    8726520: ['KSPG', 'KMCF'], // St. Petersburg
    8726607: ['KMCF', 'KTPA'], // Old Port Tampa
    8726657: ['KTPF', 'KMCF'], // Davis Island
    8726738: ['KPIE', 'KTPA'], // Safety Harbor
  },
  sarasota: {
    8726217: ['KSRQ', 'KSPG'], // Cortez
    8726083: ['KSRQ', 'KVNC'], // Sarasota
    8725889: ['KVNC', 'KSRQ'], // Venice Inlet
  },
  charlotte_harbor: {
    8725747: ['KVNC', 'KPGD'], // Englewood
    8725577: ['KPGD', 'KVNC'], // Port Boca Grande
    8725744: ['KPGD', 'KFMY'], // Punta Gorda
    8725541: ['KPGD', 'KFMY'], // Bokeelia
    8725441: ['KFMY', 'KRSW'], // Redfish Pass
    8725391: ['KFMY', 'KRSW'], // Punta Rassa
    8725520: ['KFMY', 'KRSW'], // Fort Myers
  },
  naples: {
    8725325: ['KRSW', 'KFMY'], // Carlos Point
    8725110: ['KAPF', 'KMKY'], // Naples
    8724991: ['KMKY', 'KAPF'], // Marco
    8724963: ['KMKY', 'KAPF'], // Pumpkin Bay
    8724919: ['KMKY', 'KAPF'], // Chokoloskee
  },
};

/** @type {{ id: string, region: string, lat: number, lon: number, airports: string[] }[]} */
export const WEATHER_CELLS = Object.entries(AIRPORTS_BY_STATION).flatMap(([region, stations]) =>
  Object.entries(stations).map(([id, airports]) => {
    const { lat, lon } = tideTable.station(id);
    return { id, region, lat, lon, airports };
  }),
);

export const cellsOf = (region) => WEATHER_CELLS.filter((cell) => cell.region === region);

// A Small Craft Advisory goes to marine zones, a Hurricane Warning to land zones and a Tornado
// Watch to counties.
const ZONES = {
  tampa_bay: {
    marine: ['GMZ830', 'GMZ853', 'GMZ850'],
    land: ['FLZ050', 'FLZ151', 'FLZ155', 'FLZ149'],
    counties: ['FLC103', 'FLC057', 'FLC081', 'FLC101'],
  },
  sarasota: { marine: ['GMZ853'], land: ['FLZ155', 'FLZ160'], counties: ['FLC081', 'FLC115'] },
  charlotte_harbor: {
    marine: ['GMZ836', 'GMZ856'],
    land: ['FLZ162', 'FLZ165'],
    counties: ['FLC015', 'FLC071'],
  },
  // Estero Bay is in Lee County, so Naples shares three of Charlotte Harbor's zones.
  naples: {
    marine: ['GMZ656', 'GMZ657', 'GMZ856'],
    land: ['FLZ069', 'FLZ165'],
    counties: ['FLC021', 'FLC071'],
  },
};

export const zonesOf = (region) => Object.values(ZONES[region]).flat();
