import { tideTable } from '@grassline/chart/stations.js';
import { distanceM } from '@grassline/rules/geometry';
import { tallyOf } from '@grassline/rules/patterns';
import { REGIONS } from '@grassline/rules/regions';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { xor } from 'es-toolkit/array/xor';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import SpotSearch from '../../../components/log/SpotSearch.jsx';
import Card from '../../../components/ui/Card.jsx';
import IconButton from '../../../components/ui/IconButton.jsx';
import ListRow from '../../../components/ui/ListRow.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import TapButton from '../../../components/ui/TapButton.jsx';
import Type from '../../../components/ui/Type.jsx';
import { useSpotsAtHand } from '../../../hooks/useSpotsAtHand.js';
import { selectCatches, selectHomeSpotIds } from '../../../store/logbook/index.js';
import { selectRegion } from '../../../store/preferences.js';
import { describeSpot } from '../../../wording/spotWords.js';
import FormPart from '../form-part.jsx';

/** Home waters come first, then spots that have given up fish, then the nearest to those. */
const Choices = ({ atlas, chosenIds, onToggle }) => {
  const homeIds = useSelector(selectHomeSpotIds);
  const catches = useSelector(selectCatches);
  const region = useSelector(selectRegion);
  const spots = useMemo(() => {
    const knownIds = [...homeIds, ...tallyOf(catches, 'spot_id').map(({ key }) => key)];
    const known = knownIds.flatMap((id) => atlas.spot(id) ?? []);
    const base =
      known.find((spot) => spot.region === region) ??
      tideTable.station(REGIONS[region].mainStationId);
    return uniq([...known, ...sortBy(atlas.spots, [(spot) => distanceM(base, spot)])]);
  }, [atlas, homeIds, catches, region]);

  return (
    <SpotSearch
      spots={spots}
      rowOf={(spot) => ({
        role: 'checkbox',
        detail: describeSpot(spot),
        isChosen: chosenIds.includes(spot.id),
        onPress: () => onToggle(spot.id),
      })}
    />
  );
};

const TripSpots = ({ form: { values, problems, change } }) => {
  const atlas = useSpotsAtHand();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const toggle = (id) => change({ spot_ids: xor(values.spot_ids, [id]) });

  return (
    <FormPart field="spot_ids">
      <Card title="Spots">
        <Type variant="detail" tone="muted">
          Spots where you log a fish are added for you. Add any others that you tried.
        </Type>
        {problems.spot_ids && <Notice kind="error" text={problems.spot_ids} />}
        {values.spot_ids
          .flatMap((id) => atlas.spot(id) ?? [])
          .map(({ id, name }) => (
            <ListRow
              key={id}
              icon="location-outline"
              title={name}
              trailing={
                <IconButton icon="close" label={`Remove ${name}`} onPress={() => toggle(id)} />
              }
            />
          ))}
        <TapButton variant="tinted" icon="add" label="Add spots" onPress={() => setIsOpen(true)} />
        <Sheet
          isOpen={isOpen}
          title="Spots"
          onClose={close}
          footer={<TapButton label="Done" onPress={close} />}
        >
          <Choices atlas={atlas} chosenIds={values.spot_ids} onToggle={toggle} />
        </Sheet>
      </Card>
    </FormPart>
  );
};

export default TripSpots;
