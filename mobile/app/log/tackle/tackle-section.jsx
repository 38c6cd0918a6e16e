import { countOf, joinFacts } from '@grassline/rules/wording';
import { useNavigation } from '@react-navigation/native';
import { countBy } from 'es-toolkit/array/countBy';
import { useSelector } from 'react-redux';
import TackleArt from '../../../components/art/TackleArt.jsx';
import Card from '../../../components/ui/Card.jsx';
import ListRow from '../../../components/ui/ListRow.jsx';
import Page from '../../../components/ui/Page.jsx';
import TapButton from '../../../components/ui/TapButton.jsx';
import Type from '../../../components/ui/Type.jsx';
import {
  selectBoats,
  selectCatches,
  selectGear,
  selectTrips,
} from '../../../store/logbook/index.js';
import { catchCount, describeBoat, describeGear } from '../../../wording/logWords.js';
import { KINDS } from '../kinds.js';
import { useAddAction } from '../useAddAction.js';

const TackleCard = ({ kind, title, records, describe, serviceOf, emptyHint }) => {
  const navigation = useNavigation();
  const { noun, editor, param } = KINDS[kind];
  return (
    <Card title={title}>
      {records.length === 0 && <Type tone="muted">{emptyHint}</Type>}
      {records.map((record) => (
        <ListRow
          key={record.id}
          leading={<TackleArt kind={record.kind ?? 'boat'} />}
          title={record.name}
          tone={record.problems ? 'error' : 'ink'}
          detail={
            record.problems
              ? 'Needs a correction'
              : joinFacts([describe(record).detail, serviceOf(record.id)])
          }
          onPress={() => navigation.navigate(editor, { [param]: record.id })}
        />
      ))}
      <TapButton variant="tinted" icon="add" {...useAddAction(kind, `Add ${noun}`)} />
    </Card>
  );
};

const TackleSection = () => {
  const catchesOn = countBy(useSelector(selectCatches), (fish) => fish.gear_id);
  const tripsIn = countBy(useSelector(selectTrips), (trip) => trip.boat_id);
  return (
    <Page>
      <TackleCard
        kind="gear"
        title="Gear"
        records={useSelector(selectGear)}
        describe={describeGear}
        serviceOf={(id) => catchCount(catchesOn[id] ?? 0)}
        emptyHint="Add your rods, reels, lures and baits, then see which of them catch fish."
      />
      <TackleCard
        kind="boats"
        title="Boats"
        records={useSelector(selectBoats)}
        describe={describeBoat}
        serviceOf={(id) => countOf(tripsIn[id] ?? 0, 'trip')}
        emptyHint="Add a skiff or a kayak to put it on your trips. Shore anglers need none."
      />
    </Page>
  );
};

export default TackleSection;
