import launches from '@grassline/chart/snapshot/launches.json' with { type: 'json' };
import { tideTable } from '@grassline/chart/stations.js';
import { regionAt, REGIONS } from '@grassline/rules/regions';
import { joinFacts } from '@grassline/rules/wording';
import { useState } from 'react';
import Swatch from '../../components/chart/Swatch.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Segments from '../../components/ui/Segments.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { baseChart, habitatChart } from '../../services/chartData.js';
import { LAUNCH_KINDS } from '../../wording/accessWords.js';
import PlaceSheet, { CLOSURE_NAMES } from './place-sheet.jsx';
import { usePlaceOpener } from './usePlaceOpener.js';

const SECTIONS = [
  { value: 'station', label: 'Tide stations' },
  { value: 'launch', label: 'Launches' },
  { value: 'reef', label: 'Reefs' },
  { value: 'closed', label: 'Closed water' },
];

/** The chart's symbols as lists from north to south, for those who cannot see or find them. */
const DirectorySheet = ({ region, onClose }) => {
  const opener = usePlaceOpener(onClose);
  const [section, setSection] = useState('station');
  const places = {
    station: tideTable.stations,
    launch: launches,
    reef: useLazyValue(habitatChart)?.reefs,
    closed: useLazyValue(baseChart)?.closedWaters.map(({ properties }) => properties),
  };
  const rows = (places[section] ?? [])
    .filter((place) => regionAt(place) === region)
    .sort((a, b) => b.lat - a.lat)
    .map((place) => ({ kind: section === 'launch' ? place.kind : section, place }));

  // Side by side, since iOS leaves the outer of two nested sheets up when they close together.
  return (
    <>
      <Sheet isOpen={!opener.note} title={`Around ${REGIONS[region].name}`} onClose={onClose}>
        <Segments label="Kind of place" options={SECTIONS} value={section} onChange={setSection} />
        {rows.map(({ kind, place }) => (
          <ListRow
            key={place.id}
            leading={<Swatch kind={kind} />}
            title={place.name}
            detail={joinFacts([LAUNCH_KINDS[kind]?.name, CLOSURE_NAMES[place.rule], place.season])}
            onPress={() => opener.open({ kind, place })}
          />
        ))}
      </Sheet>
      <PlaceSheet opener={opener} />
    </>
  );
};

export default DirectorySheet;
