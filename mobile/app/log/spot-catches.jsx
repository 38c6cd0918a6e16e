import { filterCatches } from '@grassline/rules/patterns';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useSelector } from 'react-redux';
import SampleWeatherTag from '../../components/log/SampleWeatherTag.jsx';
import Card from '../../components/ui/Card.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { selectCatches, selectLogStatus } from '../../store/logbook/index.js';
import { catchCount } from '../../wording/logWords.js';
import CatchRow from './catches/catch-row.jsx';
import { openLog } from './kinds.js';
import UnreadLog from './unread-log.jsx';

const MOST_SHOWN = 4;

/** The user's latest catches at a spot. */
const SpotCatches = ({ spotId }) => {
  const navigation = useNavigation();
  const isLoaded = useSelector(selectLogStatus) === 'loaded';
  const catches = useSelector(selectCatches);
  const here = useMemo(() => filterCatches(catches, { spotId }), [catches, spotId]);
  return (
    <Card title="Your catches here" aside={<SampleWeatherTag catches={here} />}>
      {!isLoaded && <UnreadLog />}
      {isLoaded && here.length === 0 && (
        <Type tone="muted">None yet. Catches that you log here stay private.</Type>
      )}
      {here.slice(0, MOST_SHOWN).map((fish) => (
        <CatchRow key={fish.id} fish={fish} />
      ))}
      {here.length > MOST_SHOWN && (
        <TapButton
          variant="tinted"
          label={`See all ${catchCount(here.length)}`}
          onPress={() => openLog(navigation, { spotId })}
        />
      )}
    </Card>
  );
};

export default memo(SpotCatches);
